import { z } from '@hono/zod-openapi';
import { LIMITS } from '../../config/limits.js';
import { dateSchema } from '../fields.js';
import { requireCondition } from '../inputErrors.js';
import { defineRecordType } from './defineRecordType.js';

const bloodCountValueSchema = z
  .number()
  .min(0)
  .max(LIMITS.bloodCount)
  .nullable();

const boundSchema = z.boolean().nullable().openapi({
  description: 'Whether the count is an exclusive upper bound, as in "<0.1".',
});

export const bloodCount = defineRecordType({
  fields: {
    drawnAt: dateSchema,
    wbc: bloodCountValueSchema,
    anc: bloodCountValueSchema,
    neutrophilPct: z.number().min(0).max(100).nullable(),
    hemoglobin: bloodCountValueSchema,
    platelets: bloodCountValueSchema,
    isAncCalculated: z.boolean().nullable(),
    isWbcBound: boundSchema,
    isAncBound: boundSchema,
    isHemoglobinBound: boundSchema,
    isPlateletsBound: boundSchema,
  },
  authorField: 'by',
  fieldGroups: [
    [
      'wbc',
      'anc',
      'neutrophilPct',
      'isAncCalculated',
      'isWbcBound',
      'isAncBound',
    ],
    ['hemoglobin', 'isHemoglobinBound'],
    ['platelets', 'isPlateletsBound'],
  ],
  activity: { nameFields: ['drawnAt'] },
  validate({ wbc, anc, neutrophilPct, hemoglobin, platelets }) {
    const hasValue = [wbc, anc, neutrophilPct, hemoglobin, platelets].some(
      value => value !== null,
    );
    requireCondition(hasValue, 'wbc', 'Enter at least one count.');
  },
});
