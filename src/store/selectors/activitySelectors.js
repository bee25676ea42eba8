import { weakMapMemoize } from '@reduxjs/toolkit';
import findLast from 'lodash/findLast';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import { findDoseChange } from '../../domain/activity/doseChanges';
import { getEventKind } from '../../domain/activity/timeline';
import { getDoseDate } from '../../domain/doses/doseLogs';
import {
  selectRecord,
  selectRecords,
  selectRecordsByMonth,
  selectRecordsInRange,
  selectUser,
} from '.';

// Scans of the history are memoized month by month, so a new event costs one month.

const selectEventsByMonth = (state, patientId) =>
  selectRecordsByMonth(state, patientId, 'activityEvent');

// An offline edit arrives after later ones, and arrival order is the order in which they applied.
const sortByArrival = events =>
  orderBy(events, ['createdAt', 'revision'], ['desc', 'desc']);

const toStableList = weakMapMemoize((...events) => events);

const findSeenThrough = weakMapMemoize((receiptsByMonth, userId) => {
  const isOwn = receipt => receipt.by === userId;
  const receipts = findLast(receiptsByMonth, month => month.some(isOwn));
  return findLast(receipts, isOwn)?.seenThrough ?? '';
});

const filterUnseenEvents = weakMapMemoize((events, membership, seenThrough) =>
  events.filter(
    event =>
      event.createdAt > seenThrough &&
      event.createdAt >= membership.joinedAt &&
      event.by !== membership.userId &&
      getEventKind(event) === 'plan',
  ),
);

const joinUnseenEvents = weakMapMemoize((...lists) =>
  sortByArrival(lists.flat()),
);

const listUnseenEvents = weakMapMemoize(
  (eventsByMonth, membership, seenThrough) =>
    joinUnseenEvents(
      ...eventsByMonth
        .map(events => filterUnseenEvents(events, membership, seenThrough))
        .filter(events => events.length > 0),
    ),
);

/** Selects the other caregivers' plan changes since the user joined or last marked them as seen, newest first. */
export function selectUnseenEvents(state, patientId) {
  const userId = selectUser(state)?.id;
  const membership = selectRecords(state, patientId, 'membership').find(
    candidate => candidate.userId === userId,
  );
  if (!membership) {
    return toStableList();
  }
  const receiptsByMonth = selectRecordsByMonth(
    state,
    patientId,
    'activityReceipt',
  );
  return listUnseenEvents(
    selectEventsByMonth(state, patientId),
    membership,
    findSeenThrough(receiptsByMonth, userId),
  );
}

const groupBySubject = weakMapMemoize(events => groupBy(events, 'subjectId'));

const listSubjectEvents = weakMapMemoize((eventsByMonth, subjectId) =>
  toStableList(
    ...sortByArrival(
      eventsByMonth.flatMap(events => groupBySubject(events)[subjectId] ?? []),
    ),
  ),
);

/** Selects the loaded events of one record, newest first. */
export function selectRecordEvents(state, patientId, recordId) {
  return listSubjectEvents(selectEventsByMonth(state, patientId), recordId);
}

/** Selects the result of `findDoseChange` for a dose with `scheduledDate` set. Compare it shallowly. */
export function selectDoseChange(state, patientId, dose) {
  const events = groupBySubject(selectUnseenEvents(state, patientId))[
    dose.medicationId
  ];
  if (!events) {
    return null;
  }
  const { timeZone } = selectRecord(state, patientId, 'patient', patientId);
  const fromDate = events.at(-1).at.slice(0, 10);
  const userId = selectUser(state).id;
  const loggedDoses = selectRecordsInRange(
    state,
    patientId,
    'doseLog',
    fromDate,
  )
    .filter(
      log => log.medicationId === dose.medicationId && log.loggedBy === userId,
    )
    .map(log => ({ ...log, scheduledDate: getDoseDate(log, timeZone) }));
  return findDoseChange({ dose, events, loggedDoses });
}
