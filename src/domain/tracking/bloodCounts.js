import floor from 'lodash/floor';
import isNil from 'lodash/isNil';
import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import { formatNumber } from '../format/numbers';

/** In ×10³/µL, which is 500 per µL. */
export const LOW_ANC_LIMIT = 0.5;

/** A value in a unit is the stored value times `factor`. */
export const COUNT_UNITS = {
  thousandsPerMicroliter: { label: '×10³/µL', factor: 1 },
  perMicroliter: { label: 'per µL', factor: 1000 },
  gramsPerDeciliter: { label: 'g/dL', factor: 1 },
  gramsPerLiter: { label: 'g/L', factor: 10 },
};

const CELL_UNITS = ['thousandsPerMicroliter', 'perMicroliter'];

/** The counts of a record in display order. The first of `units` is the stored unit. */
export const COUNT_FIELDS = {
  anc: { label: 'ANC', shortLabel: 'ANC', units: CELL_UNITS },
  wbc: { label: 'WBC', shortLabel: 'WBC', units: CELL_UNITS },
  hemoglobin: {
    label: 'Hemoglobin',
    shortLabel: 'Hgb',
    units: ['gramsPerDeciliter', 'gramsPerLiter'],
  },
  platelets: { label: 'Platelets', shortLabel: 'Platelets', units: CELL_UNITS },
};

export const COUNT_NAMES = Object.keys(COUNT_FIELDS);

// Rounding to this many decimals removes only binary floating-point error.
const DECIMAL_PRECISION = 9;

/** Returns whether the stored `anc` is low. Zero is low; an absent value is not. */
export function isLowAnc(anc) {
  return !isNil(anc) && anc < LOW_ANC_LIMIT;
}

/** Returns WBC × neutrophilPct / 100, rounded down to 1 per µL so that rounding never hides a low ANC. */
export function calculateAnc(wbc, neutrophilPct) {
  return floor(round((wbc * neutrophilPct) / 100, DECIMAL_PRECISION), 3);
}

/** Returns `{anc, isAncCalculated}`. An entered `anc` takes precedence, also when it is 0. */
export function resolveAnc({ anc, wbc, neutrophilPct }) {
  const isAncCalculated = isNil(anc) && !isNil(wbc) && !isNil(neutrophilPct);
  return {
    anc: isAncCalculated ? calculateAnc(wbc, neutrophilPct) : (anc ?? null),
    isAncCalculated,
  };
}

/** Returns each count's unit: the one in `chosenUnits`, else the stored unit. */
export function resolveCountUnits(chosenUnits = {}) {
  return mapValues(COUNT_FIELDS, ({ units }, name) =>
    units.includes(chosenUnits[name]) ? chosenUnits[name] : units[0],
  );
}

/** Returns the unit of the count `name` that is not `unit`. */
export function getOtherCountUnit(name, unit) {
  return COUNT_FIELDS[name].units.find(candidate => candidate !== unit);
}

/** Converts `value` from `unit` to the stored unit. */
export function toStoredCount(value, unit) {
  return round(value / COUNT_UNITS[unit].factor, DECIMAL_PRECISION);
}

/** Converts `storedValue` to `unit`. */
export function convertCount(storedValue, unit) {
  return round(storedValue * COUNT_UNITS[unit].factor, DECIMAL_PRECISION);
}

/** Returns "0.36" or "142,000": `storedValue` in `unit`, without the unit's label. */
export function formatCountValue(storedValue, unit) {
  return formatNumber(convertCount(storedValue, unit));
}

/** Returns "0.36 ×10³/µL" or "360 per µL". */
export function formatCountReading(storedValue, unit) {
  return `${formatCountValue(storedValue, unit)} ${COUNT_UNITS[unit].label}`;
}

/** Returns "0.36 ×10³/µL (360 per µL)" for the count `name`, with `unit` first. */
export function formatCountInBothUnits(storedValue, name, unit) {
  const otherUnit = getOtherCountUnit(name, unit);
  return `${formatCountReading(storedValue, unit)} (${formatCountReading(storedValue, otherUnit)})`;
}

/** Returns "ANC 0.36 ×10³/µL, WBC 1.2 ×10³/µL" for the counts that `bloodCount` has. */
export function describeCounts(bloodCount, units) {
  return COUNT_NAMES.filter(name => !isNil(bloodCount[name]))
    .map(
      name =>
        `${COUNT_FIELDS[name].label} ${formatCountReading(bloodCount[name], units[name])}`,
    )
    .join(', ');
}
