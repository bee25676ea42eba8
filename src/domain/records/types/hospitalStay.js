import { formatDayAndTime } from '../../format/dateFormats';
import { defineField, defineRecordType } from '../defineRecordType';

function describeChange({ formerValues, newValues }, context) {
  const { startsAt, endsAt, note } = newValues;
  if (endsAt) {
    return {
      title: 'Back home',
      lines: [
        {
          text: `The family gives the doses from ${formatDayAndTime(endsAt, context)}`,
        },
      ],
      describedFields: ['endsAt'],
      icon: 'home-outline',
      tone: 'primary',
    };
  }
  if (!formerValues) {
    const text = `Since ${formatDayAndTime(startsAt, context)}`;
    return { title: 'In hospital', lines: [{ text }], note };
  }
  return { title: 'Still in hospital', describedFields: ['endsAt'] };
}

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['HospitalStay']>} */
export const hospitalStay = defineRecordType({
  label: 'Hospital stay',
  icon: 'hospital-building',
  authorField: 'by',
  describeChange,
  fields: {
    startsAt: defineField('In hospital since', formatDayAndTime),
    endsAt: defineField('Ended', formatDayAndTime, 'Still in hospital'),
    note: defineField('Note'),
  },
});
