import groupBy from 'lodash/groupBy';
import { applyMutation } from '../records/mutations';
import { getRecordType } from '../records/recordTypes';

function toPendingEvent(stored, mutations) {
  const { entityType, entityId, updatedAt, userId } = mutations.at(-1);
  const record = mutations.reduce(applyMutation, stored);
  if (stored?.deletedAt || !(stored || record)) {
    return [];
  }
  const writeOperation = stored ? 'update' : 'create';
  return {
    id: entityId,
    subjectType: entityType,
    subjectId: entityId,
    subject: record ?? stored,
    operation: record ? writeOperation : 'delete',
    formerValues: record && stored,
    newValues: record,
    at: updatedAt,
    by: userId,
    isPending: true,
  };
}

/**
 * Returns a stand-in for the activity event of each plan record that has unsent `mutations`.
 * `findStoredRecord(entityType, id)` returns the server's version of a record.
 */
export function listPendingEvents(mutations, findStoredRecord) {
  const planMutations = mutations.filter(
    ({ entityType }) => getRecordType(entityType).describeChange,
  );
  return Object.values(groupBy(planMutations, 'entityId')).flatMap(
    recordMutations => {
      const [{ entityType, entityId }] = recordMutations;
      return toPendingEvent(
        findStoredRecord(entityType, entityId),
        recordMutations,
      );
    },
  );
}
