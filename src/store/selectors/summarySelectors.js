import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { buildSummary } from '../../domain/summary/buildSummary';
import { LAST_DOSE_DAY_COUNT } from '../../domain/summary/medicationSections';
import { MOOD_DAY_COUNT } from '../../domain/summary/trackingSections';
import { addDays } from '../../domain/time/dates';
import { toLocalDate } from '../../domain/time/timeZones';
import { resolveCountUnits } from '../../domain/tracking/bloodCounts';
import { listActiveFevers } from '../../domain/tracking/fever';
import {
  selectLatestRecords,
  selectRecord,
  selectRecords,
  selectRecordsInRange,
  selectSettings,
} from '.';
import { selectLatestAncCount } from './bloodCountSelectors';

function readSummary(
  state,
  patientId,
  { now, uses24HourClock, temperatureUnit },
) {
  const patient = selectRecord(state, patientId, 'patient', patientId);
  const today = toLocalDate(now, patient.timeZone);
  const selectAll = entityType => selectRecords(state, patientId, entityType);
  const selectRecent = (entityType, dayCount) =>
    selectRecordsInRange(
      state,
      patientId,
      entityType,
      addDays(today, -dayCount),
    );

  return buildSummary({
    patient,
    now,
    uses24HourClock,
    temperatureUnit,
    countUnits: resolveCountUnits(selectSettings(state).countUnits),
    medications: selectAll('medication'),
    medicationHolds: selectAll('medicationHold'),
    providers: selectAll('provider'),
    memberships: selectAll('membership'),
    doseLogs: selectRecent('doseLog', LAST_DOSE_DAY_COUNT),
    moodEntries: selectRecent('moodEntry', MOOD_DAY_COUNT),
    fevers: listActiveFevers({
      sideEffects: selectAll('sideEffect'),
      feverThresholdC: patient.feverThresholdC,
      now,
    }),
    latestBloodCount: selectLatestRecords(state, patientId, 'bloodCount', 1)[0],
    latestAncCount: selectLatestAncCount(state, patientId),
  });
}

/**
 * `selectSummary(state, patientId, {now, uses24HourClock, temperatureUnit})` returns the result of
 * `buildSummary`. It is rebuilt only when the records, the queue, the settings or an option change.
 */
export const selectSummary = createSelector(
  [
    state => state.records,
    state => state.queue,
    selectSettings,
    (state, patientId) => patientId,
    (state, patientId, { now }) => now,
    (state, patientId, { uses24HourClock }) => uses24HourClock,
    (state, patientId, { temperatureUnit }) => temperatureUnit,
  ],
  (
    records,
    queue,
    settings,
    patientId,
    now,
    uses24HourClock,
    temperatureUnit,
  ) =>
    readSummary({ records, queue, settings }, patientId, {
      now,
      uses24HourClock,
      temperatureUnit,
    }),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
