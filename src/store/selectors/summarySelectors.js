import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { buildSummary } from '../../domain/summary/buildSummary';
import { LAST_DOSE_DAY_COUNT } from '../../domain/summary/medicationSections';
import {
  MOOD_DAY_COUNT,
  TEMPERATURE_COUNT,
} from '../../domain/summary/trackingSections';
import { addDays } from '../../domain/time/dates';
import { toLocalDate } from '../../domain/time/timeZones';
import { resolveCountUnits } from '../../domain/tracking/bloodCounts';
import { listActiveFevers } from '../../domain/tracking/fever';
import {
  selectRecord,
  selectRecords,
  selectRecordsInRange,
  selectSettings,
} from '.';
import {
  selectFevers,
  selectLatestCounts,
  selectLatestTemperatures,
} from './trackingSelectors';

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
    latestTemperatures: selectLatestTemperatures(
      state,
      patientId,
      TEMPERATURE_COUNT,
    ),
    activeFevers: listActiveFevers({
      sideEffects: selectFevers(state, patientId),
      feverThresholdC: patient.feverThresholdC,
      now,
    }),
    latestCounts: selectLatestCounts(state, patientId),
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
