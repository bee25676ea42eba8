import { formatFieldPair, formatFieldValue } from './fieldDescriptions';
import { getRecordType } from './recordTypes';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Returns the title of a conflict notice for the user with `userId`. */
export function getConflictTitle({ conflicts }, userId) {
  return conflicts.every(({ updatedBy }) => updatedBy === userId)
    ? 'Updated on your other phone.'
    : 'Updated by another caregiver.';
}

/**
 * Returns `{name, label, lostText, currentText, updatedBy}` for each conflicting field whose lost
 * and current texts differ. The current value comes from `record`, so that a notice never presents
 * a replaced dose as current; after a further edit, `updatedBy` is null.
 * @param {{entityType: string, conflicts: Schemas['Conflict'][]}} notice
 */
export function describeConflicts({ entityType, conflicts }, record, context) {
  const { fields } = getRecordType(entityType);
  // A formatter can read other fields of its group, such as a count's bound flag.
  const lostRecord = {
    ...record,
    ...Object.fromEntries(
      conflicts.map(({ field, lostValue }) => [field, lostValue]),
    ),
  };
  return conflicts
    .filter(conflict => conflict.field in fields)
    .filter(
      ({ field, lostValue }) =>
        !fields[field].hidesConflict?.(lostValue, record, context),
    )
    .map(({ field: name, lostValue, storedValue, updatedBy }) => {
      const field = fields[name];
      const formatValue = value =>
        formatFieldValue(field, value, record, context);
      const currentValue = name in record ? record[name] : storedValue;
      const values = [lostValue, currentValue];
      const [lostText] = formatFieldPair(field, values, lostRecord, context);
      const [, currentText] = formatFieldPair(field, values, record, context);
      const isUnchanged =
        formatValue(currentValue) === formatValue(storedValue);
      return {
        name,
        label: field.label,
        lostText,
        currentText,
        updatedBy: isUnchanged ? updatedBy : null,
      };
    })
    .filter(({ lostText, currentText }) => lostText !== currentText);
}
