import { describe, expect, test } from 'vitest';
import { requireDatabaseTls } from '../../src/config/connectionUrls.js';
import { connectDatabase } from '../../src/models/connectDatabase.js';
import { setUpCluster } from './cluster.js';

/** Connects to the loopback `cluster` with the settings of a remote one. Returns whether TLS is on. */
async function connectAsRemote(cluster, parameters = {}) {
  const url = new URL(
    requireDatabaseTls(
      `postgres://goldcrest@db.example.org/postgres?${new URLSearchParams(parameters)}`,
    ),
  );
  url.host = new URL(cluster.url).host;
  const database = await connectDatabase({ databaseUrl: url.href });
  const [[{ ssl }]] = await database.sequelize.query(
    'SELECT ssl FROM pg_stat_ssl WHERE pid = pg_backend_pid()',
  );
  await database.close();
  return ssl;
}

describe('a remote database with TLS', () => {
  const cluster = setUpCluster({ hasTls: true });

  test('gets an encrypted connection', async () => {
    expect(
      await connectAsRemote(cluster, { sslrootcert: cluster.certificatePath }),
    ).toBe(true);
  });

  test('is refused if its certificate is untrusted', async () => {
    await expect(connectAsRemote(cluster)).rejects.toThrow(
      /self-signed certificate/,
    );
  });
});

describe('a remote database without TLS', () => {
  const cluster = setUpCluster();

  test('is refused, with the setting that allows it', async () => {
    await expect(connectAsRemote(cluster)).rejects.toThrow(
      /does not support SSL.*sslmode=disable/,
    );
  });

  test('is allowed by sslmode=disable', async () => {
    expect(await connectAsRemote(cluster, { sslmode: 'disable' })).toBe(false);
  });
});
