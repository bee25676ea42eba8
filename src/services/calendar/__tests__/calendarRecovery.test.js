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

// Two appointments, one of them beyond the 7-day window, and 14 dose times.
const EVENT_COUNT = 16;

let family;
let deviceCalendar;
let phone;

const getEvents = () => deviceCalendar.getEvents();
const getProblem = () =>
  selectCalendarState(phone.store.getState()).syncProblem;
const syncCalendar = () => phone.services.calendar.syncCalendar();
const listCalendarIds = () => getEvents().map(event => event.calendarId);

beforeEach(async () => {
  family = createTestFamily();
  family.addRecord(
    'medication',
    buildMedication('Mercaptopurine', TWICE_DAILY),
  );
  family.addRecord('appointment', buildAppointment());
  family.addRecord('appointment', buildAppointment({ date: '2027-03-01' }));
  deviceCalendar = createTestCalendar();
  phone = await createTestPhone(family, { adapters: { deviceCalendar } });
});

describe('changes on the device', () => {
  beforeEach(() => enableCalendarSync(phone));

  test('an event that the user deleted is restored by the next run', async () => {
    const { id, ...content } = getEvents().at(-1);
    deviceCalendar.deleteEventAsUser(id);
    await phone.services.lifecycle.enterForeground();
    await flushPromises();
    expect(getEvents()).toHaveLength(EVENT_COUNT);
    expect(getEvents().at(-1)).toMatchObject(content);
  });

  test('a time that the user edited is restored by the background task', async () => {
    const [event] = getEvents();
    deviceCalendar.editEventAsUser(event.id, {
      end: '2027-01-11T05:00:00.000Z',
    });
    await phone.services.lifecycle.runBackgroundTask();
    expect(getEvents()[0]).toEqual(event);
  });

  test('replaced event ids cause no duplicate', async () => {
    deviceCalendar.replaceEventIds();
    const eventsBefore = getEvents();
    await syncCalendar();
    expect(getEvents()).toEqual(eventsBefore);
  });

  test('a hidden calendar causes no duplicate', async () => {
    const { calendars } = deviceCalendar.getState();
    deviceCalendar.setCalendars(
      calendars.map(calendar => ({ ...calendar, isHidden: true })),
    );
    await syncCalendar();
    expect(getEvents()).toHaveLength(EVENT_COUNT);
  });

  test('a linked id that now belongs to a foreign event is not changed', async () => {
    const [{ id }] = getEvents();
    deviceCalendar.editEventAsUser(id, { title: 'Dentist', notes: '' });
    await phone.services.calendar.disableSync();
    await flushPromises();
    expect(getEvents()).toMatchObject([{ id, title: 'Dentist' }]);
  });

  test('a revoked permission is reported', async () => {
    deviceCalendar.setPermissionAnswer('denied');
    await syncCalendar();
    expect(getProblem()).toBe('permissionRevoked');
  });

  test('a target that disappeared is reported, and no other calendar is written', async () => {
    deviceCalendar.setCalendars(deviceCalendar.getState().calendars.slice(1));
    await syncCalendar();
    expect(getProblem()).toBe('calendarMissing');
    expect(getEvents()).toEqual([]);
  });

  test('the loss of every writable calendar is reported', async () => {
    deviceCalendar.setCalendars([]);
    await syncCalendar();
    expect(getProblem()).toBe('noWritableCalendar');
  });
});

describe('changes of the settings', () => {
  test('a new target gets each event once, and the old one none', async () => {
    await enableCalendarSync(phone, '1');
    await enableCalendarSync(phone, '2');
    expect(listCalendarIds()).toEqual(Array(EVENT_COUNT).fill('2'));
  });

  test('a past appointment moves to the new target', async () => {
    await enableCalendarSync(phone, '1');
    family.clock.setNow('2027-02-01T12:00:00.000Z');
    await enableCalendarSync(phone, '2');
    expect(getEvents()[0]).toMatchObject({
      calendarId: '2',
      start: buildAppointment().start,
    });
  });

  test('on, off and on in quick succession leaves one set of events', async () => {
    const { calendar } = phone.services;
    await calendar.requestAccess();
    await calendar.enableSync('1');
    await calendar.disableSync();
    await calendar.enableSync('1');
    await flushPromises();
    expect(getEvents()).toHaveLength(EVENT_COUNT);
  });
});

