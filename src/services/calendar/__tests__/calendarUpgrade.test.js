import {
  buildAppointment,
  createPlatformPhone,
  createTestCalendar,
  enableCalendarSync,
  pullChanges,
  restartPhone,
} from '../../../../dev/testing/carePlans';
import { createTestFamily } from '../../../../dev/testing/createTestPhone';
import { flushPromises } from '../../../../dev/testing/promises';
import { getFingerprint } from '../../../domain/calendar/calendarLinks';

const RELEASED_NOTE =
  'Open Goldcrest for the details. Changes made here are not shared with the other caregivers.';

let family;
let deviceCalendar;
let appointment;
let phone;

const getEvents = () => deviceCalendar.getEvents();

/** Adds the appointment's event as the first release wrote it for `user`, and returns it. */
function addReleasedEvent(user, fields) {
  const event = {
    calendarId: '2',
    title: 'Sam: Clinic visit',
    start: appointment.start,
    end: appointment.end,
    location: '',
    notes: `${RELEASED_NOTE}\n\n[goldcrest:${user.id}:${family.patientId}:${appointment.id}]`,
    ...fields,
  };
  return { ...event, id: deviceCalendar.addEventAsUser(event) };
}

/** Restarts Dana's phone with the link that the first release stored for `event`. */
async function restartWithReleasedLink(event) {
  const link = {
    userId: family.dana.id,
    patientId: family.patientId,
    entityId: appointment.id,
    calendarId: '2',
    deviceEventId: event.id,
    start: event.start,
    fingerprint: getFingerprint(event),
  };
  await phone.adapters.keyValueStorage.setItem(
    'calendar/links/2027-01',
    JSON.stringify([link]),
  );
  phone = await restartPhone(family, phone);
}

beforeEach(async () => {
  family = createTestFamily();
  appointment = family.addRecord('appointment', buildAppointment());
  deviceCalendar = createTestCalendar({ permission: 'granted' });
  phone = await createPlatformPhone(family, { adapters: { deviceCalendar } });
});

test('a fingerprint has the value that the first release computed', () => {
  const { start, end } = buildAppointment();
  const event = { title: 'Sam: Clinic visit', location: '', notes: 'A note' };
  expect(getFingerprint({ ...event, start, end })).toBe(10935202365158);
});

test('an own event without a link is adopted', async () => {
  const { id } = addReleasedEvent(family.dana);
  await enableCalendarSync(phone, '2');
  expect(getEvents()).toMatchObject([{ id }]);
});

test('a linked event is removed while sync is off', async () => {
  await restartWithReleasedLink(addReleasedEvent(family.dana));
  expect(getEvents()).toEqual([]);
});

test("of two caregivers' events, the other's stays unchanged", async () => {
  addReleasedEvent(family.dana);
  const luisEvent = addReleasedEvent(family.luis);
  await enableCalendarSync(phone, '2');
  expect(getEvents()).toEqual([luisEvent]);
});

test("another caregiver's event follows a new title", async () => {
  const { id } = addReleasedEvent(family.luis);
  await enableCalendarSync(phone, '2');
  family.api.updateRecord({ ...appointment, fields: { title: 'MRI' } });
  await pullChanges(phone);
  expect(getEvents()).toMatchObject([{ id, title: 'Sam: MRI' }]);
});

test('a renamed copy is never changed', async () => {
  addReleasedEvent(family.dana);
  const copy = addReleasedEvent(family.dana, { title: 'Pick up Grandma' });
  await enableCalendarSync(phone, '2');
  await phone.services.calendar.disableSync();
  await flushPromises();
  expect(getEvents()).toEqual([copy]);
});
