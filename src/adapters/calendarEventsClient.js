import { Mutex } from 'async-mutex';

const GRANT_RETRY_DELAY_MS = 500;

/**
 * @typedef {object} DeviceEvent
 * @property {string} id Local to this device; a full calendar sync on iOS replaces it.
 * @property {string | null} calendarId
 * @property {string} title
 * @property {string | null} start
 * @property {string | null} end
 * @property {string} location
 * @property {string} notes
 * @property {string} url iOS only. The app never writes it.
 * @property {boolean} isAllDay
 */

// Android returns an empty end for a recurring event.
function normalizeInstant(text) {
  return text ? new Date(text).toISOString() : null;
}

function toCalendar(calendar) {
  return {
    id: calendar.id,
    title: calendar.title ?? '',
    accountName: calendar.source ?? '',
    color: calendar.color,
    isPrimary: Boolean(calendar.isPrimary),
    isWritable: Boolean(calendar.allowsModifications),
  };
}

/** @returns {DeviceEvent} */
function toDeviceEvent(event) {
  return {
    id: event.id,
    calendarId: event.calendar?.id ?? null,
    title: event.title ?? '',
    start: normalizeInstant(event.startDate),
    end: normalizeInstant(event.endDate),
    location: event.location ?? '',
    notes: event.notes ?? event.description ?? '',
    url: event.url ?? '',
    isAllDay: Boolean(event.allDay),
  };
}

// An omitted field keeps its value, as the user's alarms do. A null value throws on Android.
function toEventDetails({ start, end, location, notes, timeZone }) {
  return {
    ...(start && {
      startDate: start,
      endDate: end,
      allDay: false,
      timeZone,
      endTimeZone: timeZone,
    }),
    location,
    notes, // Read by iOS.
    description: notes, // Read by Android.
  };
}

/**
 * Implements the `deviceCalendar` adapter on the API of react-native-calendar-events. The library
 * is a parameter so that the same code runs on its fake.
 */
export function createCalendarEventsClient(library) {
  // Android starts one thread per call, with no ordering.
  const mutex = new Mutex();
  // On iOS 17 and later, the status can still read "undetermined" just after a grant.
  let isGrantUnconfirmed = false;

  function callLibrary(operation) {
    return mutex.runExclusive(async () => {
      if (!isGrantUnconfirmed) {
        return operation();
      }
      try {
        return await operation();
      } catch {
        await new Promise(resolve => setTimeout(resolve, GRANT_RETRY_DELAY_MS));
        return await operation();
      } finally {
        isGrantUnconfirmed = false;
      }
    });
  }

  async function hasPermission() {
    const status = await library.checkPermissions();
    return (
      status === 'authorized' ||
      (status === 'undetermined' && isGrantUnconfirmed)
    );
  }

  /** Prompts if the system allows it. An interrupted or failed request counts as denied. */
  async function requestPermission() {
    const status = await library.requestPermissions().catch(() => 'denied');
    isGrantUnconfirmed = status === 'authorized';
    return status === 'authorized';
  }

  async function listCalendars() {
    const calendars = await callLibrary(() => library.findCalendars());
    return calendars.map(toCalendar);
  }

  /**
   * Lists the events between two instants, at most four years apart, in one calendar or in all.
   * Absence from the result does not prove deletion; `findEvent` does.
   */
  async function listEvents({ calendarId, from, to }) {
    const events = await callLibrary(() =>
      library.fetchAllEvents(from, to, calendarId ? [calendarId] : []),
    );
    // iOS searches every calendar when it does not know `calendarId`.
    return events
      .map(toDeviceEvent)
      .filter(event => !calendarId || event.calendarId === calendarId);
  }

  async function findEvent(id) {
    const event = await callLibrary(() => library.findEventById(id));
    return event ? toDeviceEvent(event) : null;
  }

  /** Resolves with the id of the new event. */
  async function createEvent(calendarId, event) {
    // The library writes to the default calendar when it does not know `calendarId`.
    const calendars = await listCalendars();
    if (!calendars.some(calendar => calendar.id === calendarId)) {
      throw new Error(`Unknown calendarId: ${calendarId}`);
    }
    return callLibrary(() =>
      library.saveEvent(event.title, {
        ...toEventDetails(event),
        calendarId,
        alarms: [],
      }),
    );
  }

  /** Without `event.start`, the event keeps its times. */
  async function updateEvent(id, event) {
    // Android reports success for a deleted event, and does not recreate it.
    if (!(await findEvent(id))) {
      throw new Error(`Unknown event id: ${id}`);
    }
    await callLibrary(() =>
      library.saveEvent(event.title, { ...toEventDetails(event), id }),
    );
  }

  /** Rejects also for an unknown `id`: the event may still exist under a new one. */
  async function removeEvent(id) {
    if (!(await callLibrary(() => library.removeEvent(id)))) {
      throw new Error(`Could not remove event id: ${id}`);
    }
  }

  return {
    hasPermission,
    requestPermission,
    listCalendars,
    listEvents,
    findEvent,
    createEvent,
    updateEvent,
    removeEvent,
  };
}
