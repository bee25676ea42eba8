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

test('a rename reaches the other members as a new revision', async () => {
  const { cursor } = await owner.pull(patientId);

  await caregiver.request('PATCH', '/me', { displayName: ' Luis M. ' });

  expect((await owner.pull(patientId, cursor)).changes).toMatchObject([
    { entityType: 'membership', record: { displayName: 'Luis M.' } },
  ]);
});

test.each([
  [0, 'invalid_input'],
  [60, 200],
  [61, 'invalid_input'],
])('a display name of %i characters gives %s', async (length, expected) => {
  expect(
    getOutcome(
      await owner.request('PATCH', '/me', { displayName: 'x'.repeat(length) }),
    ),
  ).toBe(expected);
});

describe('deleting an account', () => {
  test('revokes the tokens of all its devices', async () => {
    const tablet = await server.addDevice(caregiver.user);

    await caregiver.request('DELETE', '/me');

    expect(getOutcome(await tablet.request('GET', '/patients'))).toBe(
      'unauthenticated',
    );
  });

  test('keeps its records', async () => {
    const log = await caregiver.createRecord(patientId, 'doseLog');

    await caregiver.request('DELETE', '/me');

    expect(await owner.listRecords(patientId, 'doseLog')).toEqual([log]);
  });

  test('renames its membership to "Former caregiver"', async () => {
    await caregiver.request('DELETE', '/me');

    expect(await owner.listRecords(patientId, 'membership')).toMatchObject([
      { displayName: 'Dana' },
      { displayName: 'Former caregiver', removedAt: expect.any(String) },
    ]);
  });

  test('erases its name and address from current, former and inviting teams', async () => {
    const displayName = randomUUID();
    await caregiver.request('PATCH', '/me', { displayName });
    const formerPatientId = await owner.createPatient();
    await server.addCaregiver(owner, formerPatientId, caregiver);
    await owner.request(
      'DELETE',
      `/patients/${formerPatientId}/members/${caregiver.user.id}`,
    );
    await owner.invite(await owner.createPatient(), caregiver.user.email);
    await server.requestCode(caregiver.user.email);

    await caregiver.request('DELETE', '/me');

    expect(
      await listTablesContaining(server.database, [
        displayName,
        caregiver.user.email,
      ]),
    ).toEqual([]);
  });

  test('deletes a patient that has no other member, with its records and photos', async () => {
    const ownPatientId = await caregiver.createPatient();
    const photo = await server.addContent(caregiver, ownPatientId);

    await caregiver.request('DELETE', '/me');

    expect(
      await listTablesContaining(server.database, [ownPatientId, photo.id]),
    ).toEqual([]);
  });

  test('gives transfer_required and changes nothing while it owns a shared patient', async () => {
    await owner.createPatient({ id: `00000000${randomUUID().slice(8)}` });
    const pollResult = await owner.poll();

    const response = await owner.request('DELETE', '/me');

    expect(getOutcome(response)).toBe('transfer_required');
    expect((await owner.poll()).patients).toEqual(pollResult.patients);
  });

  test(
    'leaves no patient without an owner when it races with a create',
    { repeats: 4 },
    async () => {
      const body = { id: randomUUID(), ...validRecords.patient };

      await Promise.all([
        caregiver.request('POST', '/patients', body),
        caregiver.request('DELETE', '/me'),
      ]);

      expect(await server.database.models.patient.findByPk(body.id)).toBeNull();
    },
  );
});
