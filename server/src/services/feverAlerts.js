import { formatLocalDateTime } from '../domain/time.js';
import { createFeverEmail } from '../emails/messages.js';
import { deleteFeverEmails } from '../repositories/emailRepository.js';
import {
  deleteRecordNotifications,
  listUsersWithoutDelivery,
} from '../repositories/notificationRepository.js';
import { listOtherMembers, notifyUsers } from './notifications.js';

// A message appears on lock screens and in mailboxes, so it has the time and never the reading.

const INSTRUCTION = 'Fever: follow your care team’s instructions.';

function formatMeasurementTime({ patient }, fever) {
  return formatLocalDateTime(fever.at, patient.timeZone);
}

/** Deletes the queued messages about `fever`, and returns the members who certainly never got one. */
async function discardQueuedMessages(scope, fever) {
  const emails = await deleteFeverEmails(scope, fever.id);
  const unnotifiedUserIds = await listUsersWithoutDelivery(scope, {
    type: 'fever',
    entityId: fever.id,
    userIds: scope.members.map(member => member.userId),
  });
  await deleteRecordNotifications(scope, {
    patientId: scope.patient.id,
    type: 'fever',
    entityId: fever.id,
  });
  const unsentRecipients = emails
    .filter(({ isFirstAlert, isSending }) => isFirstAlert && !isSending)
    .map(email => email.recipient);
  return scope.members.filter(
    ({ userId, email }) =>
      unnotifiedUserIds.includes(userId) && unsentRecipients.includes(email),
  );
}

async function sendMessage(
  scope,
  fever,
  { recipients, title, body, isFirstAlert = false },
) {
  await notifyUsers(
    scope,
    recipients.map(member => member.userId),
    {
      type: 'fever',
      title,
      body,
      data: { entityType: 'sideEffect', entityId: fever.id },
    },
  );
  await scope.emailOutbox.enqueue(
    scope,
    recipients.map(member => member.email),
    {
      ...createFeverEmail({ patient: scope.patient, title, body }),
      feverId: fever.id,
      isFirstAlert,
    },
  );
}

/**
 * Alerts the members other than the writer to `fever`, or to its higher temperature, by
 * notification and by e-mail. It replaces the queued messages about the same fever.
 */
export async function sendFeverAlert(scope, fever, { isFirstAlert }) {
  const time = formatMeasurementTime(scope, fever);
  await discardQueuedMessages(scope, fever);
  await sendMessage(scope, fever, {
    recipients: listOtherMembers(scope),
    title: 'Fever alert for',
    body: isFirstAlert
      ? `${INSTRUCTION} Measured on ${time}.`
      : `${INSTRUCTION} The reading of ${time} was corrected and is higher.`,
    isFirstAlert,
  });
}

/** Discards the unsent alerts of `fever`, and tells the other members who may have received one. */
export async function withdrawFeverAlert(scope, fever) {
  const uninformedMembers = await discardQueuedMessages(scope, fever);
  await sendMessage(scope, fever, {
    recipients: listOtherMembers(scope).filter(
      member => !uninformedMembers.includes(member),
    ),
    title: 'Fever entry withdrawn for',
    body: `A caregiver removed or corrected the entry of ${formatMeasurementTime(scope, fever)}.`,
  });
}
