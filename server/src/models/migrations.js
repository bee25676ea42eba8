import { fileURLToPath } from 'node:url';
import { QueryTypes } from 'sequelize';
import { Umzug } from 'umzug';
import { connectDatabase } from './connectDatabase.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

// Umzug's SequelizeStorage cannot join a transaction, so a crash could apply a migration without
// recording it.
function createStorage(sequelize, transaction) {
  return {
    async executed() {
      const rows = await sequelize.query('SELECT name FROM migrations', {
        type: QueryTypes.SELECT,
        transaction,
      });
      return rows.map(row => row.name);
    },
    logMigration: ({ name }) =>
      sequelize.query('INSERT INTO migrations VALUES ($1)', {
        bind: [name],
        transaction,
      }),
    unlogMigration: ({ name }) =>
      sequelize.query('DELETE FROM migrations WHERE name = $1', {
        bind: [name],
        transaction,
      }),
  };
}

/** Calls `operation` in one transaction, which excludes other processes that migrate. */
function runInMigrationTransaction({ sequelize }, operation) {
  return sequelize.transaction(async transaction => {
    await sequelize.query(
      `SELECT pg_advisory_xact_lock(hashtext('migrations'));
       CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`,
      { transaction },
    );
    const migrations = await operation(
      new Umzug({
        migrations: { glob: ['*.js', { cwd: MIGRATIONS_DIRECTORY }] },
        context: { sequelize, transaction },
        storage: createStorage(sequelize, transaction),
        logger: undefined,
      }),
    );
    return migrations.map(migration => migration.name);
  });
}

/** Uses a connection of its own, without timeouts, because a migration can take minutes. */
async function runWithMigrator(databaseUrl, operation) {
  const database = await connectDatabase({ databaseUrl });
  try {
    return await runInMigrationTransaction(database, operation);
  } finally {
    await database.close();
  }
}

/** Applies all pending migrations, or none if one fails, and returns their names. */
export function migrateDatabase(databaseUrl) {
  return runWithMigrator(databaseUrl, migrator => migrator.up());
}

/** Returns the names of the migrations that have not been applied. */
export function listPendingMigrations(databaseUrl) {
  return runWithMigrator(databaseUrl, migrator => migrator.pending());
}
