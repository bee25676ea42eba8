import {
  TIME_ZONE,
  buildAsNeededMedication,
  buildDoseLog,
  buildMedication,
  generateTestDoses,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { findTimeWarning } from '../doseTiming';

test.each([
  [['20:00'], '2027-01-10 20:00', '2027-01-10 18:00', undefined],
  [['20:00'], '2027-01-10 20:00', '2027-01-10 17:59', 'early'],
  [['20:00'], '2027-01-10 20:00', '2027-01-10 00:30', 'early'],
  [['22:00'], '2027-01-09 22:00', '2027-01-10 01:00', undefined],
  [['22:00'], '2027-01-09 22:00', '2027-01-10 01:01', 'late'],
  [['20:00'], '2027-01-09 20:00', '2027-01-10 07:30', 'late'],
  [['08:00'], '2027-01-10 08:00', '2027-01-10 19:59', undefined],
  [['08:00', '20:00'], '2027-01-10 08:00', '2027-01-10 14:00', undefined],
  [['08:00', '20:00'], '2027-01-10 08:00', '2027-01-10 14:01', 'late'],
])(
  'with times %j, the dose of %s given at %s has the time warning %s',
  (times, scheduled, given, expectedType) => {
    const medication = buildMedication('Famotidine', { times });
    const givenAt = parseLocalTime(given);

    const warning = findTimeWarning({
      doseLog: buildDoseLog(medication, scheduled, { givenAt }),
      doses: generateTestDoses({
        medications: [medication],
        fromDate: '2027-01-09',
        toDate: '2027-01-11',
      }),
      timeZone: TIME_ZONE,
    });

    expect(warning?.type).toBe(expectedType);
  },
);

test.each([
  ['2027-01-09 09:00', undefined],
  ['2026-01-10 09:00', 'backdated'],
])(
  'an as-needed log of 10 January, 09:00, moved to %s has the time warning %s',
  (given, expectedType) => {
    const doseLog = buildDoseLog(
      buildAsNeededMedication('Ondansetron'),
      given,
      {
        loggedAt: parseLocalTime('2027-01-10 09:00'),
      },
    );

    expect(findTimeWarning({ doseLog })?.type).toBe(expectedType);
  },
);
