// Dates are `YYYY-MM-DD` and instants are ISO strings. The arithmetic is in UTC, so no result
// depends on the phone's time zone.

export const MINUTES_PER_DAY = 24 * 60;

const MILLISECONDS_PER_MINUTE = 60000;
const MILLISECONDS_PER_DAY = 86400000;

/** Returns the date `dayCount` days after `date`. */
export function addDays(date, dayCount) {
  const time = Date.parse(date) + dayCount * MILLISECONDS_PER_DAY;
  return new Date(time).toISOString().slice(0, 10);
}

/** Returns the signed number of days from `fromDate` to `toDate`. */
export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MILLISECONDS_PER_DAY;
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

/** Lists the dates from `fromDate` to `toDate`, inclusive. */
export function listDates(fromDate, toDate) {
  const length = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({ length }, (_, index) => addDays(fromDate, index));
}

/** Returns the instant `minuteCount` minutes after `instant`. */
export function addMinutes(instant, minuteCount) {
  const time = Date.parse(instant) + minuteCount * MILLISECONDS_PER_MINUTE;
  return new Date(time).toISOString();
}

/** Returns the signed, fractional number of minutes from `fromInstant` to `toInstant`. */
export function countMinutesBetween(fromInstant, toInstant) {
  return (
    (Date.parse(toInstant) - Date.parse(fromInstant)) / MILLISECONDS_PER_MINUTE
  );
}
