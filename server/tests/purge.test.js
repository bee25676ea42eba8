import { beforeEach, expect, test } from 'vitest';
import { purgeExpiredData } from '../src/jobs/purgeExpiredData.js';
import { createEmailAddress } from './support/scenarios.js';
import { setUpTestServer } from './support/testServer.js';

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

test('a sign-in code is purged once it has expired', async () => {
  const email = createEmailAddress();
  await server.requestCode(email);

  expect(await countAfterPurge(9, 'signInCode', { email })).toBe(1);
  expect(await countAfterPurge(1, 'signInCode', { email })).toBe(0);
});

test('a passkey challenge is purged once it has expired', async () => {
  const { body } = await server.anonymous.request(
    'POST',
    '/auth/passkey/authentication-options',
  );

  expect(
    await countAfterPurge(4, 'passkeyChallenge', { id: body.challengeId }),
  ).toBe(1);
  expect(
    await countAfterPurge(1, 'passkeyChallenge', { id: body.challengeId }),
  ).toBe(0);
});

test('a session is purged once it has expired', async () => {
  expect(
    await countAfterPurge(89 * MINUTES_PER_DAY, 'session', {
      userId: owner.user.id,
    }),
  ).toBe(1);
  expect(
    await countAfterPurge(MINUTES_PER_DAY, 'session', {
      userId: owner.user.id,
    }),
  ).toBe(0);
});

test('a notification is purged once it is acknowledged', async () => {
  await owner.createRecord(patientId, 'doseLog');
  expect(await countAfterPurge(0, 'notification', { patientId })).toBe(1);

  const [{ id }] = (await caregiver.poll()).notifications;
  await caregiver.request('POST', '/notifications/acknowledge', { ids: [id] });

  expect(await countAfterPurge(0, 'notification', { patientId })).toBe(0);
});

test('an undelivered caregiver update is purged after 2 days, and an alert after 30', async () => {
  await owner.createRecord(patientId, 'doseLog');
  await owner.createRecord(patientId, 'sideEffect', { temperatureC: 38.4 });

  expect(
    await countAfterPurge(3 * MINUTES_PER_DAY, 'notification', { patientId }),
  ).toBe(1);
  expect(
    await countAfterPurge(28 * MINUTES_PER_DAY, 'notification', { patientId }),
  ).toBe(0);
});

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
