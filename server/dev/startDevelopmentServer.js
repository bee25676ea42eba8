import { createApp } from '../src/app.js';
import { createLogger } from '../src/config/logger.js';
import { parseConfig } from '../src/config/parseConfig.js';
import { RATE_LIMITS } from '../src/config/rateLimits.js';
import { createDependencies } from '../src/createDependencies.js';
import { migrateDatabase } from '../src/models/migrations.js';
import { startServer } from '../src/startServer.js';
import { createAdjustableClock } from './adjustableClock.js';
import { createDatabase, createTestDatabaseName } from './databases.js';
import { DEMO_LOGINS, seedDemoFamily } from './demo/seedDemoFamily.js';
import { startMailCatcher } from './mailCatcher.js';

const HIGH_RATE_LIMITS = Object.fromEntries(
  Object.entries(RATE_LIMITS).map(([name, limit]) => [
    name,
    { ...limit, points: 1000000, duration: 60 },
  ]),
);

/**
 * Starts the real server on a database of its own, with a mail catcher and an adjustable clock.
 *
 * @param {object} options
 * @param {boolean} [options.isTemporary] Whether `stop()` drops the database.
 * @param {object} [options.config] Overrides of the parsed configuration.
 * @param {object} [options.adapters] Overrides of the dependencies, such as a fake `pushGateway`.
 */
export async function startDevelopmentServer({
  databaseName = createTestDatabaseName(),
  port = 0,
  host = '127.0.0.1',
  publicUrl = 'http://localhost:5173',
  isTemporary = false,
  logger = createLogger({ level: 'error' }),
  config: configOverrides,
  adapters,
}) {
  const ownDatabase = await createDatabase(databaseName);
  const clock = createAdjustableClock();
  const mailCatcher = await startMailCatcher({ clock });
  const config = {
    ...parseConfig({
      DATABASE_URL: ownDatabase.url,
      SMTP_URL: mailCatcher.url,
      MAIL_FROM: 'Goldcrest <no-reply@example.com>',
      PUBLIC_URL: publicUrl,
      HOST: host,
      PORT: port,
      TRUSTED_PROXY_COUNT: 0,
    }),
    rateLimits: HIGH_RATE_LIMITS,
    // Tests and benchmarks insert years of records in one statement.
    databaseTimeouts: {},
    ...configOverrides,
  };
  await migrateDatabase(config.databaseUrl);
  const dependencies = {
    ...(await createDependencies({ config, clock, logger })),
    ...adapters,
  };

  const app = createApp(dependencies);
  app.get('/dev/mail', context =>
    context.json({ messages: mailCatcher.getMessages().reverse() }),
  );
  app.get('/dev/demo-logins', context => context.json({ logins: DEMO_LOGINS }));
  const server = await startServer(app, dependencies);

  return {
    url: `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${server.port}`,
    clock,
    mailCatcher,
    dependencies,
    database: dependencies.database,
    seedDemoFamily: () => seedDemoFamily(dependencies),
    async stop() {
      await server.stop();
      await mailCatcher.stop();
      if (isTemporary) {
        await ownDatabase.drop();
      }
    },
  };
}
