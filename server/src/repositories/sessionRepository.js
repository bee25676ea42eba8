import { Op } from 'sequelize';
import { SELECT_CURRENT_EPOCH } from './epochRepository.js';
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

/** Returns the session with `tokenHash` that is valid at `now`, with the `databaseEpoch`, or undefined. */
export async function findSession(scope, tokenHash, now) {
  const { rows } = await queryPrepared(scope, {
    name: 'findSession',
    text: `SELECT id, user_id AS "userId", device_token AS "deviceToken", expires_at AS "expiresAt",
        (${SELECT_CURRENT_EPOCH}) AS "databaseEpoch"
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

/** Deletes a user's sessions, except `keptSessionId`, and stores why. Returns their number. */
export async function revokeSessions(
  scope,
  { userId, keptSessionId = null, reason },
) {
  const rows = await queryRows(
    scope,
    `WITH deleted AS (
       DELETE FROM sessions WHERE user_id = $userId AND id IS DISTINCT FROM $keptSessionId
       RETURNING token_hash
     )
     INSERT INTO revoked_tokens SELECT token_hash, $reason FROM deleted RETURNING reason`,
    { userId, keptSessionId, reason },
  );
  return rows.length;
}

/** Returns the reason that `revokeSessions` stored for `tokenHash`, or undefined. */
export async function findRevocationReason(scope, tokenHash) {
  const [row] = await queryRows(
    scope,
    'SELECT reason FROM revoked_tokens WHERE token_hash = $tokenHash',
    { tokenHash },
  );
  return row?.reason;
}

/** Deletes the sessions that have expired at `now`. */
export async function deleteExpiredSessions({ database }, now) {
  await database.models.session.destroy({
    where: { expiresAt: { [Op.lte]: now } },
  });
}
