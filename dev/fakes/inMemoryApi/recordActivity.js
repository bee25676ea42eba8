import { buildActivityEvent } from '../../../server/src/domain/activityEvents.js';
import { RECORD_TYPES } from '../../../server/src/schemas/records/index.js';

function eraseEventValues(database, { patientId, id }) {
  const fields = { formerValues: null, newValues: null };
  database
    .getRecords(patientId, 'activityEvent')
    .filter(({ subjectId, subject }) =>
      [subjectId, subject.medicationId].includes(id),
    )
    .forEach(event => database.updateRecord({ ...event, fields }));
}

/** Stores the activity event of `{entityType, operation, previous, record, at, by}`, as the server does. */
export function recordActivity(database, write) {
  const { patientId } = write.record;
  const { activity } = RECORD_TYPES[write.entityType];
  if (activity?.changeFields && write.operation === 'delete') {
    eraseEventValues(database, write.record);
  }
  const event = buildActivityEvent(activity, write);
  if (!event) {
    return;
  }
  const { medicationId } = event.subject;
  const subject = medicationId
    ? {
        ...event.subject,
        medicationName:
          database.findRecord(patientId, medicationId)?.name ?? null,
      }
    : event.subject;
  database.addRecord({
    patientId,
    entityType: 'activityEvent',
    userId: write.by,
    fields: { ...event, subject },
  });
}
