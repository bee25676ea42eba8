import { digestText, listTimeFields } from './hashes';

// The notes of an event that the app wrote end in a marker, which says what the event is for, and
// a stamp, which says what was written. Events of the first release have a marker and no stamp.

/**
 * @typedef {object} EventReference Identifies the item of a calendar event, and its last writer.
 * @property {string} userId
 * @property {string} patientId
 * @property {string} entityId An appointment's id, or the id of a dose time.
 */

/**
 * @typedef {object} EventStamp
 * @property {?string} writerId The installation that last wrote the event.
 * @property {string} originId Set at creation, so it identifies the event after a move.
 * @property {{revision: number, updatedAt: number}} version That of the data that was written.
 * @property {{title: string, location: string, time: string}} digests Those of what was written.
 */

export const MARKER_PATTERN = /\[goldcrest:([\w-]+):([\w-]+):([\w-]+)\]/;
export const STAMP_PATTERN = /\[stamp:(\w+(?::\w+){6})\]/;

/** Returns the text that identifies an event in its notes. */
export function formatMarker({ userId, patientId, entityId }) {
  return `[goldcrest:${userId}:${patientId}:${entityId}]`;
}

/**
 * Returns the reference in an event's `notes`, or null if the app did not write them.
 * @returns {EventReference | null}
 */
export function parseMarker(notes) {
  const match = MARKER_PATTERN.exec(notes);
  return match && { userId: match[1], patientId: match[2], entityId: match[3] };
}

/** Returns the key of an appointment or dose time, which is the same on every phone. */
export function getItemKey({ patientId, entityId }) {
  return `${patientId}/${entityId}`;
}

/** Returns whether `deviceEvent` has any user's marker for the item of `reference`. */
export function hasItemMarker(deviceEvent, reference) {
  const marker = parseMarker(deviceEvent.notes);
  return marker !== null && getItemKey(marker) === getItemKey(reference);
}

/** Returns the `digests` of a desired event or a device event. */
export function digestEvent(event) {
  return {
    title: digestText(event.title),
    location: digestText(event.location),
    time: digestText(listTimeFields(event).join()),
  };
}

/** @param {EventStamp} stamp */
export function formatStamp({ writerId, originId, version, digests }) {
  const parts = [
    writerId,
    originId,
    version.revision.toString(36),
    version.updatedAt.toString(36),
    digests.title,
    digests.location,
    digests.time,
  ];
  return `[stamp:${parts.join(':')}]`;
}

/** @returns {EventStamp | null} */
export function parseStamp(notes) {
  const match = STAMP_PATTERN.exec(notes);
  if (!match) {
    return null;
  }
  const [writerId, originId, revision, updatedAt, title, location, time] =
    match[1].split(':');
  return {
    writerId,
    originId,
    version: {
      revision: parseInt(revision, 36),
      updatedAt: parseInt(updatedAt, 36),
    },
    digests: { title, location, time },
  };
}

/** Returns the `originId` of an event or link of `userId` from before stamps. */
export function getUnstampedOriginId({ userId }) {
  return digestText(userId);
}
