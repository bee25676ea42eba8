import { buildActivityEvent } from '../../../../server/src/domain/activityEvents';
import { RECORD_TYPES as SERVER_RECORD_TYPES } from '../../../../server/src/schemas/records';
import validRecords from '../../../../rule-cases/validRecords.json';
import { getRecordType } from '../../records/recordTypes';
import { describeEvent, splitChangeLine } from '../eventDescriptions';

const NOW = '2027-01-10T14:41:00.000Z';
const RECORDS = {
  ...validRecords,
  membership: { userId: 'rose', role: 'caregiver', removedAt: null },
  medicationHold: { ...validRecords.medicationHold, endsAt: null },
  hospitalStay: { ...validRecords.hospitalStay, endsAt: null },
  provider: { ...validRecords.provider, isOnCall: true },
};

/** Describes the server's event for a write of the type's sample record, as lines of text. */
function describeWrite(
  entityType,
  operation,
  fields,
  { medication = RECORDS.medication, sample = RECORDS[entityType] } = {},
) {
  const event = buildActivityEvent(SERVER_RECORD_TYPES[entityType].activity, {
    entityType,
    operation,
    previous: operation === 'create' ? null : sample,
    record: { ...sample, ...fields },
    at: NOW,
    by: 'luis',
  });
  const { title, lines } = describeEvent(event, {
    today: '2027-01-10',
    timeZone: 'America/New_York',
    temperatureUnit: 'C',
    getCaregiverName: () => 'Rose',
    findRecord: () => ({ ...medication, id: 'medication' }),
  });
  return [title, ...lines.map(line => splitChangeLine(line).join(''))];
}

const halvedSchedules = [
  { ...RECORDS.medication.schedules[0], doseAmount: 25 },
];

test.each([
  [
    'medication',
    {},
    ['Mercaptopurine', 'Added', '50 mg every day at 8:00 AM and 8:00 PM'],
  ],
  [
    'medicationHold',
    {},
    ['Mercaptopurine', 'On hold: Mon, Jan 4, 12:00 PM until resumed'],
  ],
  [
    'medicationHold',
    { startsAt: NOW },
    ['Mercaptopurine', 'On hold until resumed'],
  ],
  ['appointment', {}, ['Vincristine and labs', 'Added for Tomorrow, 9:30 AM']],
  ['provider', {}, ['On-call number', 'Now Dr. Okafor · (212) 555-0142']],
  ['membership', {}, ['Rose', 'Joined the team']],
  ['handover', {}, ['With Rose until 6:00 PM']],
  [
    'hospitalStay',
    {},
    ['In hospital', 'The hospital gives the doses from Mon, Jan 4, 12:00 PM'],
  ],
])('describes a new %s', (entityType, fields, expectedLines) => {
  expect(describeWrite(entityType, 'create', fields)).toEqual(expectedLines);
});

test.each([
  [
    'medication',
    { schedules: halvedSchedules },
    ['Mercaptopurine', 'Now 25 mg, was 50 mg'],
  ],
  ['medication', { stoppedAt: NOW }, ['Mercaptopurine', 'Stopped']],
  [
    'medication',
    { instructions: 'With food' },
    ['Mercaptopurine', 'Instructions: now With food, was None'],
  ],
  ['medicationHold', { endsAt: NOW }, ['Mercaptopurine', 'Resumed']],
  [
    'medicationHold',
    { endsAt: '2027-01-11T14:00:00.000Z' },
    ['Mercaptopurine', 'Hold ends: now Tomorrow, 9:00 AM, was When resumed'],
  ],
  [
    'appointment',
    { start: '2027-01-11T16:00:00.000Z', end: '2027-01-11T17:30:00.000Z' },
    ['Vincristine and labs', 'Tomorrow: now 11:00 AM, was 9:30 AM'],
  ],
  [
    'patient',
    { allergies: ['latex'] },
    ['Allergies', 'Added latex', 'Removed penicillin'],
  ],
  [
    'patient',
    { timeZone: 'Asia/Tokyo' },
    ['Child’s details', 'Time zone: now Tokyo time, was New York time'],
  ],
  [
    'provider',
    { phone: '555 0100' },
    ['On-call number', 'Dr. Okafor', 'Phone: now 555 0100, was (212) 555-0142'],
  ],
  ['membership', { removedAt: NOW }, ['Rose', 'Taken off the team']],
  [
    'hospitalStay',
    { endsAt: NOW },
    ['Back home', 'The family gives the doses'],
  ],
])(
  'describes an update of a %s with %j',
  (entityType, fields, expectedLines) => {
    expect(describeWrite(entityType, 'update', fields)).toEqual(expectedLines);
  },
);

test.each([
  [
    'appointment',
    ['Appointment removed', 'Vincristine and labs · Tomorrow, 9:30 AM'],
  ],
  ['doseLog', ['Dose removed', 'Mercaptopurine · Fri, Jan 8, 8:00 AM']],
  ['sideEffect', ['Side effect removed', 'Fri, Jan 8, 9:00 AM']],
])(
  'describes a deleted %s by its name and date',
  (entityType, expectedLines) => {
    expect(describeWrite(entityType, 'delete')).toEqual(expectedLines);
  },
);

test('describes a corrected end of a stay with the former one, not as a discharge', () => {
  expect(
    describeWrite(
      'hospitalStay',
      'update',
      { endsAt: '2027-01-10T13:00:00.000Z' },
      { sample: { ...RECORDS.hospitalStay, endsAt: NOW } },
    ),
  ).toEqual([
    'Hospital stay corrected',
    'Ended: now Today, 8:00 AM, was Today, 9:41 AM',
  ]);
});

test('states no amount while the schedule has two versions', () => {
  const scheduleVersions = [RECORDS.medication.schedules, halvedSchedules].map(
    (schedules, index) => ({
      schedules,
      revision: index + 1,
      at: NOW,
    }),
  );
  expect(
    describeWrite(
      'medication',
      'update',
      { schedules: halvedSchedules },
      { medication: { ...RECORDS.medication, scheduleVersions } },
    ),
  ).toEqual(['Mercaptopurine', 'Changed, and now has two versions']);
});

test('every type whose changes the server reports declares describeChange', () => {
  const undescribedTypes = Object.keys(SERVER_RECORD_TYPES).filter(
    entityType =>
      SERVER_RECORD_TYPES[entityType].activity?.changeFields &&
      !getRecordType(entityType).describeChange,
  );
  expect(undescribedTypes).toEqual([]);
});
