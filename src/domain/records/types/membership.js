import { ROLE_LABELS } from '../../../config/labels';
import { defineField, defineRecordType } from '../defineRecordType';

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['Membership']>} */
export const membership = defineRecordType({
  label: 'Caregiver',
  icon: 'account-multiple-outline',
  getName: ({ displayName }) => displayName,
  fields: { role: defineField('Role', role => ROLE_LABELS[role]) },
});
