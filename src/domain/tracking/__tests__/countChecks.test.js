import { isAncAboveWbc, isUnitAmbiguous } from '../countChecks';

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
  [1.3, 1.2, true],
  [1.2, 1.2, false],
  [1.3, null, false],
])('isAncAboveWbc returns for ANC %s and WBC %s: %s', (anc, wbc, expected) => {
  expect(isAncAboveWbc({ anc, wbc })).toBe(expected);
});
