import { z } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import { getPatientAccess } from '../middlewares/authentication.js';
import { limitWriteRate } from '../middlewares/limits.js';
import { idSchema, revisionParameterSchema } from '../schemas/fields.js';
import {
  epochStartSchema,
  patientParametersSchema,
  pollResultSchema,
} from '../schemas/patients.js';
import {
  changeSchema,
  conflictSchema,
  mutationSchema,
  syncPageSchema,
} from '../schemas/sync.js';
import { readChanges } from '../services/changeFeed.js';
import { readEpochStart, requireCurrentSender } from '../services/epochs.js';
import { applyMutation } from '../services/mutations.js';
import { acknowledgeNotifications } from '../services/notifications.js';
import { readPollResult } from '../services/poll.js';
import {
  createRouter,
  defineRoute,
  describeJson,
  errorResponseSchema,
} from './defineRoute.js';

const MAXIMUM_ACKNOWLEDGED_ID_COUNT = 1000;

const editConflictSchema = z
  .intersection(
    errorResponseSchema.extend({ conflicts: z.array(conflictSchema) }),
    changeSchema,
  )
  .openapi('EditConflictResponse');

export const syncRoutes = createRouter();

syncRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/patients',
    operationId: 'pollPatients',
    tags: ['Sync'],
    summary: 'Poll for patients, invitations and notifications',
    result: pollResultSchema,
  }),
  async context =>
    context.json(
      await readPollResult(context.var.dependencies, context.var.session),
    ),
);

syncRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/notifications/acknowledge',
    operationId: 'acknowledgeNotifications',
    tags: ['Sync'],
    summary: 'Mark notifications of this device as delivered',
    body: z.strictObject({
      ids: z.array(idSchema).max(MAXIMUM_ACKNOWLEDGED_ID_COUNT),
    }),
  }),
  async context => {
    const { dependencies, session } = context.var;
    await acknowledgeNotifications(
      dependencies,
      session,
      context.req.valid('json').ids,
    );
    return context.body(null, 204);
  },
);

syncRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/patients/{patientId}/sync',
    operationId: 'readChanges',
    tags: ['Sync'],
    summary: 'Read one page of the changes after a revision',
    middleware: [compress()],
    params: patientParametersSchema,
    query: z.object({
      since: revisionParameterSchema.default(0),
      databaseEpoch: idSchema.optional(),
    }),
    result: syncPageSchema,
    errors: ['database_restored'],
  }),
  async context => {
    const { since, databaseEpoch } = context.req.valid('query');
    requireCurrentSender(context.var.session, { databaseEpoch });
    const page = await readChanges(context.var.dependencies, {
      ...getPatientAccess(context),
      since,
    });
    // `compress` skips a small page only if it knows the length.
    const body = JSON.stringify(page);
    return context.body(body, 200, {
      'Content-Type': 'application/json',
      'Content-Length': String(Buffer.byteLength(body)),
    });
  },
);

syncRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/patients/{patientId}/entries',
    operationId: 'applyMutation',
    tags: ['Sync'],
    summary: 'Apply one mutation; idempotent on mutationId',
    middleware: [limitWriteRate],
    params: patientParametersSchema,
    body: mutationSchema,
    result: changeSchema,
    errors: ['not_found', 'quota_exceeded', 'rate_limited', 'update_required'],
    responses: {
      409: describeJson(
        z.union([editConflictSchema, errorResponseSchema]),
        'database_restored, edit_conflict, id_conflict, record_deleted',
      ),
    },
  }),
  async context => {
    const { dependencies, session } = context.var;
    const { patientId } = context.req.valid('param');
    const mutation = context.req.valid('json');
    requireCurrentSender(session, mutation);
    return context.json(
      await applyMutation(dependencies, session, patientId, mutation),
    );
  },
);

syncRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/epoch',
    operationId: 'readEpochStart',
    tags: ['Sync'],
    summary: 'Read what the database held after its last restore',
    result: epochStartSchema,
  }),
  async context => {
    const { dependencies, session } = context.var;
    return context.json(await readEpochStart(dependencies, session.userId));
  },
);
