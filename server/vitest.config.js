import { defineConfig } from 'vitest/config';

// These tests run PostgreSQL clusters of their own, so they need the server's programs on this machine.
const CLUSTER_TESTS = 'tests/cluster/*.test.js';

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
          exclude: [CLUSTER_TESTS],
        },
      },
      { extends: true, test: { name: 'cluster', include: [CLUSTER_TESTS] } },
    ],
  },
});
