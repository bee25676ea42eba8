import { z } from '@hono/zod-openapi';
import { LIMITS } from '../../config/limits.js';
import { addDays } from '../../domain/time.js';
import {
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  shortTextSchema,
  timeZoneSchema,
} from '../fields.js';
import { requireCondition } from '../inputErrors.js';
import { defineRecordType } from './defineRecordType.js';

export const patient = defineRecordType({
  fields: {
    name: nameSchema,
    dateOfBirth: dateSchema,
    diagnosis: shortTextSchema.nullable(),
    allergies: z.array(nameSchema).max(LIMITS.allergyCount),
    timeZone: timeZoneSchema,
    timeZoneChange: z
      .object({ at: instantSchema, formerTimeZone: timeZoneSchema })
      .strict()
      .nullable(),
    feverInstructions: noteSchema.nullable(),
    feverThresholdC: z
      .number()
      .min(LIMITS.minimumFeverThresholdC)
      .max(LIMITS.maximumFeverThresholdC),
    weightKg: z
      .number()
      .min(LIMITS.minimumWeightKg)
      .max(LIMITS.maximumWeightKg)
      .nullable(),
    weighedOn: dateSchema.nullable(),
  },
  serverFields: { ownerId: idSchema },
  defaults: { feverThresholdC: LIMITS.maximumFeverThresholdC },
  fieldGroups: [
    ['weightKg', 'weighedOn'],
    ['timeZone', 'timeZoneChange'],
  ],
  derivedFields: ['timeZoneChange'],
  activity: {
    nameFields: [],
    changeFields: [
      'allergies',
      'timeZone',
      'feverInstructions',
      'feverThresholdC',
    ],
  },
  validate({ dateOfBirth, weightKg, weighedOn }, now) {
    // The family's date can be one day ahead of UTC.
    const latestDate = addDays(now, 1).slice(0, 10);
    requireCondition(
      dateOfBirth <= latestDate,
      'dateOfBirth',
      'This cannot be in the future.',
    );
    requireCondition(
      (weightKg === null) === (weighedOn === null),
      'weighedOn',
      'A weight and its date go together.',
    );
  },
});
