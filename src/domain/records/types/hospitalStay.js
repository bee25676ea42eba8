import { formatDayAndTime } from '../../format/dateFormats';
import { defineField, defineRecordType } from '../defineRecordType';

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['HospitalStay']>} */
export const hospitalStay = defineRecordType({
  label: 'Hospital stay',
  icon: 'hospital-building',
  authorField: 'by',
  fields: {
    startsAt: defineField('In hospital since', formatDayAndTime),
    endsAt: defineField('Ended', formatDayAndTime, 'Still in hospital'),
    note: defineField('Note'),
  },
});
