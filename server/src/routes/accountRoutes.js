import { z } from '@hono/zod-openapi';
import { userSchema } from '../schemas/accounts.js';
import { displayNameSchema } from '../schemas/fields.js';
import { deleteAccount, getUser, renameUser } from '../services/accounts.js';
import { createRouter, defineRoute } from './defineRoute.js';

const userResultSchema = z.object({ user: userSchema });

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
    errors: ['transfer_required'],
  }),
  async context => {
    await deleteAccount(context.var.dependencies, context.var.session.userId);
    return context.body(null, 204);
  },
);
