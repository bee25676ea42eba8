import { Platform } from 'react-native';
import { toInstant } from '../../src/domain/time/timeZones';
import { createFakeDeviceCalendar } from '../fakes/deviceCalendar';
import { createTestPhone } from './createTestPhone';

const TIME_ZONE = 'America/New_York';

/** Returns the instant of a date and clock time in Sam's time zone. */
export const toSamInstant = (date, time) => toInstant(date, time, TIME_ZONE);

/** Resolves when the work that the fakes have started is done. They use no timers. */
export const flushPromises = () => new Promise(setImmediate);

/** Returns the fields of a medication that is given daily at `times`. */
export function buildMedication({
  name = 'Mercaptopurine',
  times = ['08:00', '20:00'],
  ...scheduleFields
} = {}) {
  const schedule = {
    doseAmount: 50,
    doseUnit: 'mg',
    times,
    startDate: '2027-01-01',
    endDate: null,
    recurrence: { type: 'daily' },
    ...scheduleFields,
  };
  return {
    name,
    route: 'oral',
    asNeeded: false,
    active: true,
    schedules: [schedule],
  };
}

/** Returns the fields of an appointment from 10:00 to 11:00 on `date`. */
export function buildAppointment({ date = '2027-01-12', ...fields } = {}) {
  return {
    title: 'Clinic visit',
    type: 'clinic',
    start: toSamInstant(date, '10:00'),
    end: toSamInstant(date, '11:00'),
    ...fields,
  };
}

/** Returns the fields of a log that gives one dose of `medication` on time. */
export function buildDoseLog(medication, scheduledDate, scheduledTime) {
  const scheduledAt = toSamInstant(scheduledDate, scheduledTime);
  const [{ doseAmount, doseUnit }] = medication.schedules;
  return {
    medicationId: medication.id,
    medicationName: medication.name,
    doseAmount,
    doseUnit,
    status: 'given',
    scheduledDate,
    scheduledTime,
    scheduledAt,
    givenAt: scheduledAt,
  };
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

/** Ends the app on `phone` and launches it again with the same storage and device state. */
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
