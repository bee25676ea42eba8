import { z } from '@hono/zod-openapi';
import {
  clockTimeSchema,
  dateSchema,
  doseAmountSchema,
  doseUnitSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
} from '../fields.js';
import { requireCondition } from '../inputErrors.js';
import { defineRecordType } from './defineRecordType.js';

export const doseLog = defineRecordType({
  fields: {
    medicationId: idSchema,
    status: z.enum(['given', 'skipped']),
    scheduledDate: dateSchema.nullable(),
    scheduledTime: clockTimeSchema.nullable(),
    scheduledAt: instantSchema.nullable(),
    givenAt: instantSchema.nullable(),
    administrationOutcome: z.enum(['vomited', 'partial']).nullable(),
    note: noteSchema.nullable(),
    duplicateOfLogId: idSchema.nullable(),
    isDuplicateConfirmed: z.boolean().nullable(),
    confirmedWarningKeys: z.array(z.string().max(100)).max(100).nullable(),
    medicationName: nameSchema,
    doseAmount: doseAmountSchema,
    doseUnit: doseUnitSchema,
  },
  fieldGroups: [['doseAmount', 'doseUnit']],
  authorField: 'loggedBy',
  authoredAtField: 'loggedAt',
  activity: { nameFields: ['medicationName', 'scheduledAt', 'givenAt'] },
  validate({ status, givenAt, scheduledDate, scheduledTime }) {
    requireCondition(
      status !== 'given' || givenAt !== null,
      'givenAt',
      'Enter when the dose was given.',
    );
    requireCondition(
      (scheduledDate === null) === (scheduledTime === null),
      'scheduledTime',
      'A scheduled dose needs both a date and a time.',
    );
  },
});
