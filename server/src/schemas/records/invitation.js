import { z } from '@hono/zod-openapi';
import { emailSchema, idSchema, instantSchema } from '../fields.js';
import { defineRecordType } from './defineRecordType.js';

export const invitation = defineRecordType({
  serverFields: {
    email: emailSchema,
    inviterId: idSchema,
    status: z.enum(['pending', 'accepted', 'declined', 'revoked', 'expired']),
    expiresAt: instantSchema,
  },
});
