import { addDays } from './time.js';

function toTenths(temperatureC) {
  return Math.round(temperatureC * 10);
}

/** Returns whether a side effect is a fever. Temperatures compare after rounding to 0.1 °C. */
export function isFever({ kind, temperatureC }, feverThresholdC) {
  return temperatureC === null
    ? kind === 'fever'
    : toTenths(temperatureC) >= toTenths(feverThresholdC);
}

/** Returns whether a fever measured at `at` is too old to alert when it is entered at `enteredAt`. */
export function isHistoricalFever(at, enteredAt) {
  return at < addDays(enteredAt, -1);
}

/** Returns whether `fields` has a higher temperature than `previous`, or the first one. */
function isTemperatureIncreased(previous, fields) {
  return toTenths(fields.temperatureC) > toTenths(previous.temperatureC);
}

/**
 * Returns the `feverReportedAt` of a side effect after a write: `now` if the write must be
 * announced, null if there is no alert or it must be withdrawn, and otherwise the previous value.
 * `enteredAt` is on the phone's clock, like `fields.at`, so a clock error cannot suppress an alert.
 */
export function resolveFeverReportedAt(
  { previous, fields, enteredAt, isAlertCanceled },
  { feverThresholdC, now },
) {
  const reportedAt = previous?.feverReportedAt ?? null;
  const isUnchanged = name => previous?.[name] === fields[name];
  // An edit of the note must not change the alert because the threshold was changed since.
  if (['kind', 'temperatureC', 'at'].every(isUnchanged)) {
    return reportedAt;
  }
  if (isAlertCanceled || !isFever(fields, feverThresholdC)) {
    return null;
  }
  const isHistorical = instant => isHistoricalFever(instant, enteredAt);
  if (!reportedAt) {
    return isHistorical(fields.at) ? null : now;
  }
  if (isHistorical(fields.at) && !isHistorical(previous.at)) {
    return null;
  }
  const isActive = !isHistorical(fields.at) || !isHistorical(reportedAt);
  return isActive && isTemperatureIncreased(previous, fields)
    ? now
    : reportedAt;
}
