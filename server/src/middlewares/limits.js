import { getConnInfo } from '@hono/node-server/conninfo';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../errors.js';
import { consumeRateLimit } from '../services/rateLimits.js';

/** Each trusted proxy appends one address to X-Forwarded-For. The client controls earlier ones. */
function getClientAddress(context, trustedProxyCount) {
  const forwardedAddresses =
    context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const addresses = [
    ...forwardedAddresses,
    getConnInfo(context).remote.address ?? '',
  ];
  return addresses[
    Math.max(0, addresses.length - 1 - trustedProxyCount)
  ].trim();
}

/** Middleware that limits the sign-in requests of one IP address. */
export async function limitSignInRate(context, next) {
  const { dependencies } = context.var;
  const address = getClientAddress(
    context,
    dependencies.config.trustedProxyCount,
  );
  await consumeRateLimit(dependencies, 'signInPerIp', address);
  await next();
}

/** Returns middleware that refuses a body of more than `maxSize` bytes. */
export function limitBodySize(maxSize) {
  return bodyLimit({
    maxSize,
    onError() {
      throw new ApiError('payload_too_large');
    },
  });
}
