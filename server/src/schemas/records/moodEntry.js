import { z } from '@hono/zod-openapi';
import { instantSchema, noteSchema } from '../fields.js';
import { defineRecordType } from './defineRecordType.js';

export const moodEntry = defineRecordType({
  fields: {
    score: z.int().min(1).max(5),
    note: noteSchema.nullable(),
    at: instantSchema,
  },
  authorField: 'by',
  activity: { nameFields: ['at'] },
});
