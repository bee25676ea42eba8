import { defineConfig } from 'vitest/config';

// This test runs a PostgreSQL cluster of its own, so it needs the server's programs on this machine.
const RESTART_TEST = 'tests/faults/postgresRestart.test.js';

export default defineConfig({
  test: {
    // Each file opens its own connections; this keeps the total below PostgreSQL's default of 100.
    maxWorkers: 3,
    testTimeout: 60000,
    hookTimeout: 60000,
    expect: { poll: { timeout: 20000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'default',
          include: ['tests/**/*.test.js'],
          exclude: [RESTART_TEST],
        },
      },
      { extends: true, test: { name: 'restart', include: [RESTART_TEST] } },
    ],
  },
});
