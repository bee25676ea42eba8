import { updateHeadRevision } from '../repositories/patientRepository.js';
import {
  findLiveRows,
  insertRow,
  updateRow,
} from '../repositories/recordRepository.js';
import { RECORD_TYPES } from '../schemas/records/index.js';

function toJsonValue(value) {
  return value instanceof Date ? value.toISOString() : (value ?? null);
}

/** Returns the API representation of a database row: a record, or a tombstone without content. */
export function serializeRecord(entityType, row) {
  const record = {
    id: row.id,
    patientId: row.patientId ?? row.id,
    revision: row.revision,
  };
  if (row.deletedAt) {
    record.deletedAt = toJsonValue(row.deletedAt);
    record.deletedBy = row.updatedBy;
    return record;
  }
  record.createdAt = toJsonValue(row.createdAt);
  record.updatedAt = toJsonValue(row.updatedAt);
  record.updatedBy = row.updatedBy;
  for (const field of RECORD_TYPES[entityType].fieldNames) {
    record[field] = toJsonValue(row[field]);
  }
  return record;
}

// The functions below take the scope of `lockPatient` and work on plain rows. Each write takes the
// next revision of the patient.

/** Returns the revision that the next write in `scope` takes. */
export function getNextRevision(scope) {
  return scope.headRevision + 1;
}

function createRevisionValues(scope) {
  return {
    revision: getNextRevision(scope),
    updatedAt: scope.now,
    updatedBy: scope.userId,
  };
}

/** Returns the patient's rows of `entityType` that match `where`, without tombstones. */
export function findRecords(scope, entityType, where) {
  return findLiveRows(scope, entityType, {
    ...where,
    patientId: scope.patient.id,
  });
}

/** Inserts a row with `values` and returns it, or null if a row of any patient has its id. */
export async function insertRecord(scope, entityType, values) {
  const row = {
    patientId: scope.patient.id,
    createdAt: scope.now,
    ...createRevisionValues(scope),
    ...values,
  };
  if (!(await insertRow(scope, entityType, row))) {
    return null;
  }
  scope.headRevision = row.revision;
  return row;
}

/** Writes `values` to `row` and returns the new row. */
export async function updateRecord(scope, entityType, row, values) {
  const changes = { ...createRevisionValues(scope), ...values };
  await updateRow(scope, entityType, row.id, changes);
  await updateHeadRevision(scope, scope.patient.id, changes.revision);
  scope.headRevision = changes.revision;
  return { ...row, ...changes };
}

/** Erases the content of `row` and returns its tombstone. */
export function deleteRecord(scope, entityType, row) {
  const nullFields = Object.fromEntries(
    RECORD_TYPES[entityType].fieldNames.map(field => [field, null]),
  );
  return updateRecord(scope, entityType, row, {
    ...nullFields,
    fieldVersions: null,
    deletedAt: scope.now,
  });
}
