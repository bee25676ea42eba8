import groupBy from 'lodash/groupBy';
import { ENTRY_TYPES, TEMPERATURE_ENTRY_TYPE } from '../../config/entryTypes';
import { toLocalDate } from '../time/timeZones';
import { isTemperatureReading } from './sideEffects';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/** @typedef {Schemas['MoodEntry'] | Schemas['SideEffect'] | Schemas['BloodCount']} Entry */

/**
 * Returns the words and the form route of `entry`.
 * @param {string} entityType
 * @param {Entry} entry
 */
export function getEntryType(entityType, entry) {
  return entityType === 'sideEffect' && isTemperatureReading(entry)
    ? TEMPERATURE_ENTRY_TYPE
    : ENTRY_TYPES[entityType];
}

/**
 * Returns the day of a mood, side effect or blood count in the patient's `timeZone`.
 * @param {Entry} entry
 */
export function getEntryDate(entry, timeZone) {
  return entry.drawnAt ?? toLocalDate(entry.at, timeZone);
}

/**
 * Groups sorted `entries` as `[{date, records}]`, keeping their order.
 * @param {Entry[]} entries
 */
export function groupEntriesByDay(entries, timeZone) {
  return Object.entries(
    groupBy(entries, entry => getEntryDate(entry, timeZone)),
  ).map(([date, records]) => ({ date, records }));
}
