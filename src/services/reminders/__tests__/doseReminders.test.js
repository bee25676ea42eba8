import { Platform } from 'react-native';
import { buildHandover } from '../../../../dev/testing/carePlans';
import { createReminderScenario } from '../../../../dev/testing/createReminderScenario';
import { TEST_NOW } from '../../../../dev/testing/createTestPhone';
import {
  buildDoseLog,
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';

const ONE_DOSE = { startDate: '2027-01-11', endDate: '2027-01-11' };
const toMondayInstant = time => parseLocalTime(`2027-01-11 ${time}`);

let scenario;
let medication;

function logDoseAsLuis() {
  const doseLog = buildDoseLog(medication, '2027-01-11 08:00');
  scenario.addRecord('doseLog', doseLog, scenario.luis);
}

// The only dose is on Monday at 8:00 AM.
beforeEach(async () => {
  scenario = await createReminderScenario();
  medication = await scenario.addSyncedRecord(
    'medication',
    buildMedication('Mercaptopurine', ONE_DOSE),
  );
});

test('a press opens Home at the dose group', async () => {
  await scenario.setLocalTime('2027-01-11 08:00');
  expect(await scenario.pressDisplayed()).toEqual({
    patientId: scenario.patientId,
    homeParams: { doseTime: toMondayInstant('08:00') },
  });
});

describe('a reminder that was snoozed at 8:05', () => {
  const EXPECTED_TIMES = ['08:20', '09:01'].map(toMondayInstant);

  beforeEach(async () => {
    await scenario.setLocalTime('2027-01-11 08:05');
    const [{ id }] = scenario.getDisplayed();
    await scenario.localNotifications.snoozeNotification(id);
  });

  test('is scheduled 15 minutes later', () => {
    expect(scenario.listScheduledTimes()).toEqual(EXPECTED_TIMES);
  });

  test('keeps that time after a force stop', async () => {
    scenario.localNotifications.disarmAlarms();
    await scenario.restart();
    expect(scenario.listScheduledTimes()).toEqual(EXPECTED_TIMES);
  });

  test('stays displayed once it has fired', async () => {
    await scenario.setLocalTime('2027-01-11 08:21');
    await scenario.getPhone().services.lifecycle.runBackgroundTask();
    expect(scenario.listDisplayedTitles()).toEqual(['Sam: medication time']);
  });

  test("is cancelled by another caregiver's log", async () => {
    logDoseAsLuis();
    await scenario.pull();
    expect(scenario.getScheduled()).toEqual([]);
  });
});

if (Platform.OS === 'android') {
  describe('a delivery after a log that the phone has not pulled', () => {
    test('withdraws the reminder', async () => {
      logDoseAsLuis();
      await scenario.setLocalTime('2027-01-11 08:00');
      expect(scenario.getDisplayed()).toEqual([]);
    });

    test('corrects the count silently if another dose is still due', async () => {
      await scenario.addSyncedRecord(
        'medication',
        buildMedication('Ondansetron', ONE_DOSE),
      );
      logDoseAsLuis();
      await scenario.setLocalTime('2027-01-11 08:00');
      expect(scenario.getDisplayed()).toMatchObject([
        { body: expect.stringMatching(/^1 dose at/), isSilent: true },
      ]);
    });
  });
}

describe('after the alarms were cancelled but stayed listed', () => {
  beforeEach(() => scenario.localNotifications.disarmAlarms());

  test('the next process arms them again', async () => {
    await scenario.restart();
    await scenario.setLocalTime('2027-01-11 08:00');
    expect(scenario.listDisplayedTitles()).toEqual(['Sam: medication time']);
  });

  test('the next process displays an overdue one', async () => {
    await scenario.setLocalTime('2027-01-11 08:30');
    await scenario.restart();
    expect(scenario.listDisplayedTitles()).toEqual(['Sam: medication time']);
  });
});

describe('after the session has expired', () => {
  beforeEach(async () => {
    scenario.api.expireSessions();
    await scenario.pull();
  });

  test('a notification says that syncing has stopped', () => {
    expect(scenario.listDisplayedTitles()).toEqual([
      'Goldcrest has stopped syncing',
    ]);
  });

  test('the notification does not return after a restart', async () => {
    await scenario.pressDisplayed();
    await scenario.restart();
    expect(scenario.getDisplayed()).toEqual([]);
  });

  test('signing in again withdraws the notification', async () => {
    const { session } = scenario.getPhone().services;
    await session.completeSignIn(scenario.api.createSession(scenario.dana.id));
    await scenario.pull();
    expect(scenario.getDisplayed()).toEqual([]);
  });
});

test.each([
  ['luis', '2027-01-11 12:00', ['09:01']],
  ['luis', '2027-01-11 07:00', ['08:00', '09:01']],
  ['dana', '2027-01-11 12:00', ['08:00', '09:01']],
])(
  'with a handover to %s until %s, Dana is reminded at %j',
  async (name, endsAt, times) => {
    await scenario.addSyncedRecord(
      'handover',
      buildHandover(scenario[name], endsAt),
    );
    expect(scenario.listScheduledTimes()).toEqual(times.map(toMondayInstant));
  },
);

describe('during a hospital stay', () => {
  let stay;

  beforeEach(async () => {
    stay = await scenario.addSyncedRecord('hospitalStay', {
      startsAt: TEST_NOW,
    });
  });

  test('one question a day replaces the dose reminders', () => {
    expect(scenario.getScheduled()).toMatchObject(
      [10, 11, 12, 13, 14, 15, 16, 17].map(day => ({
        at: parseLocalTime(`2027-01-${day} 17:00`),
        title: 'Is Sam still in hospital?',
      })),
    );
  });

  test('the question is not asked in the first hours of the stay', async () => {
    const fields = { startsAt: parseLocalTime('2027-01-10 15:00') };
    scenario.api.updateRecord({ ...stay, fields });
    await scenario.setLocalTime('2027-01-10 15:00');
    await scenario.pull();
    expect(scenario.listScheduledTimes()[0]).toBe(toMondayInstant('17:00'));
  });

  test('a handover to another caregiver does not silence the question', async () => {
    await scenario.addSyncedRecord(
      'handover',
      buildHandover(scenario.luis, '2027-01-20 12:00'),
    );
    expect(scenario.listScheduledTimes()).toContain(toMondayInstant('17:00'));
  });

  test('a press on the question opens Going home', async () => {
    await scenario.setLocalTime('2027-01-11 17:00');
    expect((await scenario.pressDisplayed()).route).toEqual({
      name: 'GoingHome',
    });
  });

  test('ending the stay restores the dose reminders', async () => {
    const fields = { endsAt: toMondayInstant('07:00') };
    scenario.api.updateRecord({ ...stay, fields });
    await scenario.pull();
    expect(scenario.listScheduledTimes()).toEqual(
      ['08:00', '09:01'].map(toMondayInstant),
    );
  });
});
