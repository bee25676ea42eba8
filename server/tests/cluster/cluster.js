import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { createCertificate } from '../support/certificate.js';
import { runProgram } from '../support/serverProcess.js';

// PostgreSQL refuses to run as root, so root runs the cluster as "nobody".
const CLUSTER_USER = process.getuid() === 0 ? { uid: 65534, gid: 65534 } : {};

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

async function runClusterProgram(dataDirectory, name, ...args) {
  const { stdout: binaryDirectory } = await runProgram('pg_config', [
    '--bindir',
  ]);
  await runProgram(
    join(binaryDirectory.trim(), name),
    ['--pgdata', dataDirectory, ...args],
    {
      ...CLUSTER_USER,
      cwd: dataDirectory,
    },
  );
}

/** Runs a temporary PostgreSQL cluster on loopback. `url` and `certificatePath` are set in `beforeAll`. */
export function setUpCluster({ hasTls = false } = {}) {
  let dataDirectory;
  const cluster = {
    runControlCommand: (...args) =>
      runClusterProgram(
        dataDirectory,
        'pg_ctl',
        '--log',
        join(dataDirectory, 'server.log'),
        ...args,
      ),
  };

  beforeAll(async () => {
    dataDirectory = await mkdtemp(join(tmpdir(), 'goldcrest-cluster-'));
    await chown(dataDirectory, CLUSTER_USER.uid ?? -1, CLUSTER_USER.gid ?? -1);
    const port = await findFreePort();
    await runClusterProgram(
      dataDirectory,
      'initdb',
      '--username=goldcrest',
      '--auth=trust',
      '--encoding=UTF8',
      '--no-locale',
    );
    const { certificatePath } = await createCertificate(
      dataDirectory,
      CLUSTER_USER,
    );
    await cluster.runControlCommand(
      'start',
      '--options',
      `-p ${port} -h 127.0.0.1 -k ${dataDirectory} -c ssl=${hasTls}`,
    );
    Object.assign(cluster, {
      url: `postgres://goldcrest@127.0.0.1:${port}/postgres`,
      certificatePath,
    });
  });

  afterAll(async () => {
    await cluster.runControlCommand('stop', '--mode=immediate');
    await rm(dataDirectory, { recursive: true });
  });

  return cluster;
}
