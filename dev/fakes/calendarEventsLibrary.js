import pick from 'lodash/pick';

const ANDROID_DATE_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const ANDROID_DENIALS_BEFORE_BLOCK = 2;

/**
 * Reproduces the JavaScript API of react-native-calendar-events on one platform, including its
 * silent failures. It reads and changes `state`, and calls `onChange` after each change.
 */
export function createFakeCalendarEventsLibrary({ platform, state, onChange }) {
  const isAndroid = platform === 'android';
  const notesKey = isAndroid ? 'description' : 'notes';

  const findCalendar = id =>
    state.calendars.find(calendar => calendar.id === id);
  const findEvent = id => state.events.find(event => event.id === id);
  const canPrompt = () =>
    state.permission === 'undetermined' ||
    (isAndroid && state.denialCount < ANDROID_DENIALS_BEFORE_BLOCK);

  function assertPermission() {
    if (state.permission !== 'granted') {
      throw new Error('unauthorized to access calendar');
    }
  }

  function assertAndroidDetails(details) {
    if (Object.values(details).includes(null)) {
      throw new Error('NullPointerException');
    }
    for (const date of [details.startDate, details.endDate]) {
      if (typeof date === 'string' && !ANDROID_DATE_PATTERN.test(date)) {
        throw new Error(`Unparseable date: "${date}"`);
      }
    }
  }

  function serializeCalendar(calendar) {
    return {
      ...pick(calendar, ['id', 'title', 'color']),
      source: calendar.accountName,
      allowsModifications: calendar.isWritable,
      ...(isAndroid && { type: 'com.google' }),
      ...((!isAndroid || calendar.isPrimary) && {
        isPrimary: Boolean(calendar.isPrimary),
      }),
    };
  }

  function serializeEvent(event) {
    const emptyText = isAndroid ? null : '';
    return {
      id: event.id,
      calendar: serializeCalendar(findCalendar(event.calendarId)),
      title: event.title,
      startDate: event.start,
      endDate: event.end,
      allDay: Boolean(event.isAllDay),
      location: event.location || emptyText,
      [notesKey]: event.notes || emptyText,
      alarms: event.alarms ?? [],
      ...(!isAndroid && { url: event.url ?? '' }),
    };
  }

  function applyDetails(event, title, details) {
    const toInstant = date => date && new Date(date).toISOString();
    return Object.assign(event, {
      title,
      start: toInstant(details.startDate) ?? event.start,
      end: toInstant(details.endDate) ?? event.end,
      isAllDay: details.allDay ?? event.isAllDay,
      location: details.location ?? event.location ?? '',
      notes: details[notesKey] ?? event.notes ?? '',
      alarms: details.alarms ?? event.alarms,
    });
  }

  function updateEvent(title, details) {
    const event = findEvent(details.id);
    if (!event && isAndroid) {
      return details.id;
    }
    if (!event || !findCalendar(event.calendarId).isWritable) {
      throw new Error('The event could not be saved.');
    }
    return applyDetails(event, title, details).id;
  }

  function createEvent(title, details) {
    const calendar = findCalendar(details.calendarId) ?? state.calendars[0];
    if (!calendar?.isWritable) {
      throw new Error('The calendar is read only.');
    }
    const event = { id: String(state.nextId++), calendarId: calendar.id };
    state.events.push(applyDetails(event, title, details));
    return event.id;
  }

  return {
    async checkPermissions() {
      if (state.permission === 'denied') {
        return isAndroid && !canPrompt() ? 'restricted' : 'denied';
      }
      return state.permission === 'granted' ? 'authorized' : 'undetermined';
    },

    async requestPermissions() {
      if (state.permission !== 'granted' && canPrompt()) {
        state.permission = state.permissionAnswer;
        state.denialCount += state.permission === 'denied' ? 1 : 0;
        onChange();
      }
      return state.permission === 'granted' ? 'authorized' : 'denied';
    },

    async findCalendars() {
      assertPermission();
      return state.calendars.map(serializeCalendar);
    },

    async fetchAllEvents(from, to, calendarIds = []) {
      assertPermission();
      const filterIds = isAndroid
        ? calendarIds
        : calendarIds.filter(findCalendar);
      return state.events
        .filter(event => event.start < to && event.end >= from)
        .filter(
          event => !filterIds.length || filterIds.includes(event.calendarId),
        )
        .filter(event => !isAndroid || !findCalendar(event.calendarId).isHidden)
        .map(serializeEvent);
    },

    async findEventById(id) {
      assertPermission();
      const event = findEvent(id);
      return event ? serializeEvent(event) : null;
    },

    async saveEvent(title, details) {
      assertPermission();
      if (isAndroid) {
        assertAndroidDetails(details);
      }
      const id = details.id
        ? updateEvent(title, details)
        : createEvent(title, details);
      onChange();
      return id;
    },

    async removeEvent(id) {
      assertPermission();
      const event = findEvent(id);
      if (event && findCalendar(event.calendarId).isWritable) {
        state.events = state.events.filter(other => other !== event);
        onChange();
        return true;
      }
      if (isAndroid) {
        return false;
      }
      throw new Error('The event could not be removed.');
    },
  };
}
