import { z } from '@hono/zod-openapi';
import { limitSignInRate } from '../middlewares/limits.js';
import { signInResultSchema } from '../schemas/accounts.js';
import { emailSchema, idSchema } from '../schemas/fields.js';
import { signOut, signOutOtherDevices } from '../services/sessions.js';
import { sendSignInCode, verifySignInCode } from '../services/signInCodes.js';
import { createRouter, defineRoute } from './defineRoute.js';

export const authRoutes = createRouter();

authRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'requestSignInCode',
    tags: ['Sign-in'],
    summary: 'E-mail a sign-in code, whether or not the address has an account',
    isPublic: true,
    middleware: [limitSignInRate],
    body: z.strictObject({ email: emailSchema }),
    errors: ['rate_limited', 'service_unavailable'],
  }),
  async context => {
    const { dependencies, network } = context.var;
    await sendSignInCode(dependencies, {
      ...context.req.valid('json'),
      network,
    });
    return context.body(null, 204);
  },
);

authRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    tags: ['Sign-in'],
    summary: 'Sign in with an e-mailed code',
    isPublic: true,
    middleware: [limitSignInRate],
    body: z.strictObject({
      email: emailSchema,
      code: z
        .string()
        .trim()
        .regex(/^\d{6}$/),
      deviceToken: idSchema,
    }),
    result: signInResultSchema,
    errors: ['invalid_code', 'rate_limited'],
  }),
  async context => {
    const { dependencies, network } = context.var;
    return context.json(
      await verifySignInCode(dependencies, {
        ...context.req.valid('json'),
        network,
      }),
    );
  },
);

authRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    tags: ['Sign-in'],
    summary: 'Revoke this device’s token',
  }),
  async context => {
    await signOut(context.var.dependencies, context.var.session);
    return context.body(null, 204);
  },
);

authRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/sign-out-others',
    operationId: 'signOutOtherDevices',
    tags: ['Sign-in'],
    summary:
      'Revoke the tokens of the user’s other devices, which then erase their data',
    result: z.object({ deviceCount: z.int() }),
  }),
  async context => {
    const { dependencies, session } = context.var;
    return context.json({
      deviceCount: await signOutOtherDevices(dependencies, session),
    });
  },
);
