import { instantSchema } from '../fields.js';
import { defineRecordType } from './defineRecordType.js';

/** States that its author has seen the activity events whose `createdAt` is at most `seenThrough`. */
export const activityReceipt = defineRecordType({
  fields: { seenThrough: instantSchema },
  authorField: 'by',
});
