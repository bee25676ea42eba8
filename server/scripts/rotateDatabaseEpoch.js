import { rotateDatabaseEpoch } from '../src/repositories/pollRepository.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async database => {
  await rotateDatabaseEpoch(database);
  console.log(
    'The database has a new epoch. Phones will pull all records again.',
  );
});
