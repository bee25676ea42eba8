import { buildActivityEvent } from '../../src/domain/activityEvents.js';
import { RECORD_TYPES } from '../../src/schemas/records/index.js';
import { createRecord } from './timeline.js';

/** Returns `record` as the result of an edit by `userId` at `at`, which replaced `formerFields`. */
export function addEdit(record, { userId, at, formerFields }) {
  return { ...record, edit: { userId, at, formerFields } };
}

function listWrites({ entityType, id, userId, createdAt, fields, edit }) {
  const record = { ...RECORD_TYPES[entityType].defaults, ...fields, id };
  const original = { ...record, ...edit?.formerFields };
  return [
    {
      entityType,
      operation: 'create',
      previous: null,
      record: original,
      at: createdAt,
      by: userId,
    },
    ...(edit
      ? [
          {
            entityType,
            operation: 'update',
            previous: original,
            record,
            at: edit.at,
            by: edit.userId,
          },
        ]
      : []),
  ];
}

/** Returns the events that the API would have stored for `records`, and each user's receipt. */
export function createActivityRecords(records, { userIds, seenThrough }) {
  const getName = id => records.find(record => record.id === id).fields.name;
  const events = records
    .flatMap(listWrites)
    .flatMap(
      write =>
        buildActivityEvent(RECORD_TYPES[write.entityType].activity, write) ??
        [],
    )
    .map(({ subject, ...event }) =>
      createRecord('activityEvent', event.by, event.at, {
        ...event,
        subject: subject.medicationId
          ? { ...subject, medicationName: getName(subject.medicationId) }
          : subject,
      }),
    );
  const receipts = userIds.map(userId =>
    createRecord('activityReceipt', userId, seenThrough, { seenThrough }),
  );
  return [...events, ...receipts];
}
