import memoize from 'lodash/memoize';
import { TIME_ZONE_ALIASES } from '../../config/timeZoneAliases';

// On Hermes, `formatToParts`, `timeZoneName` and the dayjs timezone plugin give wrong offsets.
// This module derives the offset from the digits of `format` instead.

const MILLISECONDS_PER_DAY = 86400000;

function createFormatter(timeZone) {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
}

/** Returns a formatter for `timeZone` or one of its aliases, or null if the phone knows none. */
const findFormatter = memoize(timeZone => {
  const aliases =
    TIME_ZONE_ALIASES.find(names => names.includes(timeZone)) ?? [];
  for (const name of [timeZone, ...aliases]) {
    try {
      return createFormatter(name);
    } catch {
      // RangeError: the platform does not know this name.
    }
  }
  return null;
});

function computeOffset(time, timeZone) {
  const formatter = findFormatter(timeZone);
  if (!formatter) {
    throw new RangeError(`Unsupported timeZone: ${timeZone}`);
  }
  const [month, day, year, hour, minute, second] = formatter
    .format(time)
    .match(/\d+/g)
    .map(Number);
  const wholeSecondTime = Math.floor(time / 1000) * 1000;
  return (
    Date.UTC(year, month - 1, day, hour % 24, minute, second) - wholeSecondTime
  );
}

const getDayStartOffset = memoize(
  (dayIndex, timeZone) =>
    computeOffset(dayIndex * MILLISECONDS_PER_DAY, timeZone),
  (dayIndex, timeZone) => `${dayIndex} ${timeZone}`,
);

/** Returns the UTC offset in milliseconds. Only a day with a transition formats each time. */
function getOffset(time, timeZone) {
  const dayIndex = Math.floor(time / MILLISECONDS_PER_DAY);
  const startOffset = getDayStartOffset(dayIndex, timeZone);
  const endOffset = getDayStartOffset(dayIndex + 1, timeZone);
  return startOffset === endOffset
    ? startOffset
    : computeOffset(time, timeZone);
}

function toLocalIsoString(instant, timeZone) {
  const time = Date.parse(instant);
  return new Date(time + getOffset(time, timeZone)).toISOString();
}

/** Returns whether this phone can convert times in `timeZone`. */
export function isSupportedTimeZone(timeZone) {
  return findFormatter(timeZone) !== null;
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function toLocalDate(instant, timeZone) {
  return toLocalIsoString(instant, timeZone).slice(0, 10);
}

/** Returns the `HH:mm` clock time of `instant` in `timeZone`. */
export function toLocalTime(instant, timeZone) {
  return toLocalIsoString(instant, timeZone).slice(11, 16);
}

/**
 * Returns the instant of a date and clock time in `timeZone`. A time that a transition skips moves
 * forward by the gap; a repeated time takes the first instant.
 */
export function toInstant(date, time, timeZone) {
  const localTime = Date.parse(`${date}T${time}:00.000Z`);
  const offsetBefore = getOffset(localTime - MILLISECONDS_PER_DAY, timeZone);
  const offsetAfter = getOffset(localTime + MILLISECONDS_PER_DAY, timeZone);
  const offset =
    [offsetBefore, offsetAfter].find(
      candidate => getOffset(localTime - candidate, timeZone) === candidate,
    ) ?? offsetBefore;
  return new Date(localTime - offset).toISOString();
}

/** Returns whether two zones show the same clock time at `instant`. */
export function hasSameOffset(instant, timeZone, otherTimeZone) {
  const time = Date.parse(instant);
  return getOffset(time, timeZone) === getOffset(time, otherTimeZone);
}
