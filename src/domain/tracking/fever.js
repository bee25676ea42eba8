import isNil from 'lodash/isNil';
import orderBy from 'lodash/orderBy';
import { LIMITS } from '../../config/limits';
import { addMinutes } from '../time/dates';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

export const FEVER_MESSAGE = "Fever: follow your care team's instructions";

const FEVER_ALERT_MINUTES = 24 * 60;

/**
 * The fever rule, which the server repeats. Both temperatures are rounded to 0.1 °C first.
 * @param {Partial<Schemas['SideEffect']>} sideEffect
 */
export function isFever({ kind, temperatureC }, feverThresholdC) {
  if (isNil(temperatureC)) {
    return kind === 'fever';
  }
  const thresholdC = feverThresholdC ?? LIMITS.maximumFeverThresholdC;
  return Math.round(temperatureC * 10) >= Math.round(thresholdC * 10);
}

/**
 * Returns whether `sideEffect` is a fever now, or was reported as one under a lower threshold.
 * @param {Schemas['SideEffect']} sideEffect
 */
export function isFeverEntry(sideEffect, feverThresholdC) {
  return (
    isFever(sideEffect, feverThresholdC) ||
    (Boolean(sideEffect.feverReportedAt) && !sideEffect.isPending)
  );
}

/** Returns whether a fever measured at `at` is too old to alert when it is entered at `enteredAt`. */
export function isHistoricalFever(at, enteredAt) {
  return at < addMinutes(enteredAt, -FEVER_ALERT_MINUTES);
}

/**
 * Returns whether `fever` is still in the queue and will cause an alert on arrival.
 * @param {Schemas['SideEffect']} fever
 */
export function isFeverAlertPending(fever) {
  if (!fever.isPending || fever.feverReportedAt) {
    return false;
  }
  const isCreateQueued = fever.revision === 0;
  const enteredAt = isCreateQueued ? fever.createdAt : fever.updatedAt;
  return !isHistoricalFever(fever.at, enteredAt);
}

/**
 * Returns whether the queued mutations that follow a create with `fields` cancel its fever alert.
 * @param {Schemas['SideEffectMutation']['fields']} fields
 * @param {Schemas['SideEffect'] | undefined} record With the whole queue applied; undefined after a delete.
 */
export function isFeverAlertCanceled(fields, record, feverThresholdC) {
  const isAlertDue =
    record && isFever(record, feverThresholdC) && isFeverAlertPending(record);
  return isFever(fields, feverThresholdC) && !isAlertDue;
}

/**
 * Lists the fevers that are active at `now`, the latest measurement first. A fever is active for 24 hours
 * from the later of `at` and `feverReportedAt`, and for as long as its alert is pending.
 * @param {{sideEffects: Schemas['SideEffect'][], feverThresholdC: number, now: string}} options
 */
export function listActiveFevers({ sideEffects, feverThresholdC, now }) {
  const cutoff = addMinutes(now, -FEVER_ALERT_MINUTES);
  const activeFevers = sideEffects.filter(
    sideEffect =>
      (sideEffect.at > cutoff ||
        sideEffect.feverReportedAt > cutoff ||
        isFeverAlertPending(sideEffect)) &&
      isFeverEntry(sideEffect, feverThresholdC),
  );
  return orderBy(activeFevers, ['at', 'createdAt'], ['desc', 'desc']);
}
