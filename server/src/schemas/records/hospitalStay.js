import { instantSchema, noteSchema } from '../fields.js';
import { requireCondition } from '../inputErrors.js';
import { defineRecordType } from './defineRecordType.js';

export const hospitalStay = defineRecordType({
  fields: {
    startsAt: instantSchema,
    endsAt: instantSchema.nullable(),
    note: noteSchema.nullable(),
  },
  authorField: 'by',
  activity: {
    nameFields: ['startsAt'],
    changeFields: ['startsAt', 'endsAt', 'note'],
  },
  validate({ startsAt, endsAt }) {
    requireCondition(
      endsAt === null || endsAt >= startsAt,
      'endsAt',
      'The end cannot come before the start.',
    );
  },
});
