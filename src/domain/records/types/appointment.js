import { APPOINTMENT_TYPES } from '../../../config/labels';
import { formatDayAndTime } from '../../format/dateFormats';
import { defineField, defineRecordType } from '../defineRecordType';

function formatProviderName(providerId, { findRecord }) {
  return findRecord('provider', providerId)?.name ?? 'A deleted provider';
}

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['Appointment']>} */
export const appointment = defineRecordType({
  label: 'Appointment',
  icon: 'calendar-month-outline',
  getName: ({ title }) => title,
  getTimestamp: ({ start }) => start,
  fieldGroups: [{ fields: ['start', 'end'] }],
  fields: {
    title: defineField('Title'),
    type: defineField('Type', type => APPOINTMENT_TYPES[type].label),
    start: defineField('Starts', formatDayAndTime),
    end: defineField('Ends', formatDayAndTime),
    location: defineField('Location'),
    providerId: defineField('Provider', formatProviderName),
    notes: defineField('Notes'),
  },
});
