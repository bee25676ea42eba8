import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {
  getMedicationStatus,
  listCurrentHolds,
} from '../medications/medications';
import { listAsNeededSchedules } from '../medications/schedules';
import { getUntimedDoseVersions } from '../medications/scheduleVersions';
import { countMinutesBetween } from '../time/dates';
import { arrangeDoseGroups } from './doseGroups';
import { getExpectedTime, isAwaitingLog } from './doses';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Unlogged doses of this many days before today are listed as earlier doses. */
export const EARLIER_DAY_COUNT = 7;

const CARRY_OVER_MINUTES = 12 * 60;

/** Returns whether the dose is today's, or is in the past by at most 12 hours. */
export function isCurrentDose(dose, { today, now }) {
  return (
    dose.scheduledDate === today ||
    (dose.scheduledDate < today &&
      countMinutesBetween(getExpectedTime(dose), now) <= CARRY_OVER_MINUTES)
  );
}

/** Returns `{givenCount, totalCount}` over today's doses that are logged or await a log. */
function getDoseProgress(doses, today) {
  const countedDoses = doses.filter(
    dose =>
      dose.scheduledDate === today &&
      (dose.doseLogs.length > 0 || isAwaitingLog(dose)),
  );
  return {
    givenCount: countedDoses.filter(dose => dose.status === 'given').length,
    totalCount: countedDoses.length,
  };
}

/**
 * Arranges the `doses` of today and the days before as `{openGroups, foldedGroups, earlierDoses,
 * progress}`. Each unlogged dose is in exactly one group or among `earlierDoses`.
 */
export function arrangeHomeDoses(doses, { today, now, requestedTime }) {
  const [currentDoses, pastDoses] = partition(
    doses.filter(dose => dose.scheduledTime && dose.status !== 'untracked'),
    dose => isCurrentDose(dose, { today, now }),
  );
  return {
    ...arrangeDoseGroups(currentDoses, { now, requestedTime }),
    earlierDoses: pastDoses.filter(isAwaitingLog),
    progress: getDoseProgress(currentDoses, today),
  };
}

/**
 * Lists the earliest current hold of each medication that is on hold, in order of name.
 * @param {object} options
 * @param {Schemas['Medication'][]} options.medications
 */
export function listActiveHolds({ medications, ...context }) {
  return sortBy(medications, 'name')
    .filter(
      medication => getMedicationStatus({ medication, ...context }) === 'held',
    )
    .map(({ id }) => listCurrentHolds({ medicationId: id, ...context })[0]);
}

/**
 * Lists one loggable dose for each as-needed schedule that is in force today. Such a dose has no
 * date or time until it is logged.
 * @param {Schemas['Medication'][]} medications
 */
export function listAsNeededDoses(medications, today) {
  return medications
    .filter(medication => medication.active)
    .flatMap(medication =>
      listAsNeededSchedules(medication.schedules, today).map(
        ({ doseAmount, doseUnit }, index) => ({
          key: `${medication.id}/asNeeded/${index}`,
          medicationId: medication.id,
          medicationName: medication.name,
          doseAmount,
          doseUnit,
          versions: getUntimedDoseVersions(medication, today),
        }),
      ),
    )
    .sort((first, second) =>
      first.medicationName.localeCompare(second.medicationName),
    );
}
