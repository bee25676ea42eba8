import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { findLink, getFingerprint } from './calendarLinks';
import { digestEvent } from './calendarMarkers';
import { digestText } from './hashes';
import {
  buildContent,
  buildMergedContent,
  buildUnmanagedContent,
  hasUserText,
  toManagedEvent,
} from './managedEvents';

/**
 * @typedef {object} CalendarChange
 * @property {'create' | 'update' | 'remove' | 'none'} operation
 * @property {object} link Locates the event before the change.
 * @property {?object} nextLink Replaces `link` after the change.
 * @property {object} [content] The fields to write.
 * @property {{desiredEvent: object, calendarId: string, title: string}} [saved] Set if the change
 *   leaves the item with an event: in which calendar, and with which of its `titles`.
 */

/**
 * @typedef {object} CalendarWriter This phone, in one run.
 * @property {?string} userId
 * @property {string} writerId
 * @property {?string} calendarId The target.
 * @property {boolean} isFullSearch True if it adopts the events of the user's earlier installation.
 * @property {boolean} isRecentlySynced
 * @property {string} now
 */

function buildLink(event, writer, previousLink) {
  return {
    userId: previousLink?.userId ?? writer.userId,
    patientId: event.patientId,
    entityId: event.entityId,
    calendarId: previousLink?.calendarId ?? writer.calendarId,
    deviceEventId: event.id,
    originId: event.stamp.originId,
    start: event.start,
    fingerprint: previousLink?.fingerprint ?? null,
  };
}

const keepLink = link => ({ operation: 'none', link, nextLink: link });

function isNewer(version, otherVersion) {
  return version.revision === otherVersion.revision
    ? version.updatedAt > otherVersion.updatedAt
    : version.revision > otherVersion.revision;
}

/**
 * Returns the titles with which `event` counts as up to date. Another phone's choice to show
 * medication names is accepted, except that a user's choice to hide them covers all their phones.
 */
function listAcceptedTitles(event, { title, titles }, writer) {
  const [titleWithoutNames] = titles;
  const isOwnChoice =
    event.stamp.writerId === writer.writerId ||
    (event.userId === writer.userId && title === titleWithoutNames);
  return isOwnChoice ? [title] : titles;
}

function needsUpdate(event, desiredEvent, writer) {
  const { writerId, version, digests } = event.stamp;
  const isOwn = event.userId === writer.userId;
  const desiredDigests = digestEvent(desiredEvent);
  const titles = listAcceptedTitles(event, desiredEvent, writer);
  const hasSameDetails =
    digests.time === desiredDigests.time &&
    digests.location === desiredDigests.location;

  if (hasSameDetails && titles.map(digestText).includes(digests.title)) {
    const isDamaged =
      digestEvent(event).time !== digests.time ||
      !event.title ||
      (desiredEvent.location !== '' && !event.location);
    return isDamaged || (isOwn && writerId === null);
  }
  const showsOwnNames =
    isOwn && desiredEvent.titles.map(digestText).includes(digests.title);
  // Another phone's event changes only for newer data, so two phones cannot alternate.
  return (
    writerId === writer.writerId ||
    isNewer(desiredEvent.version, version) ||
    (hasSameDetails && showsOwnNames)
  );
}

function planUpdate(event, { desiredEvent, currentLinks }, writer) {
  const link = buildLink(event, writer, findLink(currentLinks, event));
  const isUpdate = needsUpdate(event, desiredEvent, writer);
  const writtenTitle = desiredEvent.titles.find(
    title => digestText(title) === event.stamp.digests.title,
  );
  const title = (!isUpdate && writtenTitle) || desiredEvent.title;
  const isCurrent =
    isUpdate || digestEvent(desiredEvent).time === event.stamp.digests.time;
  return {
    operation: isUpdate ? 'update' : 'none',
    link,
    nextLink: isCurrent
      ? {
          ...link,
          start: desiredEvent.start,
          fingerprint: getFingerprint({ ...desiredEvent, title }),
        }
      : link,
    content: buildMergedContent(event, desiredEvent, writer.writerId),
    saved: { desiredEvent, calendarId: event.calendarId, title },
  };
}

function planRemoval(event, { links }, writer) {
  const link = buildLink(event, writer, findLink(links, event));
  return hasUserText(event)
    ? {
        operation: 'update',
        link,
        nextLink: null,
        content: buildUnmanagedContent(event),
      }
    : { operation: 'remove', link, nextLink: null };
}

