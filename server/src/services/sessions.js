import { createHash, randomBytes } from 'node:crypto';
import { addDays } from '../domain/time.js';
import { ApiError } from '../errors.js';
import {
  deleteSession,
  extendSession,
  findRevocationReason,
  findSession,
  revokeSessions,
  upsertSession,
} from '../repositories/sessionRepository.js';
import { lockUserRow } from '../repositories/userRepository.js';
import { startEpoch } from './epochs.js';

const SESSION_LIFETIME_DAYS = 90;

/** Returns the SHA-256 hash of `secret` in hex. */
export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest('hex');
}

/** Returns the API representation of a user. */
export function serializeUser({ id, email, displayName }) {
  return { id, email, displayName };
}

/** Signs `user` in on a device and returns `{token, user}`. */
export async function createSession(scope, { user, deviceToken }) {
  const token = randomBytes(32).toString('base64url');
  await upsertSession(scope, {
    userId: user.id,
    deviceToken,
    tokenHash: hashSecret(token),
    expiresAt: addDays(scope.clock.getNow(), SESSION_LIFETIME_DAYS),
  });
  return { token, user: serializeUser(user) };
}

/** Returns the session of `token` and extends it at most once a day. Throws `unauthenticated`. */
export async function authenticate(dependencies, token) {
  const now = dependencies.clock.getNow();
  const tokenHash = hashSecret(token);
  const session = await findSession(dependencies, tokenHash, now);
  if (!session) {
    const revocationReason = await findRevocationReason(
      dependencies,
      tokenHash,
    );
    throw new ApiError('unauthenticated', { details: { revocationReason } });
  }
  if (!session.databaseEpoch) {
    await startEpoch(dependencies);
    return authenticate(dependencies, token);
  }
  if (session.expiresAt <= new Date(addDays(now, SESSION_LIFETIME_DAYS - 1))) {
    await extendSession(
      dependencies,
      session.id,
      addDays(now, SESSION_LIFETIME_DAYS),
    );
  }
  return session;
}

/** Revokes the session's token and discards its notifications. */
export function signOut(dependencies, session) {
  return deleteSession(dependencies, session.id);
}

/** Revokes the user's other sessions, whose phones then erase their data. Returns their number. */
export function signOutOtherDevices(dependencies, { id, userId }) {
  return revokeSessions(dependencies, {
    userId,
    keptSessionId: id,
    reason: 'signed_out_remotely',
  });
}

/**
 * Locks and returns a user's row. Operations that change a user's memberships take this lock
 * before any patient's lock, so they cannot interleave with the deletion of the account.
 */
export async function lockUser(transactionScope, userId) {
  const user = await lockUserRow(transactionScope, userId);
  if (!user) {
    throw new ApiError('unauthenticated');
  }
  return user;
}
