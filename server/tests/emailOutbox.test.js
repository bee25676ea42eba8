import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createEmailOutbox } from '../src/services/emailOutbox.js';
import { createEmailAddress } from './support/scenarios.js';
import { setUpTestServer } from './support/testServer.js';

const MESSAGE = { subject: 'Subject', text: 'Text', html: '<p>Text</p>' };

const server = setUpTestServer();
let mailer;
let outbox;
let patientId;

beforeEach(async () => {
  ({ patientId } = await server.createTeam());
  await server.dependencies.emailOutbox.stop();
  await server.database.models.outgoingEmail.truncate();
  mailer = { send: vi.fn() };
  outbox = createEmailOutbox({ ...server.dependencies, mailer });
});

function enqueue(
  transaction,
  recipients = [createEmailAddress()],
  message = MESSAGE,
) {
  return outbox.enqueue(
    {
      ...server.dependencies,
      patient: { id: patientId },
      now: server.clock.getNow(),
      transaction,
    },
    recipients,
    message,
  );
}

async function enqueueAndDeliver(recipients) {
  await server.database.sequelize.transaction(transaction =>
    enqueue(transaction, recipients),
  );
  await outbox.deliverDueEmails();
}

async function retryNow() {
  await server.database.sequelize.query(
    'UPDATE outgoing_emails SET next_attempt_at = now()',
  );
  await outbox.deliverDueEmails();
}

async function getRetrySeconds() {
  const [rows] = await server.database.sequelize.query(
    'SELECT extract(epoch FROM next_attempt_at - now())::float AS seconds FROM outgoing_emails',
  );
  return rows[0].seconds;
}

test('an e-mail of a transaction that rolls back is not sent', async () => {
  const transaction = await server.database.sequelize.transaction();
  await enqueue(transaction);

  await transaction.rollback();
  await outbox.deliverDueEmails();

  expect(mailer.send).not.toHaveBeenCalled();
});

test('a failed e-mail does not block the others', async () => {
  mailer.send.mockRejectedValueOnce(new Error('Mailbox busy'));

  await enqueueAndDeliver([createEmailAddress(), createEmailAddress()]);

  expect(await server.database.models.outgoingEmail.count()).toBe(1);
});

test('the retry delay grows to at most a minute', async () => {
  mailer.send.mockRejectedValue(new Error('Connection refused'));
  await enqueueAndDeliver();

  for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
    await retryNow();
  }

  expect(await getRetrySeconds()).toSatisfy(
    seconds => seconds > 40 && seconds <= 60,
  );
});

test('a recipient that the mail server rejects is retried after an hour', async () => {
  mailer.send.mockRejectedValue(
    Object.assign(new Error('No such user'), {
      command: 'RCPT TO',
      responseCode: 550,
    }),
  );

  await enqueueAndDeliver();

  expect(await getRetrySeconds()).toBeGreaterThan(3500);
});

test.each([
  ['routine', false],
  ['urgent', true],
])(
  'an urgent e-mail does not wait for four stalled %s ones',
  async (title, isUrgent) => {
    mailer.send.mockReturnValue(new Promise(() => {}));
    await server.database.sequelize.transaction(transaction =>
      enqueue(transaction, Array.from({ length: 4 }, createEmailAddress), {
        ...MESSAGE,
        isUrgent,
      }),
    );

    await server.database.sequelize.transaction(transaction =>
      enqueue(transaction, ['luis@example.com'], {
        ...MESSAGE,
        isUrgent: true,
      }),
    );

    await expect
      .poll(() => mailer.send.mock.calls.map(([email]) => email.recipient))
      .toContain('luis@example.com');
  },
);

describe('an e-mail that another process is sending', () => {
  beforeEach(async () => {
    mailer.send.mockReturnValueOnce(new Promise(() => {}));
    await server.database.sequelize.transaction(transaction =>
      enqueue(transaction),
    );
    await vi.waitUntil(() => mailer.send.mock.calls.length > 0, 20000);
    outbox = createEmailOutbox({ ...server.dependencies, mailer });
  });

  test('is not sent during its lease', async () => {
    await outbox.deliverDueEmails();

    expect(mailer.send).toHaveBeenCalledTimes(1);
  });

  test('is sent with the same id after its lease', async () => {
    await retryNow();

    const [[firstAttempt], [secondAttempt]] = mailer.send.mock.calls;
    expect(secondAttempt.id).toBe(firstAttempt.id);
  });
});
