import { Platform } from 'react-native';
import { createFakeDeviceCalendar } from '../fakes/deviceCalendar';
import { TEST_NOW, createTestPhone } from './createTestPhone';
import { parseLocalTime } from './doseFixtures';
import { flushPromises } from './promises';

/** Returns the fields of an appointment from 10:00 to 11:00 on `date`. */
export function buildAppointment({ date = '2027-01-12', ...fields } = {}) {
  return {
    title: 'Clinic visit',
    type: 'clinic',
    start: parseLocalTime(`${date} 10:00`),
    end: parseLocalTime(`${date} 11:00`),
    ...fields,
  };
}

/** Returns the fields of a handover to `caregiver` from `TEST_NOW` until `endsAt`, a local time. */
export function buildHandover(caregiver, endsAt = '2027-01-11 12:00') {
  return {
    caregiverId: caregiver.id,
    startsAt: TEST_NOW,
    endsAt: parseLocalTime(endsAt),
  };
}

/** Like `createTestPhone`, with the fakes of the platform under test. */
export function createPlatformPhone(family, { user, adapters } = {}) {
  return createTestPhone(family, {
    user,
    adapters: { platform: Platform.OS, ...adapters },
  });
}

/** Returns a fake calendar of the platform under test. `initialState` may be partial. */
export function createTestCalendar(initialState) {
  return createFakeDeviceCalendar({ platform: Platform.OS, initialState });
}

/** Grants calendar access on `phone`, turns sync on and waits for the first run. */
export async function enableCalendarSync({ services }, calendarId = '1') {
  await services.calendar.requestAccess();
  await services.calendar.enableSync(calendarId);
  await services.calendar.syncCalendar();
}

/** Pulls the server's changes into `phone` and waits for the work that they cause. */
export async function pullChanges({ services }) {
  await services.sync.syncNow();
  await flushPromises();
}

/** Terminates the app on `phone` and launches it again with the same storage and device state. */
export async function restartPhone(family, phone) {
  await phone.services.lifecycle.dispose();
  const { adapters } = phone;
  const restartedPhone = await createTestPhone(family, {
    user: null,
    adapters,
  });
  await flushPromises();
  return restartedPhone;
}
