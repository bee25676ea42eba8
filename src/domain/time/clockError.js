import { countMinutesBetween } from './dates';

const MAXIMUM_OFFSET_MINUTES = 60;
const CORRECTION_TOLERANCE_MINUTES = 30;

/**
 * @typedef {object} ClockError
 * @property {number} offsetMinutes How far the phone was ahead of the server; negative if behind.
 * @property {string} measuredAt The phone's time at that measurement.
 */

/** @returns {?ClockError} Null if `offsetMinutes` is at most an hour. */
export function toClockError(offsetMinutes, measuredAt) {
  return Math.abs(offsetMinutes) > MAXIMUM_OFFSET_MINUTES
    ? { offsetMinutes, measuredAt }
    : null;
}

/**
 * Returns whether `clockError` still applies at the phone's time `now`. A correction shows without
 * a response: a fast clock has moved back, and a slow one has reached the server's last time.
 */
export function isClockErrorCurrent({ offsetMinutes, measuredAt }, now) {
  const elapsedMinutes = countMinutesBetween(measuredAt, now);
  return offsetMinutes > 0
    ? elapsedMinutes > -CORRECTION_TOLERANCE_MINUTES
    : elapsedMinutes < -offsetMinutes - CORRECTION_TOLERANCE_MINUTES;
}
