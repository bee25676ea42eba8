import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { countDaysBetween, countMinutesBetween } from '../time/dates';
import { toLocalDate, toLocalTime } from '../time/timeZones';

dayjs.extend(utc);

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats a `YYYY-MM-DD` date with a dayjs pattern, the same in every time zone. */
export function formatDate(date, pattern = 'MMM D, YYYY') {
  return dayjs.utc(date).format(pattern);
}

/** Returns "Jan 8", with the year if it is not the year of `today`. */
export function formatShortDate(date, today) {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isSameYear ? 'MMM D' : 'MMM D, YYYY');
}

/** Returns "Today", "Yesterday" or "Tomorrow", else "Fri, Jan 8". */
export function formatDay(date, today) {
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    `${formatDate(date, 'ddd')}, ${formatShortDate(date, today)}`
  );
}

/** Returns the result of `formatDay` with "today", "yesterday" and "tomorrow" in lower case. */
export function formatDayInSentence(date, today) {
  const name = RELATIVE_DAY_NAMES[countDaysBetween(today, date)];
  return name?.toLowerCase() ?? formatDay(date, today);
}

/** Formats an `HH:mm` time as "8:04 AM" or "08:04". */
export function formatClockTime(time, { uses24HourClock }) {
  return uses24HourClock
    ? time
    : dayjs.utc(`2000-01-01T${time}`).format('h:mm A');
}

/** Formats the clock time of `instant` in `timeZone`. */
export function formatTime(instant, { timeZone, uses24HourClock }) {
  return formatClockTime(toLocalTime(instant, timeZone), { uses24HourClock });
}

/** Returns "Today, 8:04 AM" or "Fri, Jan 8, 8:04 AM". */
export function formatDayAndTime(
  instant,
  { today, timeZone, uses24HourClock },
) {
  const day = formatDay(toLocalDate(instant, timeZone), today);
  return `${day}, ${formatTime(instant, { timeZone, uses24HourClock })}`;
}

/** Returns "Today, 9:30 AM to 11:00 AM", with the day of `end` if that is another one. */
export function formatPeriod(start, end, context) {
  const isSameDay =
    toLocalDate(start, context.timeZone) === toLocalDate(end, context.timeZone);
  const formatEnd = isSameDay ? formatTime : formatDayAndTime;
  return `${formatDayAndTime(start, context)} to ${formatEnd(end, context)}`;
}

/** Returns "1 h 30 min", "45 min" or "3 days", rounded down. */
export function formatDuration(minuteCount) {
  const hours = Math.floor(minuteCount / 60);
  const minutes = Math.floor(minuteCount % 60);
  if (hours >= 48) {
    return `${Math.floor(hours / 24)} days`;
  }
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "1 h 30 min ago", or "just now" below one minute. */
export function formatElapsedTime(minuteCount) {
  return minuteCount < 1 ? 'just now' : `${formatDuration(minuteCount)} ago`;
}

/** Returns "in 8 min", "now" or "1 h 41 min ago" for `instant`, counted in clock minutes from `now`. */
export function formatRelativeTime(instant, now) {
  const minuteCount = Math.ceil(countMinutesBetween(now, instant));
  if (minuteCount === 0) {
    return 'now';
  }
  return minuteCount > 0
    ? `in ${formatDuration(minuteCount)}`
    : formatElapsedTime(-minuteCount);
}

/** Returns "New York time" for America/New_York. */
export function formatTimeZone(timeZone) {
  return `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;
}
