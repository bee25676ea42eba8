import { v4 as createUuid } from 'uuid';
import { getWritableFields } from '../../domain/records/writableFields';

/** Omits the conflicts whose lost value a later edit on this phone has replaced anyway. */
export function omitSupersededConflicts(conflicts, entityId, laterMutations) {
  return conflicts.filter(
    ({ field }) =>
      !laterMutations.some(
        later => later.entityId === entityId && field in later.fields,
      ),
  );
}

/** Returns the notice that a delete discarded the user's edit of `record`, which can be added again. */
export function createDeletedEditNotice(entityType, record, deletedBy) {
  return {
    id: `deletedEdit/${record.id}`,
    type: 'deletedEdit',
    patientId: record.patientId,
    entityType,
    entityId: record.id,
    fields: getWritableFields(entityType, record),
    deletedBy,
    replacementId: createUuid(),
  };
}
