import {
  buildAppointment,
  createTestCalendar,
  enableCalendarSync,
  pullChanges,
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
import { createServices } from '../../../createServices';
import { addDays } from '../../../domain/time/dates';
import { selectCalendarState } from '../../../store/slices/calendarSlice';

const LINK_PREFIX = 'calendar/';

let family;
let deviceCalendar;
let phone;

/** Returns the names of the library methods that `runAction` causes to be called. */
async function recordLibraryCalls(runAction) {
  const spies = Object.keys(deviceCalendar.library).map(methodName => ({
    methodName,
    spy: jest.spyOn(deviceCalendar.library, methodName),
  }));
  await runAction();
  await flushPromises();
  return spies.flatMap(({ methodName, spy }) => {
    const calls = spy.mock.calls.map(() => methodName);
    spy.mockRestore();
    return calls;
  });
}

function listLinkWrites() {
  return phone.adapters.keyValueStorage
    .getWrites()
    .flat()
    .filter(key => key.startsWith(LINK_PREFIX));
}

beforeEach(async () => {
  family = createTestFamily();
  family.addRecord(
    'medication',
    buildMedication('Mercaptopurine', TWICE_DAILY),
  );
  deviceCalendar = createTestCalendar();
  phone = await createTestPhone(family, { adapters: { deviceCalendar } });
});

test('while sync is off the calendar is never accessed', async () => {
  const calls = await recordLibraryCalls(() =>
    phone.services.lifecycle.runBackgroundTask(),
  );
  expect(calls).toEqual([]);
});

test('an idle poll starts no run', async () => {
  await enableCalendarSync(phone);
  expect(await recordLibraryCalls(() => pullChanges(phone))).toEqual([]);
});

test('a record of another type starts no run', async () => {
  await enableCalendarSync(phone);
  family.addRecord('moodEntry', { score: 4, at: family.clock.getNow() });
  expect(await recordLibraryCalls(() => pullChanges(phone))).toEqual([]);
});

test('a run with nothing changed writes nothing', async () => {
  await enableCalendarSync(phone);
  const writesBefore = listLinkWrites();
  const calls = await recordLibraryCalls(phone.services.calendar.syncCalendar);
  expect(calls).toEqual([
    'checkPermissions',
    'findCalendars',
    'fetchAllEvents',
  ]);
  expect(listLinkWrites()).toEqual(writesBefore);
});

test('a long run reports its progress', async () => {
  const progressValues = new Set();
  phone.store.subscribe(() =>
    progressValues.add(selectCalendarState(phone.store.getState()).progress),
  );
  await enableCalendarSync(phone);
  expect([...progressValues]).toContainEqual({
    completedCount: 13,
    totalCount: 14,
  });
});

test('a finished run clears its progress', async () => {
  await enableCalendarSync(phone);
  expect(selectCalendarState(phone.store.getState()).progress).toBeNull();
});

describe('with two years of past appointments', () => {
  const PAST_APPOINTMENT_COUNT = 100;

  beforeEach(async () => {
    for (let week = 0; week < PAST_APPOINTMENT_COUNT; week++) {
      const date = addDays('2027-01-12', 7 * week);
      family.addRecord('appointment', buildAppointment({ date }));
    }
    await pullChanges(phone);
    await enableCalendarSync(phone);
    family.clock.setNow('2029-01-10T14:41:00.000Z');
    await flushPromises();
  });

  test('a run reads none of them from the device', async () => {
    const calls = await recordLibraryCalls(
      phone.services.calendar.syncCalendar,
    );
    expect(calls).toHaveLength(3);
  });

  test("an edit writes only its month's links", async () => {
    const writeCount = listLinkWrites().length;
    family.addRecord('appointment', buildAppointment({ date: '2029-01-12' }));
    await pullChanges(phone);
    expect(new Set(listLinkWrites().slice(writeCount))).toEqual(
      new Set([`${LINK_PREFIX}links/2029-01`]),
    );
  });

  test('a background launch keeps the unloaded ones and applies a recent delete', async () => {
    const eventsBefore = deviceCalendar.getEvents();
    const record = family.addRecord(
      'appointment',
      buildAppointment({ date: '2029-01-12' }),
    );
    await pullChanges(phone);
    await phone.services.lifecycle.enterBackground();
    await phone.services.lifecycle.dispose();
    family.api.deleteRecord({ ...record, entityType: 'appointment' });

    const { lifecycle } = createServices(phone.adapters).services;
    await lifecycle.runBackgroundTask();
    await lifecycle.dispose();
    expect(deviceCalendar.getEvents()).toEqual(eventsBefore);
  });
});
