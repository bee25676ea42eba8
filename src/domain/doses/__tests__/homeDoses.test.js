import {
  TIME_ZONE,
  buildDoseLog,
  buildMedication,
  generateTestDoses,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { toLocalTime } from '../../time/timeZones';
import { describeGroupDoses, describeGroupStatus } from '../doseGroups';
import { arrangeHomeDoses } from '../homeDoses';

const TODAY = '2027-01-10';

function arrange(time, medications, { requestedTime, ...options } = {}) {
  const now = parseLocalTime(`${TODAY} ${time}`);
  const doses = generateTestDoses({
    medications,
    fromDate: TODAY,
    toDate: TODAY,
    now,
    ...options,
  });
  return arrangeHomeDoses(doses, { today: TODAY, now, requestedTime });
}

const listTimes = groups =>
  groups.map(({ scheduledAt }) => toLocalTime(scheduledAt, TIME_ZONE));

describe('with six unlogged doses', () => {
  const medications = ['Dexamethasone', 'Famotidine'].map(name =>
    buildMedication(name, { times: ['08:00', '17:00', '20:00'] }),
  );

  test.each([
    ['19:52', ['20:00', '17:00'], 'both are within 3 hours'],
    ['20:01', ['20:00'], 'the 17:00 group is over 3 hours ago'],
    ['02:00', ['08:00'], 'it is the nearest'],
  ])('the open groups at %s are %j, because %s', (time, expected) => {
    expect(listTimes(arrange(time, medications).openGroups)).toEqual(expected);
  });

  test('the other groups fold, in time order', () => {
    expect(listTimes(arrange('20:01', medications).foldedGroups)).toEqual([
      '08:00',
      '17:00',
    ]);
  });

  test('a requested group opens first, and the near one stays open', () => {
    const requestedTime = parseLocalTime(`${TODAY} 08:00`);

    const { openGroups } = arrange('20:01', medications, { requestedTime });

    expect(listTimes(openGroups)).toEqual(['08:00', '20:00']);
  });
});

test('four unlogged doses are all open, the nearest first', () => {
  const times = ['02:00', '08:00', '14:00', '20:00'];

  const { openGroups } = arrange('19:00', [
    buildMedication('Senna', { times }),
  ]);

  expect(listTimes(openGroups)).toEqual(['20:00', '14:00', '08:00', '02:00']);
});

test('a logged group folds even when it is the nearest', () => {
  const senna = buildMedication('Senna', { times: ['08:00', '20:00'] });
  const doseLogs = [buildDoseLog(senna, `${TODAY} 08:00`)];

  const { foldedGroups } = arrange('08:05', [senna], { doseLogs });

  expect(listTimes(foldedGroups)).toEqual(['08:00']);
});

describe('earlier doses', () => {
  const senna = buildMedication('Senna', { times: ['20:00'] });

  test.each([
    ['08:00', ['2027-01-08']],
    ['08:01', ['2027-01-08', '2027-01-09']],
  ])('at %s are those that have left the groups', (time, expected) => {
    const { earlierDoses } = arrange(time, [senna], { fromDate: '2027-01-08' });

    expect(earlierDoses.map(dose => dose.scheduledDate)).toEqual(expected);
  });

  test('exclude the days before the medication was entered', () => {
    const trackedFrom = parseLocalTime(`${TODAY} 00:00`);

    const { earlierDoses } = arrange('12:00', [{ ...senna, trackedFrom }], {
      fromDate: '2027-01-03',
    });

    expect(earlierDoses).toEqual([]);
  });
});

describe('a folded group', () => {
  const medications = ['Famotidine', 'Senna'].map(name =>
    buildMedication(name),
  );
  const buildLog = (medication, time, loggedBy) =>
    buildDoseLog(medication, `${TODAY} 08:00`, {
      givenAt: parseLocalTime(`${TODAY} ${time}`),
      loggedBy,
    });
  const listDoses = doseLogs =>
    generateTestDoses({
      medications,
      doseLogs,
      fromDate: TODAY,
      now: parseLocalTime(`${TODAY} 12:00`),
    });

  test('counts its late doses beside the given ones', () => {
    const doses = listDoses([buildLog(medications[0], '07:34', 'Dana')]);

    expect(describeGroupStatus(doses)).toBe('1 given, 1 late');
  });

  test('names who gave its doses, and when', () => {
    const doses = listDoses([
      buildLog(medications[0], '08:11', 'Luis'),
      buildLog(medications[1], '07:34', 'Dana'),
    ]);
    const context = { timeZone: TIME_ZONE, getCaregiverName: name => name };

    expect(describeGroupDoses(doses, context)).toBe(
      'By Dana and Luis, 7:34 AM to 8:11 AM',
    );
  });
});
