import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildCreate, createApiClient } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { buildFeverFields } from '../support/validationCases.js';
import {
  expectStoredOnce,
  startProcess,
  writeFeversDuringFault,
} from './faultScenarios.js';

const server = setUpTestServer();

async function connectClient() {
  const client = new pg.Client(server.dependencies.config.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Sends a fever to `url` and suspends its transaction after the record is inserted. */
async function startSuspendedWrite(url, { owner, patientId }) {
  const client = await connectClient();
  await client.query('BEGIN; LOCK TABLE notifications IN SHARE MODE');
  const mutation = buildCreate('sideEffect', buildFeverFields());
  const response = createApiClient(url, owner)
    .send(patientId, mutation)
    .catch(error => error);
  const findWaitingBackend = async () =>
    (
      await client.query(
        'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
      )
    ).rows[0];
  await expect.poll(findWaitingBackend).toBeDefined();
  const { pid } = await findWaitingBackend();

  return {
    mutation,
    response,
    resume: () => client.query('COMMIT'),
    terminateConnection: () =>
      client.query('SELECT pg_terminate_backend($1)', [pid]),
  };
}

describe('SIGKILL', () => {
  async function killDuringWrite(team) {
    const serverProcess = await startProcess(server);
    const write = await startSuspendedWrite(serverProcess.url, team);
    await serverProcess.stop('SIGKILL');
    await write.resume();
    return write.mutation;
  }

  test('inside a transaction stores nothing', async () => {
    const team = await server.createTeam();

    await killDuringWrite(team);

    await expectStoredOnce(team, []);
  });

  test('inside a transaction lets the retry store the write once', async () => {
    const team = await server.createTeam();
    const mutation = await killDuringWrite(team);

    const { body } = await team.owner.send(team.patientId, mutation);

    await expectStoredOnce(team, [body.record]);
  });

  test('under load stores each acknowledged write once', async () => {
    const team = await server.createTeam();
    let serverProcess = await startProcess(server);
    const replacementProcess = await startProcess(server);

    const records = await writeFeversDuringFault(team, {
      getUrl: () => serverProcess.url,
      async injectFault() {
        await serverProcess.stop('SIGKILL');
        serverProcess = replacementProcess;
      },
    });

    await expectStoredOnce(team, records);
  });
});

test('SIGTERM refuses new connections, answers the request in progress and exits with 0', async () => {
  const team = await server.createTeam();
  const serverProcess = await startProcess(server);
  const write = await startSuspendedWrite(serverProcess.url, team);

  const exitCode = serverProcess.stop('SIGTERM');
  await expect
    .poll(() =>
      fetch(`${serverProcess.url}/health`).catch(error => error.cause.code),
    )
    .toBe('ECONNREFUSED');
  await write.resume();

  await expectStoredOnce(team, [(await write.response).body.record]);
  expect(await exitCode).toBe(0);
});

test('two processes that both receive each mutation store it once and send one e-mail', async () => {
  const team = await server.createTeam();
  const clients = [
    team.owner,
    createApiClient((await startProcess(server)).url, team.owner),
  ];
  const mutations = Array.from({ length: 10 }, () =>
    buildCreate('sideEffect', buildFeverFields()),
  );

  const records = await Promise.all(
    mutations.map(async mutation => {
      const [response, otherResponse] = await Promise.all(
        clients.map(client => client.send(team.patientId, mutation)),
      );
      expect(response.body).toEqual(otherResponse.body);
      return response.body.record;
    }),
  );

  await expectStoredOnce(team, records);
  await expect
    .poll(() =>
      server.database.models.outgoingEmail.count({
        where: { patientId: team.patientId },
      }),
    )
    .toBe(0);
  const feverEmails = server
    .listEmails(team.caregiver.user.email)
    .filter(email => email.subject.startsWith('Fever'));
  expect(feverEmails).toHaveLength(mutations.length);
});

describe('a dropped database connection', () => {
  test('inside a transaction gives 503 and stores nothing', async () => {
    const team = await server.createTeam();
    const write = await startSuspendedWrite(
      (await startProcess(server)).url,
      team,
    );

    await write.terminateConnection();
    await write.resume();

    expect((await write.response).body.error.code).toBe('service_unavailable');
    await expectStoredOnce(team, []);
  });

  test('for the whole pool, under load, stores each acknowledged write once', async () => {
    const team = await server.createTeam();
    const client = await connectClient();
    const { url } = await startProcess(server, { PGAPPNAME: 'fault-target' });

    const records = await writeFeversDuringFault(team, {
      getUrl: () => url,
      injectFault: () =>
        client.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
          WHERE datname = current_database() AND application_name = 'fault-target'`),
    });

    await expectStoredOnce(team, records);
  });
});
