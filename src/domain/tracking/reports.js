import isNil from 'lodash/isNil';
import meanBy from 'lodash/meanBy';
import round from 'lodash/round';
import { addDays } from '../time/dates';
import { toLocalTime } from '../time/timeZones';
import { getCount } from './bloodCounts';
import { getEntryDate, groupEntriesByDay } from './entries';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @typedef {object} TrendPoint
 * @property {string} date In the patient's time zone.
 * @property {?string} time `HH:mm`, or null for a value of the whole day.
 * @property {number} value
 * @property {boolean} [isBound] See `Count`.
 */

export const MINIMUM_TREND_POINT_COUNT = 2;

// Above this count, a point per mood is unreadable at phone width.
const MAXIMUM_MOOD_POINT_COUNT = 30;

/** Returns `{fromDate, toDate}` for the `dayCount` days that end with `today`. */
export function getReportPeriod(today, dayCount) {
  return { fromDate: addDays(today, 1 - dayCount), toDate: today };
}

/**
 * Keeps the `entries` whose day in `timeZone` lies in the period.
 * @param {import('./entries').Entry[]} entries
 */
export function filterEntriesByPeriod(entries, { fromDate, toDate }, timeZone) {
  return entries.filter(entry => {
    const date = getEntryDate(entry, timeZone);
    return fromDate <= date && date <= toDate;
  });
}

/**
 * Returns the `TrendPoint`s of the count `name`. Zero is a point; a blank is not.
 * @param {Schemas['BloodCount'][]} bloodCounts
 */
export function listCountPoints(bloodCounts, name) {
  return bloodCounts
    .filter(bloodCount => getCount(bloodCount, name))
    .map(bloodCount => ({
      date: bloodCount.drawnAt,
      time: null,
      ...getCount(bloodCount, name),
    }));
}

function toTimedPoint(entry, value, timeZone) {
  return {
    date: getEntryDate(entry, timeZone),
    time: toLocalTime(entry.at, timeZone),
    value,
  };
}

/**
 * Returns a `TrendPoint` for each mood or, above the maximum count, for each day's mean score.
 * @param {Schemas['MoodEntry'][]} moodEntries
 */
export function listMoodPoints(moodEntries, timeZone) {
  if (moodEntries.length > MAXIMUM_MOOD_POINT_COUNT) {
    return groupEntriesByDay(moodEntries, timeZone).map(
      ({ date, records }) => ({
        date,
        time: null,
        value: round(meanBy(records, 'score'), 1),
      }),
    );
  }
  return moodEntries.map(entry => toTimedPoint(entry, entry.score, timeZone));
}

/**
 * Returns a `TrendPoint` in °C for each side effect that has a temperature.
 * @param {Schemas['SideEffect'][]} sideEffects
 */
export function listTemperaturePoints(sideEffects, timeZone) {
  return sideEffects
    .filter(({ temperatureC }) => !isNil(temperatureC))
    .map(entry => toTimedPoint(entry, entry.temperatureC, timeZone));
}
