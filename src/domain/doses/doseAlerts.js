import groupBy from 'lodash/groupBy';
import { isConfirmedBy } from './doseWarnings';

/** Returns an identity of `warning` that is the same on every phone. */
export function getWarningKey({ type, causeId, doseLogs }) {
  return [type, causeId, ...doseLogs.map(log => log.id).sort()].join('/');
}

/**
 * Groups the `warnings` that no author confirmed into one `{medicationId, warnings}` for each
 * medication. Two logs of one dose are left to `findUnansweredDuplicate`, which takes an answer.
 * @param {import('./doseWarnings').DoseWarning[]} warnings
 * @param {string[]} [dismissedKeys] The results of `getWarningKey` to leave out.
 */
export function listDoseAlerts(warnings, dismissedKeys = []) {
  const openWarnings = warnings.filter(
    warning =>
      warning.type !== 'sameDose' &&
      !warning.doseLogs.some(doseLog => isConfirmedBy(warning, doseLog)) &&
      !dismissedKeys.includes(getWarningKey(warning)),
  );
  return Object.entries(
    groupBy(openWarnings, ({ doseLogs }) => doseLogs.at(-1).medicationId),
  ).map(([medicationId, medicationWarnings]) => ({
    medicationId,
    warnings: medicationWarnings,
  }));
}
