import { formatDayRanges } from '../dateRanges';

test.each([
  [['2027-01-08', '2027-01-08'], 'Jan 8'],
  [['2027-01-09', '2027-01-03'], 'Jan 3, Jan 9'],
  [['2026-12-31', '2027-01-01', '2027-01-02'], 'Dec 31 to Jan 2'],
])('formatDayRanges formats %j as %s', (dates, expected) => {
  expect(formatDayRanges(dates)).toBe(expected);
});
