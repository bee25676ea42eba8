import {
  calculateAnc,
  formatCountInBothUnits,
  isLowAnc,
  resolveAnc,
  resolveCountUnits,
  toStoredCount,
} from '../bloodCounts';

describe('isLowAnc', () => {
  test('360 per µL equals 0.36 ×10³/µL and is low', () => {
    const anc = toStoredCount(360, 'perMicroliter');
    expect(anc).toBe(toStoredCount(0.36, 'thousandsPerMicroliter'));
    expect(isLowAnc(anc)).toBe(true);
  });

  test.each([
    [0.5, false],
    [0.499, true],
    [0, true],
    [null, false],
    [undefined, false],
  ])('returns for %s: %s', (anc, expected) => {
    expect(isLowAnc(anc)).toBe(expected);
  });
});

describe('calculateAnc', () => {
  test.each([
    [1.2, 30, 0.36],
    [2.3, 50, 1.15],
    [0.57, 100, 0.57],
    [1.2, 0, 0],
  ])('returns for WBC %s and %s percent: %s', (wbc, percent, expected) => {
    expect(calculateAnc(wbc, percent)).toBe(expected);
  });

  test('does not round 0.4998 up to the Low ANC limit', () => {
    expect(calculateAnc(1.47, 34)).toBe(0.499);
  });
});

describe('resolveAnc', () => {
  test('prefers an entered ANC of 0 to the calculation', () => {
    expect(resolveAnc({ anc: 0, wbc: 4, neutrophilPct: 50 })).toEqual({
      anc: 0,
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
  expect(formatCountInBothUnits(value, name, unit)).toBe(expected);
});
