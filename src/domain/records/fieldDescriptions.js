import sortBy from 'lodash/sortBy';
import {
  APPOINTMENT_TYPES,
  MEDICATION_ROUTES,
  MOOD_LABELS,
  SEVERITY_LABELS,
  SIDE_EFFECT_KINDS,
} from '../../config/labels';
import {
  ADMINISTRATION_OUTCOME_LABELS,
  DOSE_STATUSES,
} from '../doses/doseDescriptions';
import {
  formatDate,
  formatDayAndTime,
  formatShortDate,
  formatTimeZone,
} from '../format/dateFormats';
import { describeSchedule, formatDose } from '../format/doseFormats';
import { formatNumber } from '../format/numbers';
import { COUNT_FIELDS, formatCountReading } from '../tracking/bloodCounts';
import { formatTemperatureInBothUnits } from '../tracking/temperature';

// Describes the fields of records in the family's words, for notices and the list of unsent
// changes. A `context` is `{today, timeZone, uses24HourClock, temperatureUnit, countUnits,
// findRecord}`, where `findRecord(entityType, id)` looks up a record of the same patient.

/** `format(value, context, record)` gives the text of a value; `emptyText` stands for null. */
function defineField(label, format = String, emptyText = 'None') {
  return { label, format, emptyText };
}

const formatYesOrNo = value => (value ? 'Yes' : 'No');
const formatDateValue = date => formatDate(date);
const formatNames = names => names.join(', ');
const formatTemperatureValue = (temperatureC, { temperatureUnit }) =>
  formatTemperatureInBothUnits(temperatureC, temperatureUnit);

function defineCountField(name) {
  return defineField(COUNT_FIELDS[name].label, (value, { countUnits }) =>
    formatCountReading(value, countUnits[name]),
  );
}

function createNameFormatter(entityType) {
  return (id, { findRecord }) =>
    findRecord(entityType, id)?.name ?? `A deleted ${entityType}`;
}

function formatSchedules(schedules, context) {
  const formatDay = date => formatShortDate(date, context.today);
  return sortBy(schedules, 'startDate')
    .map(schedule => {
      const { startDate, endDate, recurrence } = schedule;
      return [
        describeSchedule(schedule, context),
        endDate
          ? `${formatDay(startDate)} to ${formatDay(endDate)}`
          : `from ${formatDay(startDate)}`,
        recurrence?.anchorDate &&
          `day 1 on ${formatDay(recurrence.anchorDate)}`,
      ]
        .filter(Boolean)
        .join(', ');
    })
    .join('\n');
}

/** The shown fields of each entity type. The others are identifiers or follow from a shown field. */
export const FIELDS = {
  patient: {
    name: defineField('Name'),
    dateOfBirth: defineField('Date of birth', formatDateValue),
    diagnosis: defineField('Diagnosis'),
    allergies: defineField('Allergies', formatNames),
    addAllergies: defineField('Allergies added', formatNames),
    removeAllergies: defineField('Allergies removed', formatNames),
    timeZone: defineField('Time zone', formatTimeZone),
    feverInstructions: defineField('Fever instructions'),
    feverThresholdC: defineField('Fever alert from', formatTemperatureValue),
  },
  provider: {
    name: defineField('Name'),
    specialty: defineField('Specialty'),
    phone: defineField('Phone'),
    isOnCall: defineField('On-call number', formatYesOrNo),
    notes: defineField('Notes'),
  },
  appointment: {
    title: defineField('Title'),
    type: defineField('Type', type => APPOINTMENT_TYPES[type].label),
    start: defineField('Starts', formatDayAndTime),
    end: defineField('Ends', formatDayAndTime),
    location: defineField('Location'),
    providerId: defineField('Provider', createNameFormatter('provider')),
    notes: defineField('Notes'),
  },
  medication: {
    name: defineField('Name'),
    route: defineField('Route', route => MEDICATION_ROUTES[route].label),
    schedules: defineField('Dose and schedule', formatSchedules),
    instructions: defineField('Instructions'),
    stoppedAt: defineField('Stopped', formatDayAndTime, 'Not stopped'),
  },
  medicationHold: {
    startsAt: defineField('Hold starts', formatDayAndTime),
    endsAt: defineField('Hold ends', formatDayAndTime, 'When resumed'),
    note: defineField('Note'),
  },
  medicationPhoto: {},
  doseLog: {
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
  moodEntry: {
    score: defineField('Mood', score => MOOD_LABELS[score]),
    at: defineField('When', formatDayAndTime),
    note: defineField('Note'),
  },
  sideEffect: {
    kind: defineField('Side effect', kind => SIDE_EFFECT_KINDS[kind].label),
    severity: defineField('Severity', severity => SEVERITY_LABELS[severity]),
    temperatureC: defineField('Temperature', formatTemperatureValue),
    at: defineField('When', formatDayAndTime),
    note: defineField('Note'),
  },
  bloodCount: {
    drawnAt: defineField('Date drawn', formatDateValue),
    anc: defineCountField('anc'),
    wbc: defineCountField('wbc'),
    neutrophilPct: defineField(
      'Neutrophils',
      percent => `${formatNumber(percent)}%`,
    ),
    hemoglobin: defineCountField('hemoglobin'),
    platelets: defineCountField('platelets'),
  },
};

function isBlank(value) {
  return value === null || value === undefined || value.length === 0;
}

/** Returns the text of `value` for an entry of `FIELDS`. */
export function formatFieldValue(
  { format, emptyText },
  value,
  record,
  context,
) {
  return isBlank(value) ? emptyText : format(value, context, record);
}

/** Returns `{label, text}` for each field that a mutation sets. A create omits its blank fields. */
export function describeFields(
  { entityType, operation, fields = {} },
  record,
  context,
) {
  return Object.entries(FIELDS[entityType])
    .filter(([name]) =>
      operation === 'create' ? !isBlank(fields[name]) : name in fields,
    )
    .map(([name, field]) => ({
      label: field.label,
      text: formatFieldValue(field, fields[name], record, context),
    }));
}
