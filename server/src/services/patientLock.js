import { ApiError } from '../errors.js';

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
  const { models } = dependencies.database;
  const patient = await models.patient.findByPk(patientId, {
    lock: transaction.LOCK.UPDATE,
    raw: true,
    transaction,
  });
  if (!patient) {
    return operation(null);
  }
  // A separate statement sees the changes that committed while this one waited for the lock.
  const members = await models.membership.findAll({
    where: { patientId, removedAt: null },
    raw: true,
    transaction,
  });
  const scope = {
    ...dependencies,
    models,
    transaction,
    patient,
    members,
    member: members.find(member => member.userId === userId),
    userId,
    now: dependencies.clock.getNow(),
    headRevision: patient.headRevision,
  };

  const result = await operation(scope);
  if (scope.headRevision !== patient.headRevision) {
    await models.patient.update(
      { headRevision: scope.headRevision },
      { where: { id: patientId }, transaction },
    );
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

/** Throws unless the user is a member. It does not reveal whether the patient exists. */
export async function requireMembership(
  { models },
  { patientId, userId, transaction },
) {
  const membership = await models.membership.findOne({
    attributes: ['id'],
    where: { patientId, userId, removedAt: null },
    raw: true,
    transaction,
  });
  if (!membership) {
    throw new ApiError('not_a_member');
  }
}
