import keyBy from 'lodash/keyBy';
import uniqBy from 'lodash/uniqBy';
import { generateDoses } from '../doses/doses';
import { listOpenHolds } from '../medications/medications';
import { getMovedHoldPeriod } from '../medications/wholeDayHolds';
import { addDays, countMinutesBetween } from './dates';
import { toLocalDate } from './timeZones';

// Two zones differ by at most 26 hours. The future range covers a monthly cycle.
const PAST_DAY_COUNT = 2;
const FUTURE_DAY_COUNT = 35;

function getPreviewRange(now, timeZone) {
  const today = toLocalDate(now, timeZone);
  return {
    fromDate: addDays(today, -PAST_DAY_COUNT),
    toDate: addDays(today, FUTURE_DAY_COUNT),
  };
}

/**
 * Compares the plan in `timeZone` and in `nextTimeZone`. A dose keeps its clock time, so its
 * instant moves by `shiftMinutes`; a timed hold keeps its instants, so a dose may enter or leave it.
 * @returns {{doses: {before, after, shiftMinutes}[], holds: object[]}} `doses` has each
 * medication's next dose and every dose whose status changes; `holds` those that have not ended,
 * each with its `movedPeriod`.
 */
export function previewTimeZoneChange({ nextTimeZone, ...plan }) {
  const { medications, medicationHolds, timeZone, now } = plan;
  const parameters = { ...plan, ...getPreviewRange(now, timeZone) };
  const getMovedPeriod = hold =>
    getMovedHoldPeriod(hold, { timeZone, nextTimeZone });
  const dosesAfter = keyBy(
    generateDoses({
      ...parameters,
      medicationHolds: medicationHolds.map(hold => ({
        ...hold,
        ...getMovedPeriod(hold),
      })),
      timeZone: nextTimeZone,
      timeZoneChange: { at: now, formerTimeZone: timeZone },
    }),
    'key',
  );
  const changes = generateDoses(parameters)
    .filter(dose => dose.doseLogs.length === 0 && dosesAfter[dose.key])
    .map(before => {
      const after = dosesAfter[before.key];
      const shiftMinutes = countMinutesBetween(
        before.scheduledAt,
        after.scheduledAt,
      );
      return { before, after, shiftMinutes };
    });
  const nextDoses = uniqBy(
    changes.filter(({ before }) => before.status === 'due'),
    'before.medicationId',
  );
  return {
    doses: changes.filter(
      change =>
        nextDoses.includes(change) ||
        change.before.status !== change.after.status,
    ),
    holds: medications
      .filter(medication => medication.active)
      .flatMap(({ id: medicationId, name }) =>
        listOpenHolds({ medicationId, medicationHolds, now }).map(hold => ({
          ...hold,
          medicationName: name,
          movedPeriod: getMovedPeriod(hold),
        })),
      ),
  };
}
