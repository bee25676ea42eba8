import {
  MAINTENANCE_CYCLE,
  buildAsNeededMedication,
  buildDoseLog,
  buildMedication,
  generateTestDoses,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { addMinutes } from '../../time/dates';
import { listCloseLogPairs } from '../closeDoseLogs';
import { isAwaitingLog } from '../doses';

const antiemetic = buildAsNeededMedication('Ondansetron');
const steroid = buildMedication('Dexamethasone', { times: ['08:00', '20:00'] });

/** Counts the pairs among `doseLogs`, which are by two caregivers in turn unless they name one. */
function countPairs(medications, doseLogs) {
  const doses = generateTestDoses({
    medications,
    doseLogs: doseLogs.map((log, index) => ({
      loggedBy: ['dana', 'luis'][index % 2],
      ...log,
    })),
    fromDate: '2027-01-04',
    toDate: '2027-03-28',
  });
  return listCloseLogPairs({ doses, medications }).length;
}

const buildSundayLog = (medication, time, overrides) =>
  buildDoseLog(medication, `2027-01-10 ${time}`, overrides);

test.each([
  ['09:59', 1],
  ['10:00', 0],
])('as-needed logs at 09:00 and %s form %d pairs', (time, expectedCount) => {
  const doseLogs = ['09:00', time].map(item =>
    buildSundayLog(antiemetic, item),
  );

  expect(countPairs([antiemetic], doseLogs)).toBe(expectedCount);
});

describe('a pair is formed by', () => {
  test('the logs of one drug that was entered twice', () => {
    const medications = [steroid, buildMedication('Decadron')];
    const doseLogs = medications.map(item => buildSundayLog(item, '08:00'));

    expect(countPairs(medications, doseLogs)).toBe(1);
  });

  test('a late dose and the next one', () => {
    const givenAt = parseLocalTime('2027-01-10 19:55');
    const doseLogs = [
      buildSundayLog(steroid, '08:00', { givenAt }),
      buildSundayLog(steroid, '20:00'),
    ];

    expect(countPairs([steroid], doseLogs)).toBe(1);
  });

  test.each(['05:00', '08:15', '11:00'])(
    'a dose at 08:00 and its log at the former time %s',
    time => {
      const doseLogs = [time, '08:00'].map(item =>
        buildSundayLog(steroid, item),
      );

      expect(countPairs([steroid], doseLogs)).toBe(1);
    },
  );

  test('a weekly dose on Thursday and its log on the former Tuesday', () => {
    const medication = buildMedication('Methotrexate', {
      recurrence: { type: 'weekly', weekdays: [4] },
    });
    const doseLogs = ['2027-01-12 08:00', '2027-01-14 08:00'].map(time =>
      buildDoseLog(medication, time),
    );

    expect(countPairs([medication], doseLogs)).toBe(1);
  });
});

describe('no pair is formed by', () => {
  test('the 84-day cycle, logged within an hour of each time', () => {
    const doseLogs = generateTestDoses(MAINTENANCE_CYCLE)
      .filter(isAwaitingLog)
      .map((dose, index) => ({
        ...dose,
        id: dose.key,
        status: 'given',
        givenAt: addMinutes(dose.scheduledAt, [0, 60, -60][index % 3]),
      }));

    expect(countPairs(MAINTENANCE_CYCLE.medications, doseLogs)).toBe(0);
  });

  test('two scheduled times 30 minutes apart', () => {
    const times = ['08:00', '08:30'];
    const medication = buildMedication('Nystatin', { times });
    const doseLogs = times.map(time => buildSundayLog(medication, time));

    expect(countPairs([medication], doseLogs)).toBe(0);
  });

  test('the doses of a deleted medication', () => {
    const doseLogs = ['08:00', '10:00'].map(time =>
      buildSundayLog(steroid, time),
    );

    expect(countPairs([], doseLogs)).toBe(0);
  });

  test('two logs of one dose, which raise the duplicate alert', () => {
    const doseLogs = ['a', 'b'].map(id =>
      buildSundayLog(steroid, '08:00', { id }),
    );

    expect(countPairs([steroid], doseLogs)).toBe(0);
  });

  test('the logs of one caregiver', () => {
    const doseLogs = ['09:00', '09:05'].map(time =>
      buildSundayLog(antiemetic, time, { loggedBy: 'dana' }),
    );

    expect(countPairs([antiemetic], doseLogs)).toBe(0);
  });

  test('a Given and a Skipped log', () => {
    const doseLogs = [
      buildSundayLog(steroid, '08:00'),
      buildSundayLog(steroid, '08:15', { status: 'skipped' }),
    ];

    expect(countPairs([steroid], doseLogs)).toBe(0);
  });
});
