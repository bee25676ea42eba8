import { setTimeout as delay } from 'node:timers/promises';
import { Sequelize } from 'sequelize';
import { SetupError } from '../errors.js';
import { storeClusterIdentity } from '../repositories/epochRepository.js';
import { defineAccountModels } from './accountModels.js';
import { defineRecordModels } from './recordModels.js';

const CONNECTION_TIMEOUT_MS = 5000;
const POOL_ACQUIRE_TIMEOUT_MS = 7000;
const CLOSE_TIMEOUT_MS = 2000;

// A process that hangs inside a transaction must not hold a patient's lock indefinitely.
const IDLE_TRANSACTION_TIMEOUT_MS = 30000;

/** Sequelize leaves a connection open when this hook rejects, as it does on a standby. */
async function prepareConnection(connection) {
  try {
    await storeClusterIdentity(connection);
  } catch (error) {
    await connection.end();
    throw error;
  }
}

/**
 * Connects to PostgreSQL and returns `{sequelize, models, close}`. PostgreSQL enforces
 * `databaseTimeouts.lockMs` and `statementMs`; `responseMs` covers a connection that stops answering.
 */
export async function connectDatabase({
  databaseUrl,
  databasePoolSize = 1,
  databaseTimeouts = {},
}) {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    hooks: { afterConnect: prepareConnection },
    define: { underscored: true, timestamps: false },
    pool: { max: databasePoolSize, acquire: POOL_ACQUIRE_TIMEOUT_MS },
    dialectOptions: {
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      keepAlive: true,
      lock_timeout: databaseTimeouts.lockMs,
      statement_timeout: databaseTimeouts.statementMs,
      query_timeout: databaseTimeouts.responseMs,
    },
  });
  defineAccountModels(sequelize);
  defineRecordModels(sequelize);

  try {
    await sequelize.authenticate();
  } catch (error) {
    await sequelize.close();
    const advice = /SSL|certificate/.test(error.message)
      ? 'A remote database needs verified TLS: add sslrootcert=PATH to DATABASE_URL for a private authority, or sslmode=disable for none.'
      : 'Start it and check DATABASE_URL.';
    throw new SetupError(
      `Cannot connect to PostgreSQL (${error.message || error.name}). ${advice}`,
      { cause: error },
    );
  }

  return {
    sequelize,
    models: sequelize.models,
    // A connection that has stopped answering never finishes closing.
    close: () =>
      Promise.race([
        sequelize.close(),
        delay(CLOSE_TIMEOUT_MS, undefined, { ref: false }),
      ]),
  };
}
