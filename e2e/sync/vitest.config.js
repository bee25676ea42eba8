import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['*.test.js'],
    testTimeout: 60000,
    hookTimeout: 60000,
    expect: { poll: { timeout: 20000, interval: 20 } },
    // The server is a native ES module package, which Node loads as it does in production.
    server: { deps: { external: [/\/server\/(src|dev|migrations)\//] } },
  },
});
