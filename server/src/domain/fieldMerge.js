import { isDeepStrictEqual } from 'node:util';
import { LIMITS } from '../config/limits.js';

// A version is `{revision, userId, deviceToken, updatedAt}`. A record's `fieldVersions` holds one
// per edited field group, under the group's first field. `creation` covers all other groups.

/** Returns the `fieldVersions` of a record that `version` created. */
export function createFieldVersions(version) {
  return { creation: version };
}

/** Returns the mutation's `updatedAt`, corrected by the phone's clock error and capped at `now`. */
export function correctMutationTime({ updatedAt, sentAt }, now) {
  const clockError = sentAt ? Date.parse(sentAt) - Date.parse(now) : 0;
  const time = Math.min(Date.parse(updatedAt) - clockError, Date.parse(now));
  return new Date(Math.max(time, Date.parse(LIMITS.minimumDate))).toISOString();
}

/** Returns whether one phone wrote both versions. */
export function isSameDevice(version, otherVersion) {
  return (
    version.userId === otherVersion.userId &&
    version.deviceToken === otherVersion.deviceToken
  );
}

function isConcurrent(storedVersion, version, baseRevision) {
  return (
    !isSameDevice(storedVersion, version) &&
    storedVersion.revision > baseRevision
  );
}

function listTouchedGroups(fields, fieldGroups) {
  const groups = Object.keys(fields).map(
    field => fieldGroups.find(group => group.includes(field)) ?? [field],
  );
  return [...new Set(groups)];
}

/**
 * Merges an update's `fields` into `record`, one field group at a time. A group conflicts if
 * another device wrote it after `baseRevision`; the later `updatedAt` then wins, and a tie goes to
 * this update.
 *
 * `derivedFields` are looked up from the other fields of their group. An update of those alone
 * never takes the group's version, and is dropped without a conflict if the group has changed.
 *
 * Returns the `appliedFields`, the new `fieldVersions`, the `conflicts` that this update lost, and
 * the `overwrites` (`{version, conflict}`) in which it replaced another device's value.
 */
export function mergeFields({
  record,
  fieldVersions,
  fields,
  baseRevision,
  version,
  fieldGroups,
  derivedFields,
}) {
  const result = {
    appliedFields: {},
    fieldVersions: { ...fieldVersions },
    conflicts: [],
    overwrites: [],
  };

  for (const group of listTouchedGroups(fields, fieldGroups)) {
    const storedVersion = fieldVersions[group[0]] ?? fieldVersions.creation;
    const sentFields = group.filter(field => field in fields);
    const enteredFields = sentFields.filter(
      field => !derivedFields.includes(field),
    );
    const hasConflict = isConcurrent(storedVersion, version, baseRevision);
    const conflictingFields = enteredFields.filter(
      field => hasConflict && !isDeepStrictEqual(fields[field], record[field]),
    );

    if (
      hasConflict &&
      (enteredFields.length === 0 ||
        version.updatedAt < storedVersion.updatedAt)
    ) {
      result.conflicts.push(
        ...conflictingFields.map(field => ({
          field,
          lostValue: fields[field],
          storedValue: record[field],
          updatedBy: storedVersion.userId,
        })),
      );
      continue;
    }

    for (const field of sentFields) {
      result.appliedFields[field] = fields[field];
    }
    if (enteredFields.length > 0) {
      result.fieldVersions[group[0]] = version;
    }
    result.overwrites.push(
      ...conflictingFields.map(field => ({
        version: storedVersion,
        conflict: {
          field,
          lostValue: record[field],
          storedValue: fields[field],
          updatedBy: version.userId,
        },
      })),
    );
  }
  return result;
}
