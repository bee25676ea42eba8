import { parseDatabaseUrl } from '../src/config/parseConfig.js';
import { connectDatabase } from '../src/models/connectDatabase.js';
import { runCommand } from '../src/runCommand.js';

/** Runs `operation(database)` as a command against `DATABASE_URL`. */
export function runDatabaseCommand(operation) {
  return runCommand(async () => {
    const database = await connectDatabase({
      databaseUrl: parseDatabaseUrl(process.env),
    });
    try {
      await operation(database);
    } finally {
      await database.close();
    }
  });
}
