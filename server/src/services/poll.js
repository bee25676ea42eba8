import { getFirstName } from '../domain/people.js';
import { authenticate, createSessionStatement } from './sessions.js';

const NOTIFICATION_BATCH_SIZE = 100;

function selectJsonArray(name, query) {
  return `(SELECT coalesce(json_agg(item), '[]') FROM (${query}) item) AS ${name}`;
}

const POLL_STATEMENT = createSessionStatement('poll', [
  '(SELECT epoch FROM database_epoch) AS "databaseEpoch"',
  selectJsonArray(
    'patients',
    `SELECT patients.id, role, head_revision AS "headRevision"
     FROM memberships JOIN patients ON patients.id = patient_id
     WHERE user_id = sessions.user_id AND removed_at IS NULL
     ORDER BY joined_at, patients.id`,
  ),
  selectJsonArray(
    'invitations',
    `SELECT invitations.id, patients.name AS "patientName", inviters.display_name AS "inviterName",
       invitations.expires_at AS "expiresAt"
     FROM invitations
     JOIN patients ON patients.id = invitations.patient_id
     JOIN memberships inviters ON inviters.user_id = inviter_id AND inviters.patient_id = patients.id
     WHERE invitations.email = (SELECT email FROM users WHERE users.id = sessions.user_id)
       AND status = 'pending' AND invitations.expires_at > $2
     ORDER BY invitations.expires_at`,
  ),
  // Alerts come first, so that a backlog of caregiver updates cannot delay one.
  selectJsonArray(
    'notifications',
    `SELECT id, type, patient_id AS "patientId", title, body, data, created_at AS "createdAt"
     FROM notifications
     WHERE session_id = sessions.id AND acknowledged_at IS NULL
     ORDER BY type = 'caregiverUpdate', sequence_number
     LIMIT ${NOTIFICATION_BATCH_SIZE}`,
  ),
]);

/** Authenticates `token` and returns what its device polls for, in one SQL statement. */
export async function readPollResult(dependencies, token) {
  const { patients, invitations, notifications, databaseEpoch } =
    await authenticate(dependencies, token, POLL_STATEMENT);
  // PostgreSQL writes instants in JSON with an offset and a variable number of digits.
  return {
    patients,
    invitations: invitations.map(invitation => ({
      ...invitation,
      patientName: getFirstName(invitation.patientName),
      expiresAt: new Date(invitation.expiresAt).toISOString(),
    })),
    notifications: notifications.map(notification => ({
      ...notification,
      createdAt: new Date(notification.createdAt).toISOString(),
    })),
    databaseEpoch,
  };
}

/** Gives the database a new epoch, which makes every phone pull from revision 0. */
export async function rotateDatabaseEpoch({ sequelize }) {
  await sequelize.query('UPDATE database_epoch SET epoch = gen_random_uuid()');
}
