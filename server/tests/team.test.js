import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildCreate, getOutcome } from './support/apiClient.js';
import { listTablesContaining } from './support/databaseSearch.js';
import { createEmailAddress } from './support/scenarios.js';
import { setUpTestServer } from './support/testServer.js';
import { JPEG_BYTES, validRecords } from './support/validationCases.js';

const server = setUpTestServer();
let owner;
let caregiver;
let patientId;

beforeEach(async () => {
  ({ owner, caregiver, patientId } = await server.createTeam());
});

const removeMember = (client, member) =>
  client.request('DELETE', `/patients/${patientId}/members/${member.user.id}`);
const transferOwnership = (client, member) =>
  client.request('POST', `/patients/${patientId}/ownership`, {
    userId: member.user.id,
  });

async function getMembership(client, member) {
  const memberships = await client.listRecords(patientId, 'membership');
  return memberships.find(membership => membership.userId === member.user.id);
}

async function expectOneCurrentOwner(client) {
  const [patient] = await client.listRecords(patientId, 'patient');
  const memberships = await client.listRecords(patientId, 'membership');
  expect(memberships.filter(({ role }) => role === 'owner')).toMatchObject([
    { userId: patient.ownerId, removedAt: null },
  ]);
}

async function addContent(client, targetPatientId) {
  const photo = await client.createRecord(targetPatientId, 'medicationPhoto');
  await client.request(
    'PUT',
    `/patients/${targetPatientId}/photos/${photo.id}`,
    JPEG_BYTES,
  );
  await client.createRecord(targetPatientId, 'doseLog');
  await client.invite(targetPatientId, createEmailAddress());
  return photo;
}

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
  const photo = await addContent(owner, patientId);

  await owner.request('DELETE', `/patients/${patientId}`);

  expect(
    await listTablesContaining(server.database, [patientId, photo.id]),
  ).toEqual([]);
});

describe('removing a caregiver', () => {
  test('keeps the name and erases the address on the membership', async () => {
    await removeMember(owner, caregiver);

    expect(await getMembership(owner, caregiver)).toMatchObject({
      displayName: 'Luis',
      email: null,
      removedAt: expect.any(String),
    });
  });

  test('leaves nothing of the patient in their poll', async () => {
    await owner.createRecord(patientId, 'doseLog');

    await removeMember(owner, caregiver);

    expect(await caregiver.poll()).toMatchObject({
      patients: [],
      notifications: [],
    });
  });

  test('orders each concurrent write before the removal or refuses it', async () => {
    const write = () => caregiver.send(patientId, buildCreate('moodEntry'));

    const [, ...responses] = await Promise.all([
      removeMember(owner, caregiver),
      ...Array.from({ length: 15 }, write),
    ]);

    const { revision } = await getMembership(owner, caregiver);
    const moods = await owner.listRecords(patientId, 'moodEntry');
    expect(moods.filter(mood => mood.revision > revision)).toEqual([]);
    expect(
      responses.filter(response => getOutcome(response) === 'not_a_member'),
    ).toHaveLength(15 - moods.length);
  });

  test('is undone by a new invitation, on the same membership', async () => {
    const mood = await caregiver.createRecord(patientId, 'moodEntry');
    const { id } = await getMembership(owner, caregiver);
    await removeMember(owner, caregiver);

    await server.addCaregiver(owner, patientId, caregiver);

    expect(await caregiver.listRecords(patientId, 'moodEntry')).toEqual([mood]);
    expect(await getMembership(owner, caregiver)).toMatchObject({
      id,
      email: caregiver.user.email,
      removedAt: null,
    });
  });
});

describe('leaving', () => {
  test('is open to a caregiver', async () => {
    await removeMember(caregiver, caregiver);

    expect((await caregiver.poll()).patients).toEqual([]);
  });

  test('gives transfer_required to the owner', async () => {
    expect(getOutcome(await removeMember(owner, owner))).toBe(
      'transfer_required',
    );
  });
});

describe('ownership', () => {
  test('moves to another member', async () => {
    await transferOwnership(owner, caregiver);

    expect((await owner.poll()).patients).toMatchObject([
      { role: 'caregiver' },
    ]);
    expect(await owner.listRecords(patientId, 'patient')).toMatchObject([
      { ownerId: caregiver.user.id },
    ]);
    await expectOneCurrentOwner(owner);
  });

  test('cannot move to a removed caregiver', async () => {
    await removeMember(owner, caregiver);

    expect(getOutcome(await transferOwnership(owner, caregiver))).toBe(
      'not_found',
    );
  });

  test('has one holder after two concurrent transfers', async () => {
    const otherCaregiver = await server.addCaregiver(
      owner,
      patientId,
      await server.createUser(),
    );

    const responses = await Promise.all(
      [caregiver, otherCaregiver].map(member =>
        transferOwnership(owner, member),
      ),
    );

    expect(responses.map(getOutcome).sort()).toEqual([204, 'owner_only']);
    await expectOneCurrentOwner(owner);
  });

  test.for([
    ['leaves', () => removeMember(caregiver, caregiver)],
    ['deletes the account', () => caregiver.request('DELETE', '/me')],
  ])(
    'has one holder when the recipient concurrently %s',
    { repeats: 4 },
    async ([, depart]) => {
      const responses = await Promise.all([
        transferOwnership(owner, caregiver),
        depart(),
      ]);

      expect(responses.map(getOutcome)).toBeOneOf([
        [204, 'transfer_required'],
        ['not_found', 204],
      ]);
      await expectOneCurrentOwner(owner);
    },
  );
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

  test('keeps its entries, under the name "Former caregiver"', async () => {
    const log = await caregiver.createRecord(patientId, 'doseLog');

    await caregiver.request('DELETE', '/me');

    expect(await owner.listRecords(patientId, 'doseLog')).toEqual([log]);
    expect(await getMembership(owner, caregiver)).toMatchObject({
      displayName: 'Former caregiver',
      removedAt: expect.any(String),
    });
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
    const photo = await addContent(caregiver, ownPatientId);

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
    expect(await owner.poll()).toEqual(pollResult);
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
