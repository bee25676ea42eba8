import { RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';
import { createRateLimiter } from '../repositories/rateLimitRepository.js';
import { hashSecret } from './sessions.js';

const WAIT_FORMAT = new Intl.RelativeTimeFormat('en');

function formatWait(seconds) {
  const minuteCount = Math.ceil(seconds / 60);
  return minuteCount <= 90
    ? WAIT_FORMAT.format(minuteCount, 'minute')
    : WAIT_FORMAT.format(Math.ceil(minuteCount / 60), 'hour');
}

/** Converts the limiter's rejection, which is not an Error, to `rate_limited`. */
async function requireAllowance(consumption, { cause }) {
  try {
    await consumption;
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const retrySeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError('rate_limited', {
      message: `${cause} You can try again ${formatWait(retrySeconds)}.`,
      headers: { 'Retry-After': String(retrySeconds) },
    });
  }
}

function createNamedLimiter(scope, limitName) {
  return createRateLimiter(scope, {
    ...scope.config.rateLimits[limitName],
    keyPrefix: limitName,
  });
}

/**
 * Counts `points` against each limit of `config.rateLimits` that `subjects` names, for its subject.
 * Throws `rate_limited`. In a transaction, a refusal counts against none of them.
 */
export async function consumeRateLimits(scope, subjects, points = 1) {
  for (const [limitName, subject] of Object.entries(subjects)) {
    await requireAllowance(
      createNamedLimiter(scope, limitName).consume(hashSecret(subject), points),
      scope.config.rateLimits[limitName],
    );
  }
}

/** Undoes `consumeRateLimits(scope, subjects)`. */
export async function refundRateLimits(scope, subjects) {
  for (const [limitName, subject] of Object.entries(subjects)) {
    await createNamedLimiter(scope, limitName).reward(hashSecret(subject));
  }
}

/** Counts one write of a user, in this process's memory: a query would slow every write. */
export function consumeWriteLimit({ writeLimiter, config }, userId) {
  return requireAllowance(
    writeLimiter.consume(userId),
    config.rateLimits.writesPerUser,
  );
}
