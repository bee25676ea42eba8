import { describeHandover } from '../../team/handovers';
import { formatDayAndTime } from '../../format/dateFormats';
import { defineField, defineRecordType } from '../defineRecordType';

// The app never edits a handover except to end it early.
function describeChange({ formerValues, newValues }, context) {
  if (!formerValues) {
    return {
      title: describeHandover(newValues, context),
      note: newValues.note,
      tone: 'primary',
    };
  }
  return {
    title: `No longer with ${context.getCaregiverName(newValues.caregiverId)}`,
    lines: [
      { text: `Was until ${formatDayAndTime(formerValues.endsAt, context)}` },
    ],
    describedFields: ['endsAt'],
    tone: 'primary',
  };
}

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['Handover']>} */
export const handover = defineRecordType({
  label: 'Handover',
  icon: 'account-heart',
  authorField: 'by',
  describeChange,
  fields: {
    caregiverId: defineField('With', (userId, { getCaregiverName }) =>
      getCaregiverName(userId),
    ),
    endsAt: defineField('Until', formatDayAndTime),
    note: defineField('Note'),
  },
});
