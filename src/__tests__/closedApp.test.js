import { Platform } from 'react-native';
import { buildAppointment } from '../../dev/testing/carePlans';
import { createTestFamily } from '../../dev/testing/createTestPhone';
import {
  buildDoseLog,
  buildMedication,
  parseLocalTime,
} from '../../dev/testing/doseFixtures';
import { createNativePhone } from './support/createNativePhone';

// The values of the library's `EventType`.
const PRESS = 1;
const ACTION_PRESS = 2;
const DELIVERED = 3;

let family;
let phone;
let notifications;

/** Signs in with one dose at noon today, so that its two reminders are scheduled. */
async function signInWithDose() {
  const medication = family.addRecord(
    'medication',
    buildMedication('Mercaptopurine', {
      times: ['12:00'],
      startDate: '2027-01-10',
      endDate: '2027-01-10',
    }),
  );
  await phone.signIn();
  return medication;
}

beforeEach(() => {
  family = createTestFamily();
  phone = createNativePhone(family);
  ({ notifications } = phone);
});

test("a cold start from an appointment's reminder opens its sheet", async () => {
  family.addRecord('appointment', buildAppointment());
  await phone.signIn();
  const detail = {
    notification: notifications.fireNextTrigger(),
    pressAction: { id: 'default' },
  };
  notifications.pressNotification(detail, { isInitial: true });
  await phone.startProcess();
  await phone.emitNotificationEvent({ type: PRESS, detail });
  const screen = await phone.mountApp();
  expect(screen.getByRole('heading', { name: 'Clinic visit' })).toBeTruthy();
});

test('the snooze action schedules the reminder 15 minutes later, also offline', async () => {
  await signInWithDose();
  const detail = {
    notification: notifications.fireNextTrigger(),
    pressAction: { id: 'snooze' },
  };
  notifications.pressNotification(detail, { isInitial: Platform.OS === 'ios' });
  family.api.setOnline(false);
  await phone.startProcess();
  await phone.emitNotificationEvent({ type: ACTION_PRESS, detail });
  expect(notifications.listTriggers()[0]).toMatchObject({
    notification: { title: 'Sam: medication time' },
    trigger: { timestamp: Date.parse(parseLocalTime('2027-01-10 12:15')) },
  });
});

test("another caregiver's log withdraws a delivered reminder", async () => {
  const medication = await signInWithDose();
  const notification = notifications.fireNextTrigger();
  const doseLog = buildDoseLog(medication, '2027-01-10 12:00');
  family.addRecord('doseLog', doseLog, family.luis);
  await phone.startProcess();
  // iOS starts no process for a delivery, so there the next background fetch does it.
  await (Platform.OS === 'android'
    ? phone.emitNotificationEvent({ type: DELIVERED, detail: { notification } })
    : phone.runBackgroundFetch('task-1'));
  expect(notifications.listDisplayed()).toEqual([]);
});

test("after the phone's zone changes, the next process schedules the same instant anew", async () => {
  await signInWithDose();
  phone.libraries['react-native-localize'].getTimeZone.mockReturnValue(
    'Europe/London',
  );
  await phone.startProcess();
  await phone.runBackgroundFetch('task-1');
  expect(notifications.listTriggers()[0]).toMatchObject({
    notification: { body: expect.stringContaining('12:00 PM New York time') },
    trigger: { timestamp: Date.parse(parseLocalTime('2027-01-10 12:00')) },
  });
});
