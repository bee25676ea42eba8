import { buildSchedule } from '../../../../dev/testing/doseFixtures';
import {
  describeSchedule,
  formatDose,
  formatNextDates,
  formatRecurrence,
} from '../doseFormats';

test.each([
  [0.5, 'mg', '0.5 mg'],
  [5, 'mg', '5 mg'],
  [0.0625, 'mcg', '0.0625 mcg'],
  [2.5, 'mL', '2.5 mL'],
  [1000, 'units', '1,000 units'],
  [1, 'units', '1 unit'],
  [17, 'g', '17 g'],
  [1, 'application', '1 application'],
  [2, 'puff', '2 puffs'],
  [0.5, 'patch', '½ patch'],
  [2, 'patch', '2 patches'],
  [0.5, 'tablet', '½ tablet'],
  [1, 'tablet', '1 tablet'],
  [1.5, 'tablet', '1½ tablets'],
])('formatDose(%d, %s) is %s', (amount, unit, text) => {
  expect(formatDose(amount, unit)).toBe(text);
});

test.each([
  [{ type: 'daily' }, 'every day'],
  [{ type: 'weekly', weekdays: [2] }, 'once a week, on Tuesdays'],
  [{ type: 'weekly', weekdays: [7, 6] }, 'on Saturdays and Sundays'],
  [{ type: 'weekly', weekdays: [1, 2, 3, 4, 5] }, 'Monday to Friday'],
  [
    { type: 'weekly', weekdays: [1, 2, 3, 5] },
    'on Mondays, Tuesdays, Wednesdays and Fridays',
  ],
  [
    { type: 'cycle', activeDayCount: 5, cycleDayCount: 28 },
    'for 5 days in every 28',
  ],
  [{ type: 'cycle', activeDayCount: 1, cycleDayCount: 2 }, 'every other day'],
  [{ type: 'cycle', activeDayCount: 1, cycleDayCount: 3 }, 'every 3 days'],
  [{ type: 'cycle', activeDayCount: 1, cycleDayCount: 168 }, 'every 24 weeks'],
  [null, 'as needed'],
])('formatRecurrence(%j) is %s', (recurrence, text) => {
  expect(formatRecurrence(recurrence)).toBe(text);
});

test('describeSchedule omits "once a week" for two times on one weekday', () => {
  const schedule = buildSchedule({
    times: ['20:00', '08:00'],
    recurrence: { type: 'weekly', weekdays: [2] },
  });
  expect(describeSchedule(schedule, { uses24HourClock: true })).toBe(
    '3 mg one day a week, on Tuesdays at 08:00 and 20:00',
  );
});

test('formatNextDates formats today as a date with a suffix', () => {
  expect(formatNextDates(['2027-01-10', '2027-01-11'], '2027-01-10')).toBe(
    'Next: Jan 10 (today), Jan 11',
  );
});
