import {
  TIME_ZONE,
  buildAsNeededMedication,
  buildMedication,
  generateTestDoses,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { getAmountAt, recordReplacedSchedules } from '../doseAmounts';

/** Returns `medication` after its amount was changed to `doseAmount` on 10 January at `time`. */
function changeAmount(medication, time, doseAmount) {
  const [schedule] = medication.schedules;
  return {
    ...medication,
    schedules: [
      { ...schedule, endDate: '2027-01-09' },
      { ...schedule, doseAmount, startDate: '2027-01-10', endDate: null },
    ],
    replacedSchedules: recordReplacedSchedules(medication, {
      now: parseLocalTime(`2027-01-10 ${time}`),
      timeZone: TIME_ZONE,
    }),
  };
}

function getAmount(medication, fromDate, given) {
  const [dose = {}] = generateTestDoses({
    medications: [medication],
    fromDate,
  });
  const instant = parseLocalTime(given);
  return getAmountAt({ dose, medication, instant, timeZone: TIME_ZONE })
    .doseAmount;
}

const steroid = buildMedication('Dexamethasone');

test.each([
  ['08:00', 3],
  ['11:30', 2],
  ['13:30', 1],
])(
  'after edits at 11:00 and 13:00, the 08:00 dose given at %s has the amount %d',
  (time, expectedAmount) => {
    const medication = changeAmount(
      changeAmount(steroid, '11:00', 2),
      '13:00',
      1,
    );

    expect(getAmount(medication, '2027-01-10', `2027-01-10 ${time}`)).toBe(
      expectedAmount,
    );
  },
);

test.each([
  ['06:00', 3],
  ['07:30', 2],
])(
  "after an edit at 07:00, yesterday's dose given at %s has the amount %d",
  (time, expectedAmount) => {
    const medication = changeAmount(steroid, '07:00', 2);

    expect(getAmount(medication, '2027-01-09', `2027-01-10 ${time}`)).toBe(
      expectedAmount,
    );
  },
);

test.each([
  ['a weekly dose', { recurrence: { type: 'weekly', weekdays: [6] } }, {}],
  ['a dose whose time moved', {}, { times: ['09:00'] }],
])(
  '%s of yesterday that is given after an edit has the new amount',
  (_, overrides, changes) => {
    const medication = changeAmount(
      buildMedication('Methotrexate', overrides),
      '07:00',
      2,
    );
    Object.assign(medication.schedules[1], changes);

    expect(getAmount(medication, '2027-01-09', '2027-01-10 07:30')).toBe(2);
  },
);

test('a taper dose that is given after midnight keeps the amount of its day', () => {
  const taper = buildMedication(
    'Prednisone',
    { doseAmount: 4, endDate: '2027-01-09' },
    { doseAmount: 2, startDate: '2027-01-10' },
  );

  expect(getAmount(taper, '2027-01-09', '2027-01-10 00:30')).toBe(4);
});

test('an as-needed dose given before an edit has the former amount', () => {
  const antiemetic = buildAsNeededMedication('Ondansetron');
  const medication = changeAmount(antiemetic, '11:00', 2);

  expect(getAmount(medication, '2027-01-10', '2027-01-10 09:00')).toBe(4);
});

test('a corrected typo does not apply to a time before the medication was created', () => {
  const createdAt = parseLocalTime('2027-01-10 10:58');
  const medication = changeAmount({ ...steroid, createdAt }, '11:00', 0.3);

  expect(getAmount(medication, '2027-01-10', '2027-01-10 08:00')).toBe(0.3);
});
