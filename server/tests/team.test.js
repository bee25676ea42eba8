import { beforeEach, describe, expect, test } from 'vitest';
import { buildCreate, getOutcome } from './support/apiClient.js';
import { setUpTestServer } from './support/testServer.js';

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
  test('is allowed for a caregiver', async () => {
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
    async ([, removeRecipient]) => {
      const responses = await Promise.all([
        transferOwnership(owner, caregiver),
        removeRecipient(),
      ]);

      expect(responses.map(getOutcome)).toBeOneOf([
        [204, 'transfer_required'],
        ['not_found', 204],
      ]);
      await expectOneCurrentOwner(owner);
    },
  );
});
