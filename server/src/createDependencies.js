import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createDatabasePushGateway } from './adapters/databasePushGateway.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { connectDatabase } from './models/connectDatabase.js';
import { createEmailOutbox } from './services/emailOutbox.js';

/** Connects to the database and returns the dependencies of `createApp`, with production adapters. */
export async function createDependencies({ config, clock, logger }) {
  const database = await connectDatabase(config);
  const mailer = createSmtpMailer(config);
  return {
    config,
    clock,
    logger,
    database,
    mailer,
    emailOutbox: createEmailOutbox({ database, mailer, logger }),
    pushGateway: createDatabasePushGateway({ database, clock }),
    writeLimiter: new RateLimiterMemory(config.rateLimits.writesPerUser),
  };
}
