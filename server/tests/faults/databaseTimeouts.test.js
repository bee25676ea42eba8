import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../../src/config/logger.js';
import {
  buildCreate,
  createApiClient,
  getOutcome,
} from '../support/apiClient.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { setUpTestServer } from '../support/testServer.js';
import { startProcess } from './faultScenarios.js';

const PHONE_TIMEOUT_MS = 15000;

const server = setUpTestServer();

async function holdLock(statement, values) {
  const client = new pg.Client(server.dependencies.config.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query(statement, values);
}

describe('when the open connections stop answering', () => {
  async function startStalledProcess() {
    const { owner, patientId } = await server.createTeam();
    const proxy = await startTcpProxy(server.dependencies.config.databaseUrl);
    const serverProcess = await startProcess(server, {
      DATABASE_URL: proxy.url,
      DATABASE_POOL_SIZE: '2',
    });
    const client = createApiClient(serverProcess.url, owner);
    await Promise.all(Array.from({ length: 10 }, client.poll));
    proxy.stallOpenConnections();
    return { serverProcess, client, patientId };
  }

  test.each(['/patients', '/health'])(
    'GET %s gives 503 before the phone’s timeout',
    async path => {
      const { client } = await startStalledProcess();

      const { status, durationMs } = await client.request('GET', path);

      expect(status).toBe(503);
      expect(durationMs).toBeLessThan(PHONE_TIMEOUT_MS);
    },
  );

  test('a repeated write succeeds on a new connection', async () => {
    const { client, patientId } = await startStalledProcess();
    const mutation = buildCreate('doseLog');

    await expect
      .poll(async () => getOutcome(await client.send(patientId, mutation)))
      .toBe(200);
  });

  test('SIGTERM ends the process', async () => {
    const { serverProcess } = await startStalledProcess();

    expect(await serverProcess.stop('SIGTERM')).toBe(0);
  });
});

describe('while a patient’s row is locked', () => {
  async function lockPatientAndRetry() {
    const { owner, patientId } = await server.createTeam();
    const { url } = await startProcess(server);
    await holdLock('SELECT FROM patients WHERE id = $1 FOR UPDATE', [
      patientId,
    ]);
    const mutation = buildCreate('doseLog');
    const retries = Array.from({ length: 10 }, () =>
      createApiClient(url, owner).send(patientId, mutation),
    );
    return { url, responses: Promise.all(retries) };
  }

  test('its writes give 503', async () => {
    const { responses } = await lockPatientAndRetry();

    expect((await responses).map(getOutcome)).toEqual(
      Array(10).fill('service_unavailable'),
    );
  });

  test('another family’s write succeeds', async () => {
    const { owner, patientId } = await server.createTeam();
    const { url, responses } = await lockPatientAndRetry();

    const response = await createApiClient(url, owner).send(
      patientId,
      buildCreate('doseLog'),
    );

    await responses;
    expect(getOutcome(response)).toBe(200);
  });
});

test('/health gives 503 while a table that every request reads is locked', async () => {
  const { url } = await startProcess(server);
  await holdLock('LOCK TABLE sessions');

  expect((await fetch(`${url}/health`)).status).toBe(503);
});

describe('on a read-only database', () => {
  const readOnlyServer = setUpTestServer({
    config: { databasePoolSize: 1 },
    logger: Object.assign(createLogger({ level: 'error' }), { silent: true }),
  });

  test('/health gives 503', async () => {
    await readOnlyServer.database.sequelize.query(
      'SET default_transaction_read_only = on',
    );

    expect((await fetch(`${readOnlyServer.url}/health`)).status).toBe(503);
  });
});
