import isNil from 'lodash/isNil';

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

/** Returns whether `anc` exceeds `wbc`, of which it is a part. Both are in the stored unit. */
export function isAncAboveWbc({ anc, wbc }) {
  return !isNil(anc) && !isNil(wbc) && anc > wbc;
}
