import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { isConfirmedBy } from './doseWarnings';

/** @typedef {import('./doseWarnings').DoseWarning} DoseWarning */

/**
 * Returns the key that dismisses a warning. All warnings between the same logs share one.
 * @param {DoseWarning} warning
 */
export function getWarningKey({ type, causeId, doseLogs }) {
  const logIds = doseLogs.map(log => log.id).sort();
  return (logIds.length > 1 ? logIds : [type, causeId, ...logIds]).join('/');
}

/**
 * Logs of the first release have no `confirmedWarningKeys`. A warning among them counts as
 * confirmed if one caregiver wrote every record involved. The author of a stop is not stored.
 * @param {DoseWarning} warning
 */
function isImplicitlyConfirmed({ type, doseLogs, hold }) {
  const authorIds = doseLogs.map(log => log.loggedBy).concat(hold?.by ?? []);
  return (
    type !== 'stopped' &&
    doseLogs.every(log => !log.confirmedWarningKeys) &&
    uniq(authorIds).length === 1
  );
}

/**
 * Groups the `warnings` that no author confirmed into one `{medicationId, warnings}` for each
 * medication. Two logs of one dose are left to `findUnansweredDuplicate`, which takes an answer.
 * @param {DoseWarning[]} warnings
 * @param {string[]} [dismissedKeys] The results of `getWarningKey` to leave out.
 */
export function listDoseAlerts(warnings, dismissedKeys = []) {
  const openWarnings = warnings.filter(
    warning =>
      warning.type !== 'sameDose' &&
      !warning.doseLogs.some(doseLog => isConfirmedBy(warning, doseLog)) &&
      !isImplicitlyConfirmed(warning) &&
      !dismissedKeys.includes(getWarningKey(warning)),
  );
  return Object.entries(
    groupBy(openWarnings, ({ doseLogs }) => doseLogs.at(-1).medicationId),
  ).map(([medicationId, medicationWarnings]) => ({
    medicationId,
    warnings: medicationWarnings,
  }));
}
