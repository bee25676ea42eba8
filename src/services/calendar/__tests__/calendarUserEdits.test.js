import { Platform } from 'react-native';
import {
  buildAppointment,
  createPlatformPhone,
  enableCalendarSync,
  pullChanges,
} from '../../../../dev/testing/carePlans';
import { createTestFamily } from '../../../../dev/testing/createTestPhone';
import { flushPromises } from '../../../../dev/testing/promises';

const NEW_START = buildAppointment({ date: '2027-01-11' }).start;

let family;
let phone;
let deviceCalendar;
let appointment;
let event;

const getEvents = () => deviceCalendar.getEvents();
const syncCalendar = () => phone.services.calendar.syncCalendar();
const editEvent = fields => deviceCalendar.editEventAsUser(event.id, fields);

async function updateAppointment(fields) {
  family.api.updateRecord({ ...appointment, fields });
  await pullChanges(phone);
}

async function disableSync() {
  await phone.services.calendar.disableSync();
  await flushPromises();
}

beforeEach(async () => {
  family = createTestFamily();
  appointment = family.addRecord(
    'appointment',
    buildAppointment({ location: 'Floor 4' }),
  );
  phone = await createPlatformPhone(family);
  ({ deviceCalendar } = phone.adapters);
  await enableCalendarSync(phone);
  [event] = getEvents();
});

describe.each([
  ['renamed', { title: 'Pick up Grandma' }],
  ['rescheduled', { start: NEW_START }],
])('a %s copy', (_, fields) => {
  let copy;

  beforeEach(async () => {
    copy = { ...event, ...fields, id: 'copy' };
    deviceCalendar.addEventAsUser(copy);
    await syncCalendar();
  });

  test('stays beside the event', () => {
    expect(getEvents()).toEqual(expect.arrayContaining([event, copy]));
  });

  test('outlives turning sync off', async () => {
    await disableSync();
    expect(getEvents()).toEqual([copy]);
  });
});

test('an exact copy is removed', async () => {
  deviceCalendar.addEventAsUser({ ...event, id: '1' });
  await syncCalendar();
  expect(getEvents()).toEqual([event]);
});

test('white space that the calendar server rewrote is no edit', async () => {
  editEvent({ notes: event.notes.replaceAll(/\n|(?<=,|\.) /g, '\r\n') });
  await disableSync();
  expect(getEvents()).toEqual([]);
});

describe('text added to the notes', () => {
  beforeEach(() => editEvent({ notes: `${event.notes}\nBring the blanket` }));

  test('causes no write', async () => {
    const eventsBefore = getEvents();
    await syncCalendar();
    expect(getEvents()).toEqual(eventsBefore);
  });

  test('survives a move of the appointment', async () => {
    await updateAppointment({ start: NEW_START });
    expect(getEvents()).toMatchObject([
      { start: NEW_START, notes: expect.stringMatching(/^Bring the blanket/) },
    ]);
  });

  test('is all that stays after turning sync off', async () => {
    await disableSync();
    expect(getEvents()).toEqual([
      {
        ...event,
        title: 'Your note from a removed Goldcrest event',
        location: '',
        notes: 'Bring the blanket',
      },
    ]);
  });
});

describe('a title that the user changed', () => {
  beforeEach(() => editEvent({ title: 'Clinic, Dad drives' }));

  test('survives a move of the appointment', async () => {
    await updateAppointment({ start: NEW_START });
    expect(getEvents()).toMatchObject([
      { start: NEW_START, title: 'Clinic, Dad drives' },
    ]);
  });

  test("moves to the notes when the appointment's title changes", async () => {
    await updateAppointment({ title: 'MRI' });
    expect(getEvents()).toMatchObject([
      {
        title: 'Sam: MRI',
        notes: expect.stringMatching(/^Clinic, Dad drives/),
      },
    ]);
  });
});

test("the user's alarm survives an update", async () => {
  editEvent({ alarms: [{ date: 10 }] });
  await updateAppointment({ start: NEW_START });
  expect(deviceCalendar.getState().events[0].alarms).toEqual([{ date: 10 }]);
});

if (Platform.OS === 'ios') {
  test("the user's URL outlives turning sync off", async () => {
    const url = 'https://video.example.org/visit';
    editEvent({ url });
    await disableSync();
    expect(deviceCalendar.getState().events).toMatchObject([
      { url, notes: '' },
    ]);
  });
}

describe('an event that the user moved to another calendar', () => {
  beforeEach(() => deviceCalendar.moveEventAsUser(event.id, '2'));

  test('is updated there and not created again', async () => {
    await updateAppointment({ start: NEW_START });
    expect(getEvents()).toMatchObject([{ calendarId: '2', start: NEW_START }]);
  });

  test('is removed when sync is turned off', async () => {
    await disableSync();
    expect(getEvents()).toEqual([]);
  });
});
