import { listUnansweredDuplicates } from '../../domain/duplicateDoses.js';
import { findGivenLogs } from '../../repositories/doseLogRepository.js';
import {
  sendCaregiverUpdate,
  sendDuplicateDoseAlert,
} from '../notifications.js';

function isGivenLogOfDose(log, dose) {
  return (
    log?.status === 'given' &&
    Object.keys(dose).every(field => log[field] === dose[field])
  );
}

/** Returns whether the write raised the number of unanswered duplicates of its scheduled dose. */
async function hasAddedDuplicate(scope, { previous, record }) {
  const { medicationId, scheduledDate, scheduledTime } = record.deletedAt
    ? previous
    : record;
  if (scheduledDate === null) {
    return false;
  }
  const dose = { medicationId, scheduledDate, scheduledTime };
  const logs = await findGivenLogs(scope, {
    ...dose,
    patientId: scope.patient.id,
  });
  const previousLogs = [
    ...logs.filter(log => log.id !== record.id),
    ...(isGivenLogOfDose(previous, dose) ? [previous] : []),
  ];
  return (
    listUnansweredDuplicates(logs).length >
    listUnansweredDuplicates(previousLogs).length
  );
}

export const doseLogHooks = {
  async finishWrite(scope, write) {
    if (await hasAddedDuplicate(scope, write)) {
      await sendDuplicateDoseAlert(scope, write.record.id);
      return;
    }
    await sendCaregiverUpdate(scope);
  },
};
