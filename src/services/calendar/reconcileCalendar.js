import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import { planItemChanges } from '../../domain/calendar/calendarChanges';
import { isLinkCurrent } from '../../domain/calendar/calendarLinks';
import { getItemKey, parseMarker } from '../../domain/calendar/calendarMarkers';
import { applyCalendarChanges } from './applyCalendarChanges';
import { readDeviceEvents } from './readDeviceEvents';

/** Splits `links` into those that this run does not change and those that it checks. */
function partitionLinks({ links, desired, targetId, range }) {
  function isSettled(link) {
    if (link.userId !== desired.userId) {
      return false;
    }
    const event = desired.findEvent(link);
    if (!event) {
      return desired.isUndecided(link);
    }
    // Without a target an event cannot be rewritten, and an unchanged old one need not be read.
    return (
      !targetId ||
      (event.end <= range.from && isLinkCurrent(link, event, targetId))
    );
  }
  const linkGroups = Object.values(groupBy(links, getItemKey));
  const [settled, active] = partition(linkGroups, group =>
    group.every(isSettled),
  );
  return { settledLinks: settled.flat(), activeLinks: active.flat() };
}

/**
 * Reconciles the device's calendars with `desired`, a result of `selectDesiredCalendar`. With a
 * null `targetId` it only removes events.
 *
 * @returns {Promise<{savedEvents: object[], failureCount: number}>}
 */
export async function reconcileCalendar({
  deviceCalendar,
  linkStorage,
  desired,
  writer,
  targetId,
  range,
  onProgress,
}) {
  const { settledLinks, activeLinks } = partitionLinks({
    links: await linkStorage.loadLinks(),
    desired,
    targetId,
    range,
  });
  const upcomingEvents = targetId ? desired.upcomingEvents : [];
  const deviceEvents = await readDeviceEvents({
    deviceCalendar,
    targetId,
    range,
    links: activeLinks,
    desiredEvents: upcomingEvents,
  });
  const markedEvents = deviceEvents.flatMap(event => {
    const marker = parseMarker(event.notes);
    return marker ? [{ ...event, ...marker }] : [];
  });

  const settledKeys = new Set(settledLinks.map(getItemKey));
  const linksByKey = groupBy(activeLinks, getItemKey);
  const eventsByKey = groupBy(markedEvents, getItemKey);
  const changes = uniqBy(
    [...upcomingEvents, ...activeLinks, ...markedEvents],
    getItemKey,
  )
    .filter(reference => !settledKeys.has(getItemKey(reference)))
    .flatMap(reference =>
      planItemChanges(
        {
          desiredEvent: targetId ? desired.findEvent(reference) : undefined,
          links: linksByKey[getItemKey(reference)] ?? [],
          deviceEvents: eventsByKey[getItemKey(reference)] ?? [],
          revision: desired.getRevision(reference.patientId),
          isUndecided: desired.isUndecided(reference),
        },
        writer,
      ),
    );

  return applyCalendarChanges({
    changes,
    deviceCalendar,
    saveLinks: links => linkStorage.saveLinks([...settledLinks, ...links]),
    onProgress,
  });
}
