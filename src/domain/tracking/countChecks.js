import isNil from 'lodash/isNil';
import { calculateAnc, toStoredCount } from './bloodCounts';

const MAXIMUM_ANC_RATIO = 2;

// For each unit and count, the typed numbers that are as likely to be in the count's other unit.
const AMBIGUOUS_RANGES = {
  thousandsPerMicroliter: {
    anc: value => value >= 10,
    wbc: value => value >= 50,
    platelets: value => value >= 1000,
  },
  perMicroliter: {
    anc: value => value <= 100,
    wbc: value => value < 1000,
    platelets: value => value <= 2000,
  },
  gramsPerDeciliter: { hemoglobin: value => value >= 20 },
  gramsPerLiter: { hemoglobin: value => value < 30 },
};

/** Returns whether `typedValue` is plausible in the other unit. Zero is the same in both units. */
export function isUnitAmbiguous({ name, typedValue, unit }) {
  if (!typedValue) {
    return false;
  }
  const isFractionalCell =
    unit === 'perMicroliter' && !Number.isInteger(typedValue);
  return isFractionalCell || AMBIGUOUS_RANGES[unit][name](typedValue);
}

/**
 * Returns the unit in which the typed `neutrophilPct` is also a possible absolute count, or null.
 * A report prints both counts in `wbcUnit`, and no fraction of a cell.
 */
export function findAbsoluteCountUnit({ neutrophilPct, wbc }, wbcUnit) {
  if (!neutrophilPct || !wbc) {
    return null;
  }
  const unit = Number.isInteger(neutrophilPct)
    ? wbcUnit
    : 'thousandsPerMicroliter';
  return toStoredCount(neutrophilPct, unit) <= wbc.value ? unit : null;
}

/** Returns whether `count` is known to exceed `factor` times `otherCount`. */
function isGreater(count, otherCount, factor = 1) {
  return !count.isBound && count.value > otherCount.value * factor;
}

/** Returns whether the `Count` `anc` exceeds `wbc`, of which it is a part. */
export function isAncAboveWbc({ anc, wbc }) {
  return Boolean(anc && wbc) && isGreater(anc, wbc);
}

/** Returns whether the entered `anc` and the calculated one differ more than twofold. */
export function isAncInconsistent({ anc, wbc, neutrophilPct }) {
  if (!anc || !wbc || isNil(neutrophilPct)) {
    return false;
  }
  const calculatedAnc = calculateAnc(wbc, neutrophilPct);
  return (
    isGreater(anc, calculatedAnc, MAXIMUM_ANC_RATIO) ||
    isGreater(calculatedAnc, anc, MAXIMUM_ANC_RATIO)
  );
}
