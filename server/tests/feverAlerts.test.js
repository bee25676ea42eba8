import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { addDays, addMinutes } from '../src/domain/time.js';
import { buildCreate, buildDelete, buildUpdate } from './support/apiClient.js';
import { setUpTestServer } from './support/testServer.js';
import { buildFeverFields } from './support/validationCases.js';

const ALERT = 'Fever alert for Sam';
const WITHDRAWAL = 'Fever entry withdrawn for Sam';

const server = setUpTestServer();
let owner;
let caregiver;
let patientId;

const deliverEmails = () => server.dependencies.emailOutbox.deliverDueEmails();
const getPastInstant = dayCount => addDays(new Date().toISOString(), -dayCount);

beforeEach(async () => {
  ({ owner, caregiver, patientId } = await server.createTeam({
    name: 'Sam Rivera',
  }));
  await deliverEmails();
});

function createFever(fields) {
  return owner.createRecord(patientId, 'sideEffect', buildFeverFields(fields));
}

function updateFever(fever, fields) {
  return owner.send(patientId, buildUpdate('sideEffect', fever, fields));
}

function deleteFever(fever) {
  return owner.send(patientId, buildDelete('sideEffect', fever));
}

function setFeverThreshold(feverThresholdC) {
  return owner.send(
    patientId,
    buildUpdate('patient', { id: patientId, revision: 1 }, { feverThresholdC }),
  );
}

async function listEmails(client = caregiver) {
  await deliverEmails();
  return server
    .listEmails(client.user.email)
    .filter(email => email.subject.startsWith('Fever'));
}

/** Returns the titles of the caregiver's queued notifications and the subjects of all e-mails. */
async function listMessages(client = caregiver) {
  return {
    notifications: (await client.listNotifications('fever')).map(
      ({ title }) => title,
    ),
    emails: (await listEmails(client)).map(({ subject }) => subject),
  };
}

async function acknowledgeAlerts() {
  const ids = (await caregiver.listNotifications('fever')).map(({ id }) => id);
  const { status } = await caregiver.request(
    'POST',
    '/notifications/acknowledge',
    { ids },
  );
  expect(status).toBe(204);
}

const ONE_ALERT = { notifications: [ALERT], emails: [ALERT] };
const NO_MESSAGE = { notifications: [], emails: [] };

describe('a new fever', () => {
  test('alerts the other caregivers', async () => {
    await createFever();

    expect(await listMessages()).toEqual(ONE_ALERT);
  });

  test('does not alert its author', async () => {
    await createFever();

    expect(await listMessages(owner)).toEqual(NO_MESSAGE);
  });

  test('is e-mailed without the reading, note, surname or diagnosis', async () => {
    await createFever({ note: 'Shivering' });

    const [{ subject, text, html }] = await listEmails();

    expect(subject + text + html).not.toMatch(
      /38\.4|Shivering|Rivera|Leukemia/,
    );
  });

  test('alerts once for a repeated mutation', async () => {
    const mutation = buildCreate('sideEffect', buildFeverFields());

    await Promise.all([
      owner.send(patientId, mutation),
      owner.send(patientId, mutation),
    ]);

    expect(await listMessages()).toEqual(ONE_ALERT);
  });

  test('does not alert below the threshold', async () => {
    await createFever({ temperatureC: 37.9 });

    expect(await listMessages()).toEqual(NO_MESSAGE);
  });

  test('alerts at a lowered feverThresholdC', async () => {
    await setFeverThreshold(37.5);

    await createFever({ temperatureC: 37.5 });

    expect(await listMessages()).toEqual(ONE_ALERT);
  });

  test('does not alert when it is entered more than 24 hours after at', async () => {
    await createFever({ at: addMinutes(getPastInstant(1), -1) });

    expect(await listMessages()).toEqual(NO_MESSAGE);
  });

  test('alerts from a phone whose clock is two days behind', async () => {
    const at = getPastInstant(2);

    await owner.send(
      patientId,
      buildCreate('sideEffect', buildFeverFields({ at }), {
        updatedAt: at,
        sentAt: at,
      }),
    );

    expect(await listMessages()).toEqual(ONE_ALERT);
  });
});

