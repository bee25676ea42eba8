import { randomUUID } from 'node:crypto';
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
  test('repeats a notification until its device acknowledges it', async () => {
    await owner.createRecord(patientId, 'doseLog');
    const { notifications } = await caregiver.poll();
    expect((await caregiver.poll()).notifications).toEqual(notifications);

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

describe('duplicate dose alert', () => {
  const LATER_TIME = { givenAt: '2027-01-08T13:10:00.000Z' };

  function countAlerts() {
    return Promise.all(
      [owner, caregiver].map(
        async client =>
          (await client.listNotifications('duplicateDose')).length,
      ),
    );
  }

  test('goes once to the whole team for two concurrent Given logs, and both logs stay', async () => {
    await Promise.all(
      [owner, caregiver].map(client =>
        client.createRecord(patientId, 'doseLog'),
      ),
    );

    expect(await countAlerts()).toEqual([1, 1]);
    expect(await owner.listRecords(patientId, 'doseLog')).toHaveLength(2);
  });

  test.each([
    ['a skipped log', { status: 'skipped', givenAt: null }],
    ['another time', { scheduledTime: '20:00' }],
    ['another date', { scheduledDate: '2027-01-09' }],
    ['another medication', { medicationId: randomUUID() }],
    ['a confirmed repeat', { ...LATER_TIME, isDuplicateConfirmed: true }],
  ])('is not sent for %s', async (title, fields) => {
    await owner.createRecord(patientId, 'doseLog');

    await caregiver.createRecord(patientId, 'doseLog', fields);

    expect(await countAlerts()).toEqual([0, 0]);
  });

  test('is sent when two caregivers log the same ordered repeat', async () => {
    const { id } = await owner.createRecord(patientId, 'doseLog', {
      administrationOutcome: 'vomited',
    });
    const repeat = {
      ...LATER_TIME,
      isDuplicateConfirmed: true,
      duplicateOfLogId: id,
    };

    await Promise.all(
      [owner, caregiver].map(client =>
        client.createRecord(patientId, 'doseLog', repeat),
      ),
    );

    expect(await countAlerts()).toEqual([1, 1]);
  });

  test('is not sent for two as-needed logs', async () => {
    const fields = {
      scheduledDate: null,
      scheduledTime: null,
      scheduledAt: null,
    };

    await Promise.all(
      [owner, caregiver].map(client =>
        client.createRecord(patientId, 'doseLog', fields),
      ),
    );

    expect(await countAlerts()).toEqual([0, 0]);
  });

  test('is not sent after the first log was undone', async () => {
    await owner.send(
      patientId,
      buildDelete('doseLog', await owner.createRecord(patientId, 'doseLog')),
    );

    await caregiver.createRecord(patientId, 'doseLog');

    expect(await countAlerts()).toEqual([0, 0]);
  });

  test('is sent when an edit turns a skipped log into a second Given log', async () => {
    await owner.createRecord(patientId, 'doseLog');
    const log = await caregiver.createRecord(patientId, 'doseLog', {
      status: 'skipped',
      givenAt: null,
    });

    await caregiver.send(
      patientId,
      buildUpdate('doseLog', log, { status: 'given', ...LATER_TIME }),
    );

    expect(await countAlerts()).toEqual([1, 1]);
  });

  test('is not repeated by a note or by the answer', async () => {
    const firstLog = await owner.createRecord(patientId, 'doseLog');
    const secondLog = await caregiver.createRecord(
      patientId,
      'doseLog',
      LATER_TIME,
    );

    await caregiver.send(
      patientId,
      buildUpdate('doseLog', secondLog, { note: 'Checking' }),
    );
    await caregiver.send(
      patientId,
      buildUpdate('doseLog', secondLog, { duplicateOfLogId: firstLog.id }),
    );

    expect(await countAlerts()).toEqual([1, 1]);
  });

  test('is sent when a delete makes two answered logs count again', async () => {
    const firstLog = await owner.createRecord(patientId, 'doseLog');
    const answeredFields = { ...LATER_TIME, duplicateOfLogId: firstLog.id };
    await Promise.all(
      [owner, caregiver].map(client =>
        client.createRecord(patientId, 'doseLog', answeredFields),
      ),
    );

    await owner.send(patientId, buildDelete('doseLog', firstLog));

    expect(await countAlerts()).toEqual([1, 1]);
  });
});
