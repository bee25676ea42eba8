import { z } from '@hono/zod-openapi';
import { RECORD_TYPES } from './records/index.js';
import {
  idSchema,
  instantSchema,
  naturalNumberSchema,
  roleSchema,
} from './fields.js';
import { conflictSchema } from './sync.js';

export const patientParametersSchema = z.object({ patientId: idSchema });

export const newPatientSchema = RECORD_TYPES.patient.fieldsSchema
  .partial({
    diagnosis: true,
    feverInstructions: true,
    feverThresholdC: true,
    timeZoneChange: true,
    weightKg: true,
    weighedOn: true,
  })
  .extend({ id: idSchema })
  .strict()
  .openapi('NewPatient');

export const patientHeadSchema = z
  .object({ id: idSchema, role: roleSchema, headRevision: naturalNumberSchema })
  .openapi('PatientHead');

const receivedInvitationSchema = z
  .object({
    id: idSchema,
    patientName: z.string(),
    inviterName: z
      .string()
      .nullable()
      .openapi({ description: 'Null if the inviter has left the team.' }),
    expiresAt: instantSchema,
  })
  .openapi('ReceivedInvitation');

const notificationSchema = z
  .object({
    id: idSchema,
    type: z.enum([
      'fever',
      'duplicateDose',
      'caregiverUpdate',
      'invitation',
      'invitationDeclined',
      'editConflict',
    ]),
    patientId: idSchema,
    title: z.string(),
    body: z.string(),
    data: z
      .object({
        entityType: z.enum(Object.keys(RECORD_TYPES)),
        entityId: idSchema,
        conflicts: z.array(conflictSchema),
        deletedRecord: z.record(z.string(), z.unknown()),
      })
      .partial(),
    createdAt: instantSchema,
  })
  .openapi('Notification');

export const pollResultSchema = z
  .object({
    patients: z.array(patientHeadSchema),
    invitations: z.array(receivedInvitationSchema),
    notifications: z.array(notificationSchema),
    databaseEpoch: idSchema,
    minimumAppVersion: naturalNumberSchema,
    serverTime: instantSchema,
  })
  .openapi('PollResult');

export const epochStartSchema = z
  .object({
    databaseEpoch: idSchema,
    latestJoinedAt: instantSchema.nullable().openapi({
      description: 'A membership that began later is not in the backup.',
    }),
    patients: z.array(patientHeadSchema.pick({ id: true, headRevision: true })),
  })
  .openapi('EpochStart');
