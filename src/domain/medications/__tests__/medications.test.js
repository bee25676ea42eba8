import {
  TIME_ZONE,
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { formatHoldPeriod, getDayPeriod } from '../holds';
import { findNextDose, getMedicationStatus } from '../medications';

const NOW = parseLocalTime('2027-01-10 23:30');
const MEDICATION = buildMedication('Senna');

const buildHold = (startsAt, endsAt) => ({
  medicationId: MEDICATION.id,
  startsAt,
  endsAt,
});

test.each([
  [
    'active',
    'on its last local day',
    buildMedication('Senna', { endDate: '2027-01-10' }),
    [],
  ],
  [
    'ended',
    'after its last day',
    buildMedication('Senna', { endDate: '2027-01-09' }),
    [],
  ],
  [
    'stopped',
    'despite a hold',
    { ...MEDICATION, active: false },
    [buildHold(NOW, null)],
  ],
  ['held', 'from the start of a hold', MEDICATION, [buildHold(NOW, null)]],
  [
    'active',
    'at the end of a hold',
    MEDICATION,
    [buildHold('2027-01-01T00:00:00.000Z', NOW)],
  ],
  [
    'active',
    'before a planned hold',
    MEDICATION,
    [buildHold('2027-02-01T00:00:00.000Z', null)],
  ],
])('getMedicationStatus is %s %s', (status, _, medication, medicationHolds) => {
  expect(
    getMedicationStatus({
      medication,
      medicationHolds,
      timeZone: TIME_ZONE,
      now: NOW,
    }),
  ).toBe(status);
});

test('getDayPeriod spans 23 hours on the day that daylight saving time starts', () => {
  expect(getDayPeriod('2027-03-14', TIME_ZONE)).toEqual({
    startsAt: '2027-03-14T05:00:00.000Z',
    endsAt: '2027-03-15T04:00:00.000Z',
  });
});

test.each([
  ['Tue, Jan 19, all day', getDayPeriod('2027-01-19', TIME_ZONE)],
  ['Today, 23:30 until resumed', buildHold(NOW, null)],
  [
    'Today, 23:30 to Tomorrow, 12:00',
    buildHold(NOW, parseLocalTime('2027-01-11 12:00')),
  ],
])('formatHoldPeriod returns %j', (text, hold) => {
  const context = {
    today: '2027-01-10',
    timeZone: TIME_ZONE,
    uses24HourClock: true,
  };
  expect(formatHoldPeriod(hold, context)).toBe(text);
});

describe('findNextDose', () => {
  const findDose = (...heldDates) =>
    findNextDose({
      medication: MEDICATION,
      medicationHolds: heldDates.map(date => ({
        medicationId: MEDICATION.id,
        ...getDayPeriod(date, TIME_ZONE),
      })),
      doseLogs: [],
      timeZone: TIME_ZONE,
      now: NOW,
    });

  test('returns today’s late dose before a future one', () => {
    expect(findDose()).toMatchObject({
      scheduledDate: '2027-01-10',
      status: 'late',
    });
  });

  test('skips held days', () => {
    expect(findDose('2027-01-10', '2027-01-11').scheduledDate).toBe(
      '2027-01-12',
    );
  });
});
