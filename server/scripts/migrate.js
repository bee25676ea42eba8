import { parseDatabaseUrl } from '../src/config/parseConfig.js';
import { migrateDatabase } from '../src/models/migrations.js';
import { runCommand } from '../src/runCommand.js';

await runCommand(async () => {
  const names = await migrateDatabase(parseDatabaseUrl(process.env));
  console.log(
    names.length > 0
      ? `Applied ${names.join(', ')}.`
      : 'No migration is pending.',
  );
});
