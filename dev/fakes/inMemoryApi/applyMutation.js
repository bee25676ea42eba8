import { changeAllergies } from '../../../server/src/domain/allergies.js';
import { listUnseenEditors } from '../../../server/src/domain/deletedEdits.js';
import { correctMutationTime } from '../../../server/src/domain/fieldMerge.js';
import { ApiError } from '../../../server/src/errors.js';
import { RECORD_TYPES } from '../../../server/src/schemas/records/index.js';
import { recordActivity } from './recordActivity';
import { WRITE_HOOKS } from './writeHooks';

function requireLiveRecord(record) {
  if (!record) {
    throw new ApiError('not_found');
  }
  if (record.deletedAt) {
    throw new ApiError('record_deleted');
  }
}

function finishWrite(
  scope,
  { entityType, operation, version },
  { previous, record },
) {
  const write = { entityType, operation, previous, record };
  WRITE_HOOKS[entityType]?.finishWrite?.(scope, write);
  recordActivity(scope.database, {
    ...write,
    at: version.updatedAt,
    by: scope.userId,
  });
}

function applyCreate(scope, mutation, stored) {
  const { entityType, entityId, fields, version } = mutation;
  if (stored) {
    requireLiveRecord(stored);
    return [];
  }
  const hooks = WRITE_HOOKS[entityType];
  const record = scope.database.addRecord({
    patientId: scope.patient.id,
    entityType,
    userId: scope.userId,
    version,
    fields: {
      ...fields,
      ...hooks?.prepareWrite?.(scope, {
        previous: null,
        fields,
        enteredAt: mutation.updatedAt,
        isAlertCanceled: mutation.isAlertCanceled,
      }),
      id: entityId,
    },
  });
  finishWrite(scope, mutation, { previous: null, record });
  return [];
}

function notifyDevice({ database, patient }, { userId, deviceToken }, data) {
  database.addNotification({
    userId,
    deviceToken,
    patientId: patient.id,
    type: 'editConflict',
    data,
  });
}

function applyUpdate(scope, mutation, previous) {
  requireLiveRecord(previous);
  const { entityType, baseRevision, version } = mutation;
  const { addAllergies, removeAllergies, ...sentFields } = mutation.fields;
  const { fieldGroups, derivedFields, merge } = RECORD_TYPES[entityType];
  const hooks = WRITE_HOOKS[entityType];
  const { appliedFields, fieldVersions, conflicts, overwrites } = merge({
    record: previous,
    fieldVersions: scope.database.getFieldVersions(previous),
    fields: sentFields,
    baseRevision,
    version,
    fieldGroups,
    derivedFields,
  });
  if (addAllergies || removeAllergies) {
    appliedFields.allergies = changeAllergies(previous.allergies, {
      addAllergies,
      removeAllergies,
    });
  }
  if (Object.keys(appliedFields).length === 0) {
    return conflicts;
  }
  const fields = { ...previous, ...appliedFields };
  const record = scope.database.updateRecord({
    patientId: previous.patientId,
    id: previous.id,
    fieldVersions,
    fields: {
      ...appliedFields,
      ...hooks?.prepareWrite?.(scope, {
        previous,
        fields,
        enteredAt: mutation.updatedAt,
      }),
      updatedAt: version.updatedAt,
      updatedBy: scope.userId,
    },
  });
  for (const { version: editor, conflict } of overwrites) {
    notifyDevice(scope, editor, {
      entityType,
      entityId: record.id,
      conflicts: [conflict],
    });
  }
  finishWrite(scope, mutation, { previous, record });
  return conflicts;
}

function applyDelete(scope, mutation, previous) {
  if (previous?.deletedAt) {
    return [];
  }
  requireLiveRecord(previous);
  const { database, userId: deletedBy } = scope;
  const { entityType, entityId } = mutation;
  const fieldVersions = database.getFieldVersions(previous);
  for (const editor of listUnseenEditors(fieldVersions, mutation)) {
    notifyDevice(scope, editor, {
      entityType,
      entityId,
      conflicts: [],
      deletedRecord: previous,
    });
  }
  const record = database.deleteRecord({ ...previous, deletedBy });
  finishWrite(scope, mutation, { previous, record });
  return [];
}

const OPERATIONS = {
  create: applyCreate,
  update: applyUpdate,
  delete: applyDelete,
};

/** Applies `mutation` with the server's merge rules, and returns the conflicts that it lost. */
export function applyMutation(scope, mutation, deviceToken) {
  const { database, patient, userId, now } = scope;
  const version = {
    revision: database.patients.get(patient.id).headRevision + 1,
    userId,
    deviceToken,
    updatedAt: correctMutationTime(mutation, now),
  };
  const stored = database.findRecord(patient.id, mutation.entityId);
  return OPERATIONS[mutation.operation](
    scope,
    { ...mutation, version },
    stored,
  );
}
