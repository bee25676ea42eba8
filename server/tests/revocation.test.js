import { expect, test } from 'vitest';
import { buildCreate, getOutcome } from './support/apiClient.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function createTwoDevices() {
  const first = await server.createUser();
  return [first, await server.addDevice(first.user)];
}

async function readRevocationReason(client) {
  const { status, body } = await client.request('GET', '/patients');
  expect(status).toBe(401);
  return body.revocationReason;
}

test('each device of a deleted account is told the reason', async () => {
  const devices = await createTwoDevices();
  await devices[0].request('DELETE', '/me');
  expect(await Promise.all(devices.map(readRevocationReason))).toEqual([
    'account_deleted',
    'account_deleted',
  ]);
});

test('a device that another one signed out is told the reason', async () => {
  const [first, second] = await createTwoDevices();
  await first.request('POST', '/auth/sign-out-others');
  expect(await readRevocationReason(second)).toBe('signed_out_remotely');
});

test('signing out the other devices keeps this one and other users’', async () => {
  const [first] = await createTwoDevices();
  const otherUser = await server.createUser();
  const { body } = await first.request('POST', '/auth/sign-out-others');
  expect(body).toEqual({ deviceCount: 1 });
  for (const client of [first, otherUser]) {
    expect(getOutcome(await client.request('GET', '/patients'))).toBe(200);
  }
});

test('an expired token has no revocation reason', async () => {
  const client = await server.createUser();
  server.advanceDays(91);
  expect(await readRevocationReason(client)).toBeUndefined();
});

test('a mutation from an app below minimumAppVersion is answered with update_required', async () => {
  const { owner, patientId } = await server.createTeam();
  const appVersion = (await owner.poll()).minimumAppVersion - 1;
  const mutation = buildCreate('moodEntry', {}, { appVersion });
  expect(getOutcome(await owner.send(patientId, mutation))).toBe(
    'update_required',
  );
});
