import pg from 'pg';
import { Sequelize } from 'sequelize';
import { SetupError } from '../errors.js';
import { defineAccountModels } from './accountModels.js';
import { defineRecordModels } from './recordModels.js';

const CONNECTION_TIMEOUT_MS = 10000;

// A process that hangs inside a transaction must not hold a patient's lock indefinitely.
const IDLE_TRANSACTION_TIMEOUT_MS = 30000;

/**
 * Connects to PostgreSQL and returns `{sequelize, models, statementPool, close}`.
 *
 * `statementPool` runs the most frequent statements that need no transaction. It exists
 * because Sequelize cannot prepare statements, and planning them costs more than running them.
 */
export async function connectDatabase({ databaseUrl, databasePoolSize = 1 }) {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: databasePoolSize, acquire: CONNECTION_TIMEOUT_MS },
    dialectOptions: {
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
  });
  defineAccountModels(sequelize);
  defineRecordModels(sequelize);

  try {
    await sequelize.authenticate();
  } catch (error) {
    await sequelize.close();
    throw new SetupError(
      `Cannot connect to PostgreSQL (${error.message || error.name}). Start it and check DATABASE_URL.`,
      { cause: error },
    );
  }

  const statementPool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // The pool discards an idle connection that fails. Without a listener the event ends the process.
  statementPool.on('error', () => {});

  return {
    sequelize,
    models: sequelize.models,
    statementPool,
    async close() {
      await Promise.all([sequelize.close(), statementPool.end()]);
    },
  };
}
