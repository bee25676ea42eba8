import { NativeModules, Platform } from 'react-native';
import { createDeferred, flushPromises } from '../../../dev/testing/promises';

// Only the native module is mocked, so the library's own per-platform JavaScript runs.
const isAndroid = Platform.OS === 'android';
const findAll = jest.fn();
const findById = jest.fn();
const native = {
  checkPermissions: jest.fn(),
  requestPermissions: jest.fn(),
  findCalendars: jest.fn(),
  saveEvent: jest.fn(),
  removeEvent: jest.fn(),
  ...(isAndroid
    ? { findAllEvents: findAll, findById }
    : { fetchAllEvents: findAll, findEventById: findById }),
};
NativeModules.RNCalendarEvents = native;
const { createDeviceCalendar } = require('../deviceCalendar');

const START = '2027-01-12T15:00:00.000Z';
const END = '2027-01-12T16:00:00.000Z';
const NATIVE_CALENDAR = {
  id: '2',
  title: 'Family',
  source: 'dana@example.com',
  color: '#E8912D',
  allowsModifications: true,
  ...(isAndroid ? { type: 'com.google' } : { isPrimary: false }),
};
const NATIVE_EVENT = {
  id: '41',
  calendar: NATIVE_CALENDAR,
  title: 'Sam: Clinic',
  startDate: START,
  endDate: END,
  allDay: false,
  ...(isAndroid
    ? { description: 'A note', location: null }
    : { notes: 'A note', location: '' }),
};
const EVENT = {
  title: 'Sam: Clinic',
  start: START,
  end: END,
  location: '',
  notes: 'A note',
  timeZone: 'America/New_York',
};
const EXPECTED_DETAILS = {
  startDate: START,
  endDate: END,
  allDay: false,
  location: '',
  notes: 'A note',
  description: 'A note',
  timeZone: 'America/New_York',
  endTimeZone: 'America/New_York',
};
const EXPECTED_SAVE_OPTIONS = isAndroid ? { sync: false } : {};

let deviceCalendar;

beforeEach(() => {
  jest.resetAllMocks();
  native.findCalendars.mockResolvedValue([NATIVE_CALENDAR]);
  deviceCalendar = createDeviceCalendar();
});

describe('permission', () => {
  test.each([
    ['authorized', true],
    ['undetermined', false],
    ['denied', false],
    ['restricted', false],
  ])('hasPermission maps "%s" to %s', async (status, expected) => {
    native.checkPermissions.mockResolvedValue(status);
    expect(await deviceCalendar.hasPermission()).toBe(expected);
  });

  test('requestPermission asks for read and write access', async () => {
    native.requestPermissions.mockResolvedValue('authorized');
    expect(await deviceCalendar.requestPermission()).toBe(true);
    expect(native.requestPermissions.mock.calls).toEqual([
      isAndroid ? [false] : [],
    ]);
  });

  test('a rejected request counts as denied', async () => {
    native.requestPermissions.mockRejectedValue(new Error('cancelled'));
    expect(await deviceCalendar.requestPermission()).toBe(false);
  });

  test('a grant overrides a status that still reads undetermined', async () => {
    native.requestPermissions.mockResolvedValue('authorized');
    native.checkPermissions.mockResolvedValue('undetermined');
    await deviceCalendar.requestPermission();
    expect(await deviceCalendar.hasPermission()).toBe(true);
  });

  test('the first data call after a grant is retried', async () => {
    native.requestPermissions.mockResolvedValue('authorized');
    native.findCalendars.mockRejectedValueOnce(new Error('unauthorized'));
    await deviceCalendar.requestPermission();
    expect(await deviceCalendar.listCalendars()).toHaveLength(1);
  });
});

describe('reading', () => {
  test('listCalendars normalizes the platform fields', async () => {
    expect(await deviceCalendar.listCalendars()).toEqual([
      {
        id: '2',
        title: 'Family',
        accountName: 'dana@example.com',
        color: '#E8912D',
        isPrimary: false,
        isWritable: true,
      },
    ]);
  });

  test('findEvent normalizes the platform fields', async () => {
    findById.mockResolvedValue(NATIVE_EVENT);
    expect(await deviceCalendar.findEvent('41')).toEqual({
      id: '41',
      calendarId: '2',
      title: 'Sam: Clinic',
      start: START,
      end: END,
      location: '',
      notes: 'A note',
      url: '',
      isAllDay: false,
    });
  });

  test('findEvent accepts the empty end of a recurring event', async () => {
    findById.mockResolvedValue({ ...NATIVE_EVENT, endDate: '' });
    expect(await deviceCalendar.findEvent('41')).toMatchObject({ end: null });
  });

  test('listEvents passes an empty id list for all calendars', async () => {
    findAll.mockResolvedValue([]);
    await deviceCalendar.listEvents({ calendarId: null, from: START, to: END });
    expect(findAll).toHaveBeenCalledWith(START, END, []);
  });

  test('listEvents drops the events of other calendars', async () => {
    findAll.mockResolvedValue([
      NATIVE_EVENT,
      { ...NATIVE_EVENT, id: '42', calendar: { id: '1' } },
    ]);
    const events = await deviceCalendar.listEvents({
      calendarId: '2',
      from: START,
      to: END,
    });
    expect(events.map(event => event.id)).toEqual(['41']);
  });

  test('a call does not start while the previous one is pending', async () => {
    findById.mockReturnValueOnce(createDeferred().promise);
    deviceCalendar.findEvent('1');
    deviceCalendar.findEvent('2');
    await flushPromises();
    expect(findById.mock.calls).toEqual([['1']]);
  });
});

describe('writing', () => {
  test('createEvent sends both note keys, both zones, no alarm and no id', async () => {
    native.saveEvent.mockResolvedValue('41');
    expect(await deviceCalendar.createEvent('2', EVENT)).toBe('41');
    expect(native.saveEvent.mock.calls).toStrictEqual([
      [
        'Sam: Clinic',
        { ...EXPECTED_DETAILS, calendarId: '2', alarms: [] },
        EXPECTED_SAVE_OPTIONS,
      ],
    ]);
  });

  test('createEvent rejects an unknown calendarId without saving', async () => {
    await expect(deviceCalendar.createEvent('9', EVENT)).rejects.toThrow(
      'Unknown calendarId: 9',
    );
    expect(native.saveEvent).not.toHaveBeenCalled();
  });

  test('updateEvent sends the id and every field but the alarms', async () => {
    findById.mockResolvedValue(NATIVE_EVENT);
    await deviceCalendar.updateEvent('41', EVENT);
    expect(native.saveEvent.mock.calls).toStrictEqual([
      ['Sam: Clinic', { ...EXPECTED_DETAILS, id: '41' }, EXPECTED_SAVE_OPTIONS],
    ]);
  });

  test('updateEvent rejects for a deleted event without saving', async () => {
    findById.mockResolvedValue(null);
    await expect(deviceCalendar.updateEvent('41', EVENT)).rejects.toThrow(
      'Unknown event id: 41',
    );
    expect(native.saveEvent).not.toHaveBeenCalled();
  });

  test('removeEvent removes one event, not as a sync adapter', async () => {
    native.removeEvent.mockResolvedValue(true);
    await deviceCalendar.removeEvent('41');
    expect(native.removeEvent).toHaveBeenCalledWith(
      '41',
      isAndroid ? { sync: false } : { futureEvents: false },
    );
  });

  test('removeEvent rejects if the library resolves false', async () => {
    native.removeEvent.mockResolvedValue(false);
    await expect(deviceCalendar.removeEvent('41')).rejects.toThrow(
      'Could not remove event id: 41',
    );
  });
});