describe('a fever that was entered at the time and delivered late', () => {
  const at = '2021-01-08T07:10:00.000Z';
  const sendFever = () =>
    owner.send(
      patientId,
      buildCreate('sideEffect', buildFeverFields({ at }), { updatedAt: at }),
    );

  test('alerts with its date in the patient’s zone', async () => {
    await sendFever();

    const [notification] = await caregiver.listNotifications('fever');
    const [email] = await listEmails();

    expect([notification.body, email.text]).toEqual(
      Array(2).fill(
        expect.stringMatching(/Measured on Friday, January 8 at 2:10\sAM EST/),
      ),
    );
  });

  test('gets the time of arrival as feverReportedAt', async () => {
    const startTime = server.clock.getNow();

    const { body } = await sendFever();

    expect(Date.parse(body.record.feverReportedAt)).toBeGreaterThanOrEqual(
      Date.parse(startTime),
    );
  });

  test('stays reported after a correction of its time', async () => {
    const { body } = await sendFever();

    await updateFever(body.record, { at: addMinutes(at, 10) });

    expect(await listMessages()).toEqual(ONE_ALERT);
  });
});

describe('an update', () => {
  test('that raises temperatureC to the threshold alerts', async () => {
    await updateFever(await createFever({ temperatureC: 37.4 }), {
      temperatureC: 38,
    });

    expect(await listMessages()).toEqual(ONE_ALERT);
  });

  test('that moves a historical fever to now alerts', async () => {
    await updateFever(await createFever({ at: getPastInstant(7) }), {
      at: getPastInstant(0),
    });

    expect(await listMessages()).toEqual(ONE_ALERT);
  });

  test.each([
    ['the note', { note: 'Shivering' }],
    ['temperatureC to a lower fever', { temperatureC: 38.1 }],
  ])('of %s does not alert again', async (_title, fields) => {
    await updateFever(await createFever(), fields);

    expect(await listMessages()).toEqual(ONE_ALERT);
  });

  test('of the note does not alert after feverThresholdC was lowered', async () => {
    const entry = await createFever({ temperatureC: 37.6 });
    await setFeverThreshold(37.5);

    await updateFever(entry, { note: 'Better now' });

    expect(await listMessages()).toEqual(NO_MESSAGE);
  });

  test('to a higher temperature is announced', async () => {
    const fever = await createFever();
    await deliverEmails();

    await updateFever(fever, { temperatureC: 40.1 });

    expect(await listEmails()).toMatchObject([
      { subject: ALERT },
      { subject: ALERT, text: expect.stringContaining('is higher') },
    ]);
  });
});

test.each([
  ['a deletion', deleteFever],
  [
    'a correction below the threshold',
    fever => updateFever(fever, { temperatureC: 36.4 }),
  ],
  [
    'a correction to last week',
    fever => updateFever(fever, { at: getPastInstant(7) }),
  ],
])('%s withdraws an alert that was e-mailed', async (_title, changeFever) => {
  const fever = await createFever();
  await deliverEmails();

  await changeFever(fever);

  expect(await listMessages()).toEqual({
    notifications: [WITHDRAWAL],
    emails: [ALERT, WITHDRAWAL],
  });
});

describe('while the mail server is down', () => {
  let fever;

  beforeEach(async () => {
    await server.mailCatcher.stop();
    onTestFinished(server.mailCatcher.start);
    fever = await createFever();
    await deliverEmails();
  });

  async function listQueuedSubjects() {
    const emails = await server.database.models.outgoingEmail.findAll({
      where: { patientId },
    });
    return emails.map(({ subject }) => subject);
  }

  test('the e-mail stays in the outbox', async () => {
    expect(await listQueuedSubjects()).toEqual([ALERT]);
  });

  test('the scheduled job sends the e-mail once after the mail server restarts', async () => {
    await server.mailCatcher.start();

    await expect.poll(listQueuedSubjects).toEqual([]);
    expect(await listMessages()).toEqual(ONE_ALERT);
  });

  test('removing a caregiver discards their queued e-mail', async () => {
    await owner.request(
      'DELETE',
      `/patients/${patientId}/members/${caregiver.user.id}`,
    );

    expect(await listQueuedSubjects()).toEqual([]);
  });

  test('a deletion leaves no message for a caregiver who received none', async () => {
    await deleteFever(fever);

    expect(await listQueuedSubjects()).toEqual([]);
    expect(await listMessages()).toEqual(NO_MESSAGE);
  });

  test('a deletion tells a caregiver whose phone received the notification', async () => {
    await acknowledgeAlerts();

    await deleteFever(fever);

    expect(await listQueuedSubjects()).toEqual([WITHDRAWAL]);
  });

  test('a deletion tells a caregiver whose e-mail is being sent', async () => {
    await server.database.models.outgoingEmail.update(
      { isSending: true },
      { where: { patientId } },
    );

    await deleteFever(fever);

    expect(await listQueuedSubjects()).toEqual([WITHDRAWAL]);
  });
});
