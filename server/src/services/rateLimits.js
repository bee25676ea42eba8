import { RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';
import { createRateLimiter } from '../repositories/rateLimitRepository.js';
import { hashSecret } from './sessions.js';

/** Counts one request of `subject` against `config.rateLimits[limitName]`. Throws `rate_limited`. */
export async function consumeRateLimit(scope, limitName, subject) {
  const limiter = createRateLimiter(scope, {
    ...scope.config.rateLimits[limitName],
    keyPrefix: limitName,
  });
  try {
    await limiter.consume(hashSecret(subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const retrySeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError('rate_limited', {
      headers: { 'Retry-After': String(retrySeconds) },
    });
  }
}
