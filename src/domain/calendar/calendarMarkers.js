/**
 * @typedef {object} EventReference Identifies what a calendar event stands for, and for whom.
 * @property {string} userId
 * @property {string} patientId
 * @property {string} entityId An appointment's id, or the id of a dose time.
 */

const MARKER_PATTERN = /\[goldcrest:([\w-]+):([\w-]+):([\w-]+)\]/;

/** Returns the text that identifies an event in its notes. It is also the event's key. */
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

/** Returns whether `deviceEvent` carries the marker of `reference`. */
export function hasMarker(deviceEvent, reference) {
  return deviceEvent.notes.includes(formatMarker(reference));
}
