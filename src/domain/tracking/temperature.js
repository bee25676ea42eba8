import round from 'lodash/round';
import { LIMITS } from '../../config/limits';

/** The labels of the `temperatureUnit` setting's values. */
export const TEMPERATURE_UNITS = { C: '°C', F: '°F' };

const FAHRENHEIT_LOCALE_PATTERN = /[-_](US|AS|BS|BZ|GU|KY|MP|PR|PW|VI)(\b|_)/;

/** Returns the temperature unit that is usual in the region of `locale`, such as "en-US". */
export function getLocaleTemperatureUnit(locale) {
  return FAHRENHEIT_LOCALE_PATTERN.test(locale) ? 'F' : 'C';
}

/** Returns `temperatureC` in `unit`, rounded to one decimal. */
export function convertTemperature(temperatureC, unit) {
  return round(unit === 'F' ? temperatureC * 1.8 + 32 : temperatureC, 1);
}

/**
 * Returns the °C value of a number typed in either unit, or null if it is in neither valid range.
 * The ranges do not overlap. Three decimals let a °F reading convert back to the typed number.
 */
export function resolveTemperatureC(typedValue) {
  return (
    [typedValue, round((typedValue - 32) / 1.8, 3)].find(
      temperatureC =>
        temperatureC >= LIMITS.minimumTemperatureC &&
        temperatureC <= LIMITS.maximumTemperatureC,
    ) ?? null
  );
}

/** Returns "38.4 °C" or "101.1 °F". */
export function formatTemperature(temperatureC, unit) {
  const value = convertTemperature(temperatureC, unit).toFixed(1);
  return `${value} ${TEMPERATURE_UNITS[unit]}`;
}

/** Returns the unit that is not `unit`. */
export function getOtherTemperatureUnit(unit) {
  return unit === 'F' ? 'C' : 'F';
}

/** Returns "101.1 °F (38.4 °C)", with `unit` first. */
export function formatTemperatureInBothUnits(temperatureC, unit) {
  const otherUnit = getOtherTemperatureUnit(unit);
  return `${formatTemperature(temperatureC, unit)} (${formatTemperature(temperatureC, otherUnit)})`;
}
