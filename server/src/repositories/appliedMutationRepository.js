import { Op } from 'sequelize';
import { queryPrepared } from './queries.js';

/** Marks a mutation as applied. Returns false if it already is. */
export async function insertAppliedMutation(
  scope,
  { patientId, mutationId, entityType, entityId },
) {
  const { rowCount } = await queryPrepared(scope, {
    name: 'insertAppliedMutation',
    text: `INSERT INTO applied_mutations (patient_id, mutation_id, entity_type, entity_id)
      VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
    values: [patientId, mutationId, entityType, entityId],
  });
  return rowCount > 0;
}

/** Returns the `entityType`, `entityId` and `conflicts` of an applied mutation. */
export function findAppliedMutation(
  { database, transaction },
  { patientId, mutationId },
) {
  return database.models.appliedMutation.findOne({
    where: { patientId, mutationId },
    raw: true,
    transaction,
  });
}

/** Stores the `conflicts` that a mutation lost, for the response to a repeat of it. */
export async function updateMutationConflicts(
  { database, transaction },
  { patientId, mutationId },
  conflicts,
) {
  await database.models.appliedMutation.update(
    { conflicts },
    { where: { patientId, mutationId }, transaction },
  );
}

/** Erases the stored conflicts of all mutations of a record. */
export async function eraseMutationConflicts(
  { database, transaction },
  entityId,
) {
  await database.models.appliedMutation.update(
    { conflicts: null },
    { where: { entityId, conflicts: { [Op.not]: null } }, transaction },
  );
}
