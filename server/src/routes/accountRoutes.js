import { z } from '@hono/zod-openapi';
import { userSchema } from '../schemas/accounts.js';
import { displayNameSchema, idSchema } from '../schemas/fields.js';
import { deleteAccount, getUser, renameUser } from '../services/accounts.js';
import { createRouter, defineRoute } from './defineRoute.js';

const userResultSchema = z.object({ user: userSchema });

// Hono gives a query parameter as a string if it occurs once, and as an array if it is repeated.
const agreedPatientIdsSchema = z
  .union([idSchema.transform(id => [id]), z.array(idSchema)])
  .default([])
  .openapi({
    description:
      'Repeated for each patient that the user agreed to delete with the account.',
  });

export const accountRoutes = createRouter();

accountRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getAccount',
    tags: ['Account'],
    summary: 'Read the account',
    result: userResultSchema,
  }),
  async context => {
    const { dependencies, session } = context.var;
    return context.json({ user: await getUser(dependencies, session.userId) });
  },
);

accountRoutes.openapi(
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateAccount',
    tags: ['Account'],
    summary: 'Change the display name',
    body: z.strictObject({ displayName: displayNameSchema }),
    result: userResultSchema,
  }),
  async context => {
    const { dependencies, session } = context.var;
    const { displayName } = context.req.valid('json');
    return context.json({
      user: await renameUser(dependencies, session.userId, displayName),
    });
  },
);

accountRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    tags: ['Account'],
    summary: 'Delete the account, and each patient that has no other member',
    query: z.object({ agreedPatientIds: agreedPatientIdsSchema }),
    errors: ['transfer_required', 'consent_required'],
  }),
  async context => {
    const { dependencies, session } = context.var;
    await deleteAccount(
      dependencies,
      session.userId,
      context.req.valid('query').agreedPatientIds,
    );
    return context.body(null, 204);
  },
);
