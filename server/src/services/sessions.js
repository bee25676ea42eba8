import { createHash, randomBytes } from 'node:crypto';
import { QueryTypes } from 'sequelize';
import { addDays } from '../domain/time.js';
import { ApiError } from '../errors.js';

const SESSION_LIFETIME_DAYS = 90;

// Signing in again on the same device replaces the token and keeps undelivered notifications.
const UPSERT_SESSION = `
  INSERT INTO sessions (id, user_id, device_token, token_hash, expires_at)
  VALUES (gen_random_uuid(), $1, $2, $3, $4)
  ON CONFLICT (user_id, device_token) DO UPDATE SET token_hash = $3, expires_at = $4`;

/** Returns the SHA-256 hash of `secret` in hex. */
export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest('hex');
}

/** Returns the API representation of a user. */
export function serializeUser({ id, email, displayName }) {
  return { id, email, displayName };
}

/** Signs `user` in on a device and returns `{token, user}`. */
export async function createSession(
  { database, clock },
  { user, deviceToken, transaction },
) {
  const token = randomBytes(32).toString('base64url');
  await database.sequelize.query(UPSERT_SESSION, {
    bind: [
      user.id,
      deviceToken,
      hashSecret(token),
      addDays(clock.getNow(), SESSION_LIFETIME_DAYS),
    ],
    type: QueryTypes.INSERT,
    transaction,
  });
  return { token, user: serializeUser(user) };
}

/**
 * Returns a prepared statement for `authenticate`. `extraColumns` may refer to the `sessions` row
 * and to the current time as `$2`, so that a route can authenticate and read in one statement.
 */
export function createSessionStatement(name, extraColumns = []) {
  const columns = [
    'sessions.id',
    'sessions.user_id AS "userId"',
    'sessions.device_token AS "deviceToken"',
    'sessions.expires_at AS "expiresAt"',
    ...extraColumns,
  ];
  return {
    name,
    text: `SELECT ${columns.join(', ')} FROM sessions WHERE token_hash = $1 AND expires_at > $2`,
  };
}

const SESSION_STATEMENT = createSessionStatement('session');

/** Returns the session of `token` and extends it at most once a day. Throws `unauthenticated`. */
export async function authenticate(
  { database, clock },
  token,
  statement = SESSION_STATEMENT,
) {
  const now = clock.getNow();
  const {
    rows: [session],
  } = await database.statementPool.query({
    ...statement,
    values: [hashSecret(token), now],
  });
  if (!session) {
    throw new ApiError('unauthenticated');
  }
  if (session.expiresAt <= new Date(addDays(now, SESSION_LIFETIME_DAYS - 1))) {
    await database.models.session.update(
      { expiresAt: addDays(now, SESSION_LIFETIME_DAYS) },
      { where: { id: session.id } },
    );
  }
  return session;
}

/** Revokes the session's token and discards its notifications. */
export async function deleteSession({ database }, session) {
  await database.models.session.destroy({ where: { id: session.id } });
}

/**
 * Locks and returns a user's row. Operations that change a user's memberships take this lock
 * before any patient's lock, so they cannot interleave with the deletion of the account.
 */
export async function lockUser({ models }, userId, transaction) {
  const user = await models.user.findByPk(userId, {
    lock: transaction.LOCK.UPDATE,
    raw: true,
    transaction,
  });
  if (!user) {
    throw new ApiError('unauthenticated');
  }
  return user;
}
