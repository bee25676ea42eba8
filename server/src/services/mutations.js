import { isDeepStrictEqual } from 'node:util';
import { changeAllergies } from '../domain/allergies.js';
import { listUnseenEditors } from '../domain/deletedEdits.js';
import {
  correctMutationTime,
  createFieldVersions,
} from '../domain/fieldMerge.js';
import { ApiError } from '../errors.js';
import {
  eraseMutationConflicts,
  findAppliedMutation,
  insertAppliedMutation,
  updateMutationConflicts,
} from '../repositories/appliedMutationRepository.js';
import {
  deleteRecordNotifications,
  findUndeliveredConflicts,
} from '../repositories/notificationRepository.js';
import { findRowById } from '../repositories/recordRepository.js';
import { RECORD_TYPES } from '../schemas/records/index.js';
import { validateRecord } from '../schemas/validateRecord.js';
import { recordActivity } from './activity.js';
import { sendDeletedEditNotices, sendEditConflicts } from './notifications.js';
import { writeAsMember } from './patientLock.js';
import { checkRecordQuota } from './quotas.js';
import { RECORD_HOOKS } from './recordHooks/index.js';
import {
  deleteRecord,
  getNextRevision,
  insertRecord,
  serializeRecord,
  updateRecord,
} from './records.js';

async function findTargetRow(scope, { entityType, entityId }) {
  const row = await findRowById(scope, entityType, entityId);
  if (row && (row.patientId ?? row.id) !== scope.patient.id) {
    throw new ApiError('id_conflict');
  }
  return row;
}

function requireLiveRow(row) {
  if (!row) {
    throw new ApiError('not_found', {
      message: 'This entry no longer exists.',
    });
  }
  if (row.deletedAt) {
    throw new ApiError('record_deleted');
  }
}

/** Answers a create whose id is taken: with the stored record, if the same user created it. */
async function resolveTakenId(scope, mutation) {
  const row = await findTargetRow(scope, mutation);
  requireLiveRow(row);
  if (row.fieldVersions.creation.userId !== scope.userId) {
    throw new ApiError('id_conflict');
  }
  return { record: serializeRecord(mutation.entityType, row) };
}

/** Runs what follows a write that changed what a user entered. */
async function finishWrite(
  scope,
  { entityType, operation, version },
  { previous, record },
) {
  const write = { entityType, operation, previous, record };
  await RECORD_HOOKS[entityType]?.finishWrite?.(scope, write);
  await recordActivity(scope, write, version.updatedAt);
}

async function applyCreate(scope, mutation) {
  const { entityType, entityId, fields: sentFields, version } = mutation;
  const hooks = RECORD_HOOKS[entityType];
  const fields = validateRecord(entityType, sentFields, scope.now);
  const newRow = await insertRecord(scope, entityType, {
    id: entityId,
    ...fields,
    ...(await hooks?.prepareWrite?.(scope, {
      entityId,
      previous: null,
      fields,
      enteredAt: mutation.updatedAt,
      isAlertCanceled: mutation.isAlertCanceled,
    })),
    ...RECORD_TYPES[entityType].getAuthorValues(version),
    updatedAt: version.updatedAt,
    fieldVersions: createFieldVersions(version),
  });
  if (!newRow) {
    return resolveTakenId(scope, mutation);
  }
  await checkRecordQuota(scope, entityType);
  const record = serializeRecord(entityType, newRow);
  await finishWrite(scope, mutation, { previous: null, record });
  return { record };
}

