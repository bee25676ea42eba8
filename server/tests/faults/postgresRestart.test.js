import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, test, vi } from 'vitest';
import { runProgram } from '../support/serverProcess.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  expectStoredOnce,
  startProcess,
  writeFeversDuringFault,
} from './faultScenarios.js';

// PostgreSQL refuses to run as root, so root runs the cluster as "nobody".
const CLUSTER_USER = process.getuid() === 0 ? { uid: 65534, gid: 65534 } : {};

let dataDirectory;

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

async function runClusterProgram(name, ...args) {
  const { stdout: binaryDirectory } = await runProgram('pg_config', [
    '--bindir',
  ]);
  await runProgram(
    join(binaryDirectory.trim(), name),
    ['--pgdata', dataDirectory, ...args],
    { ...CLUSTER_USER, cwd: dataDirectory },
  );
}

function controlCluster(...args) {
  return runClusterProgram(
    'pg_ctl',
    '--log',
    join(dataDirectory, 'server.log'),
    ...args,
  );
}

beforeAll(async () => {
  dataDirectory = await mkdtemp(join(tmpdir(), 'goldcrest-cluster-'));
  await chown(dataDirectory, CLUSTER_USER.uid ?? -1, CLUSTER_USER.gid ?? -1);
  const port = await findFreePort();
  await runClusterProgram(
    'initdb',
    '--username=goldcrest',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
  );
  await controlCluster(
    'start',
    '--options',
    `-p ${port} -h 127.0.0.1 -k ${dataDirectory}`,
  );
  vi.stubEnv('DATABASE_URL', `postgres://goldcrest@127.0.0.1:${port}/postgres`);
});

afterAll(async () => {
  await controlCluster('stop', '--mode=immediate');
  await rm(dataDirectory, { recursive: true });
});

const server = setUpTestServer();

// "immediate" skips the shutdown checkpoint, as a crash does.
test.each(['fast', 'immediate'])(
  'a restart of PostgreSQL in mode %s loses and doubles no acknowledged write',
  async mode => {
    const team = await server.createTeam();
    const { url } = await startProcess(server);

    const records = await writeFeversDuringFault(team, {
      getUrl: () => url,
      injectFault: () => controlCluster('restart', `--mode=${mode}`),
    });

    await expectStoredOnce(team, records);
  },
);
