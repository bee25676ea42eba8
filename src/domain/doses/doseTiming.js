import minBy from 'lodash/minBy';
import { MINUTES_PER_DAY, countMinutesBetween } from '../time/dates';
import { toLocalDate } from '../time/timeZones';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const EARLY_AFTER_MINUTES = 2 * 60;
const OVERNIGHT_TOLERANCE_MINUTES = 3 * 60;

/** Returns whether `instant` is more than two hours before the dose's time. */
export function isEarly(dose, instant) {
  return countMinutesBetween(instant, dose.scheduledAt) > EARLY_AFTER_MINUTES;
}

/** Returns the later one of the medication's `doses` that is nearest to `instant`, if nearer than `dose`. */
export function findNearerDose({ dose, doses, instant }) {
  const laterDoses = doses.filter(
    ({ scheduledTime, scheduledAt }) =>
      scheduledTime && scheduledAt > dose.scheduledAt,
  );
  const nearestDose = minBy([dose, ...laterDoses], ({ scheduledAt }) =>
    Math.abs(countMinutesBetween(scheduledAt, instant)),
  );
  return nearestDose === dose ? undefined : nearestDose;
}

/**
 * Returns whether `instant` is an implausible time for the timed `dose`: on a later day and over
 * three hours late, or nearer to a later one of `doses`.
 */
export function isImplausiblyLate({ dose, doses, instant, timeZone }) {
  const isOvernight =
    dose.scheduledDate < toLocalDate(instant, timeZone) &&
    countMinutesBetween(dose.scheduledAt, instant) >
      OVERNIGHT_TOLERANCE_MINUTES;
  return isOvernight || Boolean(findNearerDose({ dose, doses, instant }));
}

/**
 * Returns `{type, minuteCount, causeId}` if `givenAt` is an implausible time for `doseLog`, else
 * null. `type` is early or late for a timed dose, and backdated for another one. Its author always
 * knows these facts, so unlike a `DoseWarning` they raise no alert.
 * @param {object} options
 * @param {Schemas['DoseLog']} options.doseLog
 */
export function findTimeWarning({ doseLog, doses, timeZone, now }) {
  const { givenAt, scheduledTime, scheduledAt } = doseLog;
  const createWarning = (type, from, to) => ({
    type,
    minuteCount: countMinutesBetween(from, to),
    causeId: givenAt,
  });
  if (!scheduledTime) {
    const warning = createWarning(
      'backdated',
      givenAt,
      doseLog.loggedAt ?? now,
    );
    return warning.minuteCount > MINUTES_PER_DAY ? warning : null;
  }
  if (isEarly(doseLog, givenAt)) {
    return createWarning('early', givenAt, scheduledAt);
  }
  return isImplausiblyLate({ dose: doseLog, doses, instant: givenAt, timeZone })
    ? createWarning('late', scheduledAt, givenAt)
    : null;
}
