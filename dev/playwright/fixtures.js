import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test as baseTest, expect } from '@playwright/test';
import { preview } from 'vite';
import { startDevelopmentServer } from '../../server/dev/startDevelopmentServer.js';
import { createApiProxy } from '../preview/vite.config.js';
import { PREVIEW_CONFIG_FILE } from './buildPreview.js';
import { createPhone } from './phone.js';

/** Sunday, 9:41 AM in New York: the server's and every phone's time when a test starts. */
export const START_TIME = '2027-01-10T14:41:00.000Z';

async function findFreePort() {
  const probe = createServer().listen(0, 'localhost');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Returns an address that no other test uses. */
export function createEmail(name) {
  return `${name}.${randomUUID().slice(0, 4)}@example.com`;
}

export const test = baseTest.extend({
  // Each worker has a real server, a database and a preview of its own.
  workerServer: [
    async ({ browserName }, provide) => {
      const port = await findFreePort();
      const previewUrl = `http://localhost:${port}`;
      const server = await startDevelopmentServer({
        databaseName: `goldcrest_test_${browserName}_${process.pid}`,
        publicUrl: previewUrl,
        isTemporary: true,
      });
      const previewServer = await preview({
        configFile: PREVIEW_CONFIG_FILE,
        logLevel: 'error',
        preview: { port, proxy: createApiProxy(server.url) },
      });
      await provide({ ...server, previewUrl });
      await previewServer.close();
      await server.stop();
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer }, provide) => {
    workerServer.clock.setNow(START_TIME);
    await provide(workerServer);
  },

  demoFamily: async ({ server }, provide) => {
    await provide(await server.seedDemoFamily());
  },

  // Opens a simulated phone. An uncaught error on any of them fails the test.
  openPhone: async ({ browser, server }, provide) => {
    const phones = [];
    await provide(async options => {
      const phone = await createPhone({ browser, server, ...options });
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(phones.flatMap(phone => phone.uncaughtErrors)).toEqual([]);
  },

  // Opens a phone on Sam's Home, signed in as the demo caregiver `name`.
  openDemoPhone: async ({ openPhone, demoFamily }, provide) => {
    await provide(async (name = 'Dana', options) => {
      const { email } = demoFamily.logins.find(({ displayName }) =>
        displayName.startsWith(name),
      );
      const phone = await openPhone(options);
      await phone.signIn(email);
      await phone.openPatient('Sam');
      return phone;
    });
  },
});

export { expect };
