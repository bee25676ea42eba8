import min from 'lodash/min';
import { useState } from 'react';
import { getWeekStart } from '../../../domain/doses/agenda';
import { getFinishDate } from '../../../domain/medications/medications';
import { addDays } from '../../../domain/time/dates';
import { useFormatters } from '../../../hooks/useFormatters';
import { isFinished } from '../statuses';

const PAGE_DAY_COUNT = 28;

/**
 * Returns four whole weeks as `{fromDate, toDate}`, at first those that end with the medication's
 * latest week. `showEarlier` and `showLater` turn the page, and are null at either end.
 */
export function useHistoryPage(medication, status) {
  const { today, timeZone } = useFormatters();
  const [pageIndex, setPageIndex] = useState(0);
  const lastDate = isFinished(status)
    ? min([today, getFinishDate(medication, timeZone)])
    : today;
  const toDate = addDays(
    getWeekStart(lastDate),
    6 - pageIndex * PAGE_DAY_COUNT,
  );
  const fromDate = addDays(toDate, 1 - PAGE_DAY_COUNT);
  const hasEarlierDays = medication.schedules.some(
    ({ startDate }) => startDate < fromDate,
  );
  const isLatestPage = toDate >= today;
  return {
    fromDate,
    toDate,
    showEarlier: hasEarlierDays ? () => setPageIndex(pageIndex + 1) : null,
    showLater: isLatestPage ? null : () => setPageIndex(pageIndex - 1),
  };
}
