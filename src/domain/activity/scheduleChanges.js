import differenceWith from 'lodash/differenceWith';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';
import { isScheduleInForce } from '../doses/doses';
import { formatClockTime, formatShortDate } from '../format/dateFormats';
import {
  describeSchedule,
  formatDose,
  formatTiming,
} from '../format/doseFormats';
import { formatList, joinDetails } from '../format/text';
import { normalizeSchedule } from '../medications/schedules';
import { addDays } from '../time/dates';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Lists one `{doseAmount, doseUnit, recurrence, time}` for each time of the schedules in force on `date`. */
function listSlots(schedules, date) {
  return schedules
    .filter(schedule => isScheduleInForce(schedule, date))
    .map(normalizeSchedule)
    .flatMap(({ doseAmount, doseUnit, recurrence, times }) =>
      (recurrence ? times : [null]).map(time => ({
        doseAmount,
        doseUnit,
        recurrence,
        time,
      })),
    );
}

/** Joins the slots that differ only in `time` into undated schedules. */
function joinSlots(slots) {
  const groups = groupBy(slots, slot =>
    JSON.stringify({ ...slot, time: null }),
  );
  return Object.values(groups).map(group => ({
    ...group[0],
    times: sortBy(group.flatMap(({ time }) => time ?? [])),
  }));
}

/** Returns the formatter of the only property in which two schedules differ, or null. */
function getDifferenceFormatter(schedule, other, context) {
  const isSame = (...names) =>
    names.every(name => isEqual(schedule[name], other[name]));
  if (isSame('times', 'recurrence')) {
    return ({ doseAmount, doseUnit }) => formatDose(doseAmount, doseUnit);
  }
  if (isSame('doseAmount', 'doseUnit', 'recurrence')) {
    return ({ times }) =>
      formatList(times.map(time => formatClockTime(time, context)));
  }
  if (
    describeSchedule(schedule, context) === describeSchedule(other, context)
  ) {
    return ({ recurrence }) =>
      `day 1 on ${formatShortDate(recurrence.anchorDate, context.today)}`;
  }
  return null;
}

/** Returns `{newText, formerText, timing}` for the difference on `date`, or null if there is none. */
function compareOnDate([formerSchedules, newSchedules], date, context) {
  const formerSlots = listSlots(formerSchedules, date);
  const newSlots = listSlots(newSchedules, date);
  const removed = joinSlots(differenceWith(formerSlots, newSlots, isEqual));
  const addedSlots = differenceWith(newSlots, formerSlots, isEqual);
  const added = joinSlots(addedSlots);
  if (removed.length === 0 && added.length === 0) {
    return null;
  }
  const format =
    removed.length === 1 &&
    added.length === 1 &&
    getDifferenceFormatter(removed[0], added[0], context);
  if (format) {
    const isPartial =
      addedSlots.length < newSlots.length &&
      isEqual(removed[0].times, added[0].times);
    return {
      newText: format(added[0]),
      formerText: format(removed[0]),
      timing: isPartial ? formatTiming(added[0], context) : null,
    };
  }
  const formatAll = slots =>
    formatList(
      joinSlots(slots).map(schedule => describeSchedule(schedule, context)),
    ) || 'no doses';
  return { newText: formatAll(newSlots), formerText: formatAll(formerSlots) };
}

/** Lists `{startDate, endDate, ...difference}` for each period from `fromDate` in which the two differ. */
function listDifferences(versions, fromDate, context) {
  const boundaries = versions
    .flat()
    .flatMap(({ startDate, endDate }) =>
      endDate ? [startDate, addDays(endDate, 1)] : [startDate],
    );
  const startDates = sortBy(
    uniq([fromDate, ...boundaries.filter(date => date > fromDate)]),
  );
  const periods = [];
  startDates.forEach((startDate, index) => {
    const difference = compareOnDate(versions, startDate, context);
    const endDate = startDates[index + 1]
      ? addDays(startDates[index + 1], -1)
      : null;
    const previous = periods.at(-1);
    const isContinuation =
      previous?.endDate === addDays(startDate, -1) &&
      previous.newText === difference?.newText &&
      previous.formerText === difference?.formerText;
    if (isContinuation) {
      Object.assign(previous, difference, { endDate });
    } else if (difference) {
      periods.push({ ...difference, startDate, endDate });
    }
  });
  return periods;
}

function formatPeriod({ startDate, endDate }, changeDate, { today }) {
  const start = formatShortDate(startDate, today);
  if (!endDate) {
    return startDate === changeDate ? null : `From ${start}`;
  }
  return startDate === endDate
    ? start
    : `${start} to ${formatShortDate(endDate, today)}`;
}

/**
 * Returns one line for each period in which an edit on `changeDate` changed the schedules. Days
 * before `changeDate` are compared only if no later day differs, as after a corrected start date.
 * @param {[Schemas['Schedule'][], Schemas['Schedule'][]]} versions The former and the new schedules.
 * @returns {import('../records/defineRecordType').ChangeLine[]}
 */
export function describeScheduleChange(versions, changeDate, context) {
  const [firstDate] = sortBy(versions.flat().map(({ startDate }) => startDate));
  const laterPeriods = listDifferences(versions, changeDate, context);
  const periods =
    laterPeriods.length > 0
      ? laterPeriods
      : listDifferences(versions, firstDate, context);
  return periods.map(period => ({
    label: joinDetails([
      formatPeriod(period, changeDate, context),
      period.timing && upperFirst(period.timing),
    ]),
    newText: period.newText,
    formerText: period.formerText,
  }));
}

/**
 * Returns the id of the user who last changed the amounts in force on `date`, if known.
 * @param {Schemas['ActivityEvent'][]} events One medication's events, newest first.
 */
export function findScheduleAuthor(events, date) {
  const listAmounts = values =>
    sortBy(
      uniq(
        listSlots(values?.schedules ?? [], date).map(slot =>
          formatDose(slot.doseAmount, slot.doseUnit),
        ),
      ),
    );
  return events.find(
    ({ formerValues, newValues }) =>
      !isEqual(listAmounts(formerValues), listAmounts(newValues)),
  )?.by;
}
