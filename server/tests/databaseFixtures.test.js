import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import pg from 'pg';
import { beforeEach, describe, expect, test } from 'vitest';
import { RECORD_TYPES } from '../src/schemas/records/index.js';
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

function readFixture(name) {
  return JSON.parse(readFixtureFile(`${name}.json`));
}

/** Loads a fixture, runs `changeSql` on it, migrates it and returns `{server, client}`. */
async function openFixture(name, changeSql = '') {
  const { now, token } = readFixture(name);
  const database = await createTemporaryDatabase();
  const connection = new pg.Client(database.url);
  await connection.connect();
  await connection
    .query(
      `${readFixtureFile(`${name}.sql`)}; SET search_path = public; ${changeSql}`,
    )
    .finally(() => connection.end());
  const server = await database.startServer();
  server.clock.setNow(now);
  return { server, client: createApiClient(server.url, { token }) };
}

describe.each(
  readdirSync(FIXTURES_DIRECTORY)
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => basename(fileName, '.sql')),
)('%s after migration', name => {
  const fixture = readFixture(name);
  const { patientId } = fixture;
  let client;

  beforeEach(async () => {
    ({ client } = await openFixture(name));
  });

  test('serves the same poll to an existing token', async () => {
    const { patients, invitations, notifications } = fixture.pollResult;

    expect(await client.poll()).toMatchObject({
      patients,
      invitations,
      notifications,
    });
  });

  test('has a new epoch, because loading the fixture is a restore', async () => {
    expect((await client.poll()).databaseEpoch).not.toBe(
      fixture.pollResult.databaseEpoch,
    );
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

  // Each record's stored fields pass today's validation, which an update runs on the whole record.
  test('accepts an edit of each stored record', async () => {
    const outcomes = [];
    for (const { entityType, record } of fixture.feed.changes) {
      const { fields, isWritable } = RECORD_TYPES[entityType];
      if (isWritable && !record.deletedAt) {
        const storedFields = Object.entries(record).filter(
          ([field]) => field in fields && field !== 'allergies',
        );
        const mutation = buildUpdate(
          entityType,
          record,
          Object.fromEntries(storedFields),
        );
        outcomes.push([
          entityType,
          getOutcome(await client.send(patientId, mutation)),
        ]);
      }
    }

    expect(outcomes.filter(([, outcome]) => outcome !== 200)).toEqual([]);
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

describe('the upgrade from release 1', () => {
  const { patientId, feed } = readFixture('release-1');

  async function pullCorrections(changeSql) {
    const { client } = await openFixture('release-1', changeSql);
    return (await client.pull(patientId, feed.cursor)).changes;
  }

  test('keeps the most recently edited of two on-call providers', async () => {
    const changes = await pullCorrections(
      `UPDATE providers SET deleted_at = NULL, is_on_call = true, name = 'Revision ' || revision`,
    );

    expect(changes).toMatchObject([
      { record: { name: 'Revision 6', isOnCall: false } },
    ]);
  });

  test('deletes the photos and holds of a deleted medication', async () => {
    const changes = await pullCorrections(`
      UPDATE medications SET deleted_at = now();
      UPDATE medication_photos SET medication_id = (SELECT id FROM medications);
      UPDATE medication_holds SET medication_id = (SELECT id FROM medications)`);

    expect(changes).toMatchObject([
      {
        entityType: 'medicationPhoto',
        record: { deletedAt: expect.any(String) },
      },
      {
        entityType: 'medicationHold',
        record: { deletedAt: expect.any(String) },
      },
    ]);
  });

  test('keeps an unsent fever e-mail, as urgent', async () => {
    const { server } = await openFixture(
      'release-1',
      `INSERT INTO outgoing_emails (id, patient_id, recipient, subject, text, html, next_attempt_at, created_at)
       SELECT gen_random_uuid(), id, 'luis@example.com', 'Fever alert for Sam', '', '', now() + interval '1 hour', now()
       FROM patients`,
    );

    expect(await server.database.models.outgoingEmail.findAll()).toMatchObject([
      { isUrgent: true },
    ]);
  });
});
