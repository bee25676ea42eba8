import {
  findAbsoluteCountUnit,
  isAncAboveWbc,
  isAncInconsistent,
  isUnitAmbiguous,
} from '../countChecks';

const toValue = value => ({ value });
const toBound = value => ({ value, isBound: true });

test.each([
  ['anc', 'thousandsPerMicroliter', 10, 9.9],
  ['wbc', 'thousandsPerMicroliter', 50, 49.9],
  ['platelets', 'thousandsPerMicroliter', 1000, 999],
  ['anc', 'perMicroliter', 1, 0],
  ['anc', 'perMicroliter', 100, 101],
  ['anc', 'perMicroliter', 360.5, 360],
  ['wbc', 'perMicroliter', 999, 1000],
  ['platelets', 'perMicroliter', 2000, 2001],
  ['hemoglobin', 'gramsPerDeciliter', 20, 19.9],
  ['hemoglobin', 'gramsPerLiter', 29, 30],
])(
  '%s in %s is ambiguous at %s and not at %s',
  (name, unit, ambiguousValue, unambiguousValue) => {
    const results = [ambiguousValue, unambiguousValue].map(typedValue =>
      isUnitAmbiguous({ name, unit, typedValue }),
    );
    expect(results).toEqual([true, false]);
  },
);

test.each([
  [toValue(1.3), toValue(1.2), true],
  [toValue(1.2), toValue(1.2), false],
  [toBound(0.5), toValue(0.2), false],
  [toValue(1.3), null, false],
])('isAncAboveWbc returns for ANC %j and WBC %j: %s', (anc, wbc, expected) => {
  expect(isAncAboveWbc({ anc, wbc })).toBe(expected);
});

test.each([
  [3.4, 'thousandsPerMicroliter', 1.8, 'thousandsPerMicroliter'],
  [0.1, 'thousandsPerMicroliter', 0.1, 'thousandsPerMicroliter'],
  [0.9, 'perMicroliter', 80, 'perMicroliter'],
  [3.4, 'perMicroliter', 1.8, 'thousandsPerMicroliter'],
  [3.4, 'perMicroliter', 52.5, null],
  [1.2, 'thousandsPerMicroliter', 30, null],
  [1.2, 'thousandsPerMicroliter', 0, null],
])(
  'findAbsoluteCountUnit returns for a stored WBC of %s typed in %s and neutrophils %s: %s',
  (value, wbcUnit, neutrophilPct, expected) => {
    const inputs = { wbc: toValue(value), neutrophilPct };
    expect(findAbsoluteCountUnit(inputs, wbcUnit)).toBe(expected);
  },
);

test.each([
  [toValue(0.9), true],
  [toValue(0.18), false],
  [toValue(0.045), false],
  [toValue(0.04), true],
  [toBound(0.5), false],
  [toBound(0.01), true],
])(
  'isAncInconsistent returns for a calculated 0.09 and an entered %j: %s',
  (anc, expected) => {
    const inputs = { anc, wbc: toValue(0.9), neutrophilPct: 10 };
    expect(isAncInconsistent(inputs)).toBe(expected);
  },
);
