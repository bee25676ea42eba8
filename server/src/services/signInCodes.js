import { randomInt } from 'node:crypto';
import { describeError } from '../config/logger.js';
import { addMinutes } from '../domain/time.js';
import { createSignInCodeEmail } from '../emails/messages.js';
import { ApiError } from '../errors.js';
import { runInTransaction } from '../repositories/queries.js';
import {
  deleteSignInCodes,
  incrementAttemptCount,
  lockSignInCode,
  upsertSignInCode,
} from '../repositories/signInCodeRepository.js';
import { findUser, insertUser } from '../repositories/userRepository.js';
import { consumeRateLimit } from './rateLimits.js';
import { createSession, hashSecret } from './sessions.js';

const CODE_LIFETIME_MINUTES = 10;
const MAXIMUM_ATTEMPT_COUNT = 5;

function hashCode(email, code) {
  return hashSecret(`${email}:${code}`);
}

/** E-mails a new code, which replaces any earlier one. It bypasses the outbox, which stores text. */
export async function sendSignInCode(dependencies, email) {
  const { mailer, clock, logger } = dependencies;
  await consumeRateLimit(dependencies, 'codesPerEmail', email);
  await consumeRateLimit(dependencies, 'dailyCodesPerEmail', email);

  const code = String(randomInt(1000000)).padStart(6, '0');
  await upsertSignInCode(dependencies, {
    email,
    codeHash: hashCode(email, code),
    expiresAt: addMinutes(clock.getNow(), CODE_LIFETIME_MINUTES),
  });
  try {
    await mailer.send({
      recipient: email,
      ...createSignInCodeEmail({
        code,
        lifetimeMinutes: CODE_LIFETIME_MINUTES,
      }),
    });
  } catch (error) {
    logger.error('Sign-in code delivery failed', describeError(error));
    throw new ApiError('service_unavailable', {
      message: 'The e-mail could not be sent. Check the address and try again.',
    });
  }
}

/** Redeems a code and returns `{token, user}`. The first sign-in creates the account. */
export async function verifySignInCode(
  dependencies,
  { email, code, deviceToken },
) {
  const now = dependencies.clock.getNow();

  // A wrong code returns null instead of throwing, so that the attempt count commits.
  const result = await runInTransaction(dependencies, async scope => {
    const signInCode = await lockSignInCode(scope, email, now);
    if (
      signInCode?.codeHash !== hashCode(email, code) ||
      signInCode.attemptCount >= MAXIMUM_ATTEMPT_COUNT
    ) {
      await incrementAttemptCount(scope, email);
      return null;
    }
    await deleteSignInCodes(scope, email);
    const user =
      (await findUser(scope, { email })) ??
      (await insertUser(scope, { email, createdAt: now }));
    return createSession(scope, { user, deviceToken });
  });
  if (!result) {
    throw new ApiError('invalid_code');
  }
  return result;
}
