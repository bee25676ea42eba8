import isEqual from 'lodash/isEqual';
import { v4 as createUuid } from 'uuid';
import { getWritableFields } from '../../domain/records/writableFields';

/** Omits the conflicts whose lost value a later edit in `queue` has replaced anyway. */
export function omitSupersededConflicts(conflicts, entityId, queue) {
  const queuedFields = Object.assign(
    {},
    ...queue
      .filter(mutation => mutation.entityId === entityId)
      .map(({ fields }) => fields),
  );
  // The edit that lost is itself still queued if its response was lost.
  return conflicts.filter(
    ({ field, lostValue }) =>
      !(field in queuedFields) || isEqual(queuedFields[field], lostValue),
  );
}

/** Returns the notice that a delete discarded the user's edit of `record`, which can be added again. */
export function createDeletedEditNotice(entityType, record) {
  return {
    id: `deletedEdit/${record.id}`,
    type: 'deletedEdit',
    patientId: record.patientId,
    entityType,
    entityId: record.id,
    fields: getWritableFields(entityType, record),
    replacementId: createUuid(),
  };
}
