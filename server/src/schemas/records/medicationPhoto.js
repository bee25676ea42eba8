import { z } from '@hono/zod-openapi';
import { idSchema } from '../fields.js';
import { defineRecordType } from './defineRecordType.js';

export const medicationPhoto = defineRecordType({
  fields: { medicationId: idSchema },
  authorField: 'by',
  serverFields: { isUploaded: z.boolean() },
});
