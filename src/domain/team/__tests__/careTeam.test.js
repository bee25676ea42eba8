import { findOnCallProvider } from '../careTeam';

test('an edit of the older of two on-call providers does not change the number', () => {
  const providers = [
    {
      phone: '555 0100',
      isOnCall: true,
      createdAt: '2027-01-01T00:00:00.000Z',
      updatedAt: '2027-01-03T00:00:00.000Z',
    },
    {
      phone: '555 0199',
      isOnCall: true,
      createdAt: '2027-01-02T00:00:00.000Z',
      updatedAt: '2027-01-02T00:00:00.000Z',
    },
  ];
  expect(findOnCallProvider(providers).phone).toBe('555 0199');
});
