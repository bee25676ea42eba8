import memoize from 'lodash/memoize';

/**
 * @typedef {import('./calendarMarkers').EventReference & {
 *   calendarId: string, deviceEventId: string | null, start: string, fingerprint: number,
 * }} CalendarLink
 * Says where an event that the app created is. `deviceEventId` is null from just before the event
 * is created until its id is known. A link can outlive a sign-out, so it holds no text.
 */

const HASH_BASE = 131;
// The largest intermediate value stays below Number.MAX_SAFE_INTEGER.
const HASH_MODULUS = 2 ** 45 - 55;

/**
 * Hashes what the calendar shows of a desired event or a device event. Seconds and the kind of
 * white space are left out, because calendar servers rewrite them.
 */
function computeFingerprint(event) {
  const text = JSON.stringify([
    ...[event.title, event.location, event.notes].map(value =>
      value.replace(/\s+/g, ' ').trim(),
    ),
    event.start?.slice(0, 16),
    event.end?.slice(0, 16),
    Boolean(event.isAllDay),
  ]);
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_BASE + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

const getFingerprint = memoize(computeFingerprint);
getFingerprint.cache = new WeakMap();

/**
 * Builds the link of `reference` to an event with the content of `event`.
 * @returns {CalendarLink}
 */
export function buildLink({ reference, event, calendarId, deviceEventId }) {
  return {
    userId: reference.userId,
    patientId: reference.patientId,
    entityId: reference.entityId,
    calendarId,
    deviceEventId,
    start: event.start,
    fingerprint: getFingerprint(event),
  };
}

/** Returns whether `link` was last seen in `calendarId` with the content of `desiredEvent`. */
export function isLinkCurrent(link, desiredEvent, calendarId) {
  return (
    link.deviceEventId !== null &&
    link.calendarId === calendarId &&
    link.fingerprint === getFingerprint(desiredEvent)
  );
}
