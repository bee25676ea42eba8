import pg from 'pg';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { PAGE_REVISION_COUNT } from '../src/services/changeFeed.js';
import { buildDelete, buildUpdate } from './support/apiClient.js';
import { insertHistory } from './support/bulkData.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
let owner;
let caregiver;
let patientId;

beforeEach(async () => {
  ({ owner, caregiver, patientId } = await server.createTeam());
});

describe('sync', () => {
  test('returns only the changes after the cursor', async () => {
    const { cursor } = await caregiver.pull(patientId);
    const record = await owner.createRecord(patientId, 'provider');

    expect(await caregiver.pull(patientId, cursor)).toEqual({
      changes: [{ entityType: 'provider', record }],
      cursor: cursor + 1,
    });
  });

  test('returns nothing at the head revision', async () => {
    const { cursor } = await owner.pull(patientId);

    expect(await owner.pull(patientId, cursor)).toEqual({
      changes: [],
      cursor,
    });
  });

  test('starts again at 0 for a cursor beyond the head revision', async () => {
    expect(await owner.pull(patientId, 5000)).toEqual(
      await owner.pull(patientId, 0),
    );
  });

  test('sends a small page uncompressed', async () => {
    const { revision } = await owner.createRecord(patientId, 'moodEntry', {
      note: '美咲',
    });

    const { body, headers } = await owner.request(
      'GET',
      `/patients/${patientId}/sync?since=${revision - 1}`,
    );

    expect(body.changes).toMatchObject([{ record: { note: '美咲' } }]);
    expect(headers.has('Content-Encoding')).toBe(false);
  });

  test('splits a long history into compressed pages', async () => {
    await insertHistory(server.database, { patientId, recordCount: 2500 });

    const { body, headers } = await owner.request(
      'GET',
      `/patients/${patientId}/sync?since=0`,
    );

    expect(body).toMatchObject({ cursor: PAGE_REVISION_COUNT, hasMore: true });
    expect(headers.get('Content-Encoding')).toBe('gzip');
  });

  test('returns each record of a long history once', async () => {
    const { cursor } = await owner.pull(patientId);
    await insertHistory(server.database, { patientId, recordCount: 2500 });

    const { changes } = await owner.pull(patientId, cursor);

    expect(changes.map(change => change.record.revision)).toEqual(
      Array.from({ length: 2500 }, (_, index) => cursor + index + 1),
    );
  });
});

describe('concurrent writes', () => {
  async function writeRecords(client, entityType) {
    for (let index = 0; index < 12; index += 1) {
      const record = await client.createRecord(patientId, entityType);
      await client.send(
        patientId,
        index % 3 === 0
          ? buildDelete(entityType, record)
          : buildUpdate(entityType, record, { note: 'Edited' }),
      );
    }
  }

  test('take consecutive revisions', async () => {
    const { cursor } = await owner.pull(patientId);

    const records = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        [owner, caregiver][index % 2].createRecord(patientId, 'moodEntry'),
      ),
    );

    expect(new Set(records.map(record => record.revision))).toEqual(
      new Set(records.map((_, index) => cursor + index + 1)),
    );
  });

  test('are all seen by a reader that follows the cursor meanwhile', async () => {
    const indexById = changes =>
      new Map(changes.map(({ record }) => [record.id, record]));
    const receivedChanges = [];
    let cursor = 0;
    let isWriting = true;
    async function pullChanges() {
      const page = await caregiver.pull(patientId, cursor);
      receivedChanges.push(...page.changes);
      cursor = page.cursor;
    }

    const writing = Promise.all(
      ['moodEntry', 'doseLog', 'sideEffect', 'medicationHold'].map(entityType =>
        writeRecords(owner, entityType),
      ),
    ).finally(() => {
      isWriting = false;
    });
    while (isWriting) {
      await pullChanges();
    }
    await writing;
    await pullChanges();

    expect(indexById(receivedChanges)).toEqual(
      indexById((await owner.pull(patientId)).changes),
    );
  });
});

describe('poll', () => {
  test('lists the role and head revision of each patient', async () => {
    const { revision } = await owner.createRecord(patientId, 'moodEntry');

    expect((await caregiver.poll()).patients).toEqual([
      { id: patientId, role: 'caregiver', headRevision: revision },
    ]);
  });

  test('runs one statement besides authentication when idle', async () => {
    await server.dependencies.emailOutbox.stop();
    const query = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => query.mockRestore());

    await owner.poll();

    expect(query.mock.calls.map(([statement]) => statement.name)).toEqual([
      'findSession',
      'findPollResult',
    ]);
  });
});
