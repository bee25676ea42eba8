import range from 'lodash/range';
import {
  convertTemperature,
  formatTemperatureInBothUnits,
  getLocaleTemperatureUnit,
  resolveTemperatureC,
} from '../temperature';

test.each([
  ['en-US', 'F'],
  ['es-US', 'F'],
  ['en_US_POSIX', 'F'],
  ['en-US-u-hc-h23', 'F'],
  ['en-GB', 'C'],
  ['vi-VN', 'C'],
  ['en', 'C'],
])('the unit of the locale %s is %s', (locale, expected) => {
  expect(getLocaleTemperatureUnit(locale)).toBe(expected);
});

test.each([
  [34, 34],
  [43, 43],
  [93.2, 34],
  [109.4, 43],
  [33.9, null],
  [43.1, null],
  [93.1, null],
  [109.5, null],
])('resolveTemperatureC maps %s to %s', (typedValue, expected) => {
  expect(resolveTemperatureC(typedValue)).toBe(expected);
});

test('every valid °F reading converts back to the typed number', () => {
  const readings = range(932, 1095).map(tenths => tenths / 10);
  expect(
    readings.map(value => convertTemperature(resolveTemperatureC(value), 'F')),
  ).toEqual(readings);
});

test('formatTemperatureInBothUnits puts the given unit first', () => {
  expect(formatTemperatureInBothUnits(38, 'F')).toBe('100.4 °F (38.0 °C)');
});
