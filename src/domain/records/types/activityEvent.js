import { defineRecordType } from '../defineRecordType';

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['ActivityEvent']>} */
export const activityEvent = defineRecordType({
  label: 'Change',
  icon: 'history',
  getTimestamp: ({ at }) => at,
  fields: {},
});
