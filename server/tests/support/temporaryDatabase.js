import { onTestFinished } from 'vitest';
import { createDatabase, createTestDatabaseName } from '../../dev/databases.js';
import { startDevelopmentServer } from '../../dev/startDevelopmentServer.js';

/** Creates an empty database for the current test. `startServer()` migrates and serves it. */
export async function createTemporaryDatabase() {
  const databaseName = createTestDatabaseName();
  const { url, drop } = await createDatabase(databaseName);
  onTestFinished(drop);
  return {
    url,
    async startServer() {
      const server = await startDevelopmentServer({ databaseName });
      onTestFinished(server.stop);
      return server;
    },
  };
}
