import round from 'lodash/round';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** The kilograms in one of each unit. */
export const WEIGHT_UNITS = { kg: 1, lb: 0.45359237 };

/** Converts `value` from `unit` to kilograms. Three decimals let pounds convert back unchanged. */
export function toKilograms(value, unit) {
  return round(value * WEIGHT_UNITS[unit], 3);
}

/** Returns `weightKg` in `unit`, with one decimal, or two below 10. */
export function convertWeight(weightKg, unit) {
  const value = weightKg / WEIGHT_UNITS[unit];
  return round(value, value < 10 ? 2 : 1);
}

/** Returns "32.5 kg (71.7 lb)". */
export function formatWeight(weightKg) {
  return `${convertWeight(weightKg, 'kg')} kg (${convertWeight(weightKg, 'lb')} lb)`;
}

/**
 * Returns "32.5 kg (71.7 lb) on Jan 8", or null for a patient without a weight.
 * @param {Schemas['Patient']} patient
 */
export function describeWeight({ weightKg, weighedOn }, formatDate) {
  return weightKg
    ? `${formatWeight(weightKg)} on ${formatDate(weighedOn)}`
    : null;
}
