import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { buildLink, isLinkCurrent } from './calendarLinks';
import { formatMarker, parseMarker } from './calendarMarkers';

/** Links each device event whose marker names `userId` or matches one of `links`. */
function linkOwnedEvents({ deviceEvents, links, userId }) {
  const linkedMarkers = new Set(links.map(formatMarker));
  return deviceEvents.flatMap(event => {
    const reference = parseMarker(event.notes);
    const isOwned =
      reference &&
      (reference.userId === userId ||
        linkedMarkers.has(formatMarker(reference)));
    const { id: deviceEventId, calendarId } = event;
    return isOwned
      ? [buildLink({ reference, event, calendarId, deviceEventId })]
      : [];
  });
}

/**
 * Compares the desired events with the links and the events read from the device.
 *
 * The marker in an event's notes decides whether it is the app's, never the id in a link: an event
 * without one is left alone, and one whose link was lost is adopted. A link whose event is not
 * among `deviceEvents` is dropped. Every returned link describes the device before the changes.
 *
 * @returns {{
 *   creates: {event: object, link: object}[],
 *   updates: {event: object, link: object}[],
 *   removals: {link: object}[],
 *   unchangedLinks: object[],
 * }}
 */
export function planCalendarChanges({
  desiredEvents,
  links,
  deviceEvents,
  calendarId,
  userId,
}) {
  const linkedIds = new Set(links.map(link => link.deviceEventId));
  // Of duplicates, the one that was already linked comes first and stays.
  const foundLinks = sortBy(
    linkOwnedEvents({ deviceEvents, links, userId }),
    link => !linkedIds.has(link.deviceEventId),
  );
  const targetLinksByMarker = groupBy(
    foundLinks.filter(link => link.calendarId === calendarId),
    formatMarker,
  );

  const creates = [];
  const updates = [];
  const unchangedLinks = [];
  for (const event of sortBy(desiredEvents, 'start')) {
    const [link] = targetLinksByMarker[formatMarker(event)] ?? [];
    if (!link) {
      creates.push({
        event,
        link: buildLink({
          reference: event,
          event,
          calendarId,
          deviceEventId: null,
        }),
      });
    } else if (isLinkCurrent(link, event, calendarId)) {
      unchangedLinks.push(link);
    } else {
      updates.push({ event, link });
    }
  }

  const keptLinks = new Set([
    ...unchangedLinks,
    ...updates.map(({ link }) => link),
  ]);
  const removals = foundLinks
    .filter(link => !keptLinks.has(link))
    .map(link => ({ link }));
  return { creates, updates, removals, unchangedLinks };
}
