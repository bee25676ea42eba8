import { migrateDatabase } from '../src/models/migrations.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async database => {
  const names = await migrateDatabase(database);
  console.log(
    names.length > 0
      ? `Applied ${names.join(', ')}.`
      : 'No migration is pending.',
  );
});
