import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { addDays, addMinutes } from '../../src/domain/time.js';

dayjs.extend(utc);
dayjs.extend(timezone);

export const DEMO_TIME_ZONE = 'America/New_York';

/** Returns functions that turn a day offset from the local date of `now` into dates and instants. */
export function createTimeline(now) {
  const today = dayjs(now).tz(DEMO_TIME_ZONE).format('YYYY-MM-DD');
  const utcOffsets = new Map();

  function getDate(dayOffset) {
    return addDays(today, dayOffset).slice(0, 10);
  }

  // The demo has no record before 03:00, so the offset at noon holds for each time of a day.
  function getInstant(dayOffset, time) {
    const date = getDate(dayOffset);
    if (!utcOffsets.has(date)) {
      utcOffsets.set(
        date,
        dayjs.tz(`${date} 12:00`, DEMO_TIME_ZONE).utcOffset(),
      );
    }
    return addMinutes(`${date}T${time}:00Z`, -utcOffsets.get(date));
  }

  return { now, getDate, getInstant };
}

/** Returns the integers from `first` to `last`, inclusive. */
export function listRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Returns a record of the demo history: `userId` created a record with `fields` at `createdAt`. */
export function createRecord(entityType, userId, createdAt, fields) {
  return { entityType, userId, createdAt, id: crypto.randomUUID(), fields };
}
