import { getSideEffectLabel, groupSideEffectsByKind } from '../sideEffects';

function countByKind(sideEffects) {
  return groupSideEffectsByKind(sideEffects, 38).map(({ kind, entries }) => [
    kind,
    entries.length,
  ]);
}

describe('groupSideEffectsByKind', () => {
  test('orders kinds by frequency', () => {
    const sideEffects = ['fever', 'pain', 'pain'].map(kind => ({ kind }));
    expect(countByKind(sideEffects)).toEqual([
      ['pain', 2],
      ['fever', 1],
    ]);
  });

  test('omits kind fever below the threshold', () => {
    expect(countByKind([{ kind: 'fever', temperatureC: 37.2 }])).toEqual([]);
  });

  test('counts vomiting with 39.2 °C as both kinds', () => {
    expect(countByKind([{ kind: 'vomiting', temperatureC: 39.2 }])).toEqual([
      ['vomiting', 1],
      ['fever', 1],
    ]);
  });
});

test.each([
  [{ kind: 'fever', temperatureC: 38.5 }, 'Fever'],
  [{ kind: 'fever', temperatureC: 37 }, 'Temperature'],
  [{ kind: 'nausea', temperatureC: 39 }, 'Nausea'],
])('getSideEffectLabel returns for %j: %s', (sideEffect, expected) => {
  expect(getSideEffectLabel(sideEffect, 38)).toBe(expected);
});
