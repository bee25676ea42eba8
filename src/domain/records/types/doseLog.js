import {
  ADMINISTRATION_OUTCOME_LABELS,
  DOSE_STATUSES,
  formatNameAndAmount,
} from '../../doses/doseDescriptions';
import { getLogTime } from '../../doses/doseLogs';
import { formatDayAndTime, formatTime } from '../../format/dateFormats';
import { formatDose } from '../../format/doseFormats';
import { joinDetails } from '../../format/text';
import { toLocalDate } from '../../time/timeZones';
import {
  defineField,
  defineRecordType,
  formatYesOrNo,
} from '../defineRecordType';

function getName({ medicationName, scheduledAt, givenAt }, context) {
  const instant = scheduledAt ?? givenAt;
  return joinDetails([
    medicationName,
    instant && formatDayAndTime(instant, context),
  ]);
}

/** Names the day of the dose only if the log belongs to another day. */
function formatDueTime(record, context) {
  const logDate = toLocalDate(getLogTime(record), context.timeZone);
  const format =
    record.scheduledDate === logDate ? formatTime : formatDayAndTime;
  return format(record.scheduledAt, context);
}

function describeRow(record, context) {
  const { label, icon, tone } = DOSE_STATUSES[record.status];
  return {
    title: formatNameAndAmount(record),
    detail: joinDetails([
      record.scheduledAt
        ? `${label}, due ${formatDueTime(record, context)}`
        : `${label}, as needed`,
      ADMINISTRATION_OUTCOME_LABELS[record.administrationOutcome],
      record.duplicateOfLogId &&
        !record.isDuplicateConfirmed &&
        'Logged twice, given once',
    ]),
    icon,
    tone,
  };
}

/** @type {import('../defineRecordType').RecordType<import('../../../api/schema').components['schemas']['DoseLog']>} */
export const doseLog = defineRecordType({
  label: 'Dose',
  icon: 'pill',
  getName,
  describeRow,
  authorField: 'loggedBy',
  authoredAtField: 'loggedAt',
  getTimestamp: ({ scheduledAt, givenAt, loggedAt }) =>
    scheduledAt ?? givenAt ?? loggedAt,
  fieldGroups: [{ fields: ['doseAmount', 'doseUnit'] }],
  fields: {
    status: defineField('Logged as', status => DOSE_STATUSES[status].label),
    doseAmount: defineField('Amount', (amount, _context, { doseUnit }) =>
      formatDose(amount, doseUnit),
    ),
    scheduledAt: defineField('Due', formatDayAndTime),
    givenAt: defineField('Time given', formatDayAndTime),
    administrationOutcome: defineField(
      'What happened',
      outcome => ADMINISTRATION_OUTCOME_LABELS[outcome],
      'Nothing noted',
    ),
    duplicateOfLogId: defineField(
      'Logged twice, given once',
      (_id, _context, { isDuplicateConfirmed }) =>
        formatYesOrNo(!isDuplicateConfirmed),
      'No',
    ),
    isDuplicateConfirmed: defineField('Given twice', formatYesOrNo, 'No'),
    note: defineField('Note'),
  },
});
