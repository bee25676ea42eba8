import { randomInt } from 'node:crypto';
import { Op } from 'sequelize';
import { describeError } from '../config/logger.js';
import { addMinutes } from '../domain/time.js';
import { createSignInCodeEmail } from '../emails/messages.js';
import { ApiError } from '../errors.js';
import { consumeRateLimit } from './rateLimits.js';
import { createSession, hashSecret } from './sessions.js';

const CODE_LIFETIME_MINUTES = 10;
const MAXIMUM_ATTEMPT_COUNT = 5;

function hashCode(email, code) {
  return hashSecret(`${email}:${code}`);
}

/** E-mails a new code, which replaces any earlier one. It bypasses the outbox, which stores text. */
export async function sendSignInCode(dependencies, email) {
  const { database, mailer, clock, logger } = dependencies;
  await consumeRateLimit(dependencies, 'codesPerEmail', email);
  await consumeRateLimit(dependencies, 'dailyCodesPerEmail', email);

  const code = String(randomInt(1000000)).padStart(6, '0');
  await database.models.signInCode.upsert({
    email,
    codeHash: hashCode(email, code),
    attemptCount: 0,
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
  const { sequelize, models } = dependencies.database;
  const now = dependencies.clock.getNow();

  // A wrong code returns null instead of throwing, so that the attempt count commits.
  const result = await sequelize.transaction(async transaction => {
    const signInCode = await models.signInCode.findOne({
      where: {
        email,
        expiresAt: { [Op.gt]: now },
        attemptCount: { [Op.lt]: MAXIMUM_ATTEMPT_COUNT },
      },
      lock: transaction.LOCK.UPDATE,
      transaction,
    });
    if (signInCode?.codeHash !== hashCode(email, code)) {
      await signInCode?.increment('attemptCount', { transaction });
      return null;
    }
    await signInCode.destroy({ transaction });
    const user =
      (await models.user.findOne({ where: { email }, transaction })) ??
      (await models.user.create({ email, createdAt: now }, { transaction }));
    return createSession(dependencies, { user, deviceToken, transaction });
  });
  if (!result) {
    throw new ApiError('invalid_code');
  }
  return result;
}