describe('interruptions', () => {
  test('termination between saving an event and its link causes no duplicate', async () => {
    // The last event is saved, and the call never resolves.
    const terminatedAdapter = {
      ...deviceCalendar,
      async createEvent(...args) {
        const id = await deviceCalendar.createEvent(...args);
        return getEvents().length < EVENT_COUNT ? id : new Promise(() => {});
      },
    };
    phone = await restartPhone(family, {
      ...phone,
      adapters: { ...phone.adapters, deviceCalendar: terminatedAdapter },
    });
    enableCalendarSync(phone);
    await flushPromises();
    const eventsAtTermination = getEvents();

    phone = await restartPhone(family, {
      ...phone,
      adapters: { ...phone.adapters, deviceCalendar },
    });
    expect(getEvents()).toHaveLength(EVENT_COUNT);
    expect(getEvents()).toEqual(eventsAtTermination);
  });

  describe('after one failed save', () => {
    beforeEach(async () => {
      jest
        .spyOn(deviceCalendar.library, 'saveEvent')
        .mockRejectedValueOnce(new Error('The event could not be saved.'));
      await phone.services.calendar.requestAccess();
      await phone.services.settings.updateSettings({
        calendarSync: true,
        calendarId: '1',
      });
      await flushPromises();
    });

    test('the other events are written', () => {
      expect(getEvents()).toHaveLength(EVENT_COUNT - 1);
    });

    test('the failure is reported', () => {
      expect(getProblem()).toBe('syncFailed');
    });

    test('the save is retried a minute later', async () => {
      family.clock.advanceMinutes(1);
      await flushPromises();
      expect(getEvents()).toHaveLength(EVENT_COUNT);
      expect(getProblem()).toBeNull();
    });
  });

  test('no event is created while its link cannot be stored', async () => {
    phone.adapters.keyValueStorage.setFailure(({ keys }) =>
      keys.some(key => key.startsWith('calendar/')),
    );
    await enableCalendarSync(phone);
    expect(getEvents()).toEqual([]);
    expect(getProblem()).toBe('syncFailed');
  });

  test('a move whose link was not stored causes no duplicate after the ids change', async () => {
    const record = family.addRecord(
      'appointment',
      buildAppointment({ date: '2027-04-01' }),
    );
    await pullChanges(phone);
    await enableCalendarSync(phone);
    const { keyValueStorage } = phone.adapters;
    const fields = buildAppointment({ date: '2027-01-02' });
    keyValueStorage.setFailure(() => getEvents()[0].start === fields.start);
    family.api.updateRecord({ ...record, fields });
    await pullChanges(phone);

    keyValueStorage.setFailure(null);
    deviceCalendar.replaceEventIds();
    await syncCalendar();
    expect(getEvents()).toHaveLength(EVENT_COUNT + 1);
  });

  test('corrupt links are rebuilt from the markers', async () => {
    await enableCalendarSync(phone);
    const eventsBefore = getEvents();
    await phone.adapters.keyValueStorage.setItem(
      'calendar/links/2027-01',
      '[{',
    );
    phone = await restartPhone(family, phone);
    expect(getProblem()).toBeNull();
    expect(getEvents()).toEqual(eventsBefore);
  });

  test('a new installation can remove the events of the previous one', async () => {
    await enableCalendarSync(phone);
    await phone.services.lifecycle.dispose();
    family.clock.setNow('2027-02-01T12:00:00.000Z');
    phone = await createTestPhone(family, { adapters: { deviceCalendar } });
    await enableCalendarSync(phone);
    await phone.services.calendar.disableSync();
    await flushPromises();
    expect(getEvents()).toEqual([]);
  });

  test('a pull from the start after a database restore removes nothing', async () => {
    await enableCalendarSync(phone);
    const eventsBefore = getEvents();
    family.api.changeDatabaseEpoch();
    const undoFailure = family.api.failRoute('GET /patients/:patientId/sync', {
      code: 'service_unavailable',
    });
    await pullChanges(phone);
    undoFailure();
    await pullChanges(phone);
    expect(getEvents()).toEqual(eventsBefore);
  });
});
