import { weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import { listDoseAlerts } from '../../domain/doses/doseAlerts';
import {
  getLookbackMinutes,
  listDoseWarnings,
  listLogWarnings,
} from '../../domain/doses/doseWarnings';
import { isSameDrug } from '../../domain/medications/medicationNames';
import { addDays, addMinutes } from '../../domain/time/dates';
import { selectTimeZone, toStableList } from './doseSelectors';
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
 * Selects the Given logs recent enough to share a warning with a log given at or after `instant`.
 * The range starts at a UTC midnight, so that the result stays memoized as `instant` advances.
 */
function selectRecentLogs(state, patientId, instant) {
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
    doseLogs: selectRecentLogs(state, patientId, doseLog.givenAt),
    medications: selectRecords(state, patientId, 'medication'),
    medicationHolds: selectRecords(state, patientId, 'medicationHold'),
    timeZone: selectTimeZone(state, patientId),
  });
}

// A group keeps its identity until one of its logs changes, so a new log costs only its own drug.
const groupByMedication = weakMapMemoize(doseLogs =>
  Object.values(
    groupBy(doseLogs, log => `${log.medicationId}/${log.medicationName}`),
  ).map(group => toStableList(...group)),
);

const listDrugLogs = weakMapMemoize((groups, medicationId, medicationName) =>
  concatenateLists(
    ...groups.filter(([log]) =>
      isSameDrug(log, { medicationId, medicationName }),
    ),
  ),
);

/** Selects the Given logs of the drug of `dose` that can share a warning with one at `instant`. */
export function selectDrugLogs(state, patientId, dose, instant) {
  const groups = groupByMedication(selectRecentLogs(state, patientId, instant));
  return listDrugLogs(groups, dose.medicationId, dose.medicationName);
}

const listGroupWarnings = weakMapMemoize(
  (doseLogs, group, medications, medicationHolds, timeZone, from) =>
    listDoseWarnings({
      doseLogs,
      medications,
      medicationHolds,
      timeZone,
      from,
    }).filter(warning =>
      group.some(({ id }) => id === warning.doseLogs.at(-1).id),
    ),
);

const listAlerts = weakMapMemoize((groups, dismissedKeys, ...planArguments) => {
  const warnings = groups.flatMap(group => {
    const [{ medicationId, medicationName }] = group;
    const drugLogs = listDrugLogs(groups, medicationId, medicationName);
    return listGroupWarnings(drugLogs, group, ...planArguments);
  });
  return toStableList(...listDoseAlerts(warnings, dismissedKeys));
});

/** Selects the past week's results of `listDoseAlerts` that this phone has not dismissed. */
export function selectDoseAlerts(state, patientId, now) {
  const from = `${addDays(now.slice(0, 10), -ALERT_DAY_COUNT)}T00:00:00.000Z`;
  return listAlerts(
    groupByMedication(selectRecentLogs(state, patientId, from)),
    selectSettings(state).dismissedWarningKeys,
    selectRecords(state, patientId, 'medication'),
    selectRecords(state, patientId, 'medicationHold'),
    selectTimeZone(state, patientId),
    from,
  );
}
