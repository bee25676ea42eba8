import { z } from '@hono/zod-openapi';
import { RECORD_TYPES } from './records/index.js';
import { idSchema, instantSchema, naturalNumberSchema } from './fields.js';

function toComponentName(entityType) {
  return entityType[0].toUpperCase() + entityType.slice(1);
}

const identityFields = {
  id: idSchema,
  patientId: idSchema,
  revision: naturalNumberSchema,
};

const tombstoneSchema = z
  .object({ ...identityFields, deletedAt: instantSchema, deletedBy: idSchema })
  .openapi('Tombstone');

/** The response schema of a live record, by entity type. */
export const RECORD_SCHEMAS = Object.fromEntries(
  Object.entries(RECORD_TYPES).map(([entityType, { allFields }]) => [
    entityType,
    z
      .object({
        ...identityFields,
        createdAt: instantSchema,
        updatedAt: instantSchema,
        updatedBy: idSchema,
        ...allFields,
      })
      .openapi(toComponentName(entityType)),
  ]),
);

export const changeSchema = z
  .discriminatedUnion(
    'entityType',
    Object.entries(RECORD_SCHEMAS).map(([entityType, recordSchema]) =>
      z
        .object({
          entityType: z.literal(entityType),
          record: z.union([recordSchema, tombstoneSchema]),
        })
        .openapi(`${toComponentName(entityType)}Change`),
    ),
  )
  .openapi('Change');

export const syncPageSchema = z
  .object({
    changes: z.array(changeSchema),
    cursor: naturalNumberSchema,
    hasMore: z.boolean(),
  })
  .openapi('SyncPage');

export const conflictSchema = z
  .object({
    field: z.string(),
    lostValue: z.unknown(),
    storedValue: z.unknown(),
    updatedBy: idSchema,
  })
  .openapi('Conflict');

const { allergies: allergiesSchema, ...patientFields } =
  RECORD_TYPES.patient.fields;

const PATIENT_MUTATION = {
  operations: ['update'],
  fields: {
    ...patientFields,
    addAllergies: allergiesSchema,
    removeAllergies: allergiesSchema,
  },
};

function createMutationSchema(entityType) {
  const { fields, operations = ['create', 'update', 'delete'] } =
    entityType === 'patient' ? PATIENT_MUTATION : RECORD_TYPES[entityType];
  return z
    .strictObject({
      mutationId: idSchema,
      operation: z.enum(operations),
      entityType: z.literal(entityType),
      entityId: idSchema,
      baseRevision: naturalNumberSchema.optional(),
      // These two come from the phone's clock, which may be wrong by any amount.
      updatedAt: z.iso.datetime(),
      sentAt: z.iso.datetime().optional(),
      appVersion: naturalNumberSchema.optional(),
      databaseEpoch: idSchema.optional(),
      // Set on a fever's create when a later mutation in the phone's queue would withdraw its alert.
      isAlertCanceled: z.boolean().optional(),
      fields: z.strictObject(fields).partial().default({}),
    })
    .openapi(`${toComponentName(entityType)}Mutation`);
}

export const mutationSchema = z
  .discriminatedUnion(
    'entityType',
    Object.keys(RECORD_TYPES)
      .filter(entityType => RECORD_TYPES[entityType].isWritable)
      .map(createMutationSchema),
  )
  .openapi('Mutation');
