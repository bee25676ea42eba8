import ceil from 'lodash/ceil';
import floor from 'lodash/floor';
import isNil from 'lodash/isNil';
import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import { formatNumber } from '../format/numbers';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @typedef {object} Count
 * @property {number} value In the stored unit.
 * @property {boolean} [isBound] Whether `value` is an exclusive upper bound, printed as "<0.1".
 */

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
  anc: {
    label: 'ANC',
    shortLabel: 'ANC',
    boundField: 'isAncBound',
    units: CELL_UNITS,
  },
  wbc: {
    label: 'WBC',
    shortLabel: 'WBC',
    boundField: 'isWbcBound',
    units: CELL_UNITS,
  },
  hemoglobin: {
    label: 'Hemoglobin',
    shortLabel: 'Hgb',
    boundField: 'isHemoglobinBound',
    units: ['gramsPerDeciliter', 'gramsPerLiter'],
  },
  platelets: {
    label: 'Platelets',
    shortLabel: 'Platelets',
    boundField: 'isPlateletsBound',
    units: CELL_UNITS,
  },
};

export const COUNT_NAMES = Object.keys(COUNT_FIELDS);

// Rounding to this many decimals removes only binary floating-point error.
const DECIMAL_PRECISION = 9;

/**
 * Returns the `Count` `name` of the record `bloodCount`, or null if it is blank.
 * @param {Schemas['BloodCount']} bloodCount
 */
export function getCount(bloodCount, name) {
  const value = bloodCount[name];
  return isNil(value)
    ? null
    : { value, isBound: Boolean(bloodCount[COUNT_FIELDS[name].boundField]) };
}

/** Returns the record fields that store `count` as `name`. The inverse of `getCount`. */
export function toCountFields(name, count) {
  return {
    [name]: count?.value ?? null,
    [COUNT_FIELDS[name].boundField]: count?.isBound || null,
  };
}

/** Returns whether the `Count` `anc` is known to be low. Zero is low; null is not. */
export function isLowAnc(anc) {
  if (!anc) {
    return false;
  }
  return anc.isBound ? anc.value <= LOW_ANC_LIMIT : anc.value < LOW_ANC_LIMIT;
}

/**
 * Returns the `Count` WBC × neutrophilPct / 100, to 1 per µL. A value is rounded down, so that
 * rounding never hides a low ANC. A bound is rounded up, so that it stays true.
 */
export function calculateAnc(wbc, neutrophilPct) {
  const value = round((wbc.value * neutrophilPct) / 100, DECIMAL_PRECISION);
  const isBound = Boolean(wbc.isBound) && value > 0;
  return { value: isBound ? ceil(value, 3) : floor(value, 3), isBound };
}

/** Returns `{anc, isAncCalculated}`. An entered `anc` takes precedence, also when it is 0. */
export function resolveAnc({ anc, wbc, neutrophilPct }) {
  const isAncCalculated = !anc && Boolean(wbc) && !isNil(neutrophilPct);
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

/** Returns "0.36", "142,000" or "<0.1": `count` in `unit`, without the unit's label. */
export function formatCountValue({ value, isBound }, unit) {
  return `${isBound ? '<' : ''}${formatNumber(convertCount(value, unit))}`;
}

/** Returns "0.36 ×10³/µL" or "<100 per µL". */
export function formatCountReading(count, unit) {
  return `${formatCountValue(count, unit)} ${COUNT_UNITS[unit].label}`;
}

/** Returns "0.36 ×10³/µL (360 per µL)" for the count `name`, with `unit` first. */
export function formatCountInBothUnits(count, name, unit) {
  const otherUnit = getOtherCountUnit(name, unit);
  return `${formatCountReading(count, unit)} (${formatCountReading(count, otherUnit)})`;
}

/**
 * Returns "ANC 0.36 ×10³/µL, WBC 1.2 ×10³/µL" for the counts that `bloodCount` has.
 * @param {Schemas['BloodCount']} bloodCount
 */
export function describeCounts(bloodCount, units) {
  return COUNT_NAMES.filter(name => getCount(bloodCount, name))
    .map(
      name =>
        `${COUNT_FIELDS[name].label} ${formatCountReading(getCount(bloodCount, name), units[name])}`,
    )
    .join(', ');
}
