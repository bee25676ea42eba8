import uniq from 'lodash/uniq';
import { DOSE_UNITS } from '../../config/labels';
import { formatClockTime, formatShortDate } from './dateFormats';
import { formatMixedNumber, formatNumber } from './numbers';
import { formatList } from './text';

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
  const { label, singular = label, isDivisible } = DOSE_UNITS[unit];
  return isDivisible
    ? `${formatMixedNumber(amount)} ${amount > 1 ? label : singular}`
    : `${formatNumber(amount)} ${amount === 1 ? singular : label}`;
}

/** Returns the amount of a dose or a log: "5 mg", or with `versions` "5 mg or 7.5 mg". */
export function formatDoseAmount(dose) {
  const amounts = (dose.versions ?? [dose]).map(({ doseAmount, doseUnit }) =>
    doseAmount === null ? null : formatDose(doseAmount, doseUnit),
  );
  const absence = amounts.includes(null) ? ['no dose'] : [];
  return [...uniq(amounts.filter(Boolean)), ...absence].join(' or ');
}

function formatCycle({ activeDayCount, cycleDayCount }) {
  if (activeDayCount === cycleDayCount) {
    return 'every day';
  }
  if (activeDayCount > 1) {
    return `for ${activeDayCount} days in every ${cycleDayCount}`;
  }
  if (cycleDayCount === 2) {
    return 'every other day';
  }
  const weekCount = cycleDayCount / 7;
  return weekCount > 1 && Number.isInteger(weekCount)
    ? `every ${weekCount} weeks`
    : `every ${cycleDayCount} days`;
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

/** Returns "every day", "once a week, on Tuesdays", "every other day", "for 5 days in every 28" or, for null, "as needed". */
export function formatRecurrence(recurrence) {
  switch (recurrence?.type) {
    case 'daily':
      return 'every day';
    case 'weekly':
      return formatWeekdays(recurrence.weekdays);
    case 'cycle':
      return formatCycle(recurrence);
    default:
      return recurrence
        ? 'on days that this app version can’t show'
        : 'as needed';
  }
}

/** Returns "once a week, on Tuesdays at 8:00 PM" or "as needed". */
export function formatTiming({ recurrence, times }, { uses24HourClock }) {
  const days = formatRecurrence(recurrence);
  if (times.length === 0) {
    return days;
  }
  const clockTimes = [...times]
    .sort()
    .map(time => formatClockTime(time, { uses24HourClock }));
  // "Once a week" would misstate a weekly schedule that has several times.
  const exactDays =
    times.length > 1 ? days.replace('once a week', 'one day a week') : days;
  return `${exactDays} at ${formatList(clockTimes)}`;
}

/** Returns "15 mg once a week, on Tuesdays at 8:00 PM" or "4 mg as needed", without dates. */
export function describeSchedule(schedule, { uses24HourClock }) {
  const dose = formatDose(schedule.doseAmount, schedule.doseUnit);
  return `${dose} ${formatTiming(schedule, { uses24HourClock })}`;
}

/** Returns "Jan 12 to Jan 16", "Jan 12 only", "From Jan 12" or "Since Nov 3". */
export function formatScheduleDates({ startDate, endDate }, today) {
  const start = formatShortDate(startDate, today);
  if (!endDate) {
    return `${startDate > today ? 'From' : 'Since'} ${start}`;
  }
  return startDate === endDate
    ? `${start} only`
    : `${start} to ${formatShortDate(endDate, today)}`;
}

/** Returns "Next: Jan 10 (today), Jan 17, Jan 24", or null. "Today, Jan 17" would read as one date. */
export function formatNextDates(dates, today) {
  const days = dates.map(
    date => formatShortDate(date, today) + (date === today ? ' (today)' : ''),
  );
  return days.length > 0 ? `Next: ${days.join(', ')}` : null;
}
