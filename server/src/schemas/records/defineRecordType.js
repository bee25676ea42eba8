import { z } from '@hono/zod-openapi';
import { mergeFields } from '../../domain/fieldMerge.js';
import { idSchema, instantSchema } from '../fields.js';

/**
 * Returns the one declaration of a record type. Each field is a column of the type's table.
 *
 * @param {object} definition
 * @param {object} [definition.fields] Schemas of the fields that phones write.
 * @param {object} [definition.serverFields] Schemas of the fields that only the server writes.
 * @param {string} [definition.authorField] The server field for the id of the user who created the record.
 * @param {string} [definition.authoredAtField] The server field for the time at which that user saved it.
 * @param {object} [definition.defaults] Values for omitted `fields`. All others default to null.
 * @param {string[][]} [definition.fieldGroups] Fields that win or lose a conflict together.
 * @param {string[]} [definition.derivedFields] See `mergeFields`.
 * @param {Function} [definition.merge] Replaces `mergeFields` for updates of this type.
 * @param {object} [definition.activity] Makes writes produce activity events. `nameFields` identify
 * the record and survive its deletion. An event holds the former and new values of `changeFields`;
 * without those, only a delete produces one. `isReported(record)` limits events to some records.
 * @param {Function} [definition.validate] `(fields, now)`: checks the rules that involve several
 * fields or the current time, on the merged record.
 */
export function defineRecordType({
  fields = {},
  serverFields = {},
  authorField,
  authoredAtField,
  defaults = {},
  fieldGroups = [],
  derivedFields = [],
  merge = mergeFields,
  activity,
  validate = () => {},
}) {
  const allFields = {
    ...fields,
    ...(authorField && { [authorField]: idSchema }),
    ...(authoredAtField && { [authoredAtField]: instantSchema }),
    ...serverFields,
  };
  const nullFields = Object.fromEntries(
    Object.keys(fields).map(field => [field, null]),
  );
  return {
    fields,
    allFields,
    fieldGroups,
    derivedFields,
    merge,
    activity,
    validate,
    defaults: { ...nullFields, ...defaults },
    fieldsSchema: z.object(fields),
    fieldNames: Object.keys(allFields),
    isWritable: Object.keys(fields).length > 0,
    getAuthorValues: ({ userId, updatedAt }) => ({
      ...(authorField && { [authorField]: userId }),
      ...(authoredAtField && { [authoredAtField]: updatedAt }),
    }),
  };
}
