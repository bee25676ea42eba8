import { z } from '@hono/zod-openapi';
import { LIMITS } from '../config/limits.js';
import {
  clockTimeSchema,
  dateSchema,
  doseAmountSchema,
  doseUnitSchema,
  idSchema,
  instantSchema,
  naturalNumberSchema,
} from './fields.js';

const recurrenceSchema = z
  .discriminatedUnion('type', [
    z.strictObject({ type: z.literal('daily') }).openapi('DailyRecurrence'),
    z
      .strictObject({
        type: z.literal('weekly'),
        weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
      })
      .openapi('WeeklyRecurrence', {
        description: 'ISO weekdays: Monday is 1.',
      }),
    z
      .strictObject({
        type: z.literal('cycle'),
        anchorDate: dateSchema,
        activeDayCount: z.int().min(1),
        cycleDayCount: z.int().min(2).max(LIMITS.cycleDayCount),
      })
      .refine(cycle => cycle.activeDayCount <= cycle.cycleDayCount, {
        path: ['activeDayCount'],
        error: 'This cannot be more than the days in the cycle.',
      })
      .openapi('CycleRecurrence'),
  ])
  .openapi('Recurrence');

export const scheduleSchema = z
  .strictObject({
    doseAmount: doseAmountSchema,
    doseUnit: doseUnitSchema,
    times: z
      .array(clockTimeSchema)
      .max(LIMITS.dailyTimeCount)
      .refine(
        times => new Set(times).size === times.length,
        'Each time can be used only once.',
      ),
    startDate: dateSchema,
    endDate: dateSchema.nullable().default(null),
    recurrence: z.union([recurrenceSchema, z.null()]).default(null),
  })
  .refine(
    ({ startDate, endDate }) => endDate === null || endDate >= startDate,
    {
      path: ['endDate'],
      error: 'The end cannot come before the start.',
    },
  )
  .refine(
    ({ times, recurrence }) => (recurrence === null) === (times.length === 0),
    {
      path: ['times'],
      error:
        'A repeating medication needs a time, and an as-needed one has none.',
    },
  )
  .openapi('Schedule', {
    description: 'An as-needed schedule has no times and a null recurrence.',
  });

const scheduleListSchema = z.array(scheduleSchema).max(LIMITS.scheduleCount);

export const scheduleReplacementSchema = z
  .strictObject({ replacedAt: instantSchema, schedules: scheduleListSchema })
  .openapi('ScheduleReplacement', {
    description:
      'The schedules in force on the day of an edit, until that edit.',
  });

export const scheduleVersionSchema = z
  .strictObject({
    revision: naturalNumberSchema,
    by: idSchema,
    at: instantSchema,
    schedules: scheduleListSchema,
    replacedSchedules: scheduleListSchema,
  })
  .openapi('ScheduleVersion', {
    description:
      'One of several concurrent edits of `schedules`. `replacedSchedules` are those that its author saw in force that day.',
  });
