import {
  APPOINTMENT_TYPES,
  MEDICATION_ROUTES,
  MOOD_LABELS,
  SEVERITY_LABELS,
  SIDE_EFFECT_KINDS,
} from '../config/labels';
import { formatDate, formatDayAndTime, formatTimeZone } from './dateFormats';
import { describeSchedule, formatDose } from './doseFormats';
import { joinDetails } from './text';

// Describes records and their fields in the family's words, for notices and the list of unsent
// changes. A `context` is `{today, timeZone, uses24HourClock, temperatureUnit, findRecord}`, where
// `findRecord(entityType, id)` looks up a record of the same patient.

const DOSE_STATUS_LABELS = { given: 'Given', skipped: 'Skipped' };
const OUTCOME_LABELS = { vomited: 'Vomited', partial: 'Took only part' };

/** `format(value, context, record)` gives the text of a value; `emptyText` stands for null. */
function defineField(label, format = String, emptyText = 'None') {
  return { label, format, emptyText };
}

const formatYesOrNo = value => (value ? 'Yes' : 'No');
const formatDateValue = date => formatDate(date);
const formatNames = names => names.join(', ');
const formatTemperatureValue = temperatureC => `${temperatureC} °C`;

function createNameFormatter(entityType) {
  return (id, { findRecord }) =>
    findRecord(entityType, id)?.name ?? `A deleted ${entityType}`;
}

function formatSchedules(schedules, context) {
  return schedules
    .map(schedule => describeSchedule(schedule, context))
    .join('\n');
}

/** The shown fields of each entity type. The others are identifiers or follow from a shown field. */
const FIELDS = {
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
    status: defineField('Logged as', status => DOSE_STATUS_LABELS[status]),
    doseAmount: defineField('Amount', (amount, _context, { doseUnit }) =>
      formatDose(amount, doseUnit),
    ),
    scheduledAt: defineField('Due', formatDayAndTime),
    givenAt: defineField('Time given', formatDayAndTime),
    administrationOutcome: defineField(
      'What happened',
      outcome => OUTCOME_LABELS[outcome],
      'Nothing noted',
    ),
    duplicateOfLogId: defineField(
      'Logged twice, given once',
      formatYesOrNo,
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
    anc: defineField('ANC'),
    wbc: defineField('WBC'),
    neutrophilPct: defineField('Neutrophils'),
    hemoglobin: defineField('Hemoglobin'),
    platelets: defineField('Platelets'),
  },
};

const getMedicationName = ({ medicationId }, { findRecord }) =>
  findRecord('medication', medicationId)?.name;

/** `getName(record, context)` tells one record from the others of its type; `record` may be partial. */
const ENTITY_TYPES = {
  patient: { label: 'Child’s details', icon: 'account-heart-outline' },
  provider: {
    label: 'Provider',
    icon: 'stethoscope',
    getName: ({ name }) => name,
  },
  appointment: {
    label: 'Appointment',
    icon: 'calendar-month-outline',
    getName: ({ title }) => title,
  },
  medication: {
    label: 'Medication',
    icon: 'pill',
    getName: ({ name }) => name,
  },
  medicationHold: {
    label: 'Hold',
    icon: 'pause-circle-outline',
    getName: getMedicationName,
  },
  medicationPhoto: {
    label: 'Photo',
    icon: 'image-outline',
    getName: getMedicationName,
  },
  doseLog: {
    label: 'Dose',
    icon: 'pill',
    getName: ({ medicationName, scheduledAt, givenAt }, context) => {
      const instant = scheduledAt ?? givenAt;
      return joinDetails([
        medicationName,
        instant && formatDayAndTime(instant, context),
      ]);
    },
  },
  moodEntry: {
    label: 'Mood',
    icon: 'emoticon-outline',
    getName: ({ at }, context) => at && formatDayAndTime(at, context),
  },
  sideEffect: {
    label: 'Side effect',
    icon: 'heart-pulse',
    getName: ({ kind, at }, context) =>
      joinDetails([
        SIDE_EFFECT_KINDS[kind]?.label,
        at && formatDayAndTime(at, context),
      ]),
  },
  bloodCount: {
    label: 'Blood counts',
    icon: 'water-outline',
    getName: ({ drawnAt }) => drawnAt && formatDate(drawnAt),
  },
};

function isBlank(value) {
  return value === null || value === undefined || value.length === 0;
}

function formatFieldValue({ format, emptyText }, value, record, context) {
  return isBlank(value) ? emptyText : format(value, context, record);
}

/** Returns `{title, icon}` for a whole or partial `record`, such as "Medication · Ondansetron". */
export function describeRecord(entityType, record, context) {
  const { label, icon, getName } = ENTITY_TYPES[entityType];
  return { title: joinDetails([label, getName?.(record, context)]), icon };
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

/** Returns `{label, lostText, storedText, updatedBy}` for each conflict whose values read differently. */
export function describeConflicts({ entityType, conflicts }, record, context) {
  return conflicts
    .filter(conflict => conflict.field in FIELDS[entityType])
    .map(({ field: name, lostValue, storedValue, updatedBy }) => {
      const field = FIELDS[entityType][name];
      return {
        label: field.label,
        lostText: formatFieldValue(field, lostValue, record, context),
        storedText: formatFieldValue(field, storedValue, record, context),
        updatedBy,
      };
    })
    .filter(({ lostText, storedText }) => lostText !== storedText);
}
