import { formatClockTime } from './dateFormats';
import { formatMixedNumber, formatNumber } from './numbers';
import { formatCount, formatList } from './text';

/** The names of the ISO weekdays. */
export const WEEKDAY_NAMES = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

/** Returns "0.5 mg", "1,000 units" or "1½ tablets". It never rounds. */
export function formatDose(amount, unit) {
  if (unit === 'tablet') {
    return `${formatMixedNumber(amount)} ${amount > 1 ? 'tablets' : 'tablet'}`;
  }
  const isSingleUnit = unit === 'units' && amount === 1;
  return `${formatNumber(amount)} ${isSingleUnit ? 'unit' : unit}`;
}

function formatWeekdays(weekdays) {
  const sortedWeekdays = [...weekdays].sort();
  const names = sortedWeekdays.map(weekday => WEEKDAY_NAMES[weekday]);
  if (names.length === 7) {
    return 'every day';
  }
  const isRange = sortedWeekdays.at(-1) - sortedWeekdays[0] < names.length;
  if (isRange && names.length > 3) {
    return `${names[0]} to ${names.at(-1)}`;
  }
  const phrase = `on ${formatList(names.map(name => `${name}s`))}`;
  return names.length === 1 ? `once a week, ${phrase}` : phrase;
}

/** Returns "every day", "once a week, on Tuesdays", "for 5 days in every 28" or, for null, "as needed". */
export function formatRecurrence(recurrence) {
  switch (recurrence?.type) {
    case 'daily':
      return 'every day';
    case 'weekly':
      return formatWeekdays(recurrence.weekdays);
    case 'cycle': {
      const activeDays = formatCount(recurrence.activeDayCount, 'day');
      return `for ${activeDays} in every ${recurrence.cycleDayCount}`;
    }
    default:
      return 'as needed';
  }
}

/** Returns "15 mg once a week, on Tuesdays at 8:00 PM" or "4 mg as needed", without dates. */
export function describeSchedule(schedule, { uses24HourClock }) {
  const { doseAmount, doseUnit, recurrence, times } = schedule;
  const phrase = `${formatDose(doseAmount, doseUnit)} ${formatRecurrence(
    recurrence,
  )}`;
  if (times.length === 0) {
    return phrase;
  }
  const clockTimes = [...times]
    .sort()
    .map(time => formatClockTime(time, { uses24HourClock }));
  // "Once a week" would misstate a weekly schedule that has several times.
  const exactPhrase =
    times.length > 1 ? phrase.replace('once a week', 'one day a week') : phrase;
  return `${exactPhrase} at ${formatList(clockTimes)}`;
}
