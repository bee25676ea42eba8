import cron from 'node-cron';
import { describeError } from '../config/logger.js';
import { purgeExpiredData } from './purgeExpiredData.js';

const EVERY_FIVE_SECONDS = '*/5 * * * * *';
const EVERY_HOUR = '17 * * * *';

/** Starts the scheduled jobs and returns a function that stops them after their current runs. */
export function startJobs(dependencies) {
  const { emailOutbox, logger } = dependencies;
  let purging;

  const tasks = [
    cron.schedule(EVERY_FIVE_SECONDS, () => emailOutbox.deliverDueEmails(), {
      suppressMissedWarning: true,
    }),
    cron.schedule(
      EVERY_HOUR,
      () => {
        purging = purgeExpiredData(dependencies).catch(error =>
          logger.error('Purge failed', describeError(error)),
        );
      },
      { suppressMissedWarning: true },
    ),
  ];

  return async function stopJobs() {
    await Promise.all(tasks.map(task => task.destroy()));
    await Promise.all([purging, emailOutbox.stop()]);
  };
}
