import { queryPrepared } from './queries.js';

// Alerts come first, so that a backlog of caregiver updates cannot delay one.
const SELECT_POLL_RESULT = `
  SELECT
    (SELECT coalesce(json_agg(patient), '[]') FROM (
      SELECT patients.id, role, head_revision AS "headRevision"
      FROM memberships JOIN patients ON patients.id = patient_id
      WHERE user_id = $1 AND removed_at IS NULL
      ORDER BY joined_at, patients.id
    ) patient) AS patients,
    (SELECT coalesce(json_agg(invitation), '[]') FROM (
      SELECT invitations.id, patients.name AS "patientName", inviters.display_name AS "inviterName",
        expires_at AS "expiresAt"
      FROM invitations
      JOIN patients ON patients.id = invitations.patient_id
      LEFT JOIN memberships inviters ON inviters.user_id = inviter_id
        AND inviters.patient_id = patients.id AND inviters.removed_at IS NULL
      WHERE invitations.email = (SELECT email FROM users WHERE id = $1)
        AND status = 'pending' AND expires_at > $3
      ORDER BY expires_at
    ) invitation) AS invitations,
    (SELECT coalesce(json_agg(notification), '[]') FROM (
      SELECT id, type, patient_id AS "patientId", title, body, data, created_at AS "createdAt"
      FROM notifications
      WHERE session_id = $2 AND acknowledged_at IS NULL
      ORDER BY type = 'caregiverUpdate', sequence_number
      LIMIT 100
    ) notification) AS notifications`;

/** Returns the `patients`, `invitations` and `notifications` of a session at `now`. */
export async function findPollResult(scope, session, now) {
  const { rows } = await queryPrepared(scope, {
    name: 'findPollResult',
    text: SELECT_POLL_RESULT,
    values: [session.userId, session.id, now],
  });
  return rows[0];
}
