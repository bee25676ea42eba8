import { beforeEach, describe, expect, test } from 'vitest';
import { buildCreate, buildDelete, buildUpdate } from './support/apiClient.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
let owner;
let caregiver;
let patientId;

beforeEach(async () => {
  ({ owner, caregiver, patientId } = await server.createTeam({
    name: 'Sam Rivera',
  }));
});

const acknowledge = (client, notifications) =>
  client.request('POST', '/notifications/acknowledge', {
    ids: notifications.map(({ id }) => id),
  });

async function listUpdateBodies(client) {
  return (await client.listNotifications('caregiverUpdate')).map(
    notification => notification.body,
  );
}

describe('delivery', () => {
  test('repeats an unacknowledged notification', async () => {
    await owner.createRecord(patientId, 'doseLog');
    const [{ id }] = (await caregiver.poll()).notifications;

    expect((await caregiver.poll()).notifications).toMatchObject([{ id }]);
  });

  test('ends when the device acknowledges the notification', async () => {
    await owner.createRecord(patientId, 'doseLog');
    const { notifications } = await caregiver.poll();

    await acknowledge(caregiver, notifications);

    expect((await caregiver.poll()).notifications).toEqual([]);
  });

  test('is separate for each device of a user', async () => {
    const tablet = await server.addDevice(caregiver.user);
    await owner.createRecord(patientId, 'doseLog');

    await acknowledge(caregiver, [
      ...(await caregiver.poll()).notifications,
      ...(await tablet.poll()).notifications,
    ]);

    expect((await tablet.poll()).notifications).toHaveLength(1);
  });

  test('lists an alert before earlier caregiver updates', async () => {
    await owner.createRecord(patientId, 'doseLog');
    await owner.createRecord(patientId, 'sideEffect', { temperatureC: 38.4 });

    expect((await caregiver.poll()).notifications).toMatchObject([
      { type: 'fever' },
      { type: 'caregiverUpdate' },
    ]);
  });

  test('does not fail a write while a recipient signs out', async () => {
    const devices = await Promise.all(
      Array.from({ length: 10 }, () => server.addDevice(caregiver.user)),
    );

    const responses = await Promise.all(
      devices.flatMap(device => [
        owner.send(patientId, buildCreate('appointment')),
        device.request('POST', '/auth/sign-out'),
      ]),
    );

    expect(responses.filter(response => response.status >= 300)).toEqual([]);
  });
});

describe('caregiver update', () => {
  test.each([
    ['doseLog', 'A dose was logged.'],
    ['medication', 'A medication was added.'],
    ['medicationHold', 'A medication was put on hold.'],
    ['appointment', 'An appointment was added.'],
  ])(
    'for a new %s goes to the others, with the first name only',
    async (entityType, body) => {
      const record = await owner.createRecord(patientId, entityType);

      expect((await caregiver.poll()).notifications).toMatchObject([
        {
          type: 'caregiverUpdate',
          patientId,
          title: 'Update for Sam',
          body,
          data: { entityType, entityId: record.id },
        },
      ]);
      expect((await owner.poll()).notifications).toEqual([]);
    },
  );

  test('follows an edit and a delete, in order', async () => {
    const medication = await owner.createRecord(patientId, 'medication');

    await caregiver.send(
      patientId,
      buildUpdate('medication', medication, { instructions: 'With food' }),
    );
    await caregiver.send(patientId, buildDelete('medication', medication));

    expect(await listUpdateBodies(owner)).toEqual([
      'A medication was changed.',
      'A medication was removed.',
    ]);
  });

  test.each([
    ['a pubchemCid lookup', { pubchemCid: 667490 }],
    ['an edit that changes no value', { route: 'oral' }],
  ])('is not sent for %s', async (title, fields) => {
    const medication = await owner.createRecord(patientId, 'medication');

    await caregiver.send(
      patientId,
      buildUpdate('medication', medication, fields),
    );

    expect(await listUpdateBodies(owner)).toEqual([]);
  });

  test('follows a change of the time zone', async () => {
    await owner.send(
      patientId,
      buildUpdate(
        'patient',
        { id: patientId, revision: 1 },
        { timeZone: 'Europe/London' },
      ),
    );

    expect(await listUpdateBodies(caregiver)).toEqual([
      'The schedule’s time zone was changed.',
    ]);
  });

  test('follows each team change', async () => {
    const { user } = await server.addCaregiver(
      owner,
      patientId,
      await server.createUser(),
    );
    await owner.request('DELETE', `/patients/${patientId}/members/${user.id}`);
    await owner.request('POST', `/patients/${patientId}/ownership`, {
      userId: caregiver.user.id,
    });

    expect(await listUpdateBodies(caregiver)).toEqual([
      'A caregiver joined the team.',
      'A caregiver is no longer on the team.',
      'The team has a new owner.',
    ]);
  });
});
