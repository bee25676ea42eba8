import { isDeepStrictEqual } from 'node:util';
import { Op, UniqueConstraintError } from 'sequelize';
import { changeAllergies } from '../domain/allergies.js';
import {
  correctMutationTime,
  createFieldVersions,
  mergeFields,
} from '../domain/fieldMerge.js';
import { ApiError } from '../errors.js';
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

async function applyCreate(
  scope,
  { entityType, entityId, fields: sentFields, version },
  row,
) {
  if (row) {
    requireLiveRow(row);
    if (row.fieldVersions.creation.userId !== scope.userId) {
      throw new ApiError('id_conflict');
    }
    return { record: serializeRecord(entityType, row) };
  }

  const hooks = ENTRY_HOOKS[entityType];
  const fields = validateRecord(entityType, sentFields, scope.now);
  const newRow = await insertRecord(scope, entityType, {
    id: entityId,
    ...fields,
    ...(await hooks?.prepareWrite?.(scope, { previous: null, fields })),
    // Each model stores only the author fields that it has.
    by: scope.userId,
    loggedBy: scope.userId,
    loggedAt: version.updatedAt,
    updatedAt: version.updatedAt,
    fieldVersions: createFieldVersions(version),
  });
  const record = serializeRecord(entityType, newRow);
  await hooks?.finishWrite(scope, {
    entityType,
    operation: 'create',
    previous: null,
    record,
  });
  return { record };
}

async function applyUpdate(scope, mutation, row) {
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
    ...(await hooks?.prepareWrite?.(scope, { previous, fields })),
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

async function applyDelete(scope, { entityType, entityId }, row) {
  if (row?.deletedAt) {
    return { record: serializeRecord(entityType, row) };
  }
  requireLiveRow(row);
  const record = serializeRecord(
    entityType,
    await deleteRecord(scope, entityType, row),
  );
  // Stored conflicts quote the record's content.
  await scope.models.appliedMutation.update(
    { conflicts: null },
    {
      where: { entityId, conflicts: { [Op.not]: null } },
      transaction: scope.transaction,
    },
  );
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
  const key = { patientId: patient.id, mutationId: mutation.mutationId };

  const applied = await models.appliedMutation.findOne({
    where: key,
    raw: true,
    transaction,
  });
  if (applied) {
    const record = serializeRecord(
      applied.entityType,
      await findTargetRow(scope, applied),
    );
    return {
      entityType: applied.entityType,
      record,
      conflicts: applied.conflicts,
    };
  }

  const { entityType, entityId, operation } = mutation;
  const version = {
    revision: getNextRevision(scope),
    userId,
    deviceToken,
    updatedAt: correctMutationTime(mutation, now),
  };
  const result = await OPERATIONS[operation](
    scope,
    { ...mutation, version },
    await findTargetRow(scope, mutation),
  );
  const conflicts = result.conflicts?.length > 0 ? result.conflicts : null;
  await models.appliedMutation.create(
    { ...key, entityType, entityId, conflicts },
    { returning: false, transaction },
  );
  return { entityType, record: result.record, conflicts };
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
  ).catch(error => {
    // Two patients have separate locks, so they can race for one entity id.
    throw error instanceof UniqueConstraintError && 'id' in error.fields
      ? new ApiError('id_conflict')
      : error;
  });
  if (conflicts) {
    throw new ApiError('edit_conflict', { details: { ...change, conflicts } });
  }
  return change;
}