function planCreation({ desiredEvent, links, currentLinks }, writer) {
  const { userId, writerId, calendarId } = writer;
  const wasSaved = link => link.deviceEventId !== null;
  const isRestoration = currentLinks.length > 0 && currentLinks.every(wasSaved);
  // A past event is created only to move it to a new target.
  if (desiredEvent.end <= writer.now && (isRestoration || links.length === 0)) {
    return [];
  }
  // Another phone may have removed the event because of a change that this one has not pulled.
  if (isRestoration && !writer.isRecentlySynced) {
    return currentLinks.map(keepLink);
  }
  const originId = digestText(`${writerId} ${calendarId}`);
  const { patientId, entityId, start, title } = desiredEvent;
  const link = {
    userId,
    patientId,
    entityId,
    calendarId,
    deviceEventId: null,
    originId,
    start,
    fingerprint: getFingerprint(desiredEvent),
  };
  return [
    {
      operation: 'create',
      link,
      nextLink: link,
      content: buildContent(desiredEvent, { writerId, originId }),
      saved: { desiredEvent, calendarId, title },
    },
  ];
}

/** Plans for an `event` that has no `desiredEvent` or is in a calendar that this phone does not maintain. */
function planObsoleteEvent(event, item, writer) {
  const link = findLink(item.links, event);
  const isWriter = event.stamp.writerId === writer.writerId;
  const isAdopted =
    event.calendarId === writer.calendarId &&
    event.userId === writer.userId &&
    (isWriter || writer.isFullSearch);
  // Without a link, this phone cannot tell a deleted item from one that it has not pulled yet.
  if (!link && !isAdopted) {
    return [];
  }
  const postponement = [keepLink(buildLink(event, writer, link))];
  if (item.isUndecided) {
    return postponement;
  }
  const hasLeftCalendar =
    item.revision === null || (link && !item.currentLinks.includes(link));
  if (hasLeftCalendar) {
    const isOwn = event.userId === (link ?? writer).userId;
    return isOwn ? [planRemoval(event, item, writer)] : [];
  }
  return isWriter || item.revision >= event.stamp.version.revision
    ? [planRemoval(event, item, writer)]
    : postponement;
}

/** Orders duplicates so that the first is the one to keep, by criteria that all phones share. */
function sortDuplicates(events, { links }, writer) {
  return sortBy(events, [
    event => event.isAltered,
    event => !hasUserText(event),
    // A phone that still runs the first release would create its event again.
    event => event.stamp.writerId !== null || event.userId === writer.userId,
    event => event.stamp.originId,
    event => !links.some(link => link.deviceEventId === event.id),
  ]);
}

/**
 * Plans the changes that leave one appointment or dose time with one event in each calendar that
 * holds it, or with none if it has no `desiredEvent`. A link that no change returns is dropped.
 *
 * @param {object} item
 * @param {object} [item.desiredEvent]
 * @param {object[]} item.links
 * @param {object[]} item.deviceEvents Those with a marker of the item.
 * @param {?number} item.revision How far this phone has pulled the patient; null if it is not synced.
 * @param {boolean} item.isUndecided True while the record that decides may still be loading.
 * @param {CalendarWriter} writer
 * @returns {CalendarChange[]}
 */
export function planItemChanges({ deviceEvents, ...fields }, writer) {
  const { desiredEvent, links } = fields;
  const currentLinks = links.filter(
    link =>
      link.userId === writer.userId && link.calendarId === writer.calendarId,
  );
  const item = { ...fields, currentLinks };
  // An altered event that is not the linked one is the user's own copy, and is never changed.
  const events = deviceEvents
    .map(deviceEvent => toManagedEvent(deviceEvent, item))
    .filter(
      event =>
        !event.isAltered || links.some(link => link.deviceEventId === event.id),
    );
  const [maintainedEvents, obsoleteEvents] = partition(
    events,
    event =>
      desiredEvent &&
      (event.calendarId === writer.calendarId || findLink(currentLinks, event)),
  );
  const eventsByCalendar = groupBy(
    sortDuplicates(maintainedEvents, item, writer),
    'calendarId',
  );

  return [
    ...obsoleteEvents.flatMap(event => planObsoleteEvent(event, item, writer)),
    ...Object.values(eventsByCalendar).flatMap(([event, ...duplicates]) => [
      planUpdate(event, item, writer),
      ...duplicates.map(duplicate => planRemoval(duplicate, item, writer)),
    ]),
    ...(desiredEvent && maintainedEvents.length === 0
      ? planCreation(item, writer)
      : []),
  ];
}
