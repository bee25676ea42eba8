const MILLISECONDS_PER_MINUTE = 60 * 1000;
export const MILLISECONDS_PER_DAY = 24 * 60 * MILLISECONDS_PER_MINUTE;

/** Returns the ISO instant `minuteCount` minutes after the ISO instant `instant`. */
export function addMinutes(instant, minuteCount) {
  return new Date(
    Date.parse(instant) + minuteCount * MILLISECONDS_PER_MINUTE,
  ).toISOString();
}

/** Returns the ISO instant `dayCount` times 24 hours after the ISO instant `instant`. */
export function addDays(instant, dayCount) {
  return addMinutes(instant, dayCount * 24 * 60);
}

/** Returns "Friday, January 8 at 2:10 AM EST" for `instant` in `timeZone`. */
export function formatLocalDateTime(instant, timeZone) {
  return new Date(instant).toLocaleString('en-US', {
    timeZone,
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}
