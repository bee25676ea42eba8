import { describeSyncStatus, describeUnsentLoss } from '../syncStatus';

const NOW = '2027-01-10T14:41:00.000Z';

test.each([
  [{}, 'current', 'Up to date'],
  [{ lastSyncedAt: '2027-01-10T14:39:00.000Z' }, 'checking', 'Checking'],
  [{ lastSyncedAt: null }, 'checking', 'Checking'],
  [{ pendingCount: 2 }, 'sending', '2 waiting'],
  [{ connection: 'offline' }, 'offline', 'Offline'],
  [{ connection: 'offline', pendingCount: 2 }, 'offline', '2 waiting'],
  [{ connection: 'failing' }, 'failing', 'Not syncing'],
  [{ isBehind: true }, 'behind', 'Missing updates'],
  [{ isBehind: true, pendingCount: 2 }, 'behind', 'Missing updates'],
])('describeSyncStatus with %j is %s', (overrides, state, label) => {
  const status = {
    connection: 'online',
    pendingCount: 0,
    lastSyncedAt: NOW,
    ...overrides,
  };
  expect(describeSyncStatus(status, NOW)).toMatchObject({ state, label });
});

test.each([
  [0, 0, ''],
  [0, 1, '1 photo has not reached the other caregivers and will be lost.'],
  [
    2,
    1,
    '2 entries and 1 photo have not reached the other caregivers and will be lost.',
  ],
])(
  'describeUnsentLoss with %i mutations and %i photos',
  (mutationCount, photoCount, expectedText) => {
    expect(describeUnsentLoss({ mutationCount, photoCount })).toBe(
      expectedText,
    );
  },
);
