import { formatDayAndTime } from '../../format/dateFormats';
import { defineField, defineRecordType } from '../defineRecordType';

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['Handover']>} */
export const handover = defineRecordType({
  label: 'Handover',
  icon: 'account-arrow-right-outline',
  authorField: 'by',
  fields: {
    caregiverId: defineField('With', (userId, { getCaregiverName }) =>
      getCaregiverName(userId),
    ),
    endsAt: defineField('Until', formatDayAndTime),
    note: defineField('Note'),
  },
});
