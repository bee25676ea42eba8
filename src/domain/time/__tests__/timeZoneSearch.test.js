import { isSupportedTimeZone } from '../timeZones';
import { searchTimeZones } from '../timeZoneSearch';

test.each([
  [' new y', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['calcutta', 'Asia/Kolkata'],
  ['central', 'America/Chicago'],
])('query %j finds %s', (query, expectedTimeZone) => {
  expect(searchTimeZones(query, [])).toEqual([expectedTimeZone]);
});

test('lists firstTimeZones first and once', () => {
  const timeZones = searchTimeZones('', ['Europe/Paris', 'Europe/Paris']);
  expect(timeZones.lastIndexOf('Europe/Paris')).toBe(0);
});

test('lists only valid time zones', () => {
  expect(
    searchTimeZones('', []).filter(name => !isSupportedTimeZone(name)),
  ).toEqual([]);
});
