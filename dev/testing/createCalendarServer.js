import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';
import { Platform } from 'react-native';

/**
 * A calendar account that several fake device calendars sync with, each when it is told to. As in
 * CalDAV, a device's write is discarded if the user has edited that event on the server meanwhile.
 * Between two devices, the later update wins, and a delete wins over an update.
 */
export function createCalendarServer() {
  const eventsByUid = new Map();
  let nextId = 1;

  function addEvent(fields) {
    const uid = `uid-${nextId++}`;
    eventsByUid.set(uid, { ...fields, uid, userEditCount: 0 });
    return uid;
  }

  const updateEvent = (uid, fields) =>
    eventsByUid.set(uid, { ...eventsByUid.get(uid), ...fields });

  function uploadChange(baseEvent, localEvent) {
    const { uid, userEditCount } = baseEvent;
    if (!eventsByUid.has(uid) || isEqual(baseEvent, localEvent)) {
      return;
    }
    if (eventsByUid.get(uid).userEditCount !== userEditCount) {
      updateEvent(uid, { hasDiscardedWrite: true });
    } else if (localEvent) {
      updateEvent(uid, omit(localEvent, 'id', 'hasDiscardedWrite'));
    } else {
      eventsByUid.delete(uid);
    }
  }

  function getLocalId(event, localEvent) {
    const isReinserted =
      Platform.OS === 'android' && event.calendarId !== localEvent?.calendarId;
    return localEvent && !isReinserted ? localEvent.id : `id-${nextId++}`;
  }

  return {
    addEvent,
    getEvents: () => [...eventsByUid.values()],
    deleteEvent: uid => eventsByUid.delete(uid),

    editEventAsUser({ uid, userEditCount }, fields) {
      updateEvent(uid, { ...fields, userEditCount: userEditCount + 1 });
    },

    /** Returns the function that exchanges the changes with `deviceCalendar`. */
    connectDevice(deviceCalendar) {
      let baseEvents = [];
      return function syncDevice() {
        const localEvents = keyBy(
          deviceCalendar.getState().events,
          event => event.uid ?? addEvent(omit(event, 'id')),
        );
        for (const event of baseEvents) {
          const localEvent = localEvents[event.uid];
          uploadChange(event, localEvent && omit(localEvent, 'id'));
        }
        baseEvents = [...eventsByUid.values()];
        deviceCalendar.setEvents(
          baseEvents.map(event => ({
            ...event,
            id: getLocalId(event, localEvents[event.uid]),
          })),
        );
      };
    },
  };
}
