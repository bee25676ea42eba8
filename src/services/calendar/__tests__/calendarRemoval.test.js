import {
  buildAppointment,
  createTestCalendar,
  enableCalendarSync,
  pullChanges,
  restartPhone,
} from '../../../../dev/testing/carePlans';
import {
  createTestFamily,
  createTestPhone,
} from '../../../../dev/testing/createTestPhone';
import {
  TWICE_DAILY,
  buildMedication,
} from '../../../../dev/testing/doseFixtures';
import { flushPromises } from '../../../../dev/testing/promises';
import { selectCalendarState } from '../../../store/slices/calendarSlice';

let family;
let deviceCalendar;
let phone;
let foreignEvents;

const getEvents = () => deviceCalendar.getEvents();
const getProblem = () =>
  selectCalendarState(phone.store.getState()).syncProblem;
const listLinkEntries = () =>
  Object.entries(phone.adapters.keyValueStorage.getEntries()).filter(([key]) =>
    key.startsWith('calendar/'),
  );

// Luis's calendar holds a foreign event, a past appointment, and upcoming dose times.
beforeEach(async () => {
  family = createTestFamily();
  family.addRecord(
    'medication',
    buildMedication('Mercaptopurine', TWICE_DAILY),
  );
  const { start, end } = family.addRecord('appointment', buildAppointment());
  deviceCalendar = createTestCalendar();
  deviceCalendar.addEventAsUser({
    calendarId: '1',
    title: 'Sam: Clinic visit',
    start,
    end,
  });
  foreignEvents = getEvents();
  phone = await createTestPhone(family, {
    user: family.luis,
    adapters: { deviceCalendar },
  });
  await enableCalendarSync(phone);
  family.clock.setNow('2027-02-01T12:00:00.000Z');
  await flushPromises();
});

test('the fixture has 15 created events', () => {
  expect(getEvents()).toHaveLength(foreignEvents.length + 15);
});

test.each([
  ['turning sync off', ({ calendar }) => calendar.disableSync()],
  ['signing out', ({ session }) => session.signOut()],
  ['deleting the account', ({ session }) => session.deleteAccount()],
  ['leaving the team', ({ team }) => team.leaveTeam(family.patientId)],
])('%s removes every created event and link', async (_, runAction) => {
  await runAction(phone.services);
  await flushPromises();
  expect(getEvents()).toEqual(foreignEvents);
  expect(listLinkEntries()).toEqual([]);
});

test("losing a patient removes only that patient's events", async () => {
  const { api, patientId, luis } = family;
  api.addRecord({
    patientId: api.addPatient({ ownerId: luis.id, name: 'Mateo' }),
    entityType: 'appointment',
    fields: buildAppointment({ date: '2027-02-03' }),
  });
  api.removeMember({ patientId, userId: luis.id });
  await pullChanges(phone);
  expect(getEvents()).toMatchObject([
    ...foreignEvents,
    { title: 'Mateo: Clinic visit' },
  ]);
});

test('an expired session removes nothing', async () => {
  const eventsBefore = getEvents();
  family.api.expireSessions();
  await pullChanges(phone);
  phone = await restartPhone(family, phone);
  expect(getEvents()).toEqual(eventsBefore);
});

describe('after a failed removal', () => {
  let removeSpy;

  beforeEach(async () => {
    removeSpy = jest
      .spyOn(deviceCalendar.library, 'removeEvent')
      .mockResolvedValue(false);
    await phone.services.calendar.disableSync();
    await flushPromises();
  });

  test('the failure is reported', () => {
    expect(getProblem()).toBe('removalFailed');
  });

  test('the removal is retried a minute later', async () => {
    removeSpy.mockRestore();
    family.clock.advanceMinutes(1);
    await flushPromises();
    expect(getEvents()).toEqual(foreignEvents);
  });
});

test('ids that change during the removal do not prevent it', async () => {
  const { removeEvent } = deviceCalendar.library;
  jest
    .spyOn(deviceCalendar.library, 'removeEvent')
    .mockImplementationOnce(id => {
      deviceCalendar.replaceEventIds();
      return removeEvent(id);
    });
  await phone.services.calendar.disableSync();
  await phone.services.calendar.syncCalendar();
  expect(getEvents()).toHaveLength(foreignEvents.length);
});

describe('after a sign-out without calendar permission', () => {
  beforeEach(async () => {
    deviceCalendar.setPermissionAnswer('denied');
    await phone.services.session.signOut();
  });

  test('the removal is retried at a later launch', async () => {
    deviceCalendar.setPermissionAnswer('granted');
    phone = await restartPhone(family, phone);
    expect(getEvents()).toEqual(foreignEvents);
  });

  test('the removal is retried while another user is signed in', async () => {
    await phone.services.session.completeSignIn(
      family.api.createSession(family.dana.id),
    );
    deviceCalendar.setPermissionAnswer('granted');
    await phone.services.lifecycle.runBackgroundTask();
    expect(getEvents()).toEqual(foreignEvents);
  });

  test('the links that stay hold no text', () => {
    expect(listLinkEntries()).toHaveLength(2);
    expect(JSON.stringify(listLinkEntries())).not.toMatch(/Sam|Clinic/);
  });
});
