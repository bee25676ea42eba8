import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import pg from 'pg';
import { parseDatabaseUrl } from '../src/config/parseConfig.js';
import { SetupError } from '../src/errors.js';

const DUPLICATE_DATABASE = '42P04';

// The prefixes keep demo logins out of a real database, and a real database safe from being dropped.
const OWN_DATABASE_NAME = /^goldcrest_(dev|test)\w*$/;

function readEnvironmentFile(fileName) {
  const url = new URL(`../${fileName}`, import.meta.url);
  return existsSync(url) ? parseEnv(readFileSync(url, 'utf8')) : {};
}

/** Returns the environment, completed from `.env` and then from `.env.example`. */
export function loadEnvironment() {
  return {
    ...readEnvironmentFile('.env.example'),
    ...readEnvironmentFile('.env'),
    ...process.env,
  };
}

/** Returns a database name that no other test uses. */
export function createTestDatabaseName() {
  return `goldcrest_test_${randomUUID().replaceAll('-', '')}`;
}

/** Returns the URL of `databaseName` on the PostgreSQL server of `DATABASE_URL`. */
export function getDatabaseUrl(databaseName) {
  if (!OWN_DATABASE_NAME.test(databaseName)) {
    throw new SetupError(
      `databaseName must match ${OWN_DATABASE_NAME}, but is "${databaseName}".`,
    );
  }
  const url = new URL(parseDatabaseUrl(loadEnvironment()));
  url.pathname = databaseName;
  return url.href;
}

async function runAdminStatement(statement) {
  const client = new pg.Client({
    connectionString: parseDatabaseUrl(loadEnvironment()),
    connectionTimeoutMillis: 10000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    if (error.code !== DUPLICATE_DATABASE) {
      throw new SetupError(
        `Cannot use PostgreSQL (${error.message || error.code}). Start it, and set DATABASE_URL in the environment or in server/.env to a role that may create databases.`,
        { cause: error },
      );
    }
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` unless it exists, and returns `{url, drop}`. */
export async function createDatabase(databaseName) {
  const url = getDatabaseUrl(databaseName);
  const identifier = pg.escapeIdentifier(databaseName);
  await runAdminStatement(`CREATE DATABASE ${identifier}`);
  return {
    url,
    drop: () => runAdminStatement(`DROP DATABASE IF EXISTS ${identifier}`),
  };
}
