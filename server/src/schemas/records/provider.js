import { z } from '@hono/zod-openapi';
import { LIMITS } from '../../config/limits.js';
import {
  createTextSchema,
  nameSchema,
  noteSchema,
  shortTextSchema,
} from '../fields.js';
import { defineRecordType } from './defineRecordType.js';

export const provider = defineRecordType({
  fields: {
    name: nameSchema,
    specialty: shortTextSchema.nullable(),
    phone: createTextSchema(LIMITS.phoneLength).nullable(),
    notes: noteSchema.nullable(),
    isOnCall: z.boolean(),
  },
  defaults: { isOnCall: false },
  activity: {
    nameFields: ['name'],
    changeFields: ['isOnCall', 'phone'],
    isReported: ({ isOnCall }) => isOnCall,
  },
});
