// FOR KEY SHARE skips a session that a concurrent sign-out deletes. Without it the foreign key
// check would fail the write that caused the notification.
const INSERT_NOTIFICATIONS = `
  INSERT INTO notifications (session_id, patient_id, type, title, body, data, created_at)
  SELECT id, $patientId, $type, $title, $body, $data, $now
  FROM sessions
  WHERE user_id = ANY($userIds) AND ($deviceToken::uuid IS NULL OR device_token = $deviceToken)
  FOR KEY SHARE`;

/** Returns the production PushGateway, which stores notifications for phones to collect. */
export function createDatabasePushGateway({ database, clock }) {
  return {
    /** Notifies each signed-in device of `userIds`, or only `deviceToken`, within `transaction`. */
    async notify(
      userIds,
      title,
      body,
      { transaction, patientId, type, data = {}, deviceToken = null },
    ) {
      await database.sequelize.query(INSERT_NOTIFICATIONS, {
        bind: {
          userIds,
          deviceToken,
          patientId,
          type,
          title,
          body,
          data: JSON.stringify(data),
          now: clock.getNow(),
        },
        transaction,
      });
    },
  };
}
