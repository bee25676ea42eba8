import { ROLE_LABELS } from '../../../config/labels';
import { defineField, defineRecordType } from '../defineRecordType';

function getChangeText({ subject, formerValues, newValues, by }) {
  if (!formerValues) {
    return 'Joined the team';
  }
  if (newValues.removedAt) {
    return by === subject.userId ? 'Left the team' : 'Taken off the team';
  }
  return 'Now the owner';
}

function describeChange(event, { getCaregiverName }) {
  return {
    title: getCaregiverName(event.subject.userId),
    lines: [{ text: getChangeText(event) }],
    describedFields: ['role'],
    tone: 'primary',
  };
}

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['Membership']>} */
export const membership = defineRecordType({
  label: 'Caregiver',
  icon: 'account-multiple-outline',
  getName: ({ displayName }) => displayName,
  describeChange,
  fields: { role: defineField('Role', role => ROLE_LABELS[role]) },
});
