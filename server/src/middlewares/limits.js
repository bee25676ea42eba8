import { getConnInfo } from '@hono/node-server/conninfo';
import { bodyLimit } from 'hono/body-limit';
import ipaddr from 'ipaddr.js';
import { ApiError } from '../errors.js';
import {
  consumeRateLimits,
  consumeWriteLimit,
} from '../services/rateLimits.js';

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

/** One IPv6 client holds a whole /64 prefix, and can use any address in it. */
function toNetwork(address) {
  if (!ipaddr.isValid(address)) {
    return address;
  }
  const parsedAddress = ipaddr.process(address);
  return parsedAddress.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${parsedAddress}/64`).toString()
    : parsedAddress.toString();
}

/** Middleware that sets `context.var.network` and limits that network's sign-in requests. */
export async function limitSignInRate(context, next) {
  const { dependencies } = context.var;
  const network = toNetwork(
    getClientAddress(context, dependencies.config.trustedProxyCount),
  );
  context.set('network', network);
  await consumeRateLimits(dependencies, { signInPerNetwork: network });
  await next();
}

/** Middleware that limits the writes of the session's user. */
export async function limitWriteRate(context, next) {
  await consumeWriteLimit(context.var.dependencies, context.var.session.userId);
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
