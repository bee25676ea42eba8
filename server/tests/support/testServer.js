import { afterAll, afterEach, beforeAll } from 'vitest';
import { startDevelopmentServer } from '../../dev/startDevelopmentServer.js';
import { createScenarios } from './scenarios.js';

/** Runs a server with a temporary database for this file's tests. The result fills in `beforeAll`. */
export function setUpTestServer(options) {
  const testServer = {};
  beforeAll(async () => {
    const server = await startDevelopmentServer({
      isTemporary: true,
      ...options,
    });
    Object.assign(testServer, server, createScenarios(server));
  });
  afterEach(() => testServer.clock.setNow(null));
  afterAll(() => testServer.stop());
  return testServer;
}
