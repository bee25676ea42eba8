import { isDeepStrictEqual } from 'node:util';

function pickFields(record, fields) {
  return Object.fromEntries(fields.map(field => [field, record[field]]));
}

/**
 * Returns the fields of the activity event for a write, or null if the write needs none.
 *
 * @param {object} [activity] The `activity` of the record type's declaration.
 * @param {object} write `{entityType, operation, previous, record, at, by}`. `previous` is null for
 * a create, and `record` is a tombstone for a delete.
 */
export function buildActivityEvent(activity, write) {
  const { entityType, operation, previous, record, at, by } = write;
  const liveRecords = [previous, operation !== 'delete' && record].filter(
    Boolean,
  );
  if (
    !activity ||
    (activity.isReported && !liveRecords.some(activity.isReported))
  ) {
    return null;
  }
  const { nameFields, changeFields } = activity;
  const event = {
    subjectType: entityType,
    subjectId: record.id,
    subject: pickFields(liveRecords.at(-1), nameFields),
    operation,
    formerValues: null,
    newValues: null,
    at,
    by,
  };
  if (operation === 'delete') {
    return event;
  }
  if (!changeFields) {
    return null;
  }
  const formerValues = previous && pickFields(previous, changeFields);
  const newValues = pickFields(record, changeFields);
  return isDeepStrictEqual(formerValues, newValues)
    ? null
    : { ...event, formerValues, newValues };
}
