import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to `targetUrl` for the current test. Returns the proxy's `url` and its faults. */
export async function startTcpProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = [];
  const server = createServer({ allowHalfOpen: true }, client => {
    const upstream = connect(target);
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) {
      sockets.push(socket.on('error', () => {}));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    sockets.forEach(socket => socket.destroy());
    server.close();
  });
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    /** Stops forwarding on the open connections without closing them. New ones work. */
    stallOpenConnections: () =>
      sockets.forEach(socket => socket.unpipe().pause()),
  };
}
