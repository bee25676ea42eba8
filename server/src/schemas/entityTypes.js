import { z } from '@hono/zod-openapi';
import { LIMITS } from '../config/limits.js';
import {
  clockTimeSchema,
  createTextSchema,
  dateSchema,
  displayNameSchema,
  doseAmountSchema,
  doseUnitSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  naturalNumberSchema,
  noteSchema,
  roleSchema,
  shortTextSchema,
  timeZoneSchema,
} from './fields.js';
import { scheduleSchema } from './schedules.js';

const bloodCountValueSchema = z
  .number()
  .min(0)
  .max(LIMITS.bloodCount)
  .nullable();

/**
 * @param {object} definition
 * @param {object} [definition.fields] Schemas of the fields that phones write.
 * @param {object} [definition.serverFields] Schemas of the fields that only the server writes.
 * @param {object} [definition.defaults] Values for omitted fields. All others default to null.
 * @param {string[][]} [definition.fieldGroups] Fields that win or lose a conflict together.
 * @param {string[]} [definition.derivedFields] See `mergeFields`.
 */
function defineEntityType({
  fields = {},
  serverFields = {},
  defaults = {},
  fieldGroups = [],
  derivedFields = [],
}) {
  const nullFields = Object.fromEntries(
    Object.keys(fields).map(field => [field, null]),
  );
  return {
    fields,
    serverFields,
    fieldGroups,
    derivedFields,
    defaults: { ...nullFields, ...defaults },
    fieldsSchema: z.object(fields),
    fieldNames: Object.keys({ ...fields, ...serverFields }),
    isWritable: Object.keys(fields).length > 0,
  };
}

/** The registry of entity types, most frequently written first. It drives the sync and entry routes. */
export const ENTITY_TYPES = {
  doseLog: defineEntityType({
    fields: {
      medicationId: idSchema,
      status: z.enum(['given', 'skipped']),
      scheduledDate: dateSchema.nullable(),
      scheduledTime: clockTimeSchema.nullable(),
      scheduledAt: instantSchema.nullable(),
      givenAt: instantSchema.nullable(),
      administrationOutcome: z.enum(['vomited', 'partial']).nullable(),
      note: noteSchema.nullable(),
      duplicateOfLogId: idSchema.nullable(),
      isDuplicateConfirmed: z.boolean().nullable(),
      medicationName: nameSchema,
      doseAmount: doseAmountSchema,
      doseUnit: doseUnitSchema,
    },
    serverFields: { loggedBy: idSchema, loggedAt: instantSchema },
  }),
  moodEntry: defineEntityType({
    fields: {
      score: z.int().min(1).max(5),
      note: noteSchema.nullable(),
      at: instantSchema,
    },
    serverFields: { by: idSchema },
  }),
  sideEffect: defineEntityType({
    fields: {
      kind: z.enum([
        'nausea',
        'vomiting',
        'fever',
        'pain',
        'fatigue',
        'mouthSores',
        'diarrhea',
        'rash',
        'other',
      ]),
      severity: z.int().min(1).max(4),
      temperatureC: z
        .number()
        .min(LIMITS.minimumTemperatureC)
        .max(LIMITS.maximumTemperatureC)
        .nullable(),
      note: noteSchema.nullable(),
      at: instantSchema,
    },
    serverFields: { by: idSchema, feverReportedAt: instantSchema.nullable() },
  }),
  bloodCount: defineEntityType({
    fields: {
      drawnAt: dateSchema,
      wbc: bloodCountValueSchema,
      anc: bloodCountValueSchema,
      neutrophilPct: z.number().min(0).max(100).nullable(),
      hemoglobin: bloodCountValueSchema,
      platelets: bloodCountValueSchema,
      isAncCalculated: z.boolean().nullable(),
    },
    serverFields: { by: idSchema },
    fieldGroups: [['wbc', 'anc', 'neutrophilPct', 'isAncCalculated']],
  }),
  appointment: defineEntityType({
    fields: {
      title: nameSchema,
      type: z.enum(['clinic', 'chemo', 'radiation', 'scan', 'lab', 'other']),
      start: instantSchema,
      end: instantSchema,
      location: shortTextSchema.nullable(),
      providerId: idSchema.nullable(),
      notes: noteSchema.nullable(),
    },
    fieldGroups: [['start', 'end']],
  }),
  medication: defineEntityType({
    fields: {
      name: nameSchema,
      pubchemCid: naturalNumberSchema.nullable(),
      route: z.enum(['oral', 'IV', 'injection', 'topical', 'other']),
      asNeeded: z.boolean(),
      instructions: noteSchema.nullable(),
      active: z.boolean(),
      stoppedAt: instantSchema.nullable(),
      schedules: z.array(scheduleSchema).min(1).max(LIMITS.scheduleCount),
    },
    defaults: { asNeeded: false, active: true },
    fieldGroups: [
      ['schedules', 'asNeeded'],
      ['active', 'stoppedAt'],
      ['name', 'pubchemCid'],
    ],
    derivedFields: ['pubchemCid'],
  }),
  medicationHold: defineEntityType({
    fields: {
      medicationId: idSchema,
      startsAt: instantSchema,
      endsAt: instantSchema.nullable(),
      note: noteSchema.nullable(),
    },
    serverFields: { by: idSchema },
    fieldGroups: [['startsAt', 'endsAt']],
  }),
  medicationPhoto: defineEntityType({
    fields: { medicationId: idSchema },
    serverFields: { isUploaded: z.boolean(), by: idSchema },
  }),
  provider: defineEntityType({
    fields: {
      name: nameSchema,
      specialty: shortTextSchema.nullable(),
      phone: createTextSchema(LIMITS.phoneLength).nullable(),
      notes: noteSchema.nullable(),
      isOnCall: z.boolean(),
    },
    defaults: { isOnCall: false },
  }),
  patient: defineEntityType({
    fields: {
      name: nameSchema,
      dateOfBirth: dateSchema,
      diagnosis: shortTextSchema.nullable(),
      allergies: z.array(nameSchema).max(LIMITS.allergyCount),
      timeZone: timeZoneSchema,
      feverInstructions: noteSchema.nullable(),
      feverThresholdC: z
        .number()
        .min(LIMITS.minimumFeverThresholdC)
        .max(LIMITS.maximumFeverThresholdC),
    },
    serverFields: { ownerId: idSchema },
    defaults: { feverThresholdC: LIMITS.maximumFeverThresholdC },
  }),
  membership: defineEntityType({
    serverFields: {
      userId: idSchema,
      displayName: displayNameSchema,
      email: emailSchema.nullable(),
      role: roleSchema,
      joinedAt: instantSchema,
      removedAt: instantSchema.nullable(),
    },
  }),
  invitation: defineEntityType({
    serverFields: {
      email: emailSchema,
      inviterId: idSchema,
      status: z.enum(['pending', 'accepted', 'declined', 'revoked', 'expired']),
      expiresAt: instantSchema,
    },
  }),
};
