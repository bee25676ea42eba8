import { joinDetails } from '../../format/text';
import {
  defineField,
  defineRecordType,
  formatYesOrNo,
} from '../defineRecordType';

function describeChange({ subject: { name }, formerValues, newValues }) {
  const row = { title: 'On-call number', icon: 'phone-outline' };
  if (!newValues.isOnCall && !formerValues?.isOnCall) {
    // Only an unsent change reaches this: the server reports on-call providers alone.
    return { title: name };
  }
  if (!newValues.isOnCall) {
    return {
      ...row,
      lines: [{ text: `No longer ${joinDetails([name, formerValues.phone])}` }],
      describedFields: ['isOnCall'],
    };
  }
  return formerValues?.isOnCall
    ? { ...row, lines: [{ text: name }] }
    : {
        ...row,
        lines: [{ text: `Now ${joinDetails([name, newValues.phone])}` }],
        describedFields: ['isOnCall', 'phone'],
      };
}

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['Provider']>} */
export const provider = defineRecordType({
  label: 'Provider',
  icon: 'stethoscope',
  getName: ({ name }) => name,
  describeChange,
  fields: {
    name: defineField('Name'),
    specialty: defineField('Specialty'),
    phone: defineField('Phone'),
    isOnCall: defineField('On-call number', formatYesOrNo),
    notes: defineField('Notes'),
  },
});
