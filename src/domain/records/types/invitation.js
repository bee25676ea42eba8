import { defineRecordType } from '../defineRecordType';

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['Invitation']>} */
export const invitation = defineRecordType({
  label: 'Invitation',
  icon: 'email-outline',
  getName: ({ email }) => email,
  fields: {},
});
