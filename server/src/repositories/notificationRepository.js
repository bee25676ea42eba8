import { Op } from 'sequelize';
import { queryPrepared, queryRows } from './queries.js';

/**
 * Stores a notification for each signed-in device of `userIds`, or only for `deviceToken`. A
 * caregiver update replaces the device's earlier one about the same patient.
 */
export async function insertNotifications(
  scope,
  { userIds, deviceToken, patientId, type, title, body, data, createdAt },
) {
  // FOR KEY SHARE skips a session that a concurrent sign-out deletes. Without it the foreign key
  // check would fail the write that caused the notification.
  await queryPrepared(scope, {
    name: 'insertNotifications',
    text: `WITH recipients AS (
        SELECT id FROM sessions
        WHERE user_id = ANY($1) AND ($2::uuid IS NULL OR device_token = $2)
        FOR KEY SHARE
      ), replaced AS (
        DELETE FROM notifications
        WHERE session_id IN (SELECT id FROM recipients) AND acknowledged_at IS NULL
          AND patient_id = $3 AND type = $4 AND type = 'caregiverUpdate'
      )
      INSERT INTO notifications (session_id, patient_id, type, title, body, data, created_at)
      SELECT id, $3, $4, $5, $6, $7, $8 FROM recipients`,
    values: [
      userIds,
      deviceToken,
      patientId,
      type,
      title,
      body,
      JSON.stringify(data),
      createdAt,
    ],
  });
}

/** Marks the session's notifications with `ids` as delivered at `now`. Unknown ids are ignored. */
export async function markNotificationsAcknowledged(
  scope,
  { sessionId, ids, now },
) {
  await queryPrepared(scope, {
    name: 'markNotificationsAcknowledged',
    text: `UPDATE notifications SET acknowledged_at = $3
      WHERE session_id = $1 AND id = ANY($2) AND acknowledged_at IS NULL`,
    values: [sessionId, ids, now],
  });
}

/** Deletes the notifications about a patient for all of one user's devices. */
export async function deleteUserNotifications(scope, { patientId, userId }) {
  await queryRows(
    scope,
    `DELETE FROM notifications
     WHERE patient_id = $patientId AND session_id IN (SELECT id FROM sessions WHERE user_id = $userId)`,
    { patientId, userId },
  );
}

/** Returns `{userId, deviceToken, conflicts}` for each undelivered conflict of one record, oldest first. */
export function findUndeliveredConflicts(scope, { patientId, entityId }) {
  return queryRows(
    scope,
    `SELECT user_id AS "userId", device_token AS "deviceToken", data->'conflicts' AS conflicts
     FROM notifications JOIN sessions ON sessions.id = session_id
     WHERE patient_id = $patientId AND type = 'editConflict' AND data->>'entityId' = $entityId
       AND acknowledged_at IS NULL
     ORDER BY sequence_number`,
    { patientId, entityId },
  );
}

/** Deletes the notifications of `type` about one record. */
export async function deleteRecordNotifications(
  { database, transaction },
  { patientId, type, entityId },
) {
  await database.models.notification.destroy({
    where: { patientId, type, data: { entityId } },
    transaction,
  });
}

/** Deletes delivered notifications, caregiver updates before `updateCutoff` and others before `cutoff`. */
export async function deleteStaleNotifications(
  { database },
  { updateCutoff, cutoff },
) {
  await database.models.notification.destroy({
    where: {
      [Op.or]: [
        { acknowledgedAt: { [Op.not]: null } },
        { type: 'caregiverUpdate', createdAt: { [Op.lt]: updateCutoff } },
        { createdAt: { [Op.lt]: cutoff } },
      ],
    },
  });
}

/** Returns those `userIds` on all of whose devices a notification of `type` about one record is queued. */
export async function listUsersWithoutDelivery(
  scope,
  { userIds, type, entityId },
) {
  const deliveries = await queryRows(
    scope,
    `SELECT user_id AS "userId" FROM sessions
     WHERE user_id = ANY($userIds) AND NOT EXISTS (
       SELECT 1 FROM notifications
       WHERE session_id = sessions.id AND acknowledged_at IS NULL
         AND type = $type AND data ->> 'entityId' = $entityId
     )`,
    { userIds, type, entityId },
  );
  return userIds.filter(
    userId => !deliveries.some(delivery => delivery.userId === userId),
  );
}
