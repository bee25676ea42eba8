import { formatAge } from '../people';

test.each([
  ['2016-01-10', '11 years'],
  ['2016-01-11', '10 years'],
  ['2025-01-11', '23 months'],
  ['2026-12-10', '1 month'],
  ['2027-01-01', '9 days'],
])('formatAge(%s) on 2027-01-10 is "%s"', (dateOfBirth, expected) => {
  expect(formatAge(dateOfBirth, '2027-01-10')).toBe(expected);
});
