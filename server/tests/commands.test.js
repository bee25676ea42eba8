import { expect, test } from 'vitest';
import {
  createProcessEnvironment,
  runScript,
} from './support/serverProcess.js';
import { createTemporaryDatabase } from './support/temporaryDatabase.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

/** Expects the script to fail with one line of output that matches `pattern`. */
async function expectSetupError(scriptPath, overrides, pattern) {
  const environment = {
    ...createProcessEnvironment(server.dependencies.config),
    ...overrides,
  };

  const { code, stderr } = await runScript(scriptPath, environment).catch(
    error => error,
  );

  expect(code).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(pattern)]);
}

test('start refuses an invalid environment', async () => {
  await expectSetupError('src/index.js', { SMTP_URL: '' }, /SMTP_URL/);
});

test('start refuses a database with pending migrations', async () => {
  const { url } = await createTemporaryDatabase();

  await expectSetupError(
    'src/index.js',
    { DATABASE_URL: url },
    /npm run migrate/,
  );
});

test('start reports a port that is in use', async () => {
  await expectSetupError(
    'src/index.js',
    { PORT: new URL(server.url).port },
    /EADDRINUSE/,
  );
});

test.each(['src/index.js', 'dev/index.js'])(
  '%s reports an unusable database',
  async scriptPath => {
    const DATABASE_URL = `${server.dependencies.config.databaseUrl}_missing`;

    await expectSetupError(
      scriptPath,
      { DATABASE_URL },
      /PostgreSQL.*DATABASE_URL/,
    );
  },
);

test('of two concurrent migrate commands, one applies the migrations', async () => {
  const { url } = await createTemporaryDatabase();

  const results = await Promise.all(
    [1, 2].map(() => runScript('scripts/migrate.js', { DATABASE_URL: url })),
  );

  expect(results.map(result => result.stdout).sort()).toEqual([
    expect.stringMatching(/^Applied 001/),
    'No migration is pending.\n',
  ]);
});
