import { randomUUID } from 'node:crypto';
import { buildActivityEvent } from '../domain/activityEvents.js';
import { findEventsWithValues } from '../repositories/activityRepository.js';
import { RECORD_TYPES } from '../schemas/records/index.js';
import { sendCaregiverUpdate } from './notifications.js';
import { findRecords, insertRecord, updateRecord } from './records.js';

/** Erases the former and new values in the events of a deleted record. */
export async function eraseEventValues(scope, subjectId) {
  const patientId = scope.patient.id;
  for (const row of await findEventsWithValues(scope, {
    patientId,
    subjectId,
  })) {
    await updateRecord(scope, 'activityEvent', row, {
      formerValues: null,
      newValues: null,
    });
  }
}

/** Adds the name of the subject's medication, so that the event outlives that medication. */
async function addMedicationName(scope, subject) {
  if (!subject.medicationId) {
    return subject;
  }
  const [medication] = await findRecords(scope, 'medication', {
    id: subject.medicationId,
  });
  return { ...subject, medicationName: medication?.name ?? null };
}

/**
 * Stores the activity event of `{entityType, operation, previous, record}`, if it has one, and
 * notifies the other members of a plan change. A delete erases the values in the record's events.
 * @param {string} [at] When the user made the change, which is earlier than `now` if it was queued.
 */
export async function recordActivity(scope, write, at = scope.now) {
  const { activity } = RECORD_TYPES[write.entityType];
  const isPlanRecord = Boolean(activity?.changeFields);
  if (isPlanRecord && write.operation === 'delete') {
    await eraseEventValues(scope, write.record.id);
  }
  const event = buildActivityEvent(activity, {
    ...write,
    at,
    by: scope.userId,
  });
  if (!event) {
    return;
  }
  await insertRecord(scope, 'activityEvent', {
    ...event,
    id: randomUUID(),
    subject: await addMedicationName(scope, event.subject),
  });
  if (isPlanRecord) {
    await sendCaregiverUpdate(scope);
  }
}
