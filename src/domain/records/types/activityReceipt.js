import { defineRecordType } from '../defineRecordType';

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['ActivityReceipt']>} */
export const activityReceipt = defineRecordType({
  label: 'Changes marked as seen',
  icon: 'eye-check-outline',
  authorField: 'by',
  getTimestamp: ({ seenThrough }) => seenThrough,
  fields: {},
});
