import differenceWith from 'lodash/differenceWith';
import intersectionWith from 'lodash/intersectionWith';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { formatShortDate } from './dateFormats';
import { describeSchedule } from './doseFormats';

/** Formats a medication's `schedules` with their dates, one per line. */
export function formatSchedules(schedules, context) {
  const formatDay = date => formatShortDate(date, context.today);
  return sortBy(schedules, 'startDate')
    .map(schedule => {
      const { startDate, endDate, recurrence } = schedule;
      return [
        describeSchedule(schedule, context),
        endDate
          ? `${formatDay(startDate)} to ${formatDay(endDate)}`
          : `from ${formatDay(startDate)}`,
        recurrence?.anchorDate &&
          `day 1 on ${formatDay(recurrence.anchorDate)}`,
      ]
        .filter(Boolean)
        .join(', ');
    })
    .join('\n');
}

function hasSameOpenPeriod(schedules, today) {
  const [first, second] = schedules;
  return (
    schedules.every(
      ({ startDate, endDate }) => startDate <= today && !endDate,
    ) &&
    first.startDate === second.startDate &&
    first.recurrence?.anchorDate === second.recurrence?.anchorDate
  );
}

/** Formats two `schedules` values without the history and the dates that they share. */
export function formatSchedulePair(values, context) {
  const sharedHistory = intersectionWith(...values, isEqual).filter(
    ({ endDate }) => endDate && endDate < context.today,
  );
  const lists = values.map(schedules =>
    differenceWith(schedules, sharedHistory, isEqual),
  );
  const canOmitDates =
    lists.every(schedules => schedules.length === 1) &&
    hasSameOpenPeriod(lists.flat(), context.today);
  return lists.map(schedules =>
    canOmitDates
      ? describeSchedule(schedules[0], context)
      : formatSchedules(schedules, context) || 'None',
  );
}
