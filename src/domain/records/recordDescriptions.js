import { joinDetails } from '../format/text';
import { getRecordType } from './recordTypes';

/** Returns `{title, icon}` for a whole or partial `record`, such as "Medication · Ondansetron". */
export function describeRecord(entityType, record, context) {
  const { label, icon, getName } = getRecordType(entityType);
  return { title: joinDetails([label, getName?.(record, context)]), icon };
}

/**
 * Returns the row of `record` in a list by time. Throws if its type declares no row.
 * @returns {import('./defineRecordType').RecordRow}
 */
export function describeRecordRow(entityType, record, context) {
  const { icon, describeRow } = getRecordType(entityType);
  if (!describeRow) {
    throw new Error(`Record type "${entityType}" declares no describeRow.`);
  }
  return { icon, tone: 'neutral', ...describeRow(record, context) };
}
