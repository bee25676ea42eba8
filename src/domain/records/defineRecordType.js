import { formatDate } from '../format/dateFormats';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @typedef {object} DescriptionContext
 * @property {string} today
 * @property {string} timeZone
 * @property {boolean} uses24HourClock
 * @property {'C' | 'F'} temperatureUnit
 * @property {object} countUnits
 * @property {(entityType: string, id: string) => object | undefined} findRecord Looks up a record
 *   of the same patient.
 * @property {(userId: string) => string} getCaregiverName
 */

/**
 * @template Model
 * @typedef {object} FieldDescription
 * @property {string} label
 * @property {(value: any, context: DescriptionContext, record: Model) => string} format
 * @property {string} emptyText The text of an absent value.
 * @property {(values: any[], context: DescriptionContext) => string[]} [formatPair] Formats two
 *   values for a comparison, without the parts that they share.
 * @property {(lostValue: any, record: Model, context: DescriptionContext) => boolean} [hidesConflict]
 *   Whether a conflict notice omits this field's values.
 */

/**
 * @template Model
 * @typedef {object} RecordType
 * @property {string} label
 * @property {string} icon
 * @property {(record: Partial<Model>, context: DescriptionContext) => string | undefined} [getName]
 *   Distinguishes a record from the others of its type.
 * @property {{[Name in keyof Model]?: FieldDescription<Model>}} fields The fields that notices and
 *   Activity show. Identifiers and derived fields are omitted.
 * @property {{fields: (keyof Model)[], triggers?: (keyof Model)[]}[]} [fieldGroups] When a field of
 *   `triggers` (by default `fields`) changes, the update sends all of `fields`, so that a merge
 *   cannot produce a combination that nobody entered.
 * @property {keyof Model} [authorField] The field that the server sets to the creator's user id.
 * @property {keyof Model} [authoredAtField] The field that the server sets to the creation instant.
 * @property {(record: Model) => string | null} [getTimestamp] The instant or date that orders the
 *   records and selects their monthly shard. A type without it has a single shard.
 * @property {(record: Model, context: DescriptionContext) => RecordRow} [describeRow] Required for
 *   a type whose records appear in a list by time.
 * @property {(event: Schemas['ActivityEvent'], context: DescriptionContext) => ChangeRow}
 *   [describeChange] Required for a type for which the server declares `activity.changeFields`.
 */

/** @typedef {{text: string} | {label?: string, newText: string, formerText: string}} ChangeLine */

/**
 * @typedef {object} ChangeRow
 * @property {string} title
 * @property {ChangeLine[]} [lines]
 * @property {string[]} [describedFields] Fields that need no generic "now, was" line.
 * @property {?string} [note]
 * @property {string} [icon]
 * @property {string} [tone]
 */

/** @typedef {{title: string, detail?: string, icon?: string, tone?: string}} RecordRow */

/**
 * Declares a record type. Throws if a required property is missing.
 * @template Model
 * @param {RecordType<Model>} declaration
 * @returns {RecordType<Model>}
 */
export function defineRecordType(declaration) {
  for (const property of ['label', 'icon', 'fields']) {
    if (!declaration[property]) {
      throw new Error(`A record type declaration lacks "${property}".`);
    }
  }
  return { fieldGroups: [], ...declaration };
}

/** @returns {FieldDescription<any>} */
export function defineField(label, format = String, emptyText = 'None') {
  return { label, format, emptyText };
}

export const formatYesOrNo = value => (value ? 'Yes' : 'No');

/** Formats a date field. `formatDate` itself would take the context as its pattern. */
export const formatDateValue = date => formatDate(date);

/** The `getName` of a record that belongs to a medication. */
export function getMedicationName(
  { medicationId, medicationName },
  { findRecord },
) {
  return findRecord('medication', medicationId)?.name ?? medicationName;
}
