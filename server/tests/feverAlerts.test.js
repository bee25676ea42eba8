import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createFakePushGateway } from '../dev/fakePushGateway.js';
import { buildCreate, buildUpdate } from './support/apiClient.js';
import { setUpTestServer } from './support/testServer.js';

const FEVER = { temperatureC: 38.4 };

const pushGateway = createFakePushGateway();
const server = setUpTestServer({ adapters: { pushGateway } });
let owner;
let caregiver;
let patientId;

beforeEach(async () => {
  ({ owner, caregiver, patientId } = await server.createTeam({
    name: 'Sam Rivera',
  }));
  await server.dependencies.emailOutbox.deliverDueEmails();
});

function listPushes() {
  return pushGateway
    .getNotifications()
    .filter(push => push.patientId === patientId && push.type === 'fever');
}

async function listFeverEmails(client) {
  await server.dependencies.emailOutbox.deliverDueEmails();
  return server
    .listEmails(client.user.email)
    .filter(email => email.subject.startsWith('Fever'));
}

async function countAlerts() {
  return {
    pushCount: listPushes().length,
    emailCount: (await listFeverEmails(caregiver)).length,
  };
}

function setFeverThreshold(feverThresholdC) {
  return owner.send(
    patientId,
    buildUpdate('patient', { id: patientId, revision: 1 }, { feverThresholdC }),
  );
}

describe('a fever', () => {
  test('is pushed to the other caregivers, and not to the author', async () => {
    await owner.createRecord(patientId, 'sideEffect', FEVER);

    expect(listPushes()).toMatchObject([
      { userIds: [caregiver.user.id], title: 'Fever alert for Sam' },
    ]);
    expect(await listFeverEmails(owner)).toEqual([]);
  });

  test('is e-mailed with its local time, and without the reading, note or surname', async () => {
    await owner.createRecord(patientId, 'sideEffect', {
      ...FEVER,
      note: 'Shivering',
      at: '2027-01-08T07:10:00.000Z',
    });

    const [{ subject, text, html }] = await listFeverEmails(caregiver);

    expect(text).toMatch(
      /fever for Sam, measured on Friday, January 8 at 2:10\sAM EST/,
    );
    expect(subject + text + html).not.toMatch(
      /38\.4|Shivering|Rivera|Leukemia/,
    );
  });

  test('gets the server’s time as feverReportedAt, also when it was logged offline', async () => {
    const startTime = server.clock.getNow();

    const { body } = await owner.send(
      patientId,
      buildCreate('sideEffect', FEVER, {
        updatedAt: '2020-01-01T00:00:00.000Z',
      }),
    );

    expect(Date.parse(body.record.feverReportedAt)).toBeGreaterThanOrEqual(
      Date.parse(startTime),
    );
  });

  test('alerts once for a repeated mutation', async () => {
    const mutation = buildCreate('sideEffect', FEVER);

    await Promise.all([
      owner.send(patientId, mutation),
      owner.send(patientId, mutation),
    ]);

    expect(await countAlerts()).toEqual({ pushCount: 1, emailCount: 1 });
  });

  test('alerts once when an edit causes it, and not again for a higher reading', async () => {
    const entry = await owner.createRecord(patientId, 'sideEffect', {
      temperatureC: 37.4,
    });
    expect(await countAlerts()).toEqual({ pushCount: 0, emailCount: 0 });

    await owner.send(patientId, buildUpdate('sideEffect', entry, FEVER));
    await owner.send(
      patientId,
      buildUpdate('sideEffect', entry, { temperatureC: 39 }),
    );

    expect(await countAlerts()).toEqual({ pushCount: 1, emailCount: 1 });
  });

  test('loses feverReportedAt when the reading is corrected below the threshold', async () => {
    const entry = await owner.createRecord(patientId, 'sideEffect', FEVER);

    const { body } = await owner.send(
      patientId,
      buildUpdate('sideEffect', entry, { temperatureC: 36.4 }),
    );

    expect(body.record.feverReportedAt).toBeNull();
  });

  test('starts at the family’s lower threshold', async () => {
    await setFeverThreshold(37.5);

    await owner.createRecord(patientId, 'sideEffect', { temperatureC: 37.5 });

    expect(await countAlerts()).toEqual({ pushCount: 1, emailCount: 1 });
  });

  test('is not raised by editing an old note after the threshold was lowered', async () => {
    const entry = await owner.createRecord(patientId, 'sideEffect', {
      temperatureC: 37.6,
    });
    await setFeverThreshold(37.5);

    await owner.send(
      patientId,
      buildUpdate('sideEffect', entry, { note: 'Better now' }),
    );

    expect(await countAlerts()).toEqual({ pushCount: 0, emailCount: 0 });
  });
});

describe('while the mail server is down', () => {
  beforeEach(async () => {
    await server.mailCatcher.stop();
    onTestFinished(server.mailCatcher.start);
    await owner.createRecord(patientId, 'sideEffect', FEVER);
    await server.dependencies.emailOutbox.deliverDueEmails();
  });

  const countWaitingEmails = () =>
    server.database.models.outgoingEmail.count({ where: { patientId } });

  test('the entry saves, and the scheduled job sends its e-mail once when the server is back', async () => {
    expect(await caregiver.listRecords(patientId, 'sideEffect')).toMatchObject([
      FEVER,
    ]);
    expect(await countWaitingEmails()).toBe(1);

    await server.mailCatcher.start();

    await expect.poll(countWaitingEmails).toBe(0);
    expect(await countAlerts()).toEqual({ pushCount: 1, emailCount: 1 });
  });

  test('removing a caregiver discards the e-mail that waits for them', async () => {
    await owner.request(
      'DELETE',
      `/patients/${patientId}/members/${caregiver.user.id}`,
    );

    expect(await countWaitingEmails()).toBe(0);
  });
});
