import { formatEffect, isEventTime } from '../../activity/eventTimes';
import { formatHoldPeriod } from '../../medications/holds';
import { formatDayAndTime } from '../../format/dateFormats';
import {
  defineField,
  defineRecordType,
  getMedicationName,
} from '../defineRecordType';

function formatNewHold(event, context) {
  const { startsAt, endsAt } = event.newValues;
  if (!isEventTime(startsAt, event)) {
    return `On hold: ${formatHoldPeriod(event.newValues, context)}`;
  }
  return `On hold until ${endsAt ? formatDayAndTime(endsAt, context) : 'resumed'}`;
}

function isResume(event) {
  const { formerValues, newValues, at } = event;
  const hasEnded = ({ endsAt }) =>
    Boolean(endsAt) && (endsAt <= at || isEventTime(endsAt, event));
  return hasEnded(newValues) && !hasEnded(formerValues);
}

function describeChange(event, context) {
  const { subject, formerValues, newValues } = event;
  const title = getMedicationName(subject, context) ?? 'A deleted medication';
  if (!formerValues) {
    const lines = [{ text: formatNewHold(event, context) }];
    return { title, lines, note: newValues.note, icon: 'pause' };
  }
  if (isResume(event)) {
    const lines = [
      { text: formatEffect('Resumed', newValues.endsAt, event, context) },
    ];
    return { title, lines, describedFields: ['endsAt'], icon: 'play' };
  }
  return { title, icon: 'pause' };
}

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['MedicationHold']>} */
export const medicationHold = defineRecordType({
  label: 'Hold',
  icon: 'pause-circle-outline',
  getName: getMedicationName,
  authorField: 'by',
  fieldGroups: [{ fields: ['startsAt', 'endsAt'] }],
  describeChange,
  fields: {
    startsAt: defineField('Hold starts', formatDayAndTime),
    endsAt: defineField('Hold ends', formatDayAndTime, 'When resumed'),
    note: defineField('Note'),
  },
});
