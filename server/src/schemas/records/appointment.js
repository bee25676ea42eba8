import { z } from '@hono/zod-openapi';
import {
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  shortTextSchema,
} from '../fields.js';
import { requireCondition } from '../inputErrors.js';
import { defineRecordType } from './defineRecordType.js';

export const appointment = defineRecordType({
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
  activity: {
    nameFields: ['title', 'start'],
    changeFields: [
      'title',
      'type',
      'start',
      'end',
      'location',
      'providerId',
      'notes',
    ],
  },
  validate({ start, end }) {
    requireCondition(end > start, 'end', 'The end must come after the start.');
  },
});
