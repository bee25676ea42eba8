import { toInstant, toLocalDate } from '../time/timeZones';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

function getDayStart(instant, timeZone, nextTimeZone = timeZone) {
  return toInstant(toLocalDate(instant, timeZone), '00:00', nextTimeZone);
}

/**
 * Returns whether `hold` starts at midnight in `timeZone`, and ends at midnight or never.
 * @param {Schemas['MedicationHold']} hold
 */
export function isWholeDayHold({ startsAt, endsAt }, timeZone) {
  return [startsAt, endsAt].every(
    instant => !instant || instant === getDayStart(instant, timeZone),
  );
}

/**
 * Returns the `{startsAt, endsAt}` of `hold` after a change of zone. A whole-day hold keeps its
 * days, and any other keeps its instants.
 * @param {Schemas['MedicationHold']} hold
 */
export function getMovedHoldPeriod(hold, { timeZone, nextTimeZone }) {
  const { startsAt, endsAt } = hold;
  return isWholeDayHold(hold, timeZone)
    ? {
        startsAt: getDayStart(startsAt, timeZone, nextTimeZone),
        endsAt: endsAt && getDayStart(endsAt, timeZone, nextTimeZone),
      }
    : { startsAt, endsAt };
}
