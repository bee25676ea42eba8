import { Sequelize } from 'sequelize';
import { SetupError } from '../errors.js';
import { storeClusterIdentity } from '../repositories/epochRepository.js';
import { defineAccountModels } from './accountModels.js';
import { defineRecordModels } from './recordModels.js';

const CONNECTION_TIMEOUT_MS = 10000;

// A process that hangs inside a transaction must not hold a patient's lock indefinitely.
const IDLE_TRANSACTION_TIMEOUT_MS = 30000;

/** Connects to PostgreSQL and returns `{sequelize, models, close}`. */
export async function connectDatabase({ databaseUrl, databasePoolSize = 1 }) {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    hooks: { afterConnect: storeClusterIdentity },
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

  return {
    sequelize,
    models: sequelize.models,
    close: () => sequelize.close(),
  };
}
