import { ApiError } from '../errors.js';
import { authenticate } from '../services/sessions.js';

/** Returns the request's bearer token. Throws `unauthenticated`. */
function getBearerToken(context) {
  const token = /^Bearer (\S+)$/i.exec(
    context.req.header('Authorization') ?? '',
  )?.[1];
  if (!token) {
    throw new ApiError('unauthenticated');
  }
  return token;
}

/** Middleware that sets `context.var.session`. */
export async function requireSession(context, next) {
  context.set(
    'session',
    await authenticate(context.var.dependencies, getBearerToken(context)),
  );
  await next();
}

/** Returns the `{patientId, userId}` that the services check for membership. */
export function getPatientAccess(context) {
  return {
    patientId: context.req.valid('param').patientId,
    userId: context.var.session.userId,
  };
}
