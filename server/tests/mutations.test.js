import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { addDays, addMinutes } from '../src/domain/time.js';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  getOutcome,
} from './support/apiClient.js';
import { setUpTestServer } from './support/testServer.js';
import { validRecords } from './support/validationCases.js';

const CREATABLE_TYPES = Object.keys(validRecords).filter(
  entityType => entityType !== 'patient',
);

const server = setUpTestServer();
let owner;
let caregiver;
let patientId;

beforeEach(async () => {
  ({ owner, caregiver, patientId } = await server.createTeam());
});

async function getHeadRevision() {
  return (await owner.poll()).patients[0].headRevision;
}

describe.each(CREATABLE_TYPES)('%s', entityType => {
  test('reaches another member as it was sent', async () => {
    const record = await owner.createRecord(patientId, entityType);

    expect(record).toMatchObject(validRecords[entityType]);
    expect(await caregiver.listRecords(patientId, entityType)).toEqual([
      record,
    ]);
  });

  test('syncs as a tombstone after a delete', async () => {
    const record = await owner.createRecord(patientId, entityType);
    const { cursor } = await owner.pull(patientId);

    await caregiver.send(patientId, buildDelete(entityType, record));

    expect(await owner.listRecords(patientId, entityType)).toEqual([
      {
        id: record.id,
        patientId,
        revision: cursor + 1,
        deletedAt: expect.any(String),
        deletedBy: caregiver.user.id,
      },
    ]);
  });

  test('has no content in its row after a delete', async () => {
    const record = await owner.createRecord(patientId, entityType);

    await caregiver.send(patientId, buildDelete(entityType, record));

    const row = await server.database.models[entityType].findByPk(record.id, {
      raw: true,
    });
    expect(
      Object.keys(validRecords[entityType]).filter(
        field => row[field] !== null,
      ),
    ).toEqual([]);
  });
});

describe('content', () => {
  test('keeps SQL and placeholder syntax in text', async () => {
    const note = "$1 $$ :name ? '); DROP TABLE users; -- \\0 \\ 美咲 😀";
    await owner.createRecord(patientId, 'moodEntry', { note });

    expect(await owner.listRecords(patientId, 'moodEntry')).toMatchObject([
      { note },
    ]);
  });

  test('keeps array and placeholder syntax in allergies', async () => {
    const allergies = ['{"a", b}', "$1 '", 'NULL', '\\'];
    const otherPatientId = await owner.createPatient({ allergies });

    expect(await owner.listRecords(otherPatientId, 'patient')).toMatchObject([
      { allergies },
    ]);
  });

  test('keeps the extreme dates', async () => {
    const fields = {
      startsAt: '1900-01-01T00:00:00.000Z',
      endsAt: '2200-12-31T23:59:59.999Z',
    };
    await owner.createRecord(patientId, 'medicationHold', fields);

    expect(await owner.listRecords(patientId, 'medicationHold')).toMatchObject([
      fields,
    ]);
  });

  test('clears a field that an update sets to null', async () => {
    const mood = await owner.createRecord(patientId, 'moodEntry', {
      note: 'Tired',
    });

    await owner.send(patientId, buildUpdate('moodEntry', mood, { note: null }));

    expect(await owner.listRecords(patientId, 'moodEntry')).toMatchObject([
      { note: null, score: mood.score },
    ]);
  });

  test('keeps the author through an edit by another member', async () => {
    const mood = await owner.createRecord(patientId, 'moodEntry');

    const { body } = await caregiver.send(
      patientId,
      buildUpdate('moodEntry', mood, { score: 1 }),
    );

    expect(body.record).toMatchObject({
      by: owner.user.id,
      updatedBy: caregiver.user.id,
    });
  });

  test('accepts a dose log for a deleted medication', async () => {
    const medication = await owner.createRecord(patientId, 'medication');
    await owner.send(patientId, buildDelete('medication', medication));

    const response = await caregiver.send(
      patientId,
      buildCreate('doseLog', { medicationId: medication.id }),
    );

    expect(getOutcome(response)).toBe(200);
  });
});

