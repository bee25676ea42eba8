import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { queryPrepared, queryRows } from './queries.js';

/** Returns a limiter of `points` per `duration` seconds, whose counts join the scope's transaction. */
export function createRateLimiter(scope, { keyPrefix, points, duration }) {
  return new RateLimiterPostgres({
    keyPrefix,
    points,
    duration,
    storeClient: { query: statement => queryPrepared(scope, statement) },
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

/** Deletes the counts that have expired at `now`. */
export async function deleteExpiredRateLimits(scope, now) {
  await queryRows(scope, 'DELETE FROM rate_limits WHERE expire <= $1', [
    Date.parse(now),
  ]);
}
