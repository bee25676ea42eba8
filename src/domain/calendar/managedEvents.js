import escapeRegExp from 'lodash/escapeRegExp';
import { formatNotes, getEventNote } from './calendarEvents';
import { getFingerprint } from './calendarLinks';
import {
  MARKER_PATTERN,
  STAMP_PATTERN,
  digestEvent,
  formatStamp,
  getUnstampedOriginId,
  parseMarker,
  parseStamp,
} from './calendarMarkers';
import { normalizeText } from './hashes';

/**
 * @typedef {object} ManagedEvent A device event with a marker, and what the user changed in it.
 *   It also has the fields of the device event and of the marker.
 * @property {import('./calendarMarkers').EventStamp} stamp
 * @property {{title: string, location: string, notes: string, url: string}} userText Empty where
 *   there is none.
 * @property {boolean} isAltered True if the user changed the title or the time.
 */

const TEXT_FIELD_NAMES = ['title', 'location'];
const UNMANAGED_TITLE = 'Your note from a removed Goldcrest event';

/** Infers the stamp of an event of the first release from its link, or else from the plan. */
function inferStamp(event, { desiredEvent, links }) {
  const isAsLinked = links.some(
    link =>
      link.fingerprint ===
      getFingerprint({ ...event, notes: formatNotes(link) }),
  );
  const expectedText = {
    title:
      desiredEvent?.titles.find(
        title => normalizeText(title) === normalizeText(event.title),
      ) ??
      desiredEvent?.title ??
      '',
    location: desiredEvent?.location ?? '',
  };
  return {
    writerId: null,
    originId: getUnstampedOriginId(event),
    version: { revision: -1, updatedAt: 0 },
    digests: digestEvent(isAsLinked ? event : { ...event, ...expectedText }),
  };
}

function extractUserNotes(event) {
  const notePattern = escapeRegExp(getEventNote(event)).replace(/ /g, '\\s+');
  return event.notes
    .replace(new RegExp(`${notePattern}\\s*`), '')
    .replace(MARKER_PATTERN, '')
    .replace(STAMP_PATTERN, '')
    .trim();
}

/**
 * Separates the app's content from the user's in `deviceEvent`, which must have a marker.
 * @param {{desiredEvent?: object, links: object[]}} item
 * @returns {ManagedEvent}
 */
export function toManagedEvent(deviceEvent, item) {
  const event = { ...deviceEvent, ...parseMarker(deviceEvent.notes) };
  const stamp = parseStamp(event.notes) ?? inferStamp(event, item);
  const digests = digestEvent(event);
  const isChanged = name => digests[name] !== stamp.digests[name];
  return {
    ...event,
    stamp,
    userText: {
      title: isChanged('title') ? event.title : '',
      location: isChanged('location') ? event.location : '',
      notes: extractUserNotes(event),
      url: event.url,
    },
    isAltered: isChanged('title') || isChanged('time'),
  };
}

/** Returns whether the user wrote anything in the managed `event`. */
export function hasUserText(event) {
  return Object.values(event.userText).some(Boolean);
}

/** Builds the fields of a new device event for `desiredEvent`. */
export function buildContent(desiredEvent, { writerId, originId }) {
  const { title, location, start, end, timeZone, version } = desiredEvent;
  const digests = digestEvent(desiredEvent);
  const stamp = formatStamp({ writerId, originId, version, digests });
  const notes = desiredEvent.notes + stamp;
  return { title, location, start, end, timeZone, notes };
}

/**
 * Builds the fields that update the managed `event` to `desiredEvent`. A title or location of the
 * user's stays until the app's own value changes, and then moves to the notes.
 */
export function buildMergedContent(event, desiredEvent, writerId) {
  const { stamp, userText } = event;
  const content = buildContent(desiredEvent, { ...stamp, writerId });
  const desiredDigests = digestEvent(desiredEvent);
  const paragraphs = [userText.notes];
  for (const name of TEXT_FIELD_NAMES.filter(field => userText[field])) {
    if (desiredDigests[name] === stamp.digests[name]) {
      content[name] = userText[name];
    } else {
      paragraphs.push(userText[name]);
    }
  }
  const notes = [...paragraphs, content.notes].filter(Boolean).join('\n\n');
  return { ...content, notes };
}

/** Builds the fields that leave only the user's text in the managed `event`, without a marker. */
export function buildUnmanagedContent({ userText }) {
  return { ...userText, title: userText.title || UNMANAGED_TITLE };
}
