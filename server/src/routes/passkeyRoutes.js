import { z } from '@hono/zod-openapi';
import { limitSignInRate } from '../middlewares/limits.js';
import {
  authenticationCredentialSchema,
  passkeyOptionsSchema,
  passkeySchema,
  registrationCredentialSchema,
  signInResultSchema,
} from '../schemas/accounts.js';
import { idSchema, nameSchema } from '../schemas/fields.js';
import {
  deletePasskey,
  finishPasskeyAuthentication,
  finishPasskeyRegistration,
  listPasskeys,
  startPasskeyAuthentication,
  startPasskeyRegistration,
} from '../services/passkeys.js';
import { createRouter, defineRoute } from './defineRoute.js';

export const passkeyRoutes = createRouter();

passkeyRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/passkey/registration-options',
    operationId: 'startPasskeyRegistration',
    tags: ['Passkeys'],
    summary: 'Start adding a passkey',
    middleware: [limitSignInRate],
    result: passkeyOptionsSchema,
    errors: ['rate_limited'],
  }),
  async context => {
    const { dependencies, session } = context.var;
    return context.json(
      await startPasskeyRegistration(dependencies, session.userId),
    );
  },
);

passkeyRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/passkey/registration',
    operationId: 'finishPasskeyRegistration',
    tags: ['Passkeys'],
    summary: 'Finish adding a passkey',
    body: z.strictObject({
      challengeId: idSchema,
      credential: registrationCredentialSchema,
      name: nameSchema,
    }),
    result: passkeySchema,
    errors: ['passkey_rejected'],
  }),
  async context => {
    const { dependencies, session } = context.var;
    return context.json(
      await finishPasskeyRegistration(
        dependencies,
        session.userId,
        context.req.valid('json'),
      ),
    );
  },
);

passkeyRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/passkey/authentication-options',
    operationId: 'startPasskeyAuthentication',
    tags: ['Passkeys'],
    summary: 'Start signing in with a passkey',
    isPublic: true,
    middleware: [limitSignInRate],
    result: passkeyOptionsSchema,
    errors: ['rate_limited'],
  }),
  async context =>
    context.json(await startPasskeyAuthentication(context.var.dependencies)),
);

passkeyRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/passkey/authentication',
    operationId: 'finishPasskeyAuthentication',
    tags: ['Passkeys'],
    summary: 'Sign in with a passkey',
    isPublic: true,
    middleware: [limitSignInRate],
    body: z.strictObject({
      challengeId: idSchema,
      credential: authenticationCredentialSchema,
      deviceToken: idSchema,
    }),
    result: signInResultSchema,
    errors: ['passkey_rejected', 'rate_limited'],
  }),
  async context =>
    context.json(
      await finishPasskeyAuthentication(
        context.var.dependencies,
        context.req.valid('json'),
      ),
    ),
);

passkeyRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/auth/passkey/credentials',
    operationId: 'listPasskeys',
    tags: ['Passkeys'],
    summary: 'List the user’s passkeys',
    result: z.object({ passkeys: z.array(passkeySchema) }),
  }),
  async context => {
    const { dependencies, session } = context.var;
    return context.json({
      passkeys: await listPasskeys(dependencies, session.userId),
    });
  },
);

passkeyRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/auth/passkey/credentials/{passkeyId}',
    operationId: 'deletePasskey',
    tags: ['Passkeys'],
    summary: 'Remove a passkey',
    params: z.object({ passkeyId: idSchema }),
    errors: ['not_found'],
  }),
  async context => {
    const { dependencies, session } = context.var;
    await deletePasskey(
      dependencies,
      session.userId,
      context.req.valid('param').passkeyId,
    );
    return context.body(null, 204);
  },
);
