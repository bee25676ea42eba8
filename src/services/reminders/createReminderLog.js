import isEqual from 'lodash/isEqual';
import once from 'lodash/once';
import pickBy from 'lodash/pickBy';
import union from 'lodash/union';
import { parseStoredJson } from '../storage/parseStoredJson';

const LOG_KEY = 'reminders/log';
const EMPTY_LOG = { issuedIds: [], snoozeTimes: {} };

/**
 * Stores `issuedIds`, the reminders that must not be displayed a second time, and `snoozeTimes`.
 * A storage failure never blocks a reminder: the log then lasts as long as the process.
 */
export function createReminderLog(keyValueStorage) {
  let log = EMPTY_LOG;

  const ensureLoaded = once(async () => {
    const storedLog = await keyValueStorage.getItem(LOG_KEY).catch(() => null);
    log = parseStoredJson(storedLog, EMPTY_LOG);
  });

  async function updateLog(getChanges) {
    await ensureLoaded();
    const updatedLog = { ...log, ...getChanges() };
    if (!isEqual(updatedLog, log)) {
      log = updatedLog;
      await keyValueStorage
        .setItem(LOG_KEY, JSON.stringify(log))
        .catch(error => console.warn('The reminder log was not saved.', error));
    }
  }

  return {
    async loadLog() {
      await ensureLoaded();
      return log;
    },

    addSnooze: (id, at) =>
      updateLog(() => ({ snoozeTimes: { ...log.snoozeTimes, [id]: at } })),

    /** Records the issued `reminders`, and drops all other ids unless `isPlanPartial`. */
    recordRun: ({ reminders, failedIds, isPlanPartial }) =>
      updateLog(() => {
        const plannedIds = reminders.map(({ id }) => id);
        const isRetained = id => isPlanPartial || plannedIds.includes(id);
        const newIds = reminders
          .filter(
            ({ id, catchUpUntil }) => catchUpUntil && !failedIds.includes(id),
          )
          .map(({ id }) => id);
        return {
          issuedIds: union(log.issuedIds.filter(isRetained), newIds),
          snoozeTimes: pickBy(log.snoozeTimes, (_, id) => isRetained(id)),
        };
      }),
  };
}
