import {
  buildAppointment,
  createPlatformPhone,
  pullChanges,
  restartPhone,
} from '../../../../dev/testing/carePlans';
import { createTestFamily } from '../../../../dev/testing/createTestPhone';
import {
  TWICE_DAILY,
  buildDoseLog,
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { flushPromises } from '../../../../dev/testing/promises';
import { selectNotificationProblem } from '../../../store/selectors/reminderSelectors';

const TOMORROW = '2027-01-11';
const at = time => parseLocalTime(`${TOMORROW} ${time}`);
const ONE_DOSE = { times: ['08:00'], startDate: TOMORROW, endDate: TOMORROW };

let family;
let phone;

const getScheduled = () => phone.adapters.localNotifications.getScheduled();
const getDisplayed = () => phone.adapters.localNotifications.getDisplayed();
const listTimes = () => getScheduled().map(reminder => reminder.at);
const getProblem = () => selectNotificationProblem(phone.store.getState());

async function launchPhone(options) {
  phone = await createPlatformPhone(family, options);
  await flushPromises();
}

async function setNow(instant) {
  family.clock.setNow(instant);
  await flushPromises();
}

beforeEach(() => {
  family = createTestFamily({ patientFields: { name: 'Sam Rivera' } });
});

describe('content', () => {
  test('a dose time has a reminder and a late reminder, without the drug name', async () => {
    family.addRecord('medication', buildMedication('Mercaptopurine', ONE_DOSE));
    await launchPhone();
    expect(getScheduled()).toMatchObject([
      {
        at: at('08:00'),
        title: 'Sam: medication time',
        body: '1 dose at 8:00 AM. Open Goldcrest to see what is still due.',
      },
      {
        at: at('09:01'),
        title: 'Sam: 1 dose not logged yet',
        body: 'Someone else may have given it, so check Goldcrest first. Planned for 8:00 AM.',
      },
    ]);
  });

  test('an as-needed medication has no reminder', async () => {
    family.addRecord('medication', {
      ...buildMedication('Mercaptopurine', { times: [], recurrence: null }),
      asNeeded: true,
    });
    await launchPhone();
    expect(getScheduled()).toEqual([]);
  });

  test("after a zone change a reminder is rescheduled and names the patient's zone", async () => {
    family.addRecord('appointment', buildAppointment({ date: TOMORROW }));
    await launchPhone();
    family.clock.getTimeZone = () => 'Europe/London';
    family.clock.advanceMinutes(1);
    await flushPromises();
    expect(getScheduled().at(-1)).toMatchObject({
      at: at('09:00'),
      body: 'It starts at 10:00 AM New York time.',
      phoneTimeZone: 'Europe/London',
    });
  });
});

describe('cancellation', () => {
  let medication;

  function logDoseAsLuis(record) {
    const fields = buildDoseLog(record, `${TOMORROW} 08:00`);
    family.addRecord('doseLog', fields, family.luis);
  }

  beforeEach(async () => {
    medication = family.addRecord(
      'medication',
      buildMedication('Mercaptopurine', ONE_DOSE),
    );
    await launchPhone();
  });

  test('a dose time keeps its reminders while one of its doses is unlogged', async () => {
    family.addRecord('medication', buildMedication('Ondansetron', ONE_DOSE));
    await setNow(at('07:55'));
    logDoseAsLuis(medication);
    await pullChanges(phone);
    expect(listTimes()).toEqual([at('08:00'), at('09:01')]);
  });

  test("another caregiver's log cancels both reminders", async () => {
    logDoseAsLuis(medication);
    await pullChanges(phone);
    expect(listTimes()).toEqual([]);
  });

  test('an unlogged dose keeps its displayed reminder', async () => {
    await setNow(at('08:05'));
    await phone.services.lifecycle.runBackgroundTask();
    expect(getDisplayed()).toHaveLength(1);
  });

  test('a log in the background task removes the displayed reminder and the late one', async () => {
    await setNow(at('08:05'));
    logDoseAsLuis(medication);
    await phone.services.lifecycle.runBackgroundTask();
    expect([...getDisplayed(), ...getScheduled()]).toEqual([]);
  });

  test('a hold cancels the reminders', async () => {
    family.addRecord('medicationHold', {
      medicationId: medication.id,
      startsAt: at('00:00'),
    });
    await pullChanges(phone);
    expect(getScheduled()).toEqual([]);
  });

  test('the Reminders toggle cancels them', async () => {
    await phone.services.settings.updateSettings({ remindersOn: false });
    await flushPromises();
    expect(getScheduled()).toEqual([]);
  });

  test('signing out clears scheduled and displayed reminders', async () => {
    await setNow(at('08:05'));
    await phone.services.session.signOut();
    expect([...getDisplayed(), ...getScheduled()]).toEqual([]);
  });

  test('losing the patient clears scheduled and displayed reminders', async () => {
    await setNow(at('08:05'));
    family.api.removeMember({ ...family, userId: family.dana.id });
    await pullChanges(phone);
    expect([...getDisplayed(), ...getScheduled()]).toEqual([]);
  });

  test('an expired session keeps them', async () => {
    family.api.expireSessions();
    await pullChanges(phone);
    phone = await restartPhone(family, phone);
    expect(getScheduled()).toHaveLength(2);
  });

  test('a pull from the start after a database restore keeps them', async () => {
    family.api.changeDatabaseEpoch();
    family.api.failRoute('GET /patients/:patientId/sync', {
      code: 'service_unavailable',
    });
    await pullChanges(phone);
    expect(getScheduled()).toHaveLength(2);
  });

  test('an inexact alarm that is overdue stays scheduled', async () => {
    const { localNotifications } = phone.adapters;
    const overdueReminders = getScheduled();
    await setNow(at('08:20'));
    jest
      .spyOn(localNotifications, 'listScheduled')
      .mockResolvedValue(overdueReminders);
    const cancelSpy = jest.spyOn(localNotifications, 'cancelScheduled');
    await phone.services.reminders.refreshReminders();
    expect(cancelSpy.mock.calls.flat(2)).toEqual([]);
  });
});

describe('refill', () => {
  const SIX_TIMES = ['00:00', '04:00', '08:00', '12:00', '16:00', '20:00'];
  const REFILL_TITLE = 'Open Goldcrest to keep your reminders';

  test('past the limit, the nearest 49 are followed by a request to open the app', async () => {
    family.addRecord(
      'medication',
      buildMedication('Mercaptopurine', { times: SIX_TIMES }),
    );
    await launchPhone();
    expect(getScheduled()).toHaveLength(50);
    expect(listTimes()[0]).toBe(parseLocalTime('2027-01-10 12:00'));
    expect(getScheduled().at(-1)).toMatchObject({
      title: REFILL_TITLE,
      at: parseLocalTime('2027-01-14 13:01'),
    });
  });

  test('a schedule that outlasts the window ends with that request', async () => {
    family.addRecord(
      'medication',
      buildMedication('Mercaptopurine', TWICE_DAILY),
    );
    await launchPhone();
    expect(getScheduled().at(-1)).toMatchObject({
      title: REFILL_TITLE,
      at: parseLocalTime('2027-01-17 21:02'),
    });
  });

  test('an appointment beyond the window has only that request', async () => {
    family.addRecord('appointment', buildAppointment({ date: '2027-03-01' }));
    await launchPhone();
    expect(getScheduled()).toMatchObject([{ title: REFILL_TITLE }]);
  });

  test.each(['enterForeground', 'runBackgroundTask'])(
    '%s schedules what is missing',
    async methodName => {
      family.addRecord(
        'medication',
        buildMedication('Mercaptopurine', TWICE_DAILY),
      );
      await launchPhone();
      const expectedReminders = getScheduled();
      await phone.adapters.localNotifications.cancelScheduled(
        expectedReminders.map(({ id }) => id),
      );
      await phone.services.lifecycle[methodName]();
      await flushPromises();
      expect(getScheduled()).toEqual(expectedReminders);
    },
  );
});

describe('cost and failures', () => {
  let localNotifications;

  beforeEach(async () => {
    family.addRecord('medication', buildMedication('Mercaptopurine', ONE_DOSE));
    await launchPhone();
    ({ localNotifications } = phone.adapters);
  });

  test('an idle poll starts no run', async () => {
    const listSpy = jest.spyOn(localNotifications, 'listScheduled');
    await pullChanges(phone);
    expect(listSpy).not.toHaveBeenCalled();
  });

  test('a run with nothing changed schedules nothing', async () => {
    const scheduleSpy = jest.spyOn(localNotifications, 'scheduleNotification');
    await phone.services.reminders.refreshReminders();
    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  describe('after one reminder fails', () => {
    beforeEach(async () => {
      jest
        .spyOn(localNotifications, 'scheduleNotification')
        .mockRejectedValueOnce(new Error('Too many alarms'));
      family.addRecord(
        'medication',
        buildMedication('Ondansetron', { ...ONE_DOSE, times: ['12:00'] }),
      );
      await pullChanges(phone);
    });

    test('the others are scheduled', () => {
      expect(getScheduled()).toHaveLength(3);
    });

    test('the failure is reported', () => {
      expect(getProblem()).toBe('schedulingFailed');
    });

    test('it is retried a minute later', async () => {
      family.clock.advanceMinutes(1);
      await flushPromises();
      expect(getScheduled()).toHaveLength(4);
      expect(getProblem()).toBeNull();
    });
  });
});
