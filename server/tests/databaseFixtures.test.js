import { readdirSync, readFileSync } from 'node:fs';
import pg from 'pg';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildUpdate,
  createApiClient,
  getOutcome,
} from './support/apiClient.js';
import { createTemporaryDatabase } from './support/temporaryDatabase.js';
import { JPEG_BYTES } from './support/validationCases.js';

// Each fixture is the database of a release. Never regenerate one: later migrations must open it.

const FIXTURES_DIRECTORY = new URL('fixtures/', import.meta.url);

function readFixtureFile(fileName) {
  return readFileSync(new URL(fileName, FIXTURES_DIRECTORY), 'utf8');
}

describe.each(
  readdirSync(FIXTURES_DIRECTORY).filter(fileName => fileName.endsWith('.sql')),
)('%s after migration', fileName => {
  const fixture = JSON.parse(readFixtureFile(fileName.replace(/sql$/, 'json')));
  const { patientId } = fixture;
  let client;

  beforeEach(async () => {
    const database = await createTemporaryDatabase();
    const connection = new pg.Client(database.url);
    await connection.connect();
    await connection
      .query(readFixtureFile(fileName))
      .finally(() => connection.end());
    const server = await database.startServer();
    server.clock.setNow(fixture.now);
    client = createApiClient(server.url, { token: fixture.token });
  });

  test('serves the same poll to an existing token', async () => {
    expect(await client.poll()).toMatchObject({
      ...fixture.pollResult,
      // Loading the fixture is a restore, which starts a new epoch.
      databaseEpoch: expect.not.stringMatching(
        fixture.pollResult.databaseEpoch,
      ),
    });
  });

  test('serves the same records', async () => {
    expect(await client.pull(patientId)).toMatchObject(fixture.feed);
  });

  test('serves the same photo', async () => {
    const { body } = await client.request(
      'GET',
      `/patients/${patientId}/photos/${fixture.photoId}`,
    );

    expect(body).toEqual(JPEG_BYTES);
  });

  test('recognizes a mutation that it had applied', async () => {
    const response = await client.send(patientId, {
      ...fixture.appliedMutation,
      entityId: crypto.randomUUID(),
    });

    expect(response.body.record.id).toBe(fixture.appliedMutation.entityId);
  });

  test('detects a conflict with a stored edit', async () => {
    const { moodBeforeEdit } = fixture;
    const mutation = buildUpdate(
      'moodEntry',
      moodBeforeEdit,
      { score: 5 },
      { updatedAt: moodBeforeEdit.updatedAt },
    );

    expect(getOutcome(await client.send(patientId, mutation))).toBe(
      'edit_conflict',
    );
  });
});
