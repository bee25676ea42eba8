import { z } from '@hono/zod-openapi';
import { LIMITS } from '../../config/limits.js';
import { findScheduleCollision } from '../../domain/scheduleCollisions.js';
import { mergeMedicationFields } from '../../domain/scheduleVersions.js';
import {
  idSchema,
  instantSchema,
  nameSchema,
  naturalNumberSchema,
  noteSchema,
} from '../fields.js';
import { requireCondition } from '../inputErrors.js';
import {
  scheduleReplacementSchema,
  scheduleSchema,
  scheduleVersionSchema,
} from '../schedules.js';
import { defineRecordType } from './defineRecordType.js';

const COLLISION_MESSAGES = {
  sameTime: 'Two schedules have a dose at the same time on the same day.',
  tooManyTimes: `A day can have at most ${LIMITS.dailyTimeCount} times.`,
  asNeededOverlap: 'Two as-needed schedules cover the same day.',
};

export const medication = defineRecordType({
  fields: {
    name: nameSchema,
    pubchemCid: naturalNumberSchema.nullable(),
    route: z.enum([
      'oral',
      'feedingTube',
      'IV',
      'injection',
      'topical',
      'other',
    ]),
    asNeeded: z.boolean(),
    instructions: noteSchema.nullable(),
    active: z.boolean(),
    stoppedAt: instantSchema.nullable(),
    schedules: z.array(scheduleSchema).min(1).max(LIMITS.scheduleCount),
    replacedSchedules: z
      .array(scheduleReplacementSchema)
      .max(LIMITS.scheduleReplacementCount)
      .nullable(),
    resolvedVersionRevision: naturalNumberSchema.nullable(),
    trackedFrom: instantSchema.nullable(),
    minimumIntervalMinutes: z
      .int()
      .min(1)
      .max(LIMITS.minimumIntervalMinutes)
      .nullable(),
    maximumDailyDoseCount: z
      .int()
      .min(1)
      .max(LIMITS.maximumDailyDoseCount)
      .nullable(),
    intendedWithMedicationIds: z
      .array(idSchema)
      .max(LIMITS.intendedMedicationCount)
      .nullable(),
    toneIndex: z.int().min(0).max(5).nullable(),
  },
  serverFields: { scheduleVersions: z.array(scheduleVersionSchema).nullable() },
  defaults: { asNeeded: false, active: true },
  fieldGroups: [
    ['schedules', 'asNeeded', 'replacedSchedules', 'resolvedVersionRevision'],
    ['active', 'stoppedAt'],
    ['name', 'pubchemCid'],
  ],
  derivedFields: [
    'pubchemCid',
    'replacedSchedules',
    'resolvedVersionRevision',
    'scheduleVersions',
  ],
  merge: mergeMedicationFields,
  activity: {
    nameFields: ['name'],
    changeFields: [
      'minimumIntervalMinutes',
      'maximumDailyDoseCount',
      'name',
      'route',
      'instructions',
      'stoppedAt',
      'schedules',
    ],
  },
  validate({ schedules }) {
    const collision = findScheduleCollision(schedules);
    requireCondition(
      !collision,
      'schedules',
      COLLISION_MESSAGES[collision?.type],
    );
  },
});
