import { createRoute, OpenAPIHono, z } from '@hono/zod-openapi';
import { LIMITS } from '../config/limits.js';
import { API_ERRORS } from '../errors.js';
import { requireSession } from '../middlewares/authentication.js';
import { limitBodySize } from '../middlewares/limits.js';
import { convertZodError } from '../schemas/inputErrors.js';

const BEARER_SECURITY = [{ bearerToken: [] }];

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(API_ERRORS)),
      message: z
        .string()
        .openapi({ description: 'Ready to show to the user.' }),
      fields: z.record(z.string(), z.string()).optional(),
      requestId: z.string().optional().openapi({
        description:
          'The id in the server’s log, with a status of 500 or more.',
      }),
    }),
    revocationReason: z
      .enum(['account_deleted', 'signed_out_remotely'])
      .optional()
      .openapi({
        description: 'With `unauthenticated`: the phone must erase its data.',
      }),
  })
  .openapi('ErrorResponse');

/** Returns the OpenAPI description of a JSON response. */
export function describeJson(schema, description) {
  return { description, content: { 'application/json': { schema } } };
}

function describeErrors(codes) {
  const statuses = new Set(codes.map(code => API_ERRORS[code].status));
  return Object.fromEntries(
    [...statuses].map(status => [
      status,
      describeJson(
        errorResponseSchema,
        codes.filter(code => API_ERRORS[code].status === status).join(', '),
      ),
    ]),
  );
}

/** Returns a router whose validation failures become `invalid_input`. */
export function createRouter() {
  return new OpenAPIHono({
    defaultHook(result) {
      if (!result.success) {
        throw convertZodError(result.error);
      }
    },
  });
}

/**
 * Returns a route that requires a session unless `isPublic` is set. `body` and `result` are JSON
 * schemas, and `errors` lists the codes that the handler throws. A route without `result` or
 * `responses` answers 204.
 */
export function defineRoute({
  isPublic = false,
  params,
  query,
  body,
  result,
  errors = [],
  middleware = [],
  request,
  responses,
  ...route
}) {
  const errorCodes = [
    ...(isPublic ? [] : ['unauthenticated']),
    ...(params?.shape.patientId ? ['not_a_member'] : []),
    ...(body || request?.body ? ['payload_too_large'] : []),
    ...(params || query || body ? ['invalid_input'] : []),
    ...errors,
  ];
  return createRoute({
    security: isPublic ? [] : BEARER_SECURITY,
    ...route,
    middleware: [
      ...(isPublic ? [] : [requireSession]),
      ...(body ? [limitBodySize(LIMITS.jsonBodyBytes)] : []),
      ...middleware,
    ],
    request: {
      params,
      query,
      body: body && {
        required: true,
        content: { 'application/json': { schema: body } },
      },
      ...request,
    },
    responses: {
      ...(result && { 200: describeJson(result, 'Success') }),
      ...(!result && !responses && { 204: { description: 'Success' } }),
      ...describeErrors(errorCodes),
      ...responses,
    },
  });
}
