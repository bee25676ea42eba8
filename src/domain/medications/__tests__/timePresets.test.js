import { buildMedication } from '../../../../dev/testing/doseFixtures';
import { listTimePresets } from '../timePresets';

const listPresets = (...timeSets) =>
  listTimePresets(
    timeSets.map(times => buildMedication('Senna', { times })),
    '2027-01-10',
  );

test('offers default times for a child without medications', () => {
  expect(listPresets()).toEqual([
    ['08:00'],
    ['08:00', '20:00'],
    ['08:00', '14:00', '20:00'],
  ]);
});

test('builds every preset from the child’s morning and evening times', () => {
  expect(listPresets(['07:30', '19:00'])).toEqual([
    ['07:30'],
    ['07:30', '19:00'],
    ['07:30', '14:00', '19:00'],
  ]);
});

test('prefers the child’s most frequent set of that size', () => {
  expect(listPresets(['09:00'], ['20:00'], ['20:00'])[0]).toEqual(['20:00']);
});
