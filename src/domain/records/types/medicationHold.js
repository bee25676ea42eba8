import { formatDayAndTime } from '../../format/dateFormats';
import {
  defineField,
  defineRecordType,
  getMedicationName,
} from '../defineRecordType';

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['MedicationHold']>} */
export const medicationHold = defineRecordType({
  label: 'Hold',
  icon: 'pause-circle-outline',
  getName: getMedicationName,
  authorField: 'by',
  fieldGroups: [{ fields: ['startsAt', 'endsAt'] }],
  fields: {
    startsAt: defineField('Hold starts', formatDayAndTime),
    endsAt: defineField('Hold ends', formatDayAndTime, 'When resumed'),
    note: defineField('Note'),
  },
});
