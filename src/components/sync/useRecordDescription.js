import { describeRecord } from '../../domain/records/recordDescriptions';
import { useRecord } from '../../hooks/useRecords';
import { useDescriptionContext } from './useDescriptionContext';

/**
 * Returns `{title, icon}` for the record of a notice or a mutation, with the `record` and `context`
 * that `describeFields` and `describeConflicts` take.
 */
export function useRecordDescription({ entityType, entityId, fields }) {
  const record = { ...fields, ...useRecord(entityType, entityId) };
  const context = useDescriptionContext();
  return { ...describeRecord(entityType, record, context), record, context };
}
