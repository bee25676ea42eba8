import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import { planCalendarChanges } from '../../domain/calendar/calendarChanges';
import { isLinkCurrent } from '../../domain/calendar/calendarLinks';
import {
  formatMarker,
  parseMarker,
} from '../../domain/calendar/calendarMarkers';
import { applyCalendarChanges } from './applyCalendarChanges';
import { readDeviceEvents } from './readDeviceEvents';

/** Splits `links` into those that this run leaves as they are and those that it checks. */
function partitionLinks({ links, desired, targetId, now }) {
  function isSettled(link) {
    const event = desired.findEvent(link);
    if (!event) {
      return desired.isUndecided(link);
    }
    // Without a target an event cannot be rewritten, and an unchanged past one need not be read.
    return (
      !targetId || (event.end <= now && isLinkCurrent(link, event, targetId))
    );
  }
  const linkGroups = Object.values(groupBy(links, formatMarker));
  const [settled, active] = partition(linkGroups, group =>
    group.every(isSettled),
  );
  return { settledLinks: settled.flat(), activeLinks: active.flat() };
}

/**
 * Reconciles the device's calendars with `desired`, a result of `selectDesiredCalendar`. With a
 * null `targetId` it only removes events.
 *
 * @returns {Promise<{links: object[], failureCount: number}>} The links that it checked.
 */
export async function reconcileCalendar({
  deviceCalendar,
  linkStorage,
  calendars,
  desired,
  targetId,
  range,
  now,
  onProgress,
}) {
  const { settledLinks, activeLinks } = partitionLinks({
    links: await linkStorage.loadLinks(),
    desired,
    targetId,
    now,
  });
  const settledMarkers = new Set(settledLinks.map(formatMarker));
  const upcomingEvents = targetId ? desired.upcomingEvents : [];

  const eventsRead = await readDeviceEvents({
    deviceCalendar,
    calendars,
    targetId,
    range,
    links: activeLinks,
    desiredEvents: upcomingEvents,
  });
  const deviceEvents = eventsRead.filter(event => {
    const reference = parseMarker(event.notes);
    return reference && !settledMarkers.has(formatMarker(reference));
  });

  const knownEvents = [
    ...activeLinks,
    ...deviceEvents.map(event => parseMarker(event.notes)),
  ].flatMap(reference => desired.findEvent(reference) ?? []);
  const { removals, ...changes } = planCalendarChanges({
    desiredEvents: uniq([...upcomingEvents, ...knownEvents]),
    links: activeLinks,
    deviceEvents,
    calendarId: targetId,
    userId: desired.userId,
  });
  // An event that was just adopted can belong to a record that has not loaded yet.
  const [postponedRemovals, decidedRemovals] = partition(removals, ({ link }) =>
    desired.isUndecided(link),
  );
  const untouchedLinks = [
    ...settledLinks,
    ...postponedRemovals.map(({ link }) => link),
  ];

  return applyCalendarChanges({
    changes: { ...changes, removals: decidedRemovals },
    deviceCalendar,
    saveLinks: links => linkStorage.saveLinks([...untouchedLinks, ...links]),
    onProgress,
  });
}
