import isEqual from 'lodash/isEqual';
import { changeAllergies, getAllergyChanges } from './allergies';
import { getRecordType } from './recordTypes';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Copies `value` without null or undefined properties, which both mean "absent". */
function omitAbsentValues(value) {
  const json = JSON.stringify(value, (key, item) => item ?? undefined);
  return json === undefined ? undefined : JSON.parse(json);
}

/**
 * Returns the `fields` of an update mutation: those that differ from `record`, with their groups.
 * A field that is present but undefined is cleared.
 */
export function getUpdateFields(entityType, record, { allergies, ...fields }) {
  const changedNames = Object.keys(fields).filter(
    name =>
      !isEqual(omitAbsentValues(fields[name]), omitAbsentValues(record[name])),
  );
  const groupedNames = getRecordType(entityType)
    .fieldGroups.filter(group =>
      (group.triggers ?? group.fields).some(name =>
        changedNames.includes(name),
      ),
    )
    .flatMap(group => group.fields);
  const values = { ...record, ...fields };
  return {
    ...Object.fromEntries(
      [...changedNames, ...groupedNames].map(name => [
        name,
        values[name] ?? null,
      ]),
    ),
    ...(allergies && getAllergyChanges(record.allergies, allergies)),
  };
}

function createPendingRecord(mutation) {
  const { entityType, userId, updatedAt } = mutation;
  const { authorField, authoredAtField } = getRecordType(entityType);
  return {
    ...mutation.fields,
    ...(authorField && { [authorField]: userId }),
    ...(authoredAtField && { [authoredAtField]: updatedAt }),
    id: mutation.entityId,
    patientId: mutation.patientId,
    revision: 0,
    createdAt: updatedAt,
    updatedAt,
    updatedBy: userId,
  };
}

function applyUpdate(record, mutation) {
  const { addAllergies, removeAllergies, ...fields } = mutation.fields;
  return {
    ...record,
    ...fields,
    ...(record.allergies && {
      allergies: changeAllergies(record.allergies, {
        addAllergies,
        removeAllergies,
      }),
    }),
    updatedAt: mutation.updatedAt,
    updatedBy: mutation.userId,
    // An unsent edit hides what was pulled after it, so a further edit has the same base.
    baseRevision: record.baseRevision ?? mutation.baseRevision,
    isPending: true,
  };
}

/**
 * Returns `record` with an unsent `mutation` applied, or undefined after a delete.
 * @param {Schemas['Change']['record'] | undefined} record
 * @param {Schemas['Mutation'] & {patientId: string, userId: string}} mutation
 */
export function applyMutation(record, mutation) {
  if (record?.deletedAt) {
    return record;
  }
  switch (mutation.operation) {
    case 'create':
      // A pull can deliver the record before the create is acknowledged.
      return { ...(record ?? createPendingRecord(mutation)), isPending: true };
    case 'update':
      return record && applyUpdate(record, mutation);
    default:
      return undefined;
  }
}
