import { beforeEach, describe, expect, test } from 'vitest';
import { buildCreate } from './support/apiClient.js';
import { setUpTestServer } from './support/testServer.js';
import { buildFeverFields } from './support/validationCases.js';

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
    await owner.createRecord(patientId, 'sideEffect', buildFeverFields());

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
