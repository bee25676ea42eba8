import {
  displayNameSchema,
  emailSchema,
  idSchema,
  instantSchema,
  roleSchema,
} from '../fields.js';
import { defineRecordType } from './defineRecordType.js';

export const membership = defineRecordType({
  serverFields: {
    userId: idSchema,
    displayName: displayNameSchema,
    email: emailSchema.nullable(),
    role: roleSchema,
    joinedAt: instantSchema,
    removedAt: instantSchema.nullable(),
  },
  activity: { nameFields: ['userId'], changeFields: ['role', 'removedAt'] },
});
