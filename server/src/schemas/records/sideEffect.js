import { z } from '@hono/zod-openapi';
import { LIMITS } from '../../config/limits.js';
import { instantSchema, noteSchema } from '../fields.js';
import { requireCondition } from '../inputErrors.js';
import { defineRecordType } from './defineRecordType.js';

export const sideEffect = defineRecordType({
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
    severity: z.int().min(1).max(4).nullable(),
    temperatureC: z
      .number()
      .min(LIMITS.minimumTemperatureC)
      .max(LIMITS.maximumTemperatureC)
      .nullable(),
    note: noteSchema.nullable(),
    at: instantSchema,
  },
  authorField: 'by',
  serverFields: { feverReportedAt: instantSchema.nullable() },
  validate({ kind, severity, temperatureC }) {
    const isTemperatureReading = kind === 'fever' && temperatureC !== null;
    requireCondition(
      severity !== null || isTemperatureReading,
      'severity',
      'Choose how bad it is.',
    );
  },
  activity: { nameFields: ['at'] },
});
