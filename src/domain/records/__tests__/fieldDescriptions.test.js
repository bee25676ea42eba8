import validRecords from '../../../../rule-cases/validRecords.json';
import { resolveCountUnits } from '../../tracking/bloodCounts';
import { describeConflicts } from '../conflictDescriptions';
import { describeFields } from '../fieldDescriptions';
import { describeRecord } from '../recordDescriptions';

const context = {
  today: '2027-01-10',
  timeZone: 'America/New_York',
  uses24HourClock: false,
  temperatureUnit: 'F',
  countUnits: resolveCountUnits({ anc: 'perMicroliter' }),
  getCaregiverName: () => 'Rose',
  findRecord: (_entityType, id) =>
    id === 'known' ? { name: 'Dr. Okafor' } : undefined,
};
const RAW_VALUE_PATTERN =
  /undefined|null|NaN|true|false|\[object|\d{4}-\d\d-\d\d|[0-9a-f]{8}-|_/;
const weeklySchedule = {
  doseAmount: 15,
  doseUnit: 'mg',
  times: ['20:00'],
  startDate: '2027-01-05',
  endDate: null,
  recurrence: { type: 'weekly', weekdays: [2] },
};

function describeConflict(entityType, field, lostValue, storedValue) {
  const conflicts = [{ field, lostValue, storedValue }];
  return describeConflicts({ entityType, conflicts }, {}, context).map(
    ({ lostText, currentText }) => [lostText, currentText],
  );
}

describe.each(Object.entries(validRecords))(
  'a valid %s',
  (entityType, fields) => {
    test('is described without raw values', () => {
      const texts = [
        describeRecord(entityType, fields, context).title,
        ...describeFields(
          { entityType, operation: 'create', fields },
          fields,
          context,
        ).map(({ text }) => text),
      ];
      expect(texts.join('\n')).not.toMatch(RAW_VALUE_PATTERN);
    });

    test('has a title after its deletion', () => {
      expect(describeRecord(entityType, {}, context).title).toMatch(
        /^[A-Z][a-z’ ]+$/,
      );
    });
  },
);

describe('describeConflicts', () => {
  test.each([
    [
      'patient',
      'timeZone',
      'America/New_York',
      'Asia/Tokyo',
      ['New York time', 'Tokyo time'],
    ],
    ['patient', 'diagnosis', 'ALL', null, ['ALL', 'None']],
    ['provider', 'isOnCall', false, true, ['No', 'Yes']],
    [
      'appointment',
      'providerId',
      'known',
      'deleted',
      ['Dr. Okafor', 'A deleted provider'],
    ],
    ['medication', 'route', 'oral', 'topical', ['By mouth', 'On the skin']],
    [
      'medication',
      'stoppedAt',
      null,
      '2027-01-10T14:00:00.000Z',
      ['Not stopped', 'Today, 9:00 AM'],
    ],
    [
      'medicationHold',
      'endsAt',
      null,
      '2027-01-11T14:00:00.000Z',
      ['When resumed', 'Tomorrow, 9:00 AM'],
    ],
    ['doseLog', 'duplicateOfLogId', 'known', null, ['Yes', 'No']],
    ['moodEntry', 'score', 2, 4, ['Low', 'Good']],
    ['sideEffect', 'kind', 'mouthSores', 'rash', ['Mouth sores', 'Rash']],
    ['sideEffect', 'temperatureC', 38.4, null, ['101.1 °F (38.4 °C)', 'None']],
    ['bloodCount', 'anc', 0, 0.36, ['0 per µL', '360 per µL']],
  ])(
    'formats %s.%s',
    (entityType, field, lostValue, storedValue, expectedTexts) => {
      expect(
        describeConflict(entityType, field, lostValue, storedValue),
      ).toEqual([expectedTexts]);
    },
  );

  test('omits a grouped field whose values are equal', () => {
    expect(describeConflict('bloodCount', 'wbc', 1.2, 1.2)).toEqual([]);
  });

  test('omits a field that holds only an identifier', () => {
    expect(describeConflict('medication', 'pubchemCid', 1, 2)).toEqual([]);
  });

  test('distinguishes schedules that differ only in endDate', () => {
    const endedSchedule = { ...weeklySchedule, endDate: '2027-02-02' };
    expect(
      describeConflict(
        'medication',
        'schedules',
        [weeklySchedule],
        [endedSchedule],
      ),
    ).toEqual([
      [
        '15 mg once a week, on Tuesdays at 8:00 PM, from Jan 5',
        '15 mg once a week, on Tuesdays at 8:00 PM, Jan 5 to Feb 2',
      ],
    ]);
  });

  test('omits past schedules and dates that both values share', () => {
    const pastSchedule = {
      ...weeklySchedule,
      doseAmount: 10,
      startDate: '2026-12-01',
      endDate: '2027-01-04',
    };
    const [texts] = describeConflict(
      'medication',
      'schedules',
      [pastSchedule, weeklySchedule],
      [pastSchedule, { ...weeklySchedule, doseAmount: 20 }],
    );
    expect(texts).toEqual([
      '15 mg once a week, on Tuesdays at 8:00 PM',
      '20 mg once a week, on Tuesdays at 8:00 PM',
    ]);
  });

  test('keeps a future startDate that both values share', () => {
    const futureSchedule = { ...weeklySchedule, startDate: '2027-01-19' };
    const [[lostText]] = describeConflict(
      'medication',
      'schedules',
      [futureSchedule],
      [{ ...futureSchedule, doseAmount: 20 }],
    );
    expect(lostText).toMatch(/from Jan 19$/);
  });

  test('shows the value of a later edit without an author', () => {
    const conflicts = [
      { field: 'score', lostValue: 2, storedValue: 4, updatedBy: 'luis' },
    ];
    expect(
      describeConflicts(
        { entityType: 'moodEntry', conflicts },
        { score: 5 },
        context,
      ),
    ).toMatchObject([
      { lostText: 'Low', currentText: 'Great', updatedBy: null },
    ]);
  });
});

describe('describeFields', () => {
  test('does not describe a confirmed repeat as given once', () => {
    const fields = { duplicateOfLogId: 'known', isDuplicateConfirmed: true };
    expect(
      describeFields(
        { entityType: 'doseLog', operation: 'create', fields },
        fields,
        context,
      ),
    ).toEqual([
      { label: 'Logged twice, given once', text: 'No' },
      { label: 'Given twice', text: 'Yes' },
    ]);
  });

  test.each([
    ['create', []],
    ['update', [{ label: 'Note', text: 'None' }]],
  ])('describes a null field of a %s as %j', (operation, expectedRows) => {
    const mutation = {
      entityType: 'moodEntry',
      operation,
      fields: { note: null },
    };
    expect(describeFields(mutation, {}, context)).toEqual(expectedRows);
  });
});

test('a conflict states a lost bound as a bound', () => {
  const conflicts = [
    { field: 'platelets', lostValue: 5, storedValue: 12 },
    { field: 'isPlateletsBound', lostValue: true, storedValue: false },
  ];
  const record = { platelets: 12, isPlateletsBound: false };

  expect(
    describeConflicts({ entityType: 'bloodCount', conflicts }, record, context),
  ).toMatchObject([{ lostText: expect.stringMatching(/^<5/) }]);
});
