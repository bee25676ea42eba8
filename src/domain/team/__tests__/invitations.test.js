import { describeExpiry, listSentInvitations } from '../invitations';

const NOW = '2027-01-10T14:41:00.000Z';

test.each([
  ['2027-01-24T14:40:00.000Z', 'expires in 14 days'],
  ['2027-01-11T14:00:00.000Z', 'expires within a day'],
  ['2027-01-10T14:41:00.000Z', 'expired'],
])('describeExpiry of %s is "%s"', (expiresAt, expectedText) => {
  expect(describeExpiry({ expiresAt }, NOW)).toBe(expectedText);
});

describe('listSentInvitations', () => {
  const INVITATION = {
    email: 'rose@example.com',
    createdAt: '2027-01-08T00:00:00.000Z',
    expiresAt: '2027-01-22T00:00:00.000Z',
  };

  test.each([
    ['pending', 1],
    ['expired', 1],
    ['declined', 1],
    ['accepted', 0],
    ['revoked', 0],
  ])('lists a %s invitation %i times', (status, count) => {
    expect(listSentInvitations([{ ...INVITATION, status }], NOW)).toHaveLength(
      count,
    );
  });

  test('omits a declined invitation after its expiry', () => {
    expect(
      listSentInvitations(
        [{ ...INVITATION, status: 'declined', expiresAt: NOW }],
        NOW,
      ),
    ).toEqual([]);
  });

  test('omits a declined invitation whose address accepted a later one', () => {
    const invitations = [
      { ...INVITATION, status: 'accepted', createdAt: NOW },
      { ...INVITATION, status: 'declined' },
    ];
    expect(listSentInvitations(invitations, NOW)).toEqual([]);
  });
});
