import { listAsNeededSchedules } from '../medications/schedules';
import { getUntimedDoseVersions } from '../medications/scheduleVersions';
import { countMinutesBetween } from '../time/dates';
import { isAwaitingLog } from './doses';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const CARRY_OVER_MINUTES = 12 * 60;

/** Returns whether the dose is today's, or is in the past by at most 12 hours. */
export function isCurrentDose(dose, { today, now }) {
  return (
    dose.scheduledDate === today ||
    (dose.scheduledDate < today &&
      countMinutesBetween(dose.scheduledAt, now) <= CARRY_OVER_MINUTES)
  );
}

/** Lists the timed doses that Home shows. As-needed logs appear on their medication's card. */
export function listHomeDoses(doses, { today, now }) {
  return doses.filter(
    dose => dose.scheduledTime && isCurrentDose(dose, { today, now }),
  );
}

/** Returns `{givenCount, totalCount}` over today's doses that are logged or await a log. */
export function getDoseProgress(doses, today) {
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
