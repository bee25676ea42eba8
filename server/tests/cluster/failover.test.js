import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, expect, test, vi } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';
import { setUpCluster } from './cluster.js';

// PostgreSQL's default `max_connections`.
const MAXIMUM_CONNECTION_COUNT = 100;

const cluster = setUpCluster();
beforeAll(() => {
  vi.stubEnv('DATABASE_URL', cluster.url);
});
const server = setUpTestServer();

/** Polls until the pool has replaced its closed connections. */
function readEpoch(client) {
  return vi.waitFor(async () => (await client.poll()).databaseEpoch, 20000);
}

async function restartAsStandby() {
  const [[{ data_directory: dataDirectory }]] =
    await server.database.sequelize.query(
      "SELECT current_setting('data_directory') AS data_directory",
    );
  await writeFile(join(dataDirectory, 'standby.signal'), '');
  await cluster.runControlCommand('restart');
}

test('a crash keeps the epoch', async () => {
  const client = await server.createUser();
  const epoch = await readEpoch(client);

  await cluster.runControlCommand('restart', '--mode=immediate');

  expect(await readEpoch(client)).toBe(epoch);
});

test('the promotion of a standby starts an epoch', async () => {
  const client = await server.createUser();
  const epoch = await readEpoch(client);

  await restartAsStandby();
  await cluster.runControlCommand('promote');

  expect(await readEpoch(client)).not.toBe(epoch);
});

test('requests to a standby leave connections free for after its promotion', async () => {
  const client = await server.createUser();
  await restartAsStandby();
  for (let count = 0; count <= MAXIMUM_CONNECTION_COUNT; count += 1) {
    await client.request('GET', '/health');
  }

  await cluster.runControlCommand('promote');

  await expect
    .poll(async () => (await client.request('GET', '/health')).status)
    .toBe(200);
});
