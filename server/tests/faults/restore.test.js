import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import {
  buildCreate,
  createApiClient,
  getOutcome,
} from '../support/apiClient.js';
import { runProgram, runScript } from '../support/serverProcess.js';
import { createTemporaryDatabase } from '../support/temporaryDatabase.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

// These two functions run the commands of docs/deployment.md.

async function createBackup() {
  const directory = await mkdtemp(join(tmpdir(), 'goldcrest-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dumpPath = join(directory, 'goldcrest.dump');
  await runProgram('pg_dump', [
    '--format=custom',
    '--file',
    dumpPath,
    server.dependencies.config.databaseUrl,
  ]);
  return dumpPath;
}

async function restoreBackup(dumpPath, client) {
  const database = await createTemporaryDatabase();
  await runProgram('pg_restore', [
    '--single-transaction',
    '--no-owner',
    '--dbname',
    database.url,
    dumpPath,
  ]);
  await runScript('scripts/migrate.js', { DATABASE_URL: database.url });
  return createApiClient((await database.startServer()).url, client);
}

test('a restored database serves the backup’s records to existing tokens, under a new epoch', async () => {
  const { owner, patientId } = await server.createTeam();
  await owner.createRecord(patientId, 'doseLog');
  const feedAtBackup = await owner.pull(patientId);
  const dumpPath = await createBackup();
  await owner.createRecord(patientId, 'moodEntry');

  const restoredOwner = await restoreBackup(dumpPath, owner);

  expect(await restoredOwner.pull(patientId)).toEqual(feedAtBackup);
  expect((await restoredOwner.poll()).databaseEpoch).not.toBe(
    (await owner.poll()).databaseEpoch,
  );
});

test('a queue whose mutations arrived before and after the backup is stored once after the restore', async () => {
  const { owner, patientId } = await server.createTeam();
  const queue = [
    buildCreate('doseLog'),
    buildCreate('doseLog', { scheduledTime: '20:00' }),
  ];
  await owner.send(patientId, queue[0]);
  const dumpPath = await createBackup();
  await owner.send(patientId, queue[1]);
  const restoredOwner = await restoreBackup(dumpPath, owner);

  for (const mutation of queue) {
    await restoredOwner.send(patientId, mutation);
  }

  expect(await restoredOwner.listRecords(patientId, 'doseLog')).toMatchObject(
    queue.map(({ entityId }) => ({ id: entityId })),
  );
});

test('the epoch’s start head excludes the writes after the restore', async () => {
  const { owner, patientId } = await server.createTeam();
  const { cursor } = await owner.pull(patientId);
  const restoredOwner = await restoreBackup(await createBackup(), owner);
  await restoredOwner.createRecord(patientId, 'moodEntry');

  const { body } = await restoredOwner.request('GET', '/epoch');

  expect(body.patients).toEqual([{ id: patientId, headRevision: cursor }]);
});

test('a mutation of the epoch before the restore is answered with database_restored', async () => {
  const { owner, patientId } = await server.createTeam();
  const { databaseEpoch } = await owner.poll();
  const restoredOwner = await restoreBackup(await createBackup(), owner);

  const response = await restoredOwner.send(
    patientId,
    buildCreate('moodEntry', {}, { databaseEpoch }),
  );

  expect(getOutcome(response)).toBe('database_restored');
});

test('a pull of another epoch is answered with database_restored', async () => {
  const { owner, patientId } = await server.createTeam();

  const response = await owner.request(
    'GET',
    `/patients/${patientId}/sync?databaseEpoch=${crypto.randomUUID()}`,
  );

  expect(getOutcome(response)).toBe('database_restored');
});

test('concurrent first requests after a restore get one epoch', async () => {
  const { owner } = await server.createTeam();
  const restoredOwner = await restoreBackup(await createBackup(), owner);

  const results = await Promise.all(
    Array.from({ length: 8 }, () => restoredOwner.poll()),
  );

  expect(new Set(results.map(result => result.databaseEpoch)).size).toBe(1);
});
