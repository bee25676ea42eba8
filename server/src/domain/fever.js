function toTenths(temperatureC) {
  return Math.round(temperatureC * 10);
}

/** Returns whether a side effect is a fever. Temperatures compare after rounding to 0.1 °C. */
export function isFever({ kind, temperatureC }, feverThresholdC) {
  return temperatureC === null
    ? kind === 'fever'
    : toTenths(temperatureC) >= toTenths(feverThresholdC);
}
