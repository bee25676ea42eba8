import { randomInt } from 'node:crypto';
import { isRecipientRejection } from '../adapters/smtpMailer.js';
import { describeError } from '../config/logger.js';
import { addMinutes } from '../domain/time.js';
import { createSignInCodeEmail } from '../emails/messages.js';
import { ApiError } from '../errors.js';
import { runInTransaction } from '../repositories/queries.js';
import {
  deleteSignInCodes,
  incrementAttemptCounts,
  insertSignInCode,
  lockUsableSignInCodes,
} from '../repositories/signInCodeRepository.js';
import { findUser, insertUser } from '../repositories/userRepository.js';
import { consumeRateLimits, refundRateLimits } from './rateLimits.js';
import { createSession, hashSecret } from './sessions.js';

const CODE_LIFETIME_MINUTES = 10;
const MAXIMUM_ATTEMPT_COUNT = 5;

function hashCode(email, code) {
  return hashSecret(`${email}:${code}`);
}

function toDeliveryError(error) {
  if (isRecipientRejection(error)) {
    const message = 'This address doesn’t accept e-mail. Check its spelling.';
    return new ApiError('invalid_input', {
      message,
      fields: { email: message },
    });
  }
  return new ApiError('service_unavailable', {
    message:
      'Goldcrest can’t send e-mail right now. Try again in a minute. A code that you already have still works.',
  });
}

/**
 * E-mails a new code; earlier ones stay valid. It bypasses the outbox, which stores text.
 * `network` identifies the client's IP network.
 */
export async function sendSignInCode(dependencies, { email, network }) {
  const { mailer, clock, logger } = dependencies;
  const code = String(randomInt(1000000)).padStart(6, '0');
  const limitSubjects = {
    dailyCodesPerEmailAndNetwork: `${email} ${network}`,
    codesPerEmailAndNetwork: `${email} ${network}`,
    codesPerEmail: email,
    dailyCodesPerEmail: email,
  };
  const id = await runInTransaction(dependencies, async scope => {
    await consumeRateLimits(scope, limitSubjects);
    return insertSignInCode(scope, {
      email,
      codeHash: hashCode(email, code),
      expiresAt: addMinutes(clock.getNow(), CODE_LIFETIME_MINUTES),
    });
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
    await deleteSignInCodes(dependencies, { id });
    await refundRateLimits(dependencies, limitSubjects);
    throw toDeliveryError(error);
  }
}

/** Returns whether `code` is one of the address's codes, which it then deletes. */
async function redeemCode(scope, { email, code, network }) {
  const signInCodes = await lockUsableSignInCodes(scope, {
    email,
    now: scope.clock.getNow(),
    maximumAttemptCount: MAXIMUM_ATTEMPT_COUNT,
  });
  if (signInCodes.length === 0) {
    throw new ApiError('invalid_code', {
      message:
        'That code has expired or was tried too often. Ask for a new one.',
    });
  }
  await consumeRateLimits(
    scope,
    {
      guessesPerEmail: email,
      guessesPerEmailAndNetwork: `${email} ${network}`,
    },
    signInCodes.length,
  );
  if (!signInCodes.some(({ codeHash }) => codeHash === hashCode(email, code))) {
    await incrementAttemptCounts(
      scope,
      signInCodes.map(({ id }) => id),
    );
    return false;
  }
  await deleteSignInCodes(scope, { email });
  return true;
}

/** Redeems a code and returns `{token, user}`. The first sign-in creates the account. */
export async function verifySignInCode(
  dependencies,
  { email, code, network, deviceToken },
) {
  // A wrong code returns null instead of throwing, so that the attempt's counts commit.
  const result = await runInTransaction(dependencies, async scope => {
    if (!(await redeemCode(scope, { email, code, network }))) {
      return null;
    }
    const user =
      (await findUser(scope, { email })) ??
      (await insertUser(scope, { email, createdAt: scope.clock.getNow() }));
    return createSession(scope, { user, deviceToken });
  });
  if (!result) {
    throw new ApiError('invalid_code');
  }
  return result;
}
