import { z } from '@hono/zod-openapi';
import { LIMITS } from '../../config/limits.js';
import { findScheduleCollision } from '../../domain/scheduleCollisions.js';
import {
  instantSchema,
  nameSchema,
  naturalNumberSchema,
  noteSchema,
} from '../fields.js';
import { requireCondition } from '../inputErrors.js';
import { scheduleSchema } from '../schedules.js';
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
  activity: {
    nameFields: ['name'],
    changeFields: ['name', 'route', 'instructions', 'stoppedAt', 'schedules'],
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
