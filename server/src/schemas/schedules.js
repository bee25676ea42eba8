import { z } from '@hono/zod-openapi';
import { LIMITS } from '../config/limits.js';
import {
  clockTimeSchema,
  dateSchema,
  doseAmountSchema,
  doseUnitSchema,
} from './fields.js';

const recurrenceSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('daily') }).openapi('DailyRecurrence'),
    z
      .object({
        type: z.literal('weekly'),
        weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
      })
      .openapi('WeeklyRecurrence', {
        description: 'ISO weekdays: Monday is 1.',
      }),
    z
      .object({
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
  .object({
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
