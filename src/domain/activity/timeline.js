import findKey from 'lodash/findKey';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import { getLogTime } from '../doses/doseLogs';
import { RECORD_TYPES } from '../records/recordTypes';
import { countMinutesBetween } from '../time/dates';
import { toLocalDate } from '../time/timeZones';

/**
 * @typedef {object} TimelineItem
 * @property {string} entityType
 * @property {object[]} records One record, or several dose logs of one dose time, newest first.
 * @property {string} at
 * @property {string} by
 */

/** The record types that each filter lists directly. Events of all other types are plan changes. */
export const LOGGED_TYPES_BY_KIND = {
  plan: [],
  doses: ['doseLog'],
  health: ['moodEntry', 'sideEffect', 'bloodCount'],
};

const MAXIMUM_GROUP_MINUTES = 60;

/** Returns the key of `LOGGED_TYPES_BY_KIND` for `event`, or null for a newer server's unknown type. */
export function getEventKind({ subjectType }) {
  if (!RECORD_TYPES[subjectType]) {
    return null;
  }
  return (
    findKey(LOGGED_TYPES_BY_KIND, types => types.includes(subjectType)) ??
    'plan'
  );
}

/** @returns {TimelineItem} */
export function toTimelineItem(entityType, record) {
  return {
    entityType,
    records: [record],
    // A blood count has a date but no time of its own.
    at:
      entityType === 'doseLog'
        ? getLogTime(record)
        : (record.at ?? record.createdAt),
    by: record.by ?? record.loggedBy,
  };
}

/** Returns whether the item is a scheduled Given log with nothing to say besides its amount. */
function isPlainLog({ entityType, records: [log] }) {
  return (
    entityType === 'doseLog' &&
    log.status === 'given' &&
    Boolean(log.scheduledAt) &&
    !(
      log.administrationOutcome ||
      log.note ||
      log.duplicateOfLogId ||
      log.isDuplicateConfirmed
    )
  );
}

function canJoin(group, item) {
  const [log] = item.records;
  return (
    [group, item].every(isPlainLog) &&
    group.by === item.by &&
    group.records[0].scheduledAt === log.scheduledAt &&
    group.records.every(
      ({ medicationId }) => medicationId !== log.medicationId,
    ) &&
    countMinutesBetween(item.at, group.at) <= MAXIMUM_GROUP_MINUTES
  );
}

/** Sorts `items` newest first. */
export function sortTimelineItems(items) {
  return orderBy(items, ['at', 'records.0.revision'], ['desc', 'desc']);
}

/**
 * Groups sorted `items` as `[{date, items}]`. Adjacent logs that one caregiver gave together become
 * one item.
 */
export function groupTimelineByDay(items, timeZone) {
  const joinedItems = [];
  for (const item of items) {
    const group = joinedItems.at(-1);
    if (group && canJoin(group, item)) {
      group.records.push(...item.records);
    } else {
      joinedItems.push({ ...item, records: [...item.records] });
    }
  }
  const itemsByDate = groupBy(joinedItems, ({ at }) =>
    toLocalDate(at, timeZone),
  );
  return Object.entries(itemsByDate).map(([date, dayItems]) => ({
    date,
    items: dayItems,
  }));
}
