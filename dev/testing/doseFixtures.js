import { generateDoses } from '../../src/domain/doses/doses';
import { toInstant } from '../../src/domain/time/timeZones';

export const TIME_ZONE = 'America/New_York';

/** Returns the instant of `YYYY-MM-DD HH:mm` in New York. */
export function parseLocalTime(dateAndTime) {
  return toInstant(...dateAndTime.split(' '), TIME_ZONE);
}

/** Returns a schedule of 3 mg daily at 08:00 from 1 January 2027, with `overrides`. */
export function buildSchedule(overrides) {
  return {
    doseAmount: 3,
    doseUnit: 'mg',
    times: ['08:00'],
    startDate: '2027-01-01',
    endDate: null,
    recurrence: { type: 'daily' },
    ...overrides,
  };
}

/** Schedule overrides for 50 mg at 08:00 and 20:00. */
export const TWICE_DAILY = { doseAmount: 50, times: ['08:00', '20:00'] };

/** Returns an active oral medication with one schedule for each of `scheduleOverrides`. */
export function buildMedication(name, ...scheduleOverrides) {
  const schedules = (
    scheduleOverrides.length > 0 ? scheduleOverrides : [{}]
  ).map(buildSchedule);
  return {
    id: name.toLowerCase(),
    name,
    route: 'oral',
    asNeeded: !schedules.at(-1).recurrence,
    active: true,
    stoppedAt: null,
    schedules,
  };
}

/** Returns an as-needed medication of 4 mg. */
export function buildAsNeededMedication(name) {
  return buildMedication(name, { doseAmount: 4, times: [], recurrence: null });
}

/**
 * Returns a Given log of the dose at `dateAndTime` (`YYYY-MM-DD HH:mm`), given on time. For an
 * as-needed medication, `dateAndTime` is when it was given.
 */
export function buildDoseLog(medication, dateAndTime, overrides) {
  const [scheduledDate, scheduledTime] = dateAndTime.split(' ');
  const scheduledAt = parseLocalTime(dateAndTime);
  const { doseAmount, doseUnit } = medication.schedules[0];
  return {
    id: `${medication.id} ${dateAndTime}`,
    medicationId: medication.id,
    medicationName: medication.name,
    doseAmount,
    doseUnit,
    status: 'given',
    givenAt: scheduledAt,
    confirmedWarningKeys: [],
    ...(!medication.asNeeded && { scheduledDate, scheduledTime, scheduledAt }),
    ...overrides,
  };
}

/** Calls `generateDoses` in New York, by default for `fromDate` alone, before any dose is late. */
export function generateTestDoses({ fromDate, ...overrides }) {
  return generateDoses({
    medications: [],
    medicationHolds: [],
    doseLogs: [],
    timeZone: TIME_ZONE,
    fromDate,
    toDate: fromDate,
    now: '2027-01-01T00:00:00.000Z',
    ...overrides,
  });
}

/** The arguments of `generateTestDoses` for an 84-day leukemia maintenance cycle from a Monday. */
export const MAINTENANCE_CYCLE = {
  fromDate: '2027-01-04',
  toDate: '2027-03-28',
  medications: [
    buildMedication(
      'Mercaptopurine',
      ...[
        { doseAmount: 1, weekdays: [1, 2, 3, 4, 5] },
        { doseAmount: 1.5, weekdays: [6, 7] },
      ].map(({ doseAmount, weekdays }) => ({
        doseAmount,
        doseUnit: 'tablet',
        times: ['20:00'],
        recurrence: { type: 'weekly', weekdays },
      })),
    ),
    buildMedication('Methotrexate', {
      doseAmount: 15,
      times: ['20:00'],
      recurrence: { type: 'weekly', weekdays: [2] },
    }),
    buildMedication('Dexamethasone', {
      times: ['08:00', '20:00'],
      recurrence: {
        type: 'cycle',
        anchorDate: '2027-01-04',
        activeDayCount: 5,
        cycleDayCount: 28,
      },
    }),
    buildMedication('Cotrimoxazole', {
      times: ['08:00', '20:00'],
      recurrence: { type: 'weekly', weekdays: [6, 7] },
    }),
  ],
  medicationHolds: [
    {
      medicationId: 'methotrexate',
      startsAt: parseLocalTime('2027-01-05 00:00'),
      endsAt: parseLocalTime('2027-01-06 00:00'),
    },
  ],
};
