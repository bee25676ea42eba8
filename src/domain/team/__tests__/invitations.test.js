import { describeExpiry, listUnansweredInvitations } from '../invitations';

test.each([
  ['2027-01-24T14:40:00.000Z', 'expires in 14 days'],
  ['2027-01-11T14:00:00.000Z', 'expires within a day'],
  ['2027-01-10T14:41:00.000Z', 'expired'],
])('describeExpiry of %s is "%s"', (expiresAt, expectedText) => {
  expect(describeExpiry({ expiresAt }, '2027-01-10T14:41:00.000Z')).toBe(
    expectedText,
  );
});

test('listUnansweredInvitations keeps pending and expired invitations', () => {
  const invitations = [
    'pending',
    'accepted',
    'declined',
    'revoked',
    'expired',
  ].map(status => ({ status }));
  expect(listUnansweredInvitations(invitations)).toEqual([
    { status: 'pending' },
    { status: 'expired' },
  ]);
});
