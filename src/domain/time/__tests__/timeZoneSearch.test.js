import { isSupportedTimeZone } from '../timeZones';
import { searchTimeZones } from '../timeZoneSearch';

const listTimeZones = (query, firstTimeZones = []) =>
  searchTimeZones(query, firstTimeZones).map(({ timeZone }) => timeZone);

test.each([
  [' new  y', 'America/New_York'],
  ['Boston', 'America/New_York'],
  ['seattle', 'America/Los_Angeles'],
  ['MUMBAI', 'Asia/Kolkata'],
  ['calcutta', 'Asia/Kolkata'],
  ['Sao Paulo', 'America/Sao_Paulo'],
  ['St. Louis', 'America/Chicago'],
  ['UK', 'Europe/London'],
  ['U.S.A.', 'America/New_York'],
  ['Germany', 'Europe/Berlin'],
  ['central time', 'America/Chicago'],
  ['PST', 'America/Los_Angeles'],
  ['Europe/Paris', 'Europe/Paris'],
])('the first result for %j is %s', (query, expectedTimeZone) => {
  expect(listTimeZones(query)[0]).toBe(expectedTimeZone);
});

test('a query does not match inside a word', () => {
  expect(listTimeZones('UK')).not.toContain('Pacific/Chuuk');
});

test('cities of one name are told apart by their country', () => {
  expect(searchTimeZones('Birmingham', []).map(({ place }) => place)).toEqual([
    'Birmingham, United States',
    'Birmingham, United Kingdom',
  ]);
});

test('a blank query lists firstTimeZones first and once', () => {
  const timeZones = listTimeZones('', ['Europe/Paris', 'Europe/Paris']);

  expect(timeZones.lastIndexOf('Europe/Paris')).toBe(0);
});

test('every listed time zone is valid', () => {
  expect(listTimeZones('').filter(name => !isSupportedTimeZone(name))).toEqual(
    [],
  );
});
