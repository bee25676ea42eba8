import { LIMITS } from '../../config/limits.js';
import { idSchema, instantSchema, noteSchema } from '../fields.js';
import { requireCondition } from '../inputErrors.js';
import { defineRecordType } from './defineRecordType.js';

const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;

export const handover = defineRecordType({
  fields: {
    caregiverId: idSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
    note: noteSchema.nullable(),
  },
  authorField: 'by',
  activity: {
    nameFields: ['startsAt'],
    changeFields: ['caregiverId', 'endsAt', 'note'],
  },
  validate({ startsAt, endsAt }) {
    const dayCount =
      (Date.parse(endsAt) - Date.parse(startsAt)) / DAY_MILLISECONDS;
    requireCondition(
      dayCount >= 0,
      'endsAt',
      'The end cannot come before the start.',
    );
    requireCondition(
      dayCount <= LIMITS.handoverDayCount,
      'endsAt',
      `A handover can last up to ${LIMITS.handoverDayCount} days.`,
    );
  },
});
