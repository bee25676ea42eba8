import { createSystemClock } from './adapters/systemClock.js';
import { createApp } from './app.js';
import { createLogger, redirectConsoleWarnings } from './config/logger.js';
import { parseConfig } from './config/parseConfig.js';
import { createDependencies } from './createDependencies.js';
import { SetupError } from './errors.js';
import { listPendingMigrations } from './models/migrations.js';
import { runCommand, stopOnSignal } from './runCommand.js';
import { startServer } from './startServer.js';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger({ level: config.logLevel });
  redirectConsoleWarnings(logger);

  const pendingMigrations = await listPendingMigrations(config.databaseUrl);
  if (pendingMigrations.length > 0) {
    throw new SetupError(
      `Pending migrations: ${pendingMigrations.join(', ')}. Run "npm run migrate".`,
    );
  }

  const dependencies = await createDependencies({
    config,
    logger,
    clock: createSystemClock(),
  });
  const server = await startServer(createApp(dependencies), dependencies);
  stopOnSignal(async () => {
    logger.info('Stopping');
    await server.stop();
  });
  logger.info('Listening', { host: config.host, port: server.port });
});
