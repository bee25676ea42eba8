import { QueryTypes } from 'sequelize';
import { ApiError } from '../errors.js';
import { queryRows } from '../models/statements.js';

// Most operations write exactly one row, so the statement that takes the lock reserves one revision.
// The members are a second statement, which sees what committed during the wait for the lock. Both
// go in one round trip, whose rows are the patient and then the members.
const LOCK_PATIENT_AND_SELECT_MEMBERS = `
  UPDATE patients SET head_revision = head_revision + 1 WHERE id = :patientId
  RETURNING id, name, time_zone AS "timeZone", fever_threshold_c AS "feverThresholdC",
    head_revision AS "reservedRevision";
  SELECT id, user_id AS "userId", role, email, display_name AS "displayName"
  FROM memberships WHERE patient_id = :patientId AND removed_at IS NULL`;

const SELECT_HEAD_AS_MEMBER = `
  SELECT head_revision AS "headRevision" FROM patients JOIN memberships ON patient_id = patients.id
  WHERE patients.id = $1 AND user_id = $2 AND removed_at IS NULL`;

const UPDATE_HEAD_REVISION =
  'UPDATE patients SET head_revision = $2 WHERE id = $1';

/**
 * Locks a patient's row in `transaction` and calls `operation(scope)`. The lock orders all writes
 * to one patient, so that revisions commit in order and membership cannot change meanwhile.
 *
 * `scope.members` holds the current members, and `scope.member` the one with `userId`, if any.
 * `scope` is null if the patient does not exist.
 */
export async function lockPatient(
  dependencies,
  { patientId, userId, transaction },
  operation,
) {
  const { database } = dependencies;
  const [patient, ...members] = await database.sequelize.query(
    LOCK_PATIENT_AND_SELECT_MEMBERS,
    { replacements: { patientId }, type: QueryTypes.SELECT, transaction },
  );
  if (!patient) {
    return operation(null);
  }
  const scope = {
    ...dependencies,
    models: database.models,
    transaction,
    patient,
    members,
    member: members.find(member => member.userId === userId),
    userId,
    now: dependencies.clock.getNow(),
    headRevision: patient.reservedRevision - 1,
  };

  const result = await operation(scope);
  if (scope.headRevision !== patient.reservedRevision) {
    await queryRows(scope, UPDATE_HEAD_REVISION, [
      patientId,
      scope.headRevision,
    ]);
  }
  return result;
}

/** Throws unless the user of `scope` owns the patient. */
export function requireOwner({ member }) {
  if (member.role !== 'owner') {
    throw new ApiError('owner_only');
  }
}

/** Runs `operation(scope)` in a transaction that holds the patient's lock, if the user is a member. */
export function writeAsMember(dependencies, { patientId, userId }, operation) {
  return dependencies.database.sequelize.transaction(transaction =>
    lockPatient(dependencies, { patientId, userId, transaction }, scope => {
      if (!scope?.member) {
        throw new ApiError('not_a_member');
      }
      return operation(scope);
    }),
  );
}

/** Like `writeAsMember`, for operations that only the owner may run. */
export function writeAsOwner(dependencies, access, operation) {
  return writeAsMember(dependencies, access, scope => {
    requireOwner(scope);
    return operation(scope);
  });
}

/** Returns the patient's `headRevision`. Throws `not_a_member`, whether or not the patient exists. */
export async function requireMembership(
  { database, transaction },
  { patientId, userId },
) {
  const [patient] = await queryRows(
    { database, transaction },
    SELECT_HEAD_AS_MEMBER,
    [patientId, userId],
  );
  if (!patient) {
    throw new ApiError('not_a_member');
  }
  return patient.headRevision;
}
