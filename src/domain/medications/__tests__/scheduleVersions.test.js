import {
  buildDoseLog,
  buildMedication,
  buildSchedule,
  generateTestDoses,
} from '../../../../dev/testing/doseFixtures';
import { buildDoseEvents } from '../../calendar/calendarEvents';
import { formatDoseAmount } from '../../format/doseFormats';
import { getScheduleVersions } from '../scheduleVersions';

const TODAY = '2027-01-12';

/** Returns a medication with one version for each list of schedule overrides. The first is stored. */
function buildVersions(...versions) {
  return {
    ...buildMedication('Methotrexate', ...versions[0]),
    scheduleVersions: versions.map((overrides, index) => ({
      revision: index + 1,
      by: `user ${index}`,
      at: '2027-01-11T14:00:00.000Z',
      schedules: overrides.map(buildSchedule),
    })),
  };
}

const listAmounts = (medication, fromDate = TODAY) =>
  generateTestDoses({ medications: [medication], fromDate }).map(
    formatDoseAmount,
  );

test.each([
  [
    'another amount at another time',
    {},
    { doseAmount: 5, times: ['20:00'] },
    ['3 mg or 5 mg'],
  ],
  ['the same amount at another time', {}, { times: ['20:00'] }, ['3 mg']],
  ['another unit', {}, { doseUnit: 'mL' }, ['3 mg or 3 mL']],
  [
    'another weekday',
    {},
    { recurrence: { type: 'weekly', weekdays: [4] } },
    ['3 mg or no dose'],
  ],
  [
    'one dose instead of two',
    { times: ['08:00', '20:00'] },
    { doseAmount: 6, times: ['09:00'] },
    ['3 mg or 6 mg', '3 mg or no dose'],
  ],
])(
  'a dose whose other version has %s states every amount',
  (_, stored, other, expectedAmounts) => {
    expect(listAmounts(buildVersions([stored], [other]))).toEqual(
      expectedAmounts,
    );
  },
);

test('a calendar title states both amounts', () => {
  const [{ title }] = buildDoseEvents({
    userId: 'dana',
    patient: { id: 'sam', name: 'Sam' },
    doses: generateTestDoses({
      medications: [buildVersions([{}], [{ doseAmount: 5 }])],
      fromDate: TODAY,
    }),
    showMedicationNames: true,
    now: `${TODAY}T00:00:00.000Z`,
  });
  expect(title).toBe('Sam: Methotrexate 3 mg or 5 mg');
});

test.each([
  ['skipped', '3 mg or 5 mg'],
  ['given', '3 mg'],
])('a %s dose with two versions states %s', (status, expectedAmount) => {
  const medication = buildVersions([{}], [{ doseAmount: 5 }]);
  const [dose] = generateTestDoses({
    medications: [medication],
    doseLogs: [buildDoseLog(medication, `${TODAY} 08:00`, { status })],
    fromDate: TODAY,
  });
  expect(formatDoseAmount(dose)).toBe(expectedAmount);
});

test('a dose of a day before both edits has one amount', () => {
  const medication = buildVersions(
    [{}],
    [{ endDate: '2027-01-10' }, { doseAmount: 5, startDate: '2027-01-11' }],
  );
  expect(listAmounts(medication, '2027-01-10')).toEqual(['3 mg']);
});

test('equal edits that were made on different days are one version', () => {
  const lowerFrom = (endDate, startDate) => [
    { endDate },
    { doseAmount: 2, startDate },
  ];
  const medication = buildVersions(
    lowerFrom('2027-01-09', '2027-01-10'),
    lowerFrom('2027-01-10', '2027-01-11'),
  );
  expect(getScheduleVersions(medication, TODAY)).toBeNull();
});

test.each([
  [2, false],
  [1, true],
])(
  'with resolvedVersionRevision %i, having versions is %s',
  (resolvedVersionRevision, hasVersions) => {
    const medication = {
      ...buildVersions([{}], [{ doseAmount: 5 }]),
      resolvedVersionRevision,
    };
    expect(getScheduleVersions(medication, TODAY) !== null).toBe(hasVersions);
  },
);
