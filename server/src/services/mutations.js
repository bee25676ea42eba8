import { isDeepStrictEqual } from 'node:util';
import { Op } from 'sequelize';
import { changeAllergies } from '../domain/allergies.js';
import {
  correctMutationTime,
  createFieldVersions,
  mergeFields,
} from '../domain/fieldMerge.js';
import { ApiError } from '../errors.js';
import { insertUnlessPresent } from '../models/statements.js';
import { ENTITY_TYPES } from '../schemas/entityTypes.js';
import { validateRecord } from '../schemas/validateRecord.js';
import { ENTRY_HOOKS } from './entryHooks.js';
import { sendEditConflicts } from './notifications.js';
import { writeAsMember } from './patientLock.js';
import {
  deleteRecord,
  getNextRevision,
  insertRecord,
  serializeRecord,
  updateRecord,
} from './records.js';

async function findTargetRow(
  { models, patient, transaction },
  { entityType, entityId },
) {
  const row = await models[entityType].findByPk(entityId, {
    raw: true,
    transaction,
  });
  if (row && (row.patientId ?? row.id) !== patient.id) {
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

async function applyCreate(scope, mutation) {
  const { entityType, entityId, fields: sentFields, version } = mutation;
  const hooks = ENTRY_HOOKS[entityType];
  const fields = validateRecord(entityType, sentFields, scope.now);
  const newRow = await insertRecord(scope, entityType, {
    id: entityId,
    ...fields,
    ...(await hooks?.prepareWrite?.(scope, {
      entityId,
      previous: null,
      fields,
    })),
    // Each model stores only the author fields that it has.
    by: scope.userId,
    loggedBy: scope.userId,
    loggedAt: version.updatedAt,
    updatedAt: version.updatedAt,
    fieldVersions: createFieldVersions(version),
  });
  if (!newRow) {
    return resolveTakenId(scope, mutation);
  }
  const record = serializeRecord(entityType, newRow);
  await hooks?.finishWrite(scope, {
    entityType,
    operation: 'create',
    previous: null,
    record,
  });
  return { record };
}

async function applyUpdate(scope, mutation) {
  const row = await findTargetRow(scope, mutation);
  requireLiveRow(row);
  const { entityType, entityId, baseRevision, version } = mutation;
  const { addAllergies, removeAllergies, ...sentFields } = mutation.fields;
  const { fieldGroups, derivedFields } = ENTITY_TYPES[entityType];
  const hooks = ENTRY_HOOKS[entityType];
  const previous = serializeRecord(entityType, row);

  const { appliedFields, fieldVersions, conflicts, overwrites } = mergeFields({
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
    ...(await hooks?.prepareWrite?.(scope, { entityId, previous, fields })),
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
    await hooks?.finishWrite(scope, {
      entityType,
      operation: 'update',
      previous,
      record,
    });
  }
  return { record, conflicts };
}

/** Erases the stored and undelivered conflicts of a record, since they quote its content. */
async function eraseConflicts({ models, patient, transaction }, entityId) {
  await models.appliedMutation.update(
    { conflicts: null },
    { where: { entityId, conflicts: { [Op.not]: null } }, transaction },
  );
  await models.notification.destroy({
    where: { patientId: patient.id, type: 'editConflict', data: { entityId } },
    transaction,
  });
}

async function applyDelete(scope, { entityType, entityId }) {
  const row = await findTargetRow(scope, { entityType, entityId });
  if (row?.deletedAt) {
    return { record: serializeRecord(entityType, row) };
  }
  requireLiveRow(row);
  const record = serializeRecord(
    entityType,
    await deleteRecord(scope, entityType, row),
  );
  await eraseConflicts(scope, entityId);
  await ENTRY_HOOKS[entityType]?.finishWrite(scope, {
    entityType,
    operation: 'delete',
    previous: serializeRecord(entityType, row),
    record,
  });
  return { record };
}

const OPERATIONS = {
  create: applyCreate,
  update: applyUpdate,
  delete: applyDelete,
};

async function applyOnce(scope, mutation, deviceToken) {
  const { models, patient, userId, now, transaction } = scope;
  const { mutationId, entityType, entityId, operation } = mutation;
  const where = { patientId: patient.id, mutationId };

  // A refusal rolls this row back with the rest of the transaction.
  const isNew = await insertUnlessPresent(scope, models.appliedMutation, {
    ...where,
    entityType,
    entityId,
  });
  if (!isNew) {
    const applied = await models.appliedMutation.findOne({
      where,
      transaction,
    });
    const record = serializeRecord(
      applied.entityType,
      await findTargetRow(scope, applied),
    );
    return {
      entityType: applied.entityType,
      record,
      conflicts: applied.conflicts ?? [],
    };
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
    await models.appliedMutation.update({ conflicts }, { where, transaction });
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
