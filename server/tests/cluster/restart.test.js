import { beforeAll, test, vi } from 'vitest';
import {
  expectStoredOnce,
  startProcess,
  writeFeversDuringFault,
} from '../faults/faultScenarios.js';
import { setUpTestServer } from '../support/testServer.js';
import { setUpCluster } from './cluster.js';

const cluster = setUpCluster();
beforeAll(() => {
  vi.stubEnv('DATABASE_URL', cluster.url);
});
const server = setUpTestServer();

// "immediate" skips the shutdown checkpoint, as a crash does.
test.each(['fast', 'immediate'])(
  'a restart of PostgreSQL in mode %s stores each acknowledged write once',
  async mode => {
    const team = await server.createTeam();
    const { url } = await startProcess(server);

    const records = await writeFeversDuringFault(team, {
      getUrl: () => url,
      injectFault: () => cluster.runControlCommand('restart', `--mode=${mode}`),
    });

    await expectStoredOnce(team, records);
  },
);
