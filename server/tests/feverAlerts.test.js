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
  test('is pushed to the other caregivers only', async () => {
    await owner.createRecord(patientId, 'sideEffect', FEVER);

    expect(listPushes()).toMatchObject([
      { userIds: [caregiver.user.id], title: 'Fever alert for Sam' },
    ]);
  });

  test('is not e-mailed to its author', async () => {
    await owner.createRecord(patientId, 'sideEffect', FEVER);

    expect(await listFeverEmails(owner)).toEqual([]);
  });

  test('is e-mailed with its time in the patient’s zone', async () => {
    await owner.createRecord(patientId, 'sideEffect', {
      ...FEVER,
      at: '2027-01-08T07:10:00.000Z',
    });

    const [{ text }] = await listFeverEmails(caregiver);

    expect(text).toMatch(
      /fever for Sam, measured on Friday, January 8 at 2:10\sAM EST/,
    );
  });

  test('is e-mailed without the reading, note, surname or diagnosis', async () => {
    await owner.createRecord(patientId, 'sideEffect', {
      ...FEVER,
      note: 'Shivering',
    });

    const [{ subject, text, html }] = await listFeverEmails(caregiver);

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

  test('does not alert below the threshold', async () => {
    await owner.createRecord(patientId, 'sideEffect', { temperatureC: 37.9 });

    expect(await countAlerts()).toEqual({ pushCount: 0, emailCount: 0 });
  });

  test('alerts when an update raises temperatureC to the threshold', async () => {
    const entry = await owner.createRecord(patientId, 'sideEffect', {
      temperatureC: 37.4,
    });

    await owner.send(patientId, buildUpdate('sideEffect', entry, FEVER));

    expect(await countAlerts()).toEqual({ pushCount: 1, emailCount: 1 });
  });

  test('does not alert again when its note is updated', async () => {
    const entry = await owner.createRecord(patientId, 'sideEffect', FEVER);

    await owner.send(
      patientId,
      buildUpdate('sideEffect', entry, { note: 'Shivering' }),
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

  test('alerts at a lowered feverThresholdC', async () => {
    await setFeverThreshold(37.5);

    await owner.createRecord(patientId, 'sideEffect', { temperatureC: 37.5 });

    expect(await countAlerts()).toEqual({ pushCount: 1, emailCount: 1 });
  });

  test('does not alert for a note update after feverThresholdC was lowered', async () => {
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

  const countQueuedEmails = () =>
    server.database.models.outgoingEmail.count({ where: { patientId } });

  test('the entry is stored', async () => {
    expect(await caregiver.listRecords(patientId, 'sideEffect')).toMatchObject([
      FEVER,
    ]);
  });

  test('the e-mail stays in the outbox', async () => {
    expect(await countQueuedEmails()).toBe(1);
  });

  test('the scheduled job sends the e-mail once after the mail server restarts', async () => {
    await server.mailCatcher.start();

    await expect.poll(countQueuedEmails).toBe(0);
    expect(await countAlerts()).toEqual({ pushCount: 1, emailCount: 1 });
  });

  test('removing a caregiver discards their queued e-mail', async () => {
    await owner.request(
      'DELETE',
      `/patients/${patientId}/members/${caregiver.user.id}`,
    );

    expect(await countQueuedEmails()).toBe(0);
  });
});
