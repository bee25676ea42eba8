import cloneDeep from 'lodash/cloneDeep';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { createCalendarEventsClient } from '../../src/adapters/calendarEventsClient';
import { createFakeCalendarEventsLibrary } from './calendarEventsLibrary';

const EVENT_FIELDS = [
  'id',
  'calendarId',
  'title',
  'start',
  'end',
  'location',
  'notes',
];

function createDefaultState(platform) {
  const accountName = platform === 'android' ? 'Google' : 'iCloud';
  return {
    permission: 'undetermined',
    permissionAnswer: 'granted',
    denialCount: 0,
    calendars: [
      { id: '1', title: 'Personal', color: '#1B76D2', isPrimary: true },
      { id: '2', title: 'Family', color: '#E8912D' },
      { id: '3', title: 'Holidays', color: '#7A57C9', isWritable: false },
    ].map(calendar => ({ accountName, isWritable: true, ...calendar })),
    events: [],
    nextId: 100,
  };
}

/**
 * Runs the real `deviceCalendar` adapter on a fake of its library, and adds what a user can do in
 * the calendar app and in the device settings. `initialState` may be partial.
 */
export function createFakeDeviceCalendar({
  platform = 'ios',
  onChange = () => {},
  initialState,
} = {}) {
  const state = { ...createDefaultState(platform), ...cloneDeep(initialState) };
  const library = createFakeCalendarEventsLibrary({
    platform,
    state,
    onChange,
  });

  function updateState(changes) {
    Object.assign(state, changes);
    onChange();
  }

  return {
    ...createCalendarEventsClient(library),

    /** The fake library, for tests that count its calls or make one fail. */
    library,

    getState: () => cloneDeep(state),

    getEvents: () =>
      sortBy(state.events, 'start').map(event => pick(event, EVENT_FIELDS)),

    /** Answers the next prompt. After the first prompt, it acts as the device settings do. */
    setPermissionAnswer(answer) {
      updateState({
        permissionAnswer: answer,
        permission:
          state.permission === 'undetermined' ? 'undetermined' : answer,
      });
    },

    /** Replaces the calendars. The events of a calendar that is left out are deleted. */
    setCalendars(calendars) {
      updateState({
        calendars,
        events: state.events.filter(event =>
          calendars.some(calendar => calendar.id === event.calendarId),
        ),
      });
    },

    addEventAsUser(fields) {
      const id = String(state.nextId++);
      const event = { id, location: '', notes: '', ...fields };
      updateState({ events: [...state.events, event] });
      return event.id;
    },

    editEventAsUser(id, fields) {
      updateState({
        events: state.events.map(event =>
          event.id === id ? { ...event, ...fields } : event,
        ),
      });
    },

    deleteEventAsUser(id) {
      updateState({ events: state.events.filter(event => event.id !== id) });
    },

    /** Moves an event to another calendar. Android's calendar apps delete and insert it. */
    moveEventAsUser(id, calendarId) {
      const nextId = platform === 'android' ? String(state.nextId++) : id;
      updateState({
        events: state.events.map(event =>
          event.id === id ? { ...event, id: nextId, calendarId } : event,
        ),
      });
    },

    /** Replaces all events, as a sync with the calendar's server does. */
    setEvents: events => updateState({ events }),

    /** Gives every event a new id, as a full calendar sync does on iOS. */
    replaceEventIds() {
      updateState({
        events: state.events.map(event => ({
          ...event,
          id: String(state.nextId++),
        })),
      });
    },
  };
}
