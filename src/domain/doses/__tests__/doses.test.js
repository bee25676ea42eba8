import countBy from 'lodash/countBy';
import {
  MAINTENANCE_CYCLE,
  buildAsNeededMedication,
  buildDoseLog,
  buildMedication,
  buildSchedule,
  generateTestDoses,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { listScheduleDates } from '../doses';

const steroid = buildMedication('Dexamethasone');
const listValues = (doses, field) => doses.map(dose => dose[field]);

describe('schedules', () => {
  test('an 84-day maintenance cycle yields 84, 12, 30 and 48 doses', () => {
    const doses = generateTestDoses(MAINTENANCE_CYCLE);

    expect(
      countBy(
        doses,
        dose => `${dose.medicationName} ${dose.doseAmount} ${dose.status}`,
      ),
    ).toEqual({
      'Mercaptopurine 1 due': 60,
      'Mercaptopurine 1.5 due': 24,
      'Methotrexate 15 due': 11,
      'Methotrexate 15 held': 1,
      'Dexamethasone 3 due': 30,
      'Cotrimoxazole 3 due': 48,
    });
  });

  test('consecutive schedules of three days each yield a six-dose taper', () => {
    const taper = buildMedication(
      'Dexamethasone',
      { doseAmount: 4, startDate: '2027-02-01', endDate: '2027-02-03' },
      { doseAmount: 2, startDate: '2027-02-04', endDate: '2027-02-06' },
    );
    const doses = generateTestDoses({
      medications: [taper],
      fromDate: '2027-01-25',
      toDate: '2027-02-15',
    });

    expect(listValues(doses, 'doseAmount')).toEqual([4, 4, 4, 2, 2, 2]);
  });

  test('a cycle yields no date before its anchorDate', () => {
    const recurrence = {
      type: 'cycle',
      anchorDate: '2027-01-10',
      activeDayCount: 2,
      cycleDayCount: 5,
    };

    expect(
      listScheduleDates(
        buildSchedule({ recurrence }),
        '2027-01-01',
        '2027-01-15',
      ),
    ).toEqual(['2027-01-10', '2027-01-11', '2027-01-15']);
  });

  test('an as-needed schedule yields no dose', () => {
    const medications = [buildAsNeededMedication('Ondansetron')];

    expect(generateTestDoses({ medications, fromDate: '2027-01-10' })).toEqual(
      [],
    );
  });

  test('no unlogged dose is generated from stoppedAt on', () => {
    const stoppedAt = parseLocalTime('2027-01-11 08:00');
    const doses = generateTestDoses({
      medications: [{ ...steroid, active: false, stoppedAt }],
      fromDate: '2027-01-09',
      toDate: '2027-01-13',
    });

    expect(listValues(doses, 'scheduledDate')).toEqual([
      '2027-01-09',
      '2027-01-10',
    ]);
  });
});

describe('clock changes', () => {
  test.each([
    [
      'daily 08:00 moves from 13:00Z to 12:00Z when DST begins',
      { time: '08:00', fromDate: '2027-03-13', toDate: '2027-03-14' },
      ['2027-03-13T13:00:00.000Z', '2027-03-14T12:00:00.000Z'],
    ],
    [
      'a skipped clock time moves forward by the gap',
      { time: '02:30', fromDate: '2027-03-14' },
      ['2027-03-14T07:30:00.000Z'],
    ],
    [
      'a repeated clock time yields its first instant only',
      { time: '01:30', fromDate: '2027-11-07' },
      ['2027-11-07T05:30:00.000Z'],
    ],
  ])('%s', (title, { time, ...range }, expectedInstants) => {
    const medications = [buildMedication('Famotidine', { times: [time] })];
    const doses = generateTestDoses({ medications, ...range });

    expect(listValues(doses, 'scheduledAt')).toEqual(expectedInstants);
  });
});

describe('status', () => {
  test.each([
    ['09:00', 'due'],
    ['09:01', 'late'],
  ])('at %s an unlogged 08:00 dose is %s', (time, expectedStatus) => {
    const [dose] = generateTestDoses({
      medications: [steroid],
      fromDate: '2027-01-10',
      now: parseLocalTime(`2027-01-10 ${time}`),
    });

    expect(dose.status).toBe(expectedStatus);
  });

  test('unlogged doses before trackedFrom are untracked', () => {
    const trackedFrom = parseLocalTime('2027-01-10 00:00');
    const doses = generateTestDoses({
      medications: [{ ...steroid, trackedFrom }],
      doseLogs: [buildDoseLog(steroid, '2027-01-08 08:00')],
      fromDate: '2027-01-08',
      toDate: '2027-01-10',
      now: parseLocalTime('2027-01-10 12:00'),
    });

    expect(listValues(doses, 'status')).toEqual(['given', 'untracked', 'late']);
  });

  test('doses inside a Monday-to-Friday hold stay held after it has ended', () => {
    const doses = generateTestDoses({
      medications: [buildMedication('Famotidine', { times: ['12:00'] })],
      medicationHolds: [
        {
          medicationId: 'famotidine',
          startsAt: parseLocalTime('2027-01-11 12:00'),
          endsAt: parseLocalTime('2027-01-15 12:00'),
        },
      ],
      fromDate: '2027-01-10',
      toDate: '2027-01-15',
      now: parseLocalTime('2027-01-15 12:30'),
    });

    expect(listValues(doses, 'status').join(' ')).toBe(
      'late held held held held due',
    );
  });

  test('a Given log takes precedence over an earlier Skipped log, and both are returned', () => {
    const skippedLog = buildDoseLog(steroid, '2027-01-10 08:00', {
      id: 'skipped',
      status: 'skipped',
      givenAt: null,
      loggedAt: parseLocalTime('2027-01-10 07:00'),
    });
    const givenLog = buildDoseLog(steroid, '2027-01-10 08:00');

    expect(
      generateTestDoses({
        medications: [steroid],
        doseLogs: [givenLog, skippedLog],
        fromDate: '2027-01-10',
      }),
    ).toMatchObject([{ status: 'given', doseLogs: [skippedLog, givenLog] }]);
  });
});

describe('logs', () => {
  const doseLogs = [buildDoseLog(steroid, '2027-01-10 08:00')];

  test('a logged dose has the amount of its log, not of its schedule', () => {
    const [dose] = generateTestDoses({
      medications: [buildMedication('Dexamethasone', { doseAmount: 6 })],
      doseLogs,
      fromDate: '2027-01-10',
    });

    expect(dose.doseAmount).toBe(3);
  });

  test('the log of a deleted medication is returned as unscheduled', () => {
    expect(
      generateTestDoses({ doseLogs, fromDate: '2027-01-10' }),
    ).toMatchObject([
      { medicationName: 'Dexamethasone', status: 'given', isUnscheduled: true },
    ]);
  });

  test('an as-needed log falls on the local day on which it was given', () => {
    const antiemetic = buildAsNeededMedication('Ondansetron');
    const doses = generateTestDoses({
      doseLogs: [buildDoseLog(antiemetic, '2027-01-10 23:30')],
      fromDate: '2027-01-10',
      toDate: '2027-01-11',
    });

    expect(doses).toMatchObject([
      { scheduledDate: '2027-01-10', scheduledTime: null, isUnscheduled: true },
    ]);
  });
});
