import { hasChangedField } from '../../activity/changedFields';
import { countMinutesBetween } from '../../time/dates';
import { toLocalDate } from '../../time/timeZones';
import { APPOINTMENT_TYPES } from '../../../config/labels';
import {
  formatDay,
  formatDayAndTime,
  formatTime,
} from '../../format/dateFormats';
import { defineField, defineRecordType } from '../defineRecordType';

function formatProviderName(providerId, { findRecord }) {
  return findRecord('provider', providerId)?.name ?? 'A deleted provider';
}

function describeMove({ formerValues, newValues }, context) {
  const starts = [formerValues.start, newValues.start];
  const [formerDate, date] = starts.map(start =>
    toLocalDate(start, context.timeZone),
  );
  const format = formerDate === date ? formatTime : formatDayAndTime;
  const [formerText, newText] = starts.map(start => format(start, context));
  return {
    label: formerDate === date ? formatDay(date, context.today) : null,
    newText,
    formerText,
  };
}

const getDuration = ({ start, end }) => countMinutesBetween(start, end);

function describeChange(event, context) {
  const { formerValues, newValues } = event;
  const { title, start, notes } = newValues;
  if (!formerValues) {
    const text = `Added for ${formatDayAndTime(start, context)}`;
    return { title, lines: [{ text }], note: notes, icon: 'calendar-plus' };
  }
  const hasSameDuration = getDuration(formerValues) === getDuration(newValues);
  return {
    title,
    icon: 'calendar-edit',
    lines: hasChangedField(event, 'start')
      ? [describeMove(event, context)]
      : [],
    describedFields: hasSameDuration ? ['start', 'end'] : ['start'],
  };
}

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['Appointment']>} */
export const appointment = defineRecordType({
  label: 'Appointment',
  icon: 'calendar-month-outline',
  getName: ({ title }) => title,
  getTimestamp: ({ start }) => start,
  fieldGroups: [{ fields: ['start', 'end'] }],
  describeChange,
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
