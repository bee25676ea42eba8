import {
  TWICE_DAILY,
  buildDoseLog,
  buildMedication,
  generateTestDoses,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { getDischargeEnd, listOpenStays } from '../hospitalStays';

const medication = buildMedication('Dexamethasone', TWICE_DAILY);

function buildStay(start, end) {
  return {
    id: start,
    startsAt: parseLocalTime(start),
    endsAt: end ? parseLocalTime(end) : null,
  };
}

function listStatuses(overrides) {
  return generateTestDoses({
    medications: [medication],
    fromDate: '2027-01-11',
    toDate: '2027-01-12',
    now: parseLocalTime('2027-01-12 20:30'),
    ...overrides,
  }).map(dose => dose.status);
}

test('unlogged doses from startsAt to the exclusive endsAt are inHospital', () => {
  const hospitalStays = [buildStay('2027-01-11 20:00', '2027-01-12 20:00')];
  expect(listStatuses({ hospitalStays })).toEqual([
    'late',
    'inHospital',
    'inHospital',
    'due',
  ]);
});

test('a dose that is logged during a stay is given', () => {
  expect(
    listStatuses({
      hospitalStays: [buildStay('2027-01-11 00:00')],
      doseLogs: [buildDoseLog(medication, '2027-01-11 08:00')],
    }),
  ).toEqual(['given', 'inHospital', 'inHospital', 'inHospital']);
});

test('a hold takes precedence over a stay', () => {
  const hold = {
    ...buildStay('2027-01-12 00:00'),
    medicationId: medication.id,
  };
  expect(
    listStatuses({
      hospitalStays: [buildStay('2027-01-11 00:00')],
      medicationHolds: [hold],
    }),
  ).toEqual(['inHospital', 'inHospital', 'held', 'held']);
});

describe('a second record of one admission that syncs after the discharge', () => {
  const hospitalStays = [
    buildStay('2027-01-11 09:00', '2027-01-12 11:00'),
    buildStay('2027-01-11 10:00'),
  ];

  test('is not open', () => {
    expect(listOpenStays(hospitalStays)).toEqual([]);
  });

  test('leaves the doses after the discharge due', () => {
    expect(listStatuses({ hospitalStays }).at(-1)).toBe('due');
  });
});

test('an admission after an earlier stay is open', () => {
  const stay = buildStay('2027-01-12 11:00');
  expect(
    listOpenStays([buildStay('2027-01-11 09:00', '2027-01-12 11:00'), stay]),
  ).toEqual([stay]);
});

test.each([
  ['the next dose', '2027-01-12 20:00', '2027-01-12 11:20'],
  ['a past dose', '2027-01-12 08:00', '2027-01-12 08:00'],
  ['the dose after the next', '2027-01-13 08:00', '2027-01-12 20:01'],
])(
  'a takeover from %s ends the stay as early as it can',
  (_title, firstDose, expectedEnd) => {
    expect(
      getDischargeEnd({
        firstDoseAt: parseLocalTime(firstDose),
        doseTimes: [
          '2027-01-12 08:00',
          '2027-01-12 20:00',
          '2027-01-13 08:00',
        ].map(parseLocalTime),
        now: parseLocalTime('2027-01-12 11:20'),
      }),
    ).toBe(parseLocalTime(expectedEnd));
  },
);
