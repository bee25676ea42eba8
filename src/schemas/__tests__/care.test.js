import { parseLocalTime } from '../../../dev/testing/doseFixtures';
import { findAdmission } from '../../domain/team/hospitalStays';
import { createEndedStayFormSchema } from '../care';

function buildPeriod(startDay, endDay) {
  const toNoon = day => parseLocalTime(`2027-01-${day} 12:00`);
  return { startsAt: toNoon(startDay), endsAt: endDay && toNoon(endDay) };
}

function findErrorMessage(period, otherPeriod) {
  const hospitalStays = [
    { id: 'edited', ...buildPeriod('04', '06') },
    { id: 'other', ...otherPeriod },
  ];
  const schema = createEndedStayFormSchema({
    now: parseLocalTime('2027-01-10 09:41'),
    hospitalStays,
    admission: findAdmission(hospitalStays, 'edited'),
  });
  return schema.safeParse({ ...period, note: '' }).error?.issues[0].message;
}

const EARLIER_STAY = buildPeriod('01', '03');
const OPEN_STAY = buildPeriod('08', null);

test.each([
  [
    'ends before it begins',
    ['05', '04'],
    EARLIER_STAY,
    /before the stay began/,
  ],
  ['ends in the future', ['04', '11'], EARLIER_STAY, /still to come/],
  ['begins in an earlier stay', ['02', '06'], EARLIER_STAY, /overlaps/],
  ['ends in the open stay', ['04', '09'], OPEN_STAY, /overlaps/],
])('an ended stay that %s is refused', (_, days, otherPeriod, expected) => {
  expect(findErrorMessage(buildPeriod(...days), otherPeriod)).toMatch(expected);
});

test('an ended stay can end when the next one begins', () => {
  expect(findErrorMessage(buildPeriod('04', '08'), OPEN_STAY)).toBeUndefined();
});
