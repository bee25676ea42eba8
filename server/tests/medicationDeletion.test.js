import { beforeEach, expect, test } from 'vitest';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  getOutcome,
} from './support/apiClient.js';
import { listTablesContaining } from './support/databaseSearch.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
let owner;
let caregiver;
let patientId;
let medication;

beforeEach(async () => {
  ({ owner, caregiver, patientId } = await server.createTeam());
  medication = await owner.createRecord(patientId, 'medication');
});

test('a medication whose schedules were edited can be deleted', async () => {
  const schedules = [{ ...medication.schedules[0], doseAmount: 25 }];
  await owner.send(
    patientId,
    buildUpdate('medication', medication, { schedules }),
  );

  const response = await owner.send(
    patientId,
    buildDelete('medication', medication),
  );

  expect(getOutcome(response)).toBe(200);
});

test.each(['medicationHold', 'medicationPhoto'])(
  'a %s that arrives after the deletion gives record_deleted',
  async entityType => {
    await owner.send(patientId, buildDelete('medication', medication));

    const response = await caregiver.send(
      patientId,
      buildCreate(entityType, { medicationId: medication.id }),
    );

    expect(getOutcome(response)).toBe('record_deleted');
  },
);

test('the deletion erases a hold that its author had not seen', async () => {
  const note = crypto.randomUUID();
  await caregiver.createRecord(patientId, 'medicationHold', {
    medicationId: medication.id,
    note,
  });

  await owner.send(patientId, buildDelete('medication', medication));

  expect(await listTablesContaining(server.database, [note])).toEqual([]);
});
