import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { buildPeriodReport } from '../../domain/summary/buildPeriodReport';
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
  filterEntriesByPeriod,
  getReportPeriod,
} from '../../domain/tracking/reports';
import {
  selectRecord,
  selectRecords,
  selectRecordsInRange,
  selectSettings,
} from '.';
import { selectMedicationHistories } from './medicationHistorySelectors';
import {
  selectFevers,
  selectLatestCounts,
  selectLatestTemperatures,
} from './trackingSelectors';

/** Reads what both parts of the PDF need. `options` is `{now, uses24HourClock, temperatureUnit}`. */
function readContext(state, patientId, options) {
  return {
    ...options,
    patient: selectRecord(state, patientId, 'patient', patientId),
    memberships: selectRecords(state, patientId, 'membership'),
    hospitalStays: selectRecords(state, patientId, 'hospitalStay'),
    countUnits: resolveCountUnits(selectSettings(state).countUnits),
  };
}

function readSummary(state, patientId, options) {
  const context = readContext(state, patientId, options);
  const { patient, now } = context;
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
    ...context,
    medications: selectAll('medication'),
    medicationHolds: selectAll('medicationHold'),
    providers: selectAll('provider'),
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
 * `selectSummary(state, patientId, {now, uses24HourClock, temperatureUnit, staleSyncTime?})` returns
 * the result of `buildSummary`. It is rebuilt only when the records, the queue, the settings or an option change.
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
    (state, patientId, { staleSyncTime }) => staleSyncTime,
  ],
  (
    records,
    queue,
    settings,
    patientId,
    now,
    uses24HourClock,
    temperatureUnit,
    staleSyncTime,
  ) =>
    readSummary({ records, queue, settings }, patientId, {
      now,
      uses24HourClock,
      temperatureUnit,
      staleSyncTime,
    }),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/** Selects the result of `buildPeriodReport` for the last `dayCount` days. It is not memoized. */
export function selectPeriodReport(state, patientId, { dayCount, ...options }) {
  const context = readContext(state, patientId, options);
  const { timeZone } = context.patient;
  const period = getReportPeriod(toLocalDate(context.now, timeZone), dayCount);
  const selectEntries = entityType =>
    filterEntriesByPeriod(
      selectRecordsInRange(state, patientId, entityType, period.fromDate),
      period,
      timeZone,
    );
  return buildPeriodReport({
    ...context,
    period,
    medicationHistories: selectMedicationHistories(state, patientId, period),
    bloodCounts: selectEntries('bloodCount'),
    sideEffects: selectEntries('sideEffect'),
  });
}
