import { hasItemMarker } from '../../domain/calendar/calendarMarkers';
import { addMinutes } from '../../domain/time/dates';

/**
 * Reads the device events that a run has to know: those of `targetId` within `range`, the event of
 * each link, and the events of each desired event beyond `range`.
 */
export async function readDeviceEvents({
  deviceCalendar,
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
    addEvents(events.filter(event => hasItemMarker(event, reference)));
  }

  async function readLinkedEvent(link) {
    const event =
      link.deviceEventId &&
      (eventsById.get(link.deviceEventId) ??
        (await deviceCalendar.findEvent(link.deviceEventId)));
    if (event && hasItemMarker(event, link)) {
      addEvents([event]);
    } else {
      // The id was never stored, or a full sync or a move to another calendar replaced it.
      await searchByMarker(link, null);
    }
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
    if (desiredEvent.start >= range.to) {
      await searchByMarker(desiredEvent, targetId);
    }
  }
  return [...eventsById.values()];
}
