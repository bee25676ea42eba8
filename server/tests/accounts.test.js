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
  function deleteAccount(client, agreedPatientIds = []) {
    const query = new URLSearchParams(
      agreedPatientIds.map(id => ['agreedPatientIds', id]),
    );
    return client.request('DELETE', `/me?${query}`);
  }

  test('gives consent_required and changes nothing for a patient that the request does not name', async () => {
    const agreedPatientId = await owner.createPatient();
    await caregiver.request(
      'DELETE',
      `/patients/${patientId}/members/${caregiver.user.id}`,
    );
    const { patients } = await owner.poll();

    const response = await deleteAccount(owner, [agreedPatientId]);

    expect(getOutcome(response)).toBe('consent_required');
    expect((await owner.poll()).patients).toEqual(patients);
  });

  test('succeeds with several named patients', async () => {
    const patientIds = [
      await caregiver.createPatient(),
      await caregiver.createPatient(),
    ];

    expect(getOutcome(await deleteAccount(caregiver, patientIds))).toBe(204);
  });

  test('revokes the tokens of all its devices', async () => {
    const tablet = await server.addDevice(caregiver.user);

    await deleteAccount(caregiver);

    expect(getOutcome(await tablet.request('GET', '/patients'))).toBe(
      'unauthenticated',
    );
  });

  test('keeps its records', async () => {
    const log = await caregiver.createRecord(patientId, 'doseLog');

    await deleteAccount(caregiver);

    expect(await owner.listRecords(patientId, 'doseLog')).toEqual([log]);
  });

  test('renames its membership to "Former caregiver"', async () => {
    await deleteAccount(caregiver);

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

    await deleteAccount(caregiver);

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

    await deleteAccount(caregiver, [ownPatientId]);

    expect(
      await listTablesContaining(server.database, [ownPatientId, photo.id]),
    ).toEqual([]);
  });

  test('gives transfer_required and changes nothing while it owns a shared patient', async () => {
    const ownPatientId = await owner.createPatient({
      id: `00000000${randomUUID().slice(8)}`,
    });
    const { patients } = await owner.poll();

    const response = await deleteAccount(owner, [ownPatientId]);

    expect(getOutcome(response)).toBe('transfer_required');
    expect((await owner.poll()).patients).toEqual(patients);
  });

  test(
    'leaves no patient without an owner when it races with a create',
    { repeats: 4 },
    async () => {
      const body = { id: randomUUID(), ...validRecords.patient };

      await Promise.all([
        caregiver.request('POST', '/patients', body),
        deleteAccount(caregiver, [body.id]),
      ]);

      expect(await server.database.models.patient.findByPk(body.id)).toBeNull();
    },
  );
});
