import memoize from 'lodash/memoize';
import { getUnstampedOriginId } from './calendarMarkers';
import { hashText, listTimeFields, normalizeText } from './hashes';

/**
 * @typedef {object} CalendarLink Locates the event of a current or former item of this phone,
 *   whichever phone wrote it. A link can outlive a sign-out, so it holds no text.
 * @property {string} userId The user of this phone.
 * @property {string} patientId
 * @property {string} entityId
 * @property {string} calendarId The target at the time. The user may have moved the event since.
 * @property {?string} deviceEventId Null from just before a write until the id is known.
 * @property {string} [originId] The event's; absent in links of the first release.
 * @property {string} start
 * @property {?number} fingerprint That of the app's content when the event was last up to date.
 */

/** Hashes the content of an event whose notes hold no stamp and no text of the user's. */
export const getFingerprint = memoize(event =>
  hashText(
    JSON.stringify([
      ...[event.title, event.location, event.notes].map(normalizeText),
      ...listTimeFields(event),
    ]),
  ),
);
getFingerprint.cache = new WeakMap();

/** Returns whether the event of `link` was last seen with the content of `desiredEvent`. */
export function isLinkCurrent(link, desiredEvent, calendarId) {
  return (
    link.deviceEventId !== null &&
    link.calendarId === calendarId &&
    link.fingerprint === getFingerprint(desiredEvent)
  );
}

/** Returns the one of `links` that has the id of the managed `event`, or else its origin. */
export function findLink(links, event) {
  return (
    links.find(link => link.deviceEventId === event.id) ??
    links.find(
      link =>
        (link.originId ?? getUnstampedOriginId(link)) === event.stamp.originId,
    )
  );
}
