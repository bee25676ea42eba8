import { Op } from 'sequelize';
import { queryPrepared, queryRows } from './queries.js';

/** Stores a device's session. An existing one gets the new token and keeps its notifications. */
export async function upsertSession(
  scope,
  { userId, deviceToken, tokenHash, expiresAt },
) {
  await queryRows(
    scope,
    `INSERT INTO sessions (id, user_id, device_token, token_hash, expires_at)
     VALUES (gen_random_uuid(), $userId, $deviceToken, $tokenHash, $expiresAt)
     ON CONFLICT (user_id, device_token) DO UPDATE SET token_hash = $tokenHash, expires_at = $expiresAt`,
    { userId, deviceToken, tokenHash, expiresAt },
  );
}

/** Returns the session with `tokenHash` that is valid at `now`, or undefined. */
export async function findSession(scope, tokenHash, now) {
  const { rows } = await queryPrepared(scope, {
    name: 'findSession',
    text: `SELECT id, user_id AS "userId", device_token AS "deviceToken", expires_at AS "expiresAt"
      FROM sessions WHERE token_hash = $1 AND expires_at > $2`,
    values: [tokenHash, now],
  });
  return rows[0];
}

/** Moves a session's expiry to `expiresAt`. */
export async function extendSession(
  { database, transaction },
  sessionId,
  expiresAt,
) {
  await database.models.session.update(
    { expiresAt },
    { where: { id: sessionId }, transaction },
  );
}

/** Deletes a session. A foreign key deletes its notifications. */
export async function deleteSession({ database, transaction }, sessionId) {
  await database.models.session.destroy({
    where: { id: sessionId },
    transaction,
  });
}

/** Deletes the sessions that have expired at `now`. */
export async function deleteExpiredSessions({ database }, now) {
  await database.models.session.destroy({
    where: { expiresAt: { [Op.lte]: now } },
  });
}
