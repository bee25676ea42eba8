import { weakMapMemoize } from '@reduxjs/toolkit';
import max from 'lodash/max';
import { listDoseAlerts } from '../../domain/doses/doseAlerts';
import {
  getLookbackMinutes,
  listDoseWarnings,
  listLogWarnings,
} from '../../domain/doses/doseWarnings';
import { addDays, addMinutes } from '../../domain/time/dates';
import { selectTimeZone } from './doseSelectors';
import { selectRecords, selectRecordsByMonth, selectSettings } from '.';

const ALERT_DAY_COUNT = 7;

const getLastGivenAt = weakMapMemoize(doseLogs =>
  max(doseLogs.map(log => log.givenAt)),
);

const filterGivenSince = weakMapMemoize((doseLogs, date) =>
  doseLogs.filter(log => log.givenAt >= date),
);

const concatenateLists = weakMapMemoize((...lists) => lists.flat());

// A log is stored in the month of its dose, which can be long before the time given.
const listGivenSince = weakMapMemoize((logsByMonth, date) =>
  concatenateLists(
    ...logsByMonth
      .filter(doseLogs => getLastGivenAt(doseLogs) >= date)
      .map(doseLogs => filterGivenSince(doseLogs, date)),
  ),
);

/**
 * Selects the Given logs that can share a warning with a log given at or after `instant`. The range
 * starts at a UTC midnight, so that the result stays memoized as `instant` advances.
 */
export function selectRelatedLogs(state, patientId, instant) {
  const medications = selectRecords(state, patientId, 'medication');
  const from = addMinutes(instant, -getLookbackMinutes(medications));
  return listGivenSince(
    selectRecordsByMonth(state, patientId, 'doseLog'),
    from.slice(0, 10),
  );
}

/** Selects the result of `listLogWarnings` for an unsaved `doseLog`. It is not memoized. */
export function selectLogWarnings(state, patientId, doseLog) {
  return listLogWarnings({
    doseLog,
    doseLogs: selectRelatedLogs(state, patientId, doseLog.givenAt),
    medications: selectRecords(state, patientId, 'medication'),
    medicationHolds: selectRecords(state, patientId, 'medicationHold'),
    timeZone: selectTimeZone(state, patientId),
  });
}

const listAlerts = weakMapMemoize(
  (doseLogs, medications, medicationHolds, dismissedKeys, timeZone, from) =>
    listDoseAlerts(
      listDoseWarnings({
        doseLogs,
        medications,
        medicationHolds,
        timeZone,
        from,
      }),
      dismissedKeys,
    ),
);

/** Selects the past week's results of `listDoseAlerts` that this phone has not dismissed. */
export function selectDoseAlerts(state, patientId, now) {
  const from = `${addDays(now.slice(0, 10), -ALERT_DAY_COUNT)}T00:00:00.000Z`;
  return listAlerts(
    selectRelatedLogs(state, patientId, from),
    selectRecords(state, patientId, 'medication'),
    selectRecords(state, patientId, 'medicationHold'),
    selectSettings(state).dismissedWarningKeys,
    selectTimeZone(state, patientId),
    from,
  );
}
