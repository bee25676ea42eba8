import { once } from 'node:events';
import { createAdaptorServer } from '@hono/node-server';
import { SetupError } from './errors.js';
import { startJobs } from './jobs/startJobs.js';

const DRAIN_TIMEOUT_MS = 20000;
const IDLE_CONNECTION_CHECK_MS = 50;

// Longer than the phones' poll interval and the 60 s idle timeout of common proxies, so that the
// server does not close a connection just as its peer reuses it.
const KEEP_ALIVE_TIMEOUT_MS = 65000;

// After a restart all phones reconnect within one poll interval. Node's default is 511.
const CONNECTION_BACKLOG = 4096;

/** Stops accepting connections and resolves when the requests in progress have been answered. */
async function drainServer(server) {
  // `close()` ends only the connections that are idle when it is called.
  const idleCheck = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_MS,
  );
  const timeout = setTimeout(
    () => server.closeAllConnections(),
    DRAIN_TIMEOUT_MS,
  );
  server.prependListener('request', (request, response) =>
    response.setHeader('Connection', 'close'),
  );
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

/** Returns an HTTP server for `app` once it listens. */
export async function startHttpServer(app, { host, port }) {
  const server = createAdaptorServer({
    fetch: app.fetch,
    serverOptions: { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
  });
  try {
    await once(
      server.listen({ host, port, backlog: CONNECTION_BACKLOG }),
      'listening',
    );
  } catch (error) {
    throw new SetupError(
      `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`,
      { cause: error },
    );
  }
  return server;
}

/** Serves `app` and starts the jobs. Returns `{port, stop}`; `stop` also closes the database. */
export async function startServer(app, dependencies) {
  const server = await startHttpServer(app, dependencies.config);
  const stopJobs = startJobs(dependencies);

  return {
    port: server.address().port,
    async stop() {
      await drainServer(server);
      await stopJobs();
      await dependencies.database.close();
    },
  };
}
