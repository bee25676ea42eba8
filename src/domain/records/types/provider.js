import {
  defineField,
  defineRecordType,
  formatYesOrNo,
} from '../defineRecordType';

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['Provider']>} */
export const provider = defineRecordType({
  label: 'Provider',
  icon: 'stethoscope',
  getName: ({ name }) => name,
  fields: {
    name: defineField('Name'),
    specialty: defineField('Specialty'),
    phone: defineField('Phone'),
    isOnCall: defineField('On-call number', formatYesOrNo),
    notes: defineField('Notes'),
  },
});
