import { beforeEach, expect, test } from 'vitest';
import { purgeExpiredData } from '../src/jobs/purgeExpiredData.js';
import { createEmailAddress } from './support/scenarios.js';
import { setUpTestServer } from './support/testServer.js';
import { buildFeverFields } from './support/validationCases.js';

const server = setUpTestServer();
let owner;
let caregiver;
let patientId;

beforeEach(async () => {
  ({ owner, caregiver, patientId } = await server.createTeam());
});

async function countAfterPurge(minuteCount, modelName, where) {
  server.advanceMinutes(minuteCount);
  await purgeExpiredData(server.dependencies);
  return server.database.models[modelName].count({ where });
}

const MINUTES_PER_DAY = 24 * 60;

test.each([
  [9, 1],
  [10, 0],
])(
  'a purge after %i minutes leaves %i sign-in codes',
  async (minuteCount, expected) => {
    const email = createEmailAddress();
    await server.requestCode(email);

    expect(await countAfterPurge(minuteCount, 'signInCode', { email })).toBe(
      expected,
    );
  },
);

test.each([
  [4, 1],
  [5, 0],
])(
  'a purge after %i minutes leaves %i passkey challenges',
  async (minuteCount, expected) => {
    const { body } = await server.anonymous.request(
      'POST',
      '/auth/passkey/authentication-options',
    );

    expect(
      await countAfterPurge(minuteCount, 'passkeyChallenge', {
        id: body.challengeId,
      }),
    ).toBe(expected);
  },
);

test.each([
  [89, 1],
  [90, 0],
])('a purge after %i days leaves %i sessions', async (dayCount, expected) => {
  const where = { userId: owner.user.id };

  expect(
    await countAfterPurge(dayCount * MINUTES_PER_DAY, 'session', where),
  ).toBe(expected);
});

test('an acknowledged notification is purged', async () => {
  await owner.createRecord(patientId, 'doseLog');
  const [{ id }] = (await caregiver.poll()).notifications;
  await caregiver.request('POST', '/notifications/acknowledge', { ids: [id] });

  expect(await countAfterPurge(0, 'notification', { patientId })).toBe(0);
});

test.each([
  [1, 1],
  [3, 0],
])(
  'a purge after %i days leaves %i undelivered caregiver updates',
  async (dayCount, expected) => {
    await owner.createRecord(patientId, 'doseLog');

    expect(
      await countAfterPurge(dayCount * MINUTES_PER_DAY, 'notification', {
        patientId,
      }),
    ).toBe(expected);
  },
);

test.each([
  [29, 1],
  [31, 0],
])(
  'a purge after %i days leaves %i undelivered alerts',
  async (dayCount, expected) => {
    await owner.createRecord(patientId, 'sideEffect', buildFeverFields());

    expect(
      await countAfterPurge(dayCount * MINUTES_PER_DAY, 'notification', {
        patientId,
        type: 'fever',
      }),
    ).toBe(expected);
  },
);

test('an elapsed rate limit is purged', async () => {
  server.advanceDays(2);

  await purgeExpiredData(server.dependencies);

  const [rows] = await server.database.sequelize.query(
    'SELECT * FROM rate_limits',
  );
  expect(rows).toEqual([]);
});

test('an overdue invitation gets the status expired once, also from concurrent runs', async () => {
  const { id, revision } = await owner.invite(patientId, createEmailAddress());
  server.advanceDays(14);

  await Promise.all([
    purgeExpiredData(server.dependencies),
    purgeExpiredData(server.dependencies),
  ]);

  expect((await owner.pull(patientId, revision)).changes).toMatchObject([
    { record: { id, status: 'expired', revision: revision + 1 } },
  ]);
});
