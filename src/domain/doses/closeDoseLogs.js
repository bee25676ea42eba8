import sortBy from 'lodash/sortBy';
import { isSameDrug } from '../medications/medicationNames';
import { countMinutesBetween } from '../time/dates';
import { listAdministrations } from './doseLogs';
import { getUsualIntervalMinutes } from './doseWarnings';

const CLOSE_MINUTES = 60;

/** Returns the gap in minutes below which the administrations of two doses of a drug are close. */
function getMinimumGapMinutes(doses, medications) {
  const [firstDose, secondDose] = sortBy(doses, 'scheduledAt');
  const referenceDose = secondDose.isUnscheduled ? firstDose : secondDose;
  const isSameSchedule =
    firstDose.medicationId === secondDose.medicationId &&
    doses.every(dose => dose.scheduledTime) &&
    !referenceDose.isUnscheduled;
  if (!isSameSchedule) {
    return CLOSE_MINUTES;
  }
  const { schedules } = medications.find(
    ({ id }) => id === referenceDose.medicationId,
  );
  const halfInterval = getUsualIntervalMinutes(schedules, referenceDose) / 2;
  // A log at a time that the schedule no longer has can be the same dose before it was moved.
  return doses.some(dose => dose.isUnscheduled)
    ? halfInterval
    : Math.min(halfInterval, CLOSE_MINUTES);
}

function isClosePair(earlier, later, medications) {
  return (
    earlier.dose !== later.dose &&
    earlier.doseLog.loggedBy !== later.doseLog.loggedBy &&
    isSameDrug(earlier.doseLog, later.doseLog) &&
    countMinutesBetween(earlier.doseLog.givenAt, later.doseLog.givenAt) <
      getMinimumGapMinutes([earlier.dose, later.dose], medications)
  );
}

/**
 * Lists `{key, doseLogs}` for each two administrations of one drug that two caregivers logged close
 * together under different `doses`. `findUnansweredDuplicate` covers two logs of the same dose.
 */
export function listCloseLogPairs({ doses, medications }) {
  const administrations = sortBy(
    doses.flatMap(dose =>
      listAdministrations(dose.doseLogs).map(doseLog => ({ dose, doseLog })),
    ),
    'doseLog.givenAt',
  );
  return administrations.flatMap((later, index) =>
    administrations
      .slice(0, index)
      .filter(earlier => isClosePair(earlier, later, medications))
      .map(earlier => ({
        key: [earlier.doseLog.id, later.doseLog.id].sort().join('/'),
        doseLogs: [earlier.doseLog, later.doseLog],
      })),
  );
}
