import { getFirstName } from '../domain/people.js';
import { ApiError } from '../errors.js';
import { deleteEmails } from '../repositories/emailRepository.js';
import { deletePatientRow } from '../repositories/patientRepository.js';
import { runInTransaction } from '../repositories/queries.js';
import { findLiveRows } from '../repositories/recordRepository.js';
import { revokeSessions } from '../repositories/sessionRepository.js';
import { deleteSignInCodes } from '../repositories/signInCodeRepository.js';
import {
  deleteUser,
  findUser,
  updateUser,
} from '../repositories/userRepository.js';
import { endMembership } from './memberships.js';
import { discardPendingMessages } from './notifications.js';
import { lockPatient } from './patientLock.js';
import { deleteRecord, findRecords, updateRecord } from './records.js';
import { lockUser, serializeUser } from './sessions.js';

const DELETED_ACCOUNT_NAME = 'Former caregiver';

/** Calls `operation(scope)` for the patient of each row. Locking in id order prevents deadlocks. */
async function lockEachPatient(transactionScope, { rows, userId }, operation) {
  for (const patientId of new Set(rows.map(row => row.patientId).sort())) {
    await lockPatient(
      transactionScope,
      { patientId, userId },
      scope => scope && operation(scope),
    );
  }
}

/** Returns the API representation of a user. Throws `unauthenticated` for a deleted account. */
export async function getUser(dependencies, userId) {
  const user = await findUser(dependencies, { id: userId });
  if (!user) {
    throw new ApiError('unauthenticated');
  }
  return serializeUser(user);
}

/** Sets the display name, on the account and on each current membership, and returns the user. */
export function renameUser(dependencies, userId, displayName) {
  return runInTransaction(dependencies, async transactionScope => {
    const user = await lockUser(transactionScope, userId);
    await updateUser(transactionScope, userId, { displayName });
    const rows = await findLiveRows(transactionScope, 'membership', {
      userId,
      removedAt: null,
    });
    await lockEachPatient(transactionScope, { rows, userId }, async scope => {
      if (scope.member && scope.member.displayName !== displayName) {
        await updateRecord(scope, 'membership', scope.member, {
          displayName,
        });
      }
    });
    return serializeUser({ ...user, displayName });
  });
}

/** Erases the user's name and address from a patient, or deletes a patient with no other member. */
async function eraseUserFromPatient(
  scope,
  { id: userId, email },
  agreedPatientIds,
) {
  const { patient, member, members } = scope;
  if (member?.role === 'owner') {
    if (members.length > 1) {
      throw new ApiError('transfer_required', {
        message: `Make another caregiver the owner for ${getFirstName(patient.name)} first.`,
      });
    }
    if (!agreedPatientIds.includes(patient.id)) {
      throw new ApiError('consent_required', {
        message: `Nothing was deleted. You are now the only caregiver of ${getFirstName(patient.name)}, whose records would be deleted too.`,
      });
    }
    await deletePatientRow(scope, patient.id);
    return;
  }

  for (const invitation of await findRecords(scope, 'invitation', { email })) {
    await deleteRecord(scope, 'invitation', invitation);
  }
  await discardPendingMessages(scope, { userId, email });
  const [membership] = await findRecords(scope, 'membership', { userId });
  const values = { displayName: DELETED_ACCOUNT_NAME };
  if (member) {
    await endMembership(scope, member, values);
  } else if (membership) {
    await updateRecord(scope, 'membership', membership, values);
  }
}

/**
 * Deletes an account with the patients that have no other member. It changes nothing and throws
 * `consent_required` if one of those is not in `agreedPatientIds`, or `transfer_required` if the
 * user owns a shared patient.
 */
export function deleteAccount(dependencies, userId, agreedPatientIds) {
  return runInTransaction(dependencies, async transactionScope => {
    const user = await lockUser(transactionScope, userId);
    const { email } = user;
    const rows = [
      ...(await findLiveRows(transactionScope, 'membership', { userId })),
      ...(await findLiveRows(transactionScope, 'invitation', { email })),
    ];
    await lockEachPatient(transactionScope, { rows, userId }, scope =>
      eraseUserFromPatient(scope, user, agreedPatientIds),
    );
    await deleteSignInCodes(transactionScope, { email });
    await deleteEmails(transactionScope, { inviterId: userId });
    await revokeSessions(transactionScope, {
      userId,
      reason: 'account_deleted',
    });
    await deleteUser(transactionScope, userId);
  });
}
