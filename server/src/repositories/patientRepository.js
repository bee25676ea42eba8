import { EmptyResultError } from 'sequelize';
import { queryPrepared, queryRows } from './queries.js';

/** Inserts a patient's `row`. Returns false, and inserts nothing, if its id is taken. */
export async function insertPatientRow({ database, transaction }, row) {
  try {
    await database.models.patient.create(row, {
      ignoreDuplicates: true,
      transaction,
    });
    return true;
  } catch (error) {
    if (error instanceof EmptyResultError) {
      return false;
    }
    throw error;
  }
}

/** Locks a patient's row until the transaction ends and returns it, or undefined. */
export async function lockPatientRow(scope, patientId) {
  const { rows } = await queryPrepared(scope, {
    name: 'lockPatientRow',
    text: `SELECT id, name, time_zone AS "timeZone", fever_threshold_c AS "feverThresholdC",
        head_revision AS "headRevision"
      FROM patients WHERE id = $1 FOR NO KEY UPDATE`,
    values: [patientId],
  });
  return rows[0];
}

/** Returns a patient's current members. */
export async function findMembers(scope, patientId) {
  const { rows } = await queryPrepared(scope, {
    name: 'findMembers',
    text: `SELECT id, user_id AS "userId", role, email, display_name AS "displayName"
      FROM memberships WHERE patient_id = $1 AND removed_at IS NULL`,
    values: [patientId],
  });
  return rows;
}

/** Stores the latest revision that a patient's records have taken. */
export async function updateHeadRevision(
  { database, transaction },
  patientId,
  headRevision,
) {
  await database.models.patient.update(
    { headRevision },
    { where: { id: patientId }, transaction },
  );
}

/** Returns a patient's `headRevision`, or undefined unless `userId` is a current member. */
export async function findHeadRevisionAsMember(scope, { patientId, userId }) {
  const [patient] = await queryRows(
    scope,
    `SELECT head_revision AS "headRevision" FROM patients JOIN memberships ON patient_id = patients.id
     WHERE patients.id = $patientId AND user_id = $userId AND removed_at IS NULL`,
    { patientId, userId },
  );
  return patient?.headRevision;
}

/** Deletes a patient. Foreign keys delete its records, photos and pending messages. */
export async function deletePatientRow({ database, transaction }, patientId) {
  await database.models.patient.destroy({
    where: { id: patientId },
    transaction,
  });
}
