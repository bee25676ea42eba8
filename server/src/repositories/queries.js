import pg from 'pg';
import { QueryTypes } from 'sequelize';

// Every repository function takes a `scope` first: the dependencies, plus the `transaction` if the
// caller is in one. A query without the open transaction would wait for a second connection.

/** Calls `operation(scope)` in a transaction, which commits if it resolves. */
export function runInTransaction(dependencies, operation, options = {}) {
  return dependencies.database.sequelize.transaction(options, transaction =>
    operation({ ...dependencies, transaction }),
  );
}

/** Runs `sql` with its `bind` parameters and returns its rows. */
export function queryRows({ database, transaction }, sql, bind) {
  return database.sequelize.query(sql, {
    bind,
    transaction,
    type: QueryTypes.SELECT,
  });
}

/**
 * Runs node-postgres's `{name, text, values}` on a connection of Sequelize's pool and returns its
 * result. Sequelize cannot prepare statements, and planning a short one costs more than running it.
 * Use this only for statements that `npm run benchmark` measures.
 */
export async function queryPrepared({ database, transaction }, statement) {
  if (transaction) {
    return transaction.connection.query(statement);
  }
  const { connectionManager } = database.sequelize;
  const connection = await connectionManager.getConnection({ type: 'write' });
  try {
    const result = await connection.query(statement);
    connectionManager.releaseConnection(connection);
    return result;
  } catch (error) {
    // After an error that PostgreSQL did not send, such as a timeout, the connection is unusable.
    if (error instanceof pg.DatabaseError) {
      connectionManager.releaseConnection(connection);
    } else {
      await connectionManager.destroyConnection(connection);
    }
    throw error;
  }
}

/** Rejects if requests would fail: without a connection, on a read-only replica, or behind a table lock. */
export async function pingDatabase(scope) {
  await queryRows(
    scope,
    'SELECT 1 FROM sessions, patients WHERE false FOR KEY SHARE',
  );
}
