import { formatClockTime, formatDay, formatDuration } from '../dateFormats';

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-08', 'Fri, Jan 8'],
  ['2026-12-28', 'Mon, Dec 28, 2026'],
])('formatDay(%s) on 2027-01-10 is "%s"', (date, expected) => {
  expect(formatDay(date, '2027-01-10')).toBe(expected);
});

test.each([
  ['00:05', false, '12:05 AM'],
  ['12:00', false, '12:00 PM'],
  ['20:00', true, '20:00'],
])(
  'formatClockTime(%s) with uses24HourClock %s is "%s"',
  (time, uses24HourClock, expected) => {
    expect(formatClockTime(time, { uses24HourClock })).toBe(expected);
  },
);

test.each([
  [45.9, '45 min'],
  [90, '1 h 30 min'],
  [120, '2 h'],
  [4320, '3 days'],
])('formatDuration(%s) is "%s"', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});
