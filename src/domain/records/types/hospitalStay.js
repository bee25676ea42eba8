import { formatEffect } from '../../activity/eventTimes';
import { formatDayAndTime } from '../../format/dateFormats';
import { defineField, defineRecordType } from '../defineRecordType';

function describeChange(event, context) {
  const { formerValues, newValues } = event;
  const { startsAt, endsAt, note } = newValues;
  if (endsAt && !formerValues?.endsAt) {
    const text = formatEffect(
      'The family gives the doses',
      endsAt,
      event,
      context,
    );
    return {
      title: 'Back home',
      lines: [{ text }],
      describedFields: ['endsAt'],
      icon: 'home-outline',
      tone: 'primary',
    };
  }
  if (!formerValues) {
    const text = formatEffect(
      'The hospital gives the doses',
      startsAt,
      event,
      context,
    );
    return { title: 'In hospital', lines: [{ text }], note };
  }
  return endsAt
    ? { title: 'Hospital stay corrected' }
    : { title: 'Still in hospital', describedFields: ['endsAt'] };
}

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['HospitalStay']>} */
export const hospitalStay = defineRecordType({
  label: 'Hospital stay',
  icon: 'hospital-building',
  authorField: 'by',
  describeChange,
  fields: {
    startsAt: defineField('Began', formatDayAndTime),
    endsAt: defineField('Ended', formatDayAndTime, 'Still in hospital'),
    note: defineField('Note'),
  },
});
