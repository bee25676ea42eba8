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
  // Hono's middleware opens the body as a web stream. That is slow, and Node can no longer discard
  // the rest of a refused body, so it serves only requests of unknown length and ends their connection.
  const limitStreamedBody = bodyLimit({
    maxSize,
    onError() {
      throw new ApiError('payload_too_large', {
        headers: { Connection: 'close' },
      });
    },
  });
  return (context, next) => {
    const contentLength = context.req.header('Content-Length');
    if (Number(contentLength) > maxSize) {
      throw new ApiError('payload_too_large');
    }
    return contentLength ? next() : limitStreamedBody(context, next);
  };
}
