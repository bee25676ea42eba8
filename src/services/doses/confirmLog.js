import uniq from 'lodash/uniq';
import { findTimeWarning } from '../../domain/doses/doseTiming';
import {
  isConfirmedBy,
  listConfirmationKeys,
} from '../../domain/doses/doseWarnings';
import {
  selectNearbyDoses,
  selectTimeZone,
} from '../../store/selectors/doseSelectors';
import { selectLogWarnings } from '../../store/selectors/doseWarningSelectors';

function listWarnings({ state, patientId, doseLog, knownLogs, now }) {
  const isKnown = ({ id }) =>
    id === doseLog.id || knownLogs.some(log => log.id === id);
  const timeWarning = findTimeWarning({
    doseLog,
    doses: selectNearbyDoses(
      state,
      patientId,
      doseLog.medicationId,
      doseLog.givenAt,
    ),
    timeZone: selectTimeZone(state, patientId),
    now,
  });
  return selectLogWarnings(state, patientId, doseLog)
    .filter(
      ({ type, doseLogs }) => type !== 'sameDose' || !doseLogs.every(isKnown),
    )
    .concat(timeWarning ?? []);
}

/**
 * Passes the warnings of the unsaved Given `doseLog` to `confirmWarnings`, and repeats that for any
 * that a sync adds meanwhile. Resolves to the log's `confirmedWarningKeys`, or to null on a refusal.
 *
 * @param {object} options
 * @param {object[]} options.knownLogs The logs of the same dose that the user has seen.
 * @param {(warnings: object[], doseLog: object) => Promise<boolean>} options.confirmWarnings
 */
export async function confirmLog({
  store,
  clock,
  confirmWarnings,
  ...options
}) {
  const doseLog = { ...options.doseLog, confirmedWarningKeys: [] };
  const listUnconfirmedWarnings = () =>
    listWarnings({
      ...options,
      state: store.getState(),
      now: clock.getNow(),
    }).filter(warning => !isConfirmedBy(warning, doseLog));

  let warnings = listUnconfirmedWarnings();
  while (warnings.length > 0) {
    if (!(await confirmWarnings(warnings, doseLog))) {
      return null;
    }
    doseLog.confirmedWarningKeys.push(
      ...warnings.flatMap(warning => listConfirmationKeys(warning, doseLog)),
    );
    warnings = listUnconfirmedWarnings();
  }
  return uniq(doseLog.confirmedWarningKeys);
}
