import { fileURLToPath } from 'node:url';
import escapeRegExp from 'lodash/escapeRegExp.js';
import { defineConfig } from 'vitest/config';

const SERVER_DIRECTORY = fileURLToPath(
  new URL('../../server/', import.meta.url),
);

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['*.test.js'],
    testTimeout: 60000,
    hookTimeout: 60000,
    expect: { poll: { timeout: 20000, interval: 20 } },
    // The server is a native ES module package, which Node loads as it does in production.
    server: {
      deps: {
        external: [
          new RegExp(`${escapeRegExp(SERVER_DIRECTORY)}(src|dev|migrations)/`),
        ],
      },
    },
  },
});
