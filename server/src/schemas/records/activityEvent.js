import { z } from '@hono/zod-openapi';
import { idSchema, instantSchema } from '../fields.js';
import { defineRecordType } from './defineRecordType.js';

const valuesSchema = z.record(z.string(), z.unknown());

/** One change of a record, its subject. See `buildActivityEvent`. */
export const activityEvent = defineRecordType({
  serverFields: {
    subjectType: z.string(),
    subjectId: idSchema,
    subject: valuesSchema,
    operation: z.enum(['create', 'update', 'delete']),
    formerValues: valuesSchema.nullable(),
    newValues: valuesSchema.nullable(),
    at: instantSchema,
    by: idSchema,
  },
});
