import { getFirstName } from '../domain/people.js';
import { ApiError } from '../errors.js';
import { endMembership } from './memberships.js';
import { discardPendingMessages } from './notifications.js';
import { lockPatient } from './patientLock.js';
import { destroyPatient } from './patients.js';
import { deleteRecord, findRecords, updateRecord } from './records.js';
import { lockUser, serializeUser } from './sessions.js';

const DELETED_ACCOUNT_NAME = 'Former caregiver';

/** Calls `operation(scope)` for the patient of each row. Locking in id order prevents deadlocks. */
async function lockEachPatient(
  dependencies,
  { rows, userId, transaction },
  operation,
) {
  for (const patientId of new Set(rows.map(row => row.patientId).sort())) {
    await lockPatient(
      dependencies,
      { patientId, userId, transaction },
      scope => scope && operation(scope),
    );
  }
}

/** Returns the API representation of a user. Throws `unauthenticated` for a deleted account. */
export async function getUser({ database }, userId) {
  const user = await database.models.user.findByPk(userId, { raw: true });
  if (!user) {
    throw new ApiError('unauthenticated');
  }
  return serializeUser(user);
}

/** Sets the display name, on the account and on each current membership, and returns the user. */
export function renameUser(dependencies, userId, displayName) {
  const { database } = dependencies;
  return database.sequelize.transaction(async transaction => {
    const user = await lockUser(database, userId, transaction);
    await database.models.user.update(
      { displayName },
      { where: { id: userId }, transaction },
    );
    const rows = await database.models.membership.findAll({
      where: { userId, removedAt: null },
      transaction,
    });
    await lockEachPatient(
      dependencies,
      { rows, userId, transaction },
      async scope => {
        if (scope.member && scope.member.displayName !== displayName) {
          await updateRecord(scope, 'membership', scope.member, {
            displayName,
          });
        }
      },
    );
    return serializeUser({ ...user, displayName });
  });
}

/** Erases the user's name and address from a patient, or deletes a patient with no other member. */
async function eraseUserFromPatient(scope, { id: userId, email }) {
  const { patient, member, members } = scope;
  if (member?.role === 'owner') {
    if (members.length > 1) {
      throw new ApiError('transfer_required', {
        message: `Make another caregiver the owner for ${getFirstName(patient.name)} first.`,
      });
    }
    await destroyPatient(scope);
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

/** Deletes an account. Throws `transfer_required`, and changes nothing, if it owns a shared patient. */
export function deleteAccount(dependencies, userId) {
  const { database } = dependencies;
  const { models } = database;
  return database.sequelize.transaction(async transaction => {
    const user = await lockUser(database, userId, transaction);
    const rows = [
      ...(await models.membership.findAll({ where: { userId }, transaction })),
      ...(await models.invitation.findAll({
        where: { email: user.email },
        transaction,
      })),
    ];
    await lockEachPatient(dependencies, { rows, userId, transaction }, scope =>
      eraseUserFromPatient(scope, user),
    );
    await models.signInCode.destroy({
      where: { email: user.email },
      transaction,
    });
    await models.user.destroy({ where: { id: userId }, transaction });
  });
}
