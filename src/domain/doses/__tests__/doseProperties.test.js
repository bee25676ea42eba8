import fc from 'fast-check';
import {
  buildMedication,
  generateTestDoses,
} from '../../../../dev/testing/doseFixtures';
import { addDays, addMinutes, listDates } from '../../time/dates';
import { isAwaitingLog } from '../doses';

// Zones with half-hour and 45-minute offsets, a 30-minute shift, a shift at midnight, and none.
const TIME_ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'America/St_Johns',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const DAY_COUNT = 45;

const timeArbitrary = fc
  .tuple(fc.nat(23), fc.constantFrom('00', '15', '30', '59'))
  .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`);
const timesArbitrary = fc.uniqueArray(timeArbitrary, {
  minLength: 1,
  maxLength: 6,
});
const dateArbitrary = fc.nat(730).map(count => addDays('2027-01-01', count));
const recurrenceArbitrary = fc.oneof(
  fc.constant({ type: 'daily' }),
  fc.record({
    type: fc.constant('weekly'),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  }),
  fc.record({
    type: fc.constant('cycle'),
    anchorDate: fc.constant('2027-01-01'),
    activeDayCount: fc.integer({ min: 1, max: 7 }),
    cycleDayCount: fc.integer({ min: 7, max: 28 }),
  }),
);

function createInputArbitrary(recurrence = recurrenceArbitrary) {
  return fc
    .record({
      schedule: fc.record({ times: timesArbitrary, recurrence }),
      timeZone: fc.constantFrom(...TIME_ZONES),
      fromDate: dateArbitrary,
    })
    .map(({ schedule, timeZone, fromDate }) => ({
      medications: [buildMedication('Famotidine', schedule)],
      timeZone,
      fromDate,
      toDate: addDays(fromDate, DAY_COUNT - 1),
    }));
}

const listKeys = doses => doses.map(dose => dose.key).sort();

function assertProperty(...args) {
  fc.assert(fc.property(...args), { numRuns: 60 });
}

test('a daily schedule yields each of its times exactly once on every date', () => {
  assertProperty(
    createInputArbitrary(fc.constant({ type: 'daily' })),
    input => {
      const { times } = input.medications[0].schedules[0];
      const expectedKeys = listDates(input.fromDate, input.toDate).flatMap(
        date => times.map(time => `famotidine/${date}/${time}`),
      );
      expect(listKeys(generateTestDoses(input))).toEqual(expectedKeys.sort());
    },
  );
});

test('scheduledAt is the scheduled clock time according to Intl, unless that time is skipped', () => {
  assertProperty(createInputArbitrary(), input => {
    const { format } = new Intl.DateTimeFormat('sv-SE', {
      timeZone: input.timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const mismatches = generateTestDoses(input).filter(dose => {
      const expected = `${dose.scheduledDate} ${dose.scheduledTime}`;
      const readClock = minuteCount =>
        format(new Date(addMinutes(dose.scheduledAt, minuteCount)));
      const isSkipped = [-30, -60].some(
        gap => readClock(gap) < expected && expected < readClock(0),
      );
      return readClock(0) !== expected && !isSkipped;
    });
    expect(mismatches).toEqual([]);
  });
});

test('dose keys do not depend on the time zone', () => {
  assertProperty(
    createInputArbitrary(),
    fc.constantFrom(...TIME_ZONES),
    (input, timeZone) => {
      expect(listKeys(generateTestDoses({ ...input, timeZone }))).toEqual(
        listKeys(generateTestDoses(input)),
      );
    },
  );
});

test('doses are sorted by scheduledAt', () => {
  assertProperty(createInputArbitrary(), input => {
    const instants = generateTestDoses(input).map(dose => dose.scheduledAt);
    expect(instants).toEqual([...instants].sort());
  });
});

test('splitting the range neither omits nor duplicates a dose', () => {
  assertProperty(
    createInputArbitrary(),
    fc.nat(DAY_COUNT - 2),
    (input, index) => {
      const splitDate = addDays(input.fromDate, index);
      const doses = [
        ...generateTestDoses({ ...input, toDate: splitDate }),
        ...generateTestDoses({ ...input, fromDate: addDays(splitDate, 1) }),
      ];
      expect(listKeys(doses)).toEqual(listKeys(generateTestDoses(input)));
    },
  );
});

test('every log is returned once after any change of schedule and time zone', () => {
  assertProperty(
    createInputArbitrary(),
    createInputArbitrary(),
    (input, edit) => {
      const doseLogs = generateTestDoses(input).map(dose => ({
        ...dose,
        id: dose.key,
        status: 'given',
        givenAt: dose.scheduledAt,
      }));
      const { medications, timeZone } = edit;
      const returnedLogs = generateTestDoses({
        ...input,
        medications,
        timeZone,
        doseLogs,
      }).flatMap(dose => dose.doseLogs);
      expect(listKeys(returnedLogs)).toEqual(listKeys(doseLogs));
    },
  );
});

test('a dose awaits a log exactly when it lies outside the hold', () => {
  const minutesArbitrary = fc.nat(20 * 24 * 60);
  assertProperty(
    createInputArbitrary(),
    minutesArbitrary,
    minutesArbitrary,
    (input, offset, duration) => {
      const startsAt = addMinutes(input.fromDate, offset);
      const endsAt = addMinutes(startsAt, duration);
      const doses = generateTestDoses({
        ...input,
        medicationHolds: [{ medicationId: 'famotidine', startsAt, endsAt }],
        now: endsAt,
      });
      expect(doses.filter(isAwaitingLog)).toEqual(
        doses.filter(
          ({ scheduledAt }) => scheduledAt < startsAt || scheduledAt >= endsAt,
        ),
      );
    },
  );
});
