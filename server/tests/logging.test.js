import { PassThrough } from 'node:stream';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createLogger, redirectConsoleWarnings } from '../src/config/logger.js';
import { buildCreate } from './support/apiClient.js';
import { createRouteSample, ROUTE_NAMES } from './support/routeSamples.js';
import { createEmailAddress } from './support/scenarios.js';
import { setUpTestServer } from './support/testServer.js';

const logLines = [];
const stream = new PassThrough().on('data', line =>
  logLines.push(JSON.parse(line)),
);
const server = setUpTestServer({
  logger: createLogger({ level: 'http', stream }),
});

beforeEach(() => {
  logLines.length = 0;
});

test('each request is logged with only its id, route pattern, status, duration and time', async () => {
  for (const routeName of ROUTE_NAMES) {
    const sample = await createRouteSample(
      routeName,
      server,
      await server.createTeam(),
    );
    await sample.send();
  }

  expect(new Set(logLines.map(logLine => logLine.message))).toEqual(
    new Set(ROUTE_NAMES.map(routeName => routeName.replace(/{(\w+)}/g, ':$1'))),
  );
  expect(new Set(logLines.flatMap(Object.keys))).toEqual(
    new Set([
      'level',
      'message',
      'requestId',
      'status',
      'durationMs',
      'timestamp',
    ]),
  );
});

test('the path of an unknown route is not logged', async () => {
  await server.anonymous.request('GET', '/dana@example.com');

  expect(logLines).toMatchObject([{ message: 'GET /*', status: 404 }]);
});

test('a database error is logged with its code and without the row’s values', async () => {
  const { owner, patientId } = await server.createTeam();
  await server.database.sequelize.query(
    'ALTER TABLE providers ADD CHECK (notes::integer > 0) NOT VALID',
  );

  const { status, body } = await owner.send(
    patientId,
    buildCreate('provider', { notes: 'Secret\n    at Secret' }),
  );

  expect(status).toBe(500);
  expect(logLines).toContainEqual(
    expect.objectContaining({ level: 'error', errorCode: '22P02' }),
  );
  expect(JSON.stringify([logLines, body])).not.toContain('Secret');
});

test('a 500 response carries the request id of its log lines', async () => {
  const { owner } = await server.createTeam();
  vi.spyOn(server.database.models.user, 'findOne').mockRejectedValue(
    new Error(),
  );
  onTestFinished(() => vi.restoreAllMocks());

  const { body } = await owner.request('GET', '/me');

  expect(
    logLines.filter(logLine => logLine.requestId === body.error.requestId),
  ).toMatchObject([{ level: 'error' }, { message: 'GET /me', status: 500 }]);
});

test('Sequelize’s warning about a failed commit is logged without the quoted error', async () => {
  vi.spyOn(console, 'warn');
  onTestFinished(() => vi.restoreAllMocks());
  redirectConsoleWarnings(server.dependencies.logger);
  const { sequelize } = server.database;
  const transaction = await sequelize.transaction();
  await sequelize.query(
    'CREATE TABLE secrets (id int UNIQUE DEFERRABLE INITIALLY DEFERRED); INSERT INTO secrets VALUES (1), (1)',
    { transaction },
  );

  await transaction.commit().catch(() => {});

  expect(logLines).toMatchObject([
    {
      level: 'warn',
      message: expect.stringMatching(
        /^Committing transaction \S+ failed with error\. /,
      ),
    },
  ]);
});

test('an SMTP rejection is logged with its status and without the address', async () => {
  const email = createEmailAddress();
  const rejection = Object.assign(new Error(`550 No such user: ${email}`), {
    responseCode: 550,
  });
  vi.spyOn(server.dependencies.mailer, 'send').mockRejectedValue(rejection);
  onTestFinished(() => vi.restoreAllMocks());

  await server.anonymous.request('POST', '/auth/code', { email });

  expect(logLines).toContainEqual(
    expect.objectContaining({ level: 'error', smtpStatus: 550 }),
  );
  expect(JSON.stringify(logLines)).not.toContain(email);
});
