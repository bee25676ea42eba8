import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { listPendingEvents } from '../../domain/activity/pendingEvents';
import {
  LOGGED_TYPES_BY_KIND,
  getEventKind,
  sortTimelineItems,
  toTimelineItem,
} from '../../domain/activity/timeline';
import { findRecord } from '../../domain/records/recordShards';
import {
  selectLatestRecords,
  selectPendingMutations,
  selectRecordsByMonth,
} from '.';

const LOGGED_TYPES = Object.values(LOGGED_TYPES_BY_KIND).flat();

const listKinds = kind =>
  kind === 'all' ? Object.keys(LOGGED_TYPES_BY_KIND) : [kind];

/** Lists the events of `kinds` in as many of the latest months as it takes to reach `count`. */
function listLatestEvents(eventsByMonth, kinds, count) {
  const months = [...eventsByMonth];
  const events = [];
  while (months.length > 0 && events.length < count) {
    events.push(
      ...months.pop().filter(event => kinds.includes(getEventKind(event))),
    );
  }
  return events;
}

function createLoggedSelector(entityType) {
  return (state, patientId, kind, count) => {
    const isListed = listKinds(kind).some(name =>
      LOGGED_TYPES_BY_KIND[name].includes(entityType),
    );
    return selectLatestRecords(
      state,
      patientId,
      entityType,
      isListed ? count : 0,
    );
  };
}

/**
 * Returns `selectTimeline(state, patientId, kind, count)`, which selects the newest `count` items of
 * `kind`, a key of `LOGGED_TYPES_BY_KIND` or "all". It memoizes its last result, for one component.
 */
export function createTimelineSelector() {
  return createSelector(
    [
      (state, patientId) => patientId,
      (state, patientId, kind) => kind,
      (state, patientId, kind, count) => count,
      (state, patientId) => state.records[patientId],
      selectPendingMutations,
      (state, patientId) =>
        selectRecordsByMonth(state, patientId, 'activityEvent'),
      ...LOGGED_TYPES.map(createLoggedSelector),
    ],
    (
      patientId,
      kind,
      count,
      shardsByType,
      queue,
      eventsByMonth,
      ...loggedLists
    ) => {
      const kinds = listKinds(kind);
      const pendingEvents = listPendingEvents(
        queue.filter(
          mutation =>
            mutation.patientId === patientId && kinds.includes('plan'),
        ),
        (entityType, id) => findRecord(shardsByType[entityType] ?? {}, id),
      );
      const events = [
        ...pendingEvents,
        ...listLatestEvents(eventsByMonth, kinds, count),
      ];
      const items = [
        ...events.map(event => toTimelineItem('activityEvent', event)),
        ...loggedLists.flatMap((records, index) =>
          records.map(record => toTimelineItem(LOGGED_TYPES[index], record)),
        ),
      ];
      return sortTimelineItems(items).slice(0, count);
    },
    { memoize: lruMemoize, argsMemoize: lruMemoize },
  );
}