describe('idempotency', () => {
  test('concurrent repeats of a mutationId store one record, revision and notification', async () => {
    const headRevision = await getHeadRevision();
    const mutation = buildCreate('doseLog');

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => owner.send(patientId, mutation)),
    );

    const [log] = await owner.listRecords(patientId, 'doseLog');
    expect(responses.map(response => response.body.record)).toEqual(
      Array(10).fill(log),
    );
    expect(await getHeadRevision()).toBe(headRevision + 1);
    expect((await caregiver.poll()).notifications).toHaveLength(1);
  });

  test('a repeated update does not undo a later edit', async () => {
    const mood = await owner.createRecord(patientId, 'moodEntry');
    const mutation = buildUpdate('moodEntry', mood, { score: 1 });
    const { body } = await owner.send(patientId, mutation);
    await owner.send(
      patientId,
      buildUpdate('moodEntry', body.record, { score: 2 }),
    );

    expect((await owner.send(patientId, mutation)).body.record.score).toBe(2);
  });

  test('a repeated create returns the tombstone of a record deleted since', async () => {
    const mutation = buildCreate('moodEntry');
    const { body: created } = await owner.send(patientId, mutation);
    const { body: deleted } = await caregiver.send(
      patientId,
      buildDelete('moodEntry', created.record),
    );

    expect((await owner.send(patientId, mutation)).body).toEqual(deleted);
  });

  test('a second create of an id by its author returns the stored record', async () => {
    const mood = await owner.createRecord(patientId, 'moodEntry');

    const { body } = await owner.send(
      patientId,
      buildCreate('moodEntry', { score: 1 }, { entityId: mood.id }),
    );

    expect(body.record).toEqual(mood);
  });

  test('a second delete returns the same tombstone', async () => {
    const mood = await owner.createRecord(patientId, 'moodEntry');
    const { body } = await owner.send(
      patientId,
      buildDelete('moodEntry', mood),
    );

    expect(
      (await caregiver.send(patientId, buildDelete('moodEntry', mood))).body,
    ).toEqual(body);
  });

  test('a refused mutation takes no revision', async () => {
    const headRevision = await getHeadRevision();

    await owner.send(patientId, buildCreate('doseLog', { givenAt: null }));

    expect(await getHeadRevision()).toBe(headRevision);
  });
});

describe('entity id', () => {
  test.each([
    ['create', mood => buildCreate('moodEntry', {}, { entityId: mood.id })],
    ['update', mood => buildUpdate('moodEntry', mood, { score: 1 })],
    ['delete', mood => buildDelete('moodEntry', mood)],
  ])(
    'of another patient gives id_conflict and no content for a %s',
    async (operation, buildMutation) => {
      const mood = await owner.createRecord(patientId, 'moodEntry');
      const otherTeam = await server.createTeam();

      const { body } = await otherTeam.owner.send(
        otherTeam.patientId,
        buildMutation(mood),
      );

      expect(body).toEqual({
        error: { code: 'id_conflict', message: expect.any(String) },
      });
      expect(await owner.listRecords(patientId, 'moodEntry')).toEqual([mood]);
    },
  );

  test('of another patient’s own record gives id_conflict', async () => {
    const otherTeam = await server.createTeam();
    const mutation = buildUpdate(
      'patient',
      { id: patientId, revision: 1 },
      { name: 'Noor' },
    );

    expect(
      getOutcome(await otherTeam.owner.send(otherTeam.patientId, mutation)),
    ).toBe('id_conflict');
  });

  test('that two patients create concurrently goes to one of them', async () => {
    const otherPatientId = await owner.createPatient();
    const mutation = buildCreate('moodEntry');

    const responses = await Promise.all(
      [patientId, otherPatientId].map(id => owner.send(id, mutation)),
    );

    expect(responses.map(getOutcome).sort()).toEqual([200, 'id_conflict']);
  });

  test('that another member created gives id_conflict for a create', async () => {
    const log = await owner.createRecord(patientId, 'doseLog');

    const response = await caregiver.send(
      patientId,
      buildCreate('doseLog', {}, { entityId: log.id }),
    );

    expect(getOutcome(response)).toBe('id_conflict');
  });

  test('that is unknown gives not_found for an update', async () => {
    const mutation = buildUpdate(
      'moodEntry',
      { id: randomUUID(), revision: 0 },
      { score: 1 },
    );

    expect(getOutcome(await owner.send(patientId, mutation))).toBe('not_found');
  });
});

describe('mutation time', () => {
  async function getLoggedMinutesAgo(times) {
    const { body } = await owner.send(
      patientId,
      buildCreate('doseLog', {}, times),
    );
    return Math.floor(
      (Date.parse(server.clock.getNow()) - Date.parse(body.record.loggedAt)) /
        60000,
    );
  }

  test('of an offline write stays its original time', async () => {
    const now = server.clock.getNow();

    expect(
      await getLoggedMinutesAgo({
        updatedAt: addMinutes(now, -180),
        sentAt: now,
      }),
    ).toBe(180);
  });

  test.each(['0001-01-01T12:00:00.000Z', '9999-01-01T12:00:00.000Z'])(
    'is corrected for a phone clock at %s',
    async sentAt => {
      expect(
        await getLoggedMinutesAgo({
          updatedAt: addMinutes(sentAt, -30),
          sentAt,
        }),
      ).toBe(30);
    },
  );

  test('does not affect createdAt, which is the arrival time', async () => {
    const now = server.clock.getNow();

    const { body } = await owner.send(
      patientId,
      buildCreate('doseLog', {}, { updatedAt: addMinutes(now, -180) }),
    );

    expect(Date.parse(body.record.createdAt)).toBeGreaterThanOrEqual(
      Date.parse(now),
    );
  });

  test('is capped at the present', async () => {
    expect(
      await getLoggedMinutesAgo({
        updatedAt: addDays(server.clock.getNow(), 3),
      }),
    ).toBe(0);
  });
});
