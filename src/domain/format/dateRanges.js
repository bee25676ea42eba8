import uniq from 'lodash/uniq';
import { addDays } from '../time/dates';
import { formatDate } from './dateFormats';

/** Returns "Jan 8", for a date whose year the context states. */
export function formatMonthAndDay(date) {
  return formatDate(date, 'MMM D');
}

/** Returns "Jan 3, Jan 5 to Jan 9": the distinct `dates` in order, with consecutive days joined. */
export function formatDayRanges(dates) {
  const ranges = [];
  for (const date of uniq(dates).sort()) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDays(lastRange.toDate, 1) === date) {
      lastRange.toDate = date;
    } else {
      ranges.push({ fromDate: date, toDate: date });
    }
  }
  return ranges
    .map(({ fromDate, toDate }) =>
      uniq([fromDate, toDate]).map(formatMonthAndDay).join(' to '),
    )
    .join(', ');
}
