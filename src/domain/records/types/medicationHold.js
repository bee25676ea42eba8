import { hasChangedField } from '../../activity/changedFields';
import { formatHoldPeriod } from '../../medications/holds';
import { addMinutes } from '../../time/dates';
import { formatDayAndTime } from '../../format/dateFormats';
import {
  defineField,
  defineRecordType,
  getMedicationName,
} from '../defineRecordType';

// The server corrects `at` for the phone's clock error, and `endsAt` keeps that error.
const RESUME_TOLERANCE_MINUTES = 5;

function describeChange(event, context) {
  const { subject, formerValues, newValues, at } = event;
  const title = getMedicationName(subject, context) ?? 'A deleted medication';
  if (!formerValues) {
    const text = `On hold: ${formatHoldPeriod(newValues, context)}`;
    return { title, lines: [{ text }], note: newValues.note, icon: 'pause' };
  }
  const isResumed =
    (!formerValues.endsAt || formerValues.endsAt > at) &&
    Boolean(newValues.endsAt) &&
    newValues.endsAt <= addMinutes(at, RESUME_TOLERANCE_MINUTES) &&
    hasChangedField(event, 'endsAt');
  return isResumed
    ? {
        title,
        lines: [
          {
            text: `Resumed from ${formatDayAndTime(newValues.endsAt, context)}`,
          },
        ],
        describedFields: ['endsAt'],
        icon: 'play',
      }
    : { title, icon: 'pause' };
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
