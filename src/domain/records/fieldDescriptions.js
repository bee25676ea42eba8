import { getRecordType } from './recordTypes';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/** @typedef {import('./defineRecordType').DescriptionContext} DescriptionContext */

function isBlank(value) {
  return value === null || value === undefined || value.length === 0;
}

/** Returns the text of `value` for a field description of a record type. */
export function formatFieldValue(
  { format, emptyText },
  value,
  record,
  context,
) {
  return isBlank(value) ? emptyText : format(value, context, record);
}

/** Returns the texts of two `values` of one field, for a comparison. */
export function formatFieldPair(field, values, record, context) {
  return field.formatPair && !values.some(isBlank)
    ? field.formatPair(values, context)
    : values.map(value => formatFieldValue(field, value, record, context));
}

/**
 * Returns `{label, text}` for each field that a mutation sets. A create omits its blank fields.
 * @param {Schemas['Mutation']} mutation
 * @param {object} record
 * @param {DescriptionContext} context
 */
export function describeFields(
  { entityType, operation, fields = {} },
  record,
  context,
) {
  return Object.entries(getRecordType(entityType).fields)
    .filter(([name]) =>
      operation === 'create' ? !isBlank(fields[name]) : name in fields,
    )
    .map(([name, field]) => ({
      label: field.label,
      text: formatFieldValue(field, fields[name], record, context),
    }));
}
