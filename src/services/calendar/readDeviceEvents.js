import { hasMarker } from '../../domain/calendar/calendarMarkers';
import { addMinutes } from '../../domain/time/dates';

/**
 * Reads the device events that a run has to know: those of `targetId` within `range`, the event of
 * each link, and any event that already stands for a desired event beyond `range`.
 */
export async function readDeviceEvents({
  deviceCalendar,
  calendars,
  targetId,
  range,
  links,
  desiredEvents,
}) {
  const eventsById = new Map();
  const addEvents = events =>
    events.forEach(event => eventsById.set(event.id, event));

  async function searchByMarker(reference, calendarId) {
    const events = await deviceCalendar.listEvents({
      calendarId,
      from: addMinutes(reference.start, -1),
      to: addMinutes(reference.start, 1),
    });
    addEvents(events.filter(event => hasMarker(event, reference)));
  }

  async function readLinkedEvent(link) {
    const event =
      link.deviceEventId &&
      (eventsById.get(link.deviceEventId) ??
        (await deviceCalendar.findEvent(link.deviceEventId)));
    if (event && hasMarker(event, link)) {
      addEvents([event]);
      return;
    }
    // The id was never stored, or a full sync replaced it, and perhaps the calendar's id with it.
    const isCalendarKnown = calendars.some(({ id }) => id === link.calendarId);
    await searchByMarker(link, isCalendarKnown ? link.calendarId : null);
  }

  if (targetId) {
    addEvents(
      await deviceCalendar.listEvents({ calendarId: targetId, ...range }),
    );
  }
  for (const link of links) {
    await readLinkedEvent(link);
  }
  for (const desiredEvent of desiredEvents) {
    const needsSearch =
      desiredEvent.start >= range.to &&
      ![...eventsById.values()].some(
        event =>
          event.calendarId === targetId && hasMarker(event, desiredEvent),
      );
    if (needsSearch) {
      await searchByMarker(desiredEvent, targetId);
    }
  }
  return [...eventsById.values()];
}
