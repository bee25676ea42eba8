import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { getOutcome } from './support/apiClient.js';
import { listTablesContaining } from './support/databaseSearch.js';
import { setUpTestServer } from './support/testServer.js';
import { validRecords } from './support/validationCases.js';

const server = setUpTestServer();
let owner;
let caregiver;
let patientId;

beforeEach(async () => {
  ({ owner, caregiver, patientId } = await server.createTeam());
});

describe('creating a patient', () => {
  test('stores the fields, with the creator as owner and the default fever threshold', async () => {
    const id = await caregiver.createPatient({
      feverThresholdC: undefined,
      diagnosis: undefined,
    });

    expect(await caregiver.listRecords(id, 'patient')).toMatchObject([
      {
        ...validRecords.patient,
        id,
        patientId: id,
        ownerId: caregiver.user.id,
        feverThresholdC: 38,
        diagnosis: null,
      },
    ]);
  });

  test('is idempotent on id, also for concurrent requests', async () => {
    const body = { id: randomUUID(), ...validRecords.patient };

    const responses = await Promise.all(
      [1, 2, 3].map(() => owner.request('POST', '/patients', body)),
    );

    expect(responses.map(response => response.body)).toEqual(
      Array(3).fill({ id: body.id, role: 'owner', headRevision: 2 }),
    );
  });

  test('gives id_conflict for the id of another family’s patient', async () => {
    const stranger = await server.createUser();

    const response = await stranger.request('POST', '/patients', {
      id: patientId,
      ...validRecords.patient,
    });

    expect(getOutcome(response)).toBe('id_conflict');
  });
});

test('deleting a patient leaves no row of it', async () => {
  const photo = await server.addContent(owner, patientId);

  await owner.request('DELETE', `/patients/${patientId}`);

  expect(
    await listTablesContaining(server.database, [patientId, photo.id]),
  ).toEqual([]);
});
