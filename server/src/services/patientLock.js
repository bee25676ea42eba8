import { ApiError } from '../errors.js';
import {
  findHeadRevisionAsMember,
  findMembers,
  lockPatientRow,
} from '../repositories/patientRepository.js';
import { runInTransaction } from '../repositories/queries.js';

/**
 * Locks a patient's row in the transaction of `transactionScope` and calls `operation(scope)`. The
 * lock orders all writes to one patient, so that revisions commit in order and membership cannot
 * change meanwhile.
 *
 * `scope` adds the `patient`, its current `members`, the `member` with `userId` if any, and `now`.
 * It is null if the patient does not exist.
 */
export async function lockPatient(
  transactionScope,
  { patientId, userId },
  operation,
) {
  const patient = await lockPatientRow(transactionScope, patientId);
  if (!patient) {
    return operation(null);
  }
  // A separate statement sees the membership changes that committed during the wait for the lock.
  const members = await findMembers(transactionScope, patientId);
  return operation({
    ...transactionScope,
    patient,
    members,
    member: members.find(member => member.userId === userId),
    userId,
    now: transactionScope.clock.getNow(),
    headRevision: patient.headRevision,
  });
}

/** Throws unless the user of `scope` owns the patient. */
export function requireOwner({ member }) {
  if (member.role !== 'owner') {
    throw new ApiError('owner_only');
  }
}

/** Runs `operation(scope)` in a transaction that holds the patient's lock, if the user is a member. */
export function writeAsMember(dependencies, access, operation) {
  return runInTransaction(dependencies, transactionScope =>
    lockPatient(transactionScope, access, scope => {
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
export async function requireMembership(scope, access) {
  const headRevision = await findHeadRevisionAsMember(scope, access);
  if (headRevision === undefined) {
    throw new ApiError('not_a_member');
  }
  return headRevision;
}
