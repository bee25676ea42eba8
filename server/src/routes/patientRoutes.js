import { z } from '@hono/zod-openapi';
import { getPatientAccess } from '../middlewares/authentication.js';
import { limitWriteRate } from '../middlewares/limits.js';
import { idSchema } from '../schemas/fields.js';
import {
  newPatientSchema,
  patientHeadSchema,
  patientParametersSchema,
} from '../schemas/patients.js';
import { removeMember, transferOwnership } from '../services/memberships.js';
import { createPatient, deletePatient } from '../services/patients.js';
import { createRouter, defineRoute } from './defineRoute.js';

export const patientRoutes = createRouter();

patientRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/patients',
    operationId: 'createPatient',
    tags: ['Patients'],
    summary: 'Create a patient; idempotent on id',
    middleware: [limitWriteRate],
    body: newPatientSchema,
    result: patientHeadSchema,
    errors: ['id_conflict', 'quota_exceeded', 'rate_limited'],
  }),
  async context => {
    const { dependencies, session } = context.var;
    return context.json(
      await createPatient(dependencies, session, context.req.valid('json')),
    );
  },
);

patientRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/patients/{patientId}',
    operationId: 'deletePatient',
    tags: ['Patients'],
    summary: 'Delete a patient with all records and photos',
    params: patientParametersSchema,
    errors: ['owner_only'],
  }),
  async context => {
    await deletePatient(context.var.dependencies, getPatientAccess(context));
    return context.body(null, 204);
  },
);

patientRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/patients/{patientId}/members/{userId}',
    operationId: 'removeMember',
    tags: ['Patients'],
    summary: 'Remove a caregiver, or leave the team',
    params: patientParametersSchema.extend({ userId: idSchema }),
    errors: ['owner_only', 'not_found', 'transfer_required'],
  }),
  async context => {
    await removeMember(
      context.var.dependencies,
      getPatientAccess(context),
      context.req.valid('param').userId,
    );
    return context.body(null, 204);
  },
);

patientRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/patients/{patientId}/ownership',
    operationId: 'transferOwnership',
    tags: ['Patients'],
    summary: 'Make another member the owner',
    params: patientParametersSchema,
    body: z.strictObject({ userId: idSchema }),
    errors: ['owner_only', 'not_found'],
  }),
  async context => {
    await transferOwnership(
      context.var.dependencies,
      getPatientAccess(context),
      context.req.valid('json').userId,
    );
    return context.body(null, 204);
  },
);
