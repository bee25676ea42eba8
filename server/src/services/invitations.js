import { randomUUID } from 'node:crypto';
import { addDays } from '../domain/time.js';
import { createInvitationEmail } from '../emails/messages.js';
import { ApiError } from '../errors.js';
import { findOverdueInvitations } from '../repositories/invitationRepository.js';
import { runInTransaction } from '../repositories/queries.js';
import { findLiveRows } from '../repositories/recordRepository.js';
import { findUser } from '../repositories/userRepository.js';
import {
  addMember,
  getPatientHead,
  recordMembershipChange,
} from './memberships.js';
import {
  discardPendingMessages,
  sendDeclineNotification,
  sendInvitationNotification,
} from './notifications.js';
import { lockPatient, writeAsOwner } from './patientLock.js';
import { checkCaregiverQuota } from './quotas.js';
import { consumeRateLimits } from './rateLimits.js';
import {
  findRecords,
  insertRecord,
  serializeRecord,
  updateRecord,
} from './records.js';
import { lockUser } from './sessions.js';

const INVITATION_LIFETIME_DAYS = 14;
const UNANSWERED_STATUSES = ['pending', 'expired'];

function requireFound(invitation) {
  if (!invitation) {
    throw new ApiError('not_found', {
      message: 'This invitation no longer exists.',
    });
  }
  return invitation;
}

/** `scope` is null if the patient was deleted before its lock was granted. */
async function requireInvitation(scope, where) {
  return requireFound(
    scope && (await findRecords(scope, 'invitation', where))[0],
  );
}

function requireUnanswered(invitation) {
  if (!UNANSWERED_STATUSES.includes(invitation.status)) {
    throw new ApiError('invitation_not_pending');
  }
}

/** Opens an invitation for 14 days and sends it. An unanswered one to `email` is reused. */
async function sendInvitation(scope, email) {
  const { userId, patient, member, members, now } = scope;
  if (members.some(teamMember => teamMember.email === email)) {
    throw new ApiError('already_member');
  }
  await consumeRateLimits(scope, {
    invitationsPerUser: userId,
    invitationsPerUserAndEmail: `${userId} ${email}`,
  });

  const values = {
    email,
    inviterId: userId,
    status: 'pending',
    expiresAt: addDays(now, INVITATION_LIFETIME_DAYS),
  };
  const [unanswered] = await findRecords(scope, 'invitation', {
    email,
    status: UNANSWERED_STATUSES,
  });
  const invitation = await (unanswered
    ? updateRecord(scope, 'invitation', unanswered, values)
    : insertRecord(scope, 'invitation', { id: randomUUID(), ...values }));
  await checkCaregiverQuota(scope);

  const invitee = await findUser(scope, { email });
  if (invitee) {
    await sendInvitationNotification(scope, invitee.id, invitation.id);
  }
  const message = createInvitationEmail({
    inviter: member,
    patient,
    lifetimeDays: INVITATION_LIFETIME_DAYS,
  });
  await scope.emailOutbox.enqueue(scope, [email], {
    ...message,
    inviterId: userId,
  });
  return serializeRecord('invitation', invitation);
}

/** Gives an unanswered invitation its final `status` and withdraws its undelivered messages. */
async function closeInvitation(scope, invitation, status) {
  requireUnanswered(invitation);
  await updateRecord(scope, 'invitation', invitation, { status });
  const invitee = await findUser(scope, { email: invitation.email });
  await discardPendingMessages(scope, {
    userId: invitee?.id,
    email: invitation.email,
  });
}

/** Invites `email` to the team and returns the invitation. */
export function createInvitation(dependencies, access, email) {
  return writeAsOwner(dependencies, access, scope =>
    sendInvitation(scope, email),
  );
}

/** Sends an unanswered invitation again, with a new expiry, and returns it. */
export function resendInvitation(dependencies, access, invitationId) {
  return writeAsOwner(dependencies, access, async scope => {
    const invitation = await requireInvitation(scope, { id: invitationId });
    requireUnanswered(invitation);
    return sendInvitation(scope, invitation.email);
  });
}

/** Revokes an unanswered invitation. A repeat changes nothing. */
export function revokeInvitation(dependencies, access, invitationId) {
  return writeAsOwner(dependencies, access, async scope => {
    const invitation = await requireInvitation(scope, { id: invitationId });
    if (invitation.status !== 'revoked') {
      await closeInvitation(scope, invitation, 'revoked');
    }
  });
}

/** Calls `operation(scope, invitation, user)` under the patient's lock, for the invitee only. */
function writeAsInvitee(dependencies, { userId, invitationId }, operation) {
  return runInTransaction(dependencies, async transactionScope => {
    const user = await lockUser(transactionScope, userId);
    const where = { id: invitationId, email: user.email };
    const [invitation] = await findLiveRows(
      transactionScope,
      'invitation',
      where,
    );
    const { patientId } = requireFound(invitation);
    return lockPatient(transactionScope, { patientId, userId }, async scope =>
      operation(scope, await requireInvitation(scope, where), user),
    );
  });
}

/** Makes the invitee a caregiver and returns the patient's head. A repeat changes nothing. */
export function acceptInvitation(dependencies, invitee) {
  return writeAsInvitee(
    dependencies,
    invitee,
    async (scope, invitation, user) => {
      if (scope.member) {
        return getPatientHead(scope, scope.member.role);
      }
      requireUnanswered(invitation);
      if (
        invitation.status === 'expired' ||
        invitation.expiresAt <= new Date(scope.now)
      ) {
        throw new ApiError('invitation_expired');
      }
      await closeInvitation(scope, invitation, 'accepted');
      const membership = await addMember(scope, user, 'caregiver');
      await recordMembershipChange(scope, null, membership);
      return getPatientHead(scope, 'caregiver');
    },
  );
}

/** Declines an invitation. A repeat changes nothing. */
export function declineInvitation(dependencies, invitee) {
  return writeAsInvitee(dependencies, invitee, async (scope, invitation) => {
    if (invitation.status !== 'declined') {
      await closeInvitation(scope, invitation, 'declined');
      await sendDeclineNotification(scope);
    }
  });
}

/** Sets the status of overdue invitations to `expired`. Accepting does not depend on this. */
export async function expireInvitations(dependencies) {
  const now = dependencies.clock.getNow();
  for (const { id, patientId, inviterId } of await findOverdueInvitations(
    dependencies,
    now,
  )) {
    await runInTransaction(dependencies, transactionScope =>
      lockPatient(
        transactionScope,
        { patientId, userId: inviterId },
        async scope => {
          // The invitation can be resent or deleted before the lock is granted.
          const [invitation] = await findOverdueInvitations(
            transactionScope,
            now,
            { id },
          );
          if (invitation) {
            await updateRecord(scope, 'invitation', invitation, {
              status: 'expired',
            });
          }
        },
      ),
    );
  }
}
