import {
  createTestFamily,
  createTestPhone,
} from '../../../../dev/testing/createTestPhone';
import {
  buildAsNeededMedication,
  buildDoseLog,
} from '../../../../dev/testing/doseFixtures';

const opioid = buildAsNeededMedication('Oxycodone');

async function openPhone() {
  const family = createTestFamily();
  family.addRecord('medication', opioid);
  const { services, adapters } = await createTestPhone(family);
  const { localNotifications } = adapters;
  await localNotifications.requestPermission();
  const displayNotification = jest.spyOn(
    localNotifications,
    'displayNotification',
  );

  /** Stores Luis's logs on the server, then runs this phone's background task. */
  async function receiveLogs(...times) {
    for (const time of times) {
      const doseLog = buildDoseLog(opioid, `2027-01-10 ${time}`);
      family.clock.advanceMinutes(1);
      family.addRecord('doseLog', doseLog, family.luis);
    }
    await services.lifecycle.runBackgroundTask();
  }

  const listAlertTitles = () =>
    displayNotification.mock.calls
      .filter(([{ channel }]) => channel === 'alerts')
      .map(([{ title }]) => title);
  return { receiveLogs, listAlertTitles };
}

test('close logs that arrive in the background show one notification', async () => {
  const { receiveLogs, listAlertTitles } = await openPhone();

  await receiveLogs('08:00', '08:40');
  await receiveLogs();

  expect(listAlertTitles()).toEqual(['Doses were logged close together']);
});

test('a further close log shows another notification', async () => {
  const { receiveLogs, listAlertTitles } = await openPhone();
  await receiveLogs('08:00', '08:40');

  await receiveLogs('09:30');

  expect(listAlertTitles()).toHaveLength(2);
});

test('logs outside the interval show no notification', async () => {
  const { receiveLogs, listAlertTitles } = await openPhone();

  await receiveLogs('04:00', '08:00');

  expect(listAlertTitles()).toEqual([]);
});
