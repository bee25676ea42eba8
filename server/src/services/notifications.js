import { getFirstName } from '../domain/people.js';
import { deleteEmails } from '../repositories/emailRepository.js';
import {
  deleteUserNotifications,
  markNotificationsAcknowledged,
} from '../repositories/notificationRepository.js';

// Notifications appear on lock screens, so their text holds the patient's first name at most.

/** Notifies `userIds` about the scope's patient, whose first name completes `title`. */
export async function notifyUsers(scope, userIds, { title, body, ...options }) {
  if (userIds.length > 0) {
    await scope.pushGateway.notify(
      userIds,
      `${title} ${getFirstName(scope.patient.name)}`,
      body,
      {
        transaction: scope.transaction,
        patientId: scope.patient.id,
        ...options,
      },
    );
  }
}

/** Lists the members other than the user who writes. */
export function listOtherMembers({ members, userId }) {
  return members.filter(member => member.userId !== userId);
}

function toUserIds(members) {
  return members.map(member => member.userId);
}

/** Tells the members other than the author to open Activity. It replaces an undelivered update. */
export function sendCaregiverUpdate(scope) {
  return notifyUsers(scope, toUserIds(listOtherMembers(scope)), {
    type: 'caregiverUpdate',
    title: 'Update for',
    body: 'See what was logged or changed, and by whom.',
  });
}

/** Alerts the whole team, the author included, to a dose with two Given logs. */
export function sendDuplicateDoseAlert(scope, doseLogId) {
  return notifyUsers(scope, toUserIds(scope.members), {
    type: 'duplicateDose',
    title: 'A dose was logged twice for',
    body: 'Open Goldcrest and check with each other.',
    data: { entityType: 'doseLog', entityId: doseLogId },
  });
}

/** Tells an existing user about an invitation. */
export function sendInvitationNotification(scope, userId, invitationId) {
  return notifyUsers(scope, [userId], {
    type: 'invitation',
    title: 'You are invited to help care for',
    body: 'Open Goldcrest to accept or decline.',
    data: { entityType: 'invitation', entityId: invitationId },
  });
}

/** Tells the owner that an invitation was declined. */
export function sendDeclineNotification(scope) {
  return notifyUsers(
    scope,
    toUserIds(scope.members.filter(({ role }) => role === 'owner')),
    {
      type: 'invitationDeclined',
      title: 'An invitation was declined for',
      body: 'Open Care Team to see which one.',
    },
  );
}

async function sendConflict(scope, { userId, deviceToken }, data) {
  if (scope.members.some(member => member.userId === userId)) {
    await notifyUsers(scope, [userId], {
      type: 'editConflict',
      title: 'Update for',
      body: 'Updated by another caregiver.',
      data,
      deviceToken,
    });
  }
}

/** Tells each device, the author's others too, which of its values an update replaced. See `mergeFields`. */
export async function sendEditConflicts(
  scope,
  { entityType, entityId, overwrites },
) {
  const overwritesByDevice = new Map();
  for (const overwrite of overwrites) {
    const { userId, deviceToken } = overwrite.version;
    const key = `${userId} ${deviceToken}`;
    overwritesByDevice.set(key, [
      ...(overwritesByDevice.get(key) ?? []),
      overwrite,
    ]);
  }
  for (const deviceOverwrites of overwritesByDevice.values()) {
    const conflicts = deviceOverwrites.map(({ conflict }) => conflict);
    await sendConflict(scope, deviceOverwrites[0].version, {
      entityType,
      entityId,
      conflicts,
    });
  }
}

/** Sends a deleted record to the `editors` whose edits the delete discarded, who can add it again. */
export async function sendDeletedEditNotices(
  scope,
  { entityType, deletedRecord, editors },
) {
  for (const editor of editors) {
    await sendConflict(scope, editor, {
      entityType,
      entityId: deletedRecord.id,
      conflicts: [],
      deletedRecord: { ...deletedRecord, ...editor.lostFields },
    });
  }
}

/** Discards the notifications and e-mails about the patient that wait for one person. */
export async function discardPendingMessages(scope, { userId, email }) {
  const patientId = scope.patient.id;
  await deleteEmails(scope, { patientId, recipient: email });
  if (userId) {
    await deleteUserNotifications(scope, { patientId, userId });
  }
}

/** Marks the session's notifications with `ids` as delivered. Unknown ids are ignored. */
export function acknowledgeNotifications(dependencies, session, ids) {
  return markNotificationsAcknowledged(dependencies, {
    sessionId: session.id,
    ids,
    now: dependencies.clock.getNow(),
  });
}
