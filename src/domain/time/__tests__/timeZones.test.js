import {
  isSupportedTimeZone,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../timeZones';

test.each([
  ['America/New_York', '2027-07-01T12:00:00.000Z'],
  ['Europe/Berlin', '2027-07-01T06:00:00.000Z'],
  ['Europe/London', '2027-07-01T07:00:00.000Z'],
  ['Asia/Kolkata', '2027-07-01T02:30:00.000Z'],
  ['Pacific/Kiritimati', '2027-06-30T18:00:00.000Z'],
])('08:00 on 2027-07-01 in %s is %s', (timeZone, expected) => {
  expect(toInstant('2027-07-01', '08:00', timeZone)).toBe(expected);
});

test('a skipped local time moves forward by the gap', () => {
  expect(toInstant('2027-03-14', '02:30', 'America/New_York')).toBe(
    '2027-03-14T07:30:00.000Z',
  );
});

test('a repeated local time takes the first instant', () => {
  expect(toInstant('2027-11-07', '01:30', 'America/New_York')).toBe(
    '2027-11-07T05:30:00.000Z',
  );
});

test('local midnight belongs to the day that it starts', () => {
  const instant = '2027-01-11T05:00:00.000Z';

  expect([
    toLocalDate(instant, 'America/New_York'),
    toLocalTime(instant, 'America/New_York'),
  ]).toEqual(['2027-01-11', '00:00']);
});

test('a zone name that the platform rejects falls back to its alias', () => {
  const { DateTimeFormat } = Intl;
  const spy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => {
      if (options.timeZone === 'Europe/Kyiv') {
        throw new RangeError('Invalid timezone name');
      }
      return new DateTimeFormat(locale, options);
    });

  const instant = toInstant('2027-07-01', '08:00', 'Europe/Kyiv');
  spy.mockRestore();

  expect(instant).toBe('2027-07-01T05:00:00.000Z');
});

test('an unknown zone is unsupported', () => {
  expect(isSupportedTimeZone('Mars/Olympus')).toBe(false);
});
