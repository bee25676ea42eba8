import groupBy from 'lodash/groupBy';
import min from 'lodash/min';
import { useMemo, useState } from 'react';
import { getWeekStart } from '../../domain/doses/agenda';
import { generateDoses } from '../../domain/doses/doses';
import { getFinishDate } from '../../domain/medications/medications';
import { addDays } from '../../domain/time/dates';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useRecords, useRecordsInRange } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { isFinished } from './statuses';

const PAGE_DAY_COUNT = 28;

/**
 * Returns a medication's past and logged doses as `weeks` of `{startDate, doses}`, newest first.
 * They reach back to `fromDate`; `loadEarlierWeeks()` adds four weeks while `hasEarlierWeeks`.
 */
export function useDoseHistory(medication, status) {
  const { timeZone } = usePatient();
  const today = useToday();
  const now = useNow();
  const [pageCount, setPageCount] = useState(1);
  const lastDate = isFinished(status)
    ? min([today, getFinishDate(medication, timeZone)])
    : today;
  const fromDate = getWeekStart(addDays(lastDate, -pageCount * PAGE_DAY_COUNT));
  const medicationHolds = useRecords('medicationHold');
  const hospitalStays = useRecords('hospitalStay');
  const doseLogs = useRecordsInRange('doseLog', fromDate, today);

  const weeks = useMemo(() => {
    const doses = generateDoses({
      medications: [medication],
      medicationHolds,
      hospitalStays,
      doseLogs: doseLogs.filter(log => log.medicationId === medication.id),
      timeZone,
      fromDate,
      toDate: today,
      now,
    })
      .filter(dose => dose.scheduledAt <= now || dose.doseLogs.length > 0)
      .reverse();
    return Object.entries(
      groupBy(doses, dose => getWeekStart(dose.scheduledDate)),
    ).map(([startDate, weekDoses]) => ({ startDate, doses: weekDoses }));
  }, [
    medication,
    medicationHolds,
    hospitalStays,
    doseLogs,
    timeZone,
    fromDate,
    today,
    now,
  ]);

  const hasEarlierWeeks = medication.schedules.some(
    schedule => schedule.startDate < fromDate,
  );
  return {
    weeks,
    fromDate,
    hasEarlierWeeks,
    loadEarlierWeeks: () => hasEarlierWeeks && setPageCount(pageCount + 1),
  };
}