async function applyUpdate(scope, mutation) {
  const row = await findTargetRow(scope, mutation);
  requireLiveRow(row);
  const { entityType, entityId, baseRevision = 0, version } = mutation;
  const { addAllergies, removeAllergies, ...sentFields } = mutation.fields;
  const { fieldGroups, derivedFields, merge } = RECORD_TYPES[entityType];
  const hooks = RECORD_HOOKS[entityType];
  const previous = serializeRecord(entityType, row);

  const { appliedFields, fieldVersions, conflicts, overwrites } = merge({
    record: previous,
    fieldVersions: row.fieldVersions,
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
    return { record: previous, conflicts };
  }

  const fields = validateRecord(
    entityType,
    { ...previous, ...appliedFields },
    scope.now,
  );
  const newRow = await updateRecord(scope, entityType, row, {
    ...appliedFields,
    ...(await hooks?.prepareWrite?.(scope, {
      entityId,
      previous,
      fields,
      enteredAt: mutation.updatedAt,
    })),
    updatedAt: version.updatedAt,
    fieldVersions,
  });
  const record = serializeRecord(entityType, newRow);
  await sendEditConflicts(scope, { entityType, entityId, overwrites });
  const hasEnteredChange = Object.keys(appliedFields).some(
    field =>
      !derivedFields.includes(field) &&
      !isDeepStrictEqual(record[field], previous[field]),
  );
  if (hasEnteredChange) {
    await finishWrite(scope, mutation, { previous, record });
  }
  return { record, conflicts };
}

/** Erases the stored and undelivered conflicts of a record, since they quote its content. */
async function eraseConflicts(scope, entityId) {
  await eraseMutationConflicts(scope, entityId);
  await deleteRecordNotifications(scope, {
    patientId: scope.patient.id,
    type: 'editConflict',
    entityId,
  });
}

async function applyDelete(scope, mutation) {
  const { entityType, entityId } = mutation;
  const row = await findTargetRow(scope, mutation);
  if (row?.deletedAt) {
    return { record: serializeRecord(entityType, row) };
  }
  requireLiveRow(row);
  const record = serializeRecord(
    entityType,
    await deleteRecord(scope, entityType, row),
  );
  const previous = serializeRecord(entityType, row);
  const editors = listUnseenEditors(
    row.fieldVersions,
    mutation,
    await findUndeliveredConflicts(scope, {
      patientId: scope.patient.id,
      entityId,
    }),
  );
  await eraseConflicts(scope, entityId);
  await sendDeletedEditNotices(scope, {
    entityType,
    deletedRecord: previous,
    editors,
  });
  await finishWrite(scope, mutation, { previous, record });
  return { record };
}

const OPERATIONS = {
  create: applyCreate,
  update: applyUpdate,
  delete: applyDelete,
};

/** Answers a repeated mutation with the current record and the conflicts of its first response. */
async function readAppliedResult(scope, mutationKey) {
  const applied = await findAppliedMutation(scope, mutationKey);
  return {
    entityType: applied.entityType,
    record: serializeRecord(
      applied.entityType,
      await findTargetRow(scope, applied),
    ),
    conflicts: applied.conflicts ?? [],
  };
}

async function applyOnce(scope, mutation, deviceToken) {
  const { patient, userId, now } = scope;
  const { mutationId, entityType, entityId, operation } = mutation;
  const mutationKey = { patientId: patient.id, mutationId };

  // A refusal rolls this row back with the rest of the transaction.
  const isNew = await insertAppliedMutation(scope, {
    ...mutationKey,
    entityType,
    entityId,
  });
  if (!isNew) {
    return readAppliedResult(scope, mutationKey);
  }

  const version = {
    revision: getNextRevision(scope),
    userId,
    deviceToken,
    updatedAt: correctMutationTime(mutation, now),
  };
  const { record, conflicts = [] } = await OPERATIONS[operation](scope, {
    ...mutation,
    version,
  });
  if (conflicts.length > 0) {
    await updateMutationConflicts(scope, mutationKey, conflicts);
  }
  return { entityType, record, conflicts };
}

/**
 * Applies `mutation` at most once and returns `{entityType, record}`. If some fields lost a
 * conflict, it commits the others and then throws `edit_conflict`.
 */
export async function applyMutation(
  dependencies,
  { userId, deviceToken },
  patientId,
  mutation,
) {
  const { conflicts, ...change } = await writeAsMember(
    dependencies,
    { patientId, userId },
    scope => applyOnce(scope, mutation, deviceToken),
  );
  if (conflicts.length > 0) {
    throw new ApiError('edit_conflict', { details: { ...change, conflicts } });
  }
  return change;
}
