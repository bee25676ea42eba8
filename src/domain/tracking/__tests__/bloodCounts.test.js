import {
  calculateAnc,
  formatCountInBothUnits,
  isLowAnc,
  resolveAnc,
  resolveCountUnits,
  toStoredCount,
} from '../bloodCounts';

describe('isLowAnc', () => {
  test.each([
    [{ value: 0.5 }, false],
    [{ value: 0.499 }, true],
    [{ value: toStoredCount(360, 'perMicroliter') }, true],
    [{ value: 0 }, true],
    [{ value: 0.5, isBound: true }, true],
    [{ value: 0.6, isBound: true }, false],
    [null, false],
  ])('returns for %j: %s', (anc, expected) => {
    expect(isLowAnc(anc)).toBe(expected);
  });
});

describe('calculateAnc', () => {
  test.each([
    [1.2, 30, 0.36],
    [2.3, 50, 1.15],
    [0.57, 100, 0.57],
    [1.2, 0, 0],
  ])('returns for WBC %s and %s percent: %s', (value, percent, expected) => {
    expect(calculateAnc({ value }, percent).value).toBe(expected);
  });

  test('does not round 0.4998 up to the Low ANC limit', () => {
    expect(calculateAnc({ value: 1.47 }, 34).value).toBe(0.499);
  });

  test('returns a bound, rounded up, for a WBC that is a bound', () => {
    expect(calculateAnc({ value: 0.1, isBound: true }, 12.5)).toEqual({
      value: 0.013,
      isBound: true,
    });
  });
});

describe('resolveAnc', () => {
  test('prefers an entered ANC of 0 to the calculation', () => {
    const anc = { value: 0 };
    expect(resolveAnc({ anc, wbc: { value: 4 }, neutrophilPct: 50 })).toEqual({
      anc,
      isAncCalculated: false,
    });
  });

  test('calculates nothing without a WBC', () => {
    expect(resolveAnc({ anc: null, wbc: null, neutrophilPct: 50 })).toEqual({
      anc: null,
      isAncCalculated: false,
    });
  });
});

test('resolveCountUnits ignores a unit that the count does not have', () => {
  expect(
    resolveCountUnits({ anc: 'perMicroliter', hemoglobin: 'perMicroliter' }),
  ).toMatchObject({ anc: 'perMicroliter', hemoglobin: 'gramsPerDeciliter' });
});

test.each([
  [0.36, 'anc', 'thousandsPerMicroliter', '0.36 ×10³/µL (360 per µL)'],
  [1.005, 'wbc', 'perMicroliter', '1,005 per µL (1.005 ×10³/µL)'],
  [9.4, 'hemoglobin', 'gramsPerLiter', '94 g/L (9.4 g/dL)'],
])('formatCountInBothUnits formats %s of %s', (value, name, unit, expected) => {
  expect(formatCountInBothUnits({ value }, name, unit)).toBe(expected);
});

test('formatCountInBothUnits prefixes a bound in both units', () => {
  const count = { value: 0.1, isBound: true };
  expect(formatCountInBothUnits(count, 'anc', 'thousandsPerMicroliter')).toBe(
    '<0.1 ×10³/µL (<100 per µL)',
  );
});
