import groupBy from 'lodash/groupBy';
import { toLocalDate } from '../time/timeZones';

/** Returns the day of a mood, side effect or blood count in the patient's `timeZone`. */
export function getEntryDate(entry, timeZone) {
  return entry.drawnAt ?? toLocalDate(entry.at, timeZone);
}

/** Groups sorted `entries` as `[{date, records}]`, keeping their order. */
export function groupEntriesByDay(entries, timeZone) {
  return Object.entries(
    groupBy(entries, entry => getEntryDate(entry, timeZone)),
  ).map(([date, records]) => ({ date, records }));
}
