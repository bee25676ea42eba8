import { findCurrentHandover, formatHandoverEnd } from '../handovers';

const NOW = '2027-01-08T20:00:00.000Z';
const handover = {
  id: 'weekend',
  caregiverId: 'rose',
  startsAt: '2027-01-08T18:00:00.000Z',
  endsAt: '2027-01-10T23:00:00.000Z',
};

function findHandover(overrides) {
  return findCurrentHandover({
    handovers: [handover],
    memberships: [{ userId: 'rose' }, { userId: 'luis' }],
    now: NOW,
    ...overrides,
  });
}

test('a handover is in effect before endsAt', () => {
  expect(findHandover()).toBe(handover);
});

test('a handover has no effect from endsAt', () => {
  expect(findHandover({ now: handover.endsAt })).toBeUndefined();
});

test('a replaced handover does not resume when its replacement ends', () => {
  const replacement = {
    id: 'evening',
    caregiverId: 'luis',
    startsAt: '2027-01-08T19:00:00.000Z',
    endsAt: NOW,
  };
  expect(findHandover({ handovers: [replacement, handover] })).toBeUndefined();
});

test('a handover to a removed caregiver has no effect', () => {
  const memberships = [{ userId: 'rose', removedAt: NOW }, { userId: 'luis' }];
  expect(findHandover({ memberships })).toBeUndefined();
});

test.each([
  ['2027-01-09T02:00:00.000Z', '9:00 PM'],
  ['2027-01-10T23:00:00.000Z', 'Sunday 6:00 PM'],
  ['2027-01-15T23:00:00.000Z', 'Fri, Jan 15, 6:00 PM'],
  ['2027-01-03T23:00:00.000Z', 'Sun, Jan 3, 6:00 PM'],
])(
  'formatHandoverEnd(%s) on Friday 2027-01-08 is "%s"',
  (endsAt, expectedText) => {
    const context = { today: '2027-01-08', timeZone: 'America/New_York' };
    expect(formatHandoverEnd(endsAt, context)).toBe(expectedText);
  },
);
