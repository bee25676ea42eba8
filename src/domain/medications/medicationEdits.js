import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import xorWith from 'lodash/xorWith';
import { generateDoses } from '../doses/doses';
import { addDays, countDaysBetween } from '../time/dates';
import { toInstant, toLocalDate } from '../time/timeZones';
import { listCurrentSchedules } from './medications';
import {
  clipSchedules,
  joinAdjacentSchedules,
  listLastSchedules,
  normalizeSchedule,
} from './schedules';
import {
  filterTimes,
  hasEqualDosesOn,
  planTransition,
} from './scheduleTransitions';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Returns the schedules that were in effect, so that a restart adds no dose to a past day. */
function listEffectiveSchedules(medication, { timeZone, today }) {
  const { stoppedAt } = medication;
  const schedules = medication.schedules.map(normalizeSchedule);
  const stopDate = stoppedAt && toLocalDate(stoppedAt, timeZone);
  if (!stopDate || stopDate >= today) {
    return schedules;
  }
  return [
    ...clipSchedules(schedules, null, addDays(stopDate, -1)),
    ...filterTimes(
      clipSchedules(schedules, stopDate, stopDate),
      time => toInstant(stopDate, time, timeZone) < stoppedAt,
    ),
  ];
}

/**
 * Returns whether two lists of schedules differ on `today` or a later day.
 * @param {Schemas['Schedule'][]} schedules
 * @param {Schemas['Schedule'][]} otherSchedules
 */
export function hasScheduleChanges(schedules, otherSchedules, today) {
  const clipToFuture = items =>
    clipSchedules(items.map(normalizeSchedule), today, null);
  return (
    xorWith(clipToFuture(schedules), clipToFuture(otherSchedules), isEqual)
      .length > 0
  );
}

/**
 * Returns the schedules that today's edit entered, if the stored ones of today are only its
 * transition, or else null. The form edits these, so that one schedule never shows as two.
 * @param {Schemas['Medication']} medication
 */
export function findTransitionTarget(medication, { timeZone, today }) {
  const editedAt = medication.replacedSchedules?.at(-1)?.replacedAt;
  const tomorrow = addDays(today, 1);
  const current = listCurrentSchedules(medication, today);
  const isCandidate =
    editedAt &&
    toLocalDate(editedAt, timeZone) === today &&
    current.some(({ startDate }) => startDate === tomorrow);
  if (!isCandidate) {
    return null;
  }
  const target = current
    .filter(({ endDate }) => endDate !== today)
    .map(schedule =>
      schedule.startDate === tomorrow
        ? { ...schedule, startDate: today }
        : schedule,
    );
  // Any settled time defers new times, as it did in that edit.
  const { schedules } = planTransition({
    schedules: target,
    oldSchedules: current,
    settledTimes: [null],
    keptUntil: editedAt,
    today,
    timeZone,
  });
  return target.length < current.length &&
    hasEqualDosesOn(schedules, current, today)
    ? target
    : null;
}

/**
 * Returns the first day of a medication's earliest schedule.
 * @param {Schemas['Medication']} medication
 */
export function getFirstDate({ schedules }) {
  return min(schedules.map(({ startDate }) => startDate));
}

/** Moves the start of the earliest of `schedules` to `firstDate`, and drops any day before it. */
function moveFirstDate(schedules, firstDate) {
  const oldFirstDate = getFirstDate({ schedules });
  const movedSchedules = schedules.map(schedule =>
    schedule.startDate === oldFirstDate
      ? { ...schedule, startDate: firstDate }
      : schedule,
  );
  return clipSchedules(movedSchedules, firstDate, null);
}

/**
 * Returns the value of a medication's `asNeeded` field, which describes its latest schedule.
 * @param {Schemas['Schedule'][]} schedules
 */
export function isLatestScheduleAsNeeded(schedules) {
  return !sortBy(schedules, 'startDate').at(-1).recurrence;
}

function isUnchanged(medication, schedules, context) {
  const storedLists = [
    medication.schedules,
    findTransitionTarget(medication, context),
  ];
  return (
    !medication.stoppedAt &&
    storedLists.some(
      stored => stored && !hasScheduleChanges(stored, schedules, context.today),
    )
  );
}

/** Lists the times of today's doses that are logged, or that elapsed without anyone having to log them. */
function listSettledTimes(medication, { now, today, ...options }) {
  const isGivenElsewhere = ({ status, scheduledAt }) =>
    ['inHospital', 'untracked'].includes(status) && scheduledAt <= now;
  return generateDoses({
    medicationHolds: [],
    ...options,
    medications: [medication],
    fromDate: today,
    toDate: today,
    now,
  })
    .filter(dose => dose.medicationId === medication.id)
    .filter(dose => dose.doseLogs.length > 0 || isGivenElsewhere(dose))
    .map(dose => dose.scheduledTime);
}

function replaceSchedules({ medication, schedules, keptUntil, ...context }) {
  const { timeZone, today } = context;
  const oldSchedules = listEffectiveSchedules(medication, context);
  const transition = planTransition({
    schedules,
    oldSchedules,
    settledTimes: listSettledTimes(medication, context),
    keptUntil,
    stoppedAt: medication.stoppedAt,
    timeZone,
    today,
  });
  return {
    ...transition,
    schedules: joinAdjacentSchedules([
      ...clipSchedules(oldSchedules, null, addDays(today, -1)),
      ...transition.schedules,
      ...clipSchedules(schedules, addDays(today, 1), null),
    ]),
  };
}

/**
 * Replaces a medication's schedules from today on, and keeps every earlier day unless `firstDate`
 * corrects the start. Returns null if that changes nothing. Other options are those of
 * `generateDoses`, with today's `doseLogs`.
 *
 * @param {object} options
 * @param {Schemas['Medication']} options.medication The record as it is now, which supplies the earlier days.
 * @param {Schemas['Medication']} [options.baseMedication] The record as it was when the form opened. Values that
 *   equal its values do not revert another caregiver's edit.
 * @param {{schedules: object[], firstDate?: string, startsWithNextDose?: boolean}} options.fields
 * @returns {?{schedules: object[], areNewTimesDeferred: boolean}}
 */
export function planScheduleEdit({
  medication,
  baseMedication = medication,
  fields: { schedules, firstDate, startsWithNextDose },
  ...options
}) {
  const { now, timeZone } = options;
  const context = { ...options, today: toLocalDate(now, timeZone) };
  const plan = [baseMedication, medication].some(record =>
    isUnchanged(record, schedules, context),
  )
    ? null
    : replaceSchedules({
        medication,
        schedules: schedules.map(normalizeSchedule),
        keptUntil: startsWithNextDose ? now : null,
        ...context,
      });
  if (!firstDate || firstDate === getFirstDate(baseMedication)) {
    return plan;
  }
  return {
    areNewTimesDeferred: false,
    ...plan,
    schedules: moveFirstDate((plan ?? medication).schedules, firstDate),
  };
}

/**
 * Lists the schedules that a restart proposes: those that would still be in force, or else the
 * last ones, moved to start `today` with their length kept.
 * @param {Schemas['Medication']} medication
 */
export function listRestartSchedules(medication, today) {
  const remainingSchedules = listCurrentSchedules(medication, today);
  if (remainingSchedules.length > 0) {
    return clipSchedules(remainingSchedules, today, null);
  }
  const lastSchedules = listLastSchedules(medication.schedules);
  const startDate = max(lastSchedules.map(schedule => schedule.startDate));
  return lastSchedules.map(schedule => ({
    ...schedule,
    startDate: today,
    endDate: addDays(today, countDaysBetween(startDate, schedule.endDate)),
  }));
}
