import isMatch from 'lodash/isMatch';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';

const CHANNEL = 'reminders';

function toNotification(reminder, clock) {
  return {
    ...pick(reminder, ['id', 'at', 'title', 'body', 'patientId', 'target']),
    channel: CHANNEL,
    canSnooze: reminder.patientId !== null,
    // iOS stores a trigger as a local time, so a change of `phoneTimeZone` has to reschedule it.
    phoneTimeZone: clock.getTimeZone(),
  };
}

/**
 * Reconciles the scheduled and displayed reminders with `plan`, a result of `planReminders`.
 *
 * @param {object} options
 * @param {string[]} options.loadingPatientIds Patients whose reminders are not changed.
 * @param {string[]} options.issuedIds The reminders that an earlier run scheduled or displayed.
 * @param {boolean} options.areAlarmsArmed False if a listed reminder may have lost its alarm.
 * @returns {Promise<string[]>} The ids of the reminders that failed.
 */
export async function reconcileReminders({
  localNotifications,
  clock,
  plan: { upcoming, elapsed },
  loadingPatientIds,
  issuedIds,
  areAlarmsArmed,
}) {
  const scheduledById = keyBy(await localNotifications.listScheduled(), 'id');
  const displayedById = keyBy(await localNotifications.listDisplayed(), 'id');

  function listObsoleteIds(notificationsById, validReminders) {
    const validIds = new Set(validReminders.map(({ id }) => id));
    return Object.values(notificationsById)
      .filter(
        ({ id, channel, patientId }) =>
          channel === CHANNEL &&
          !validIds.has(id) &&
          !loadingPatientIds.includes(patientId),
      )
      .map(({ id }) => id);
  }

  async function reconcileElapsed(reminder) {
    const { id, title, body, catchUpUntil } = reminder;
    const notification = toNotification(reminder, clock);
    if (displayedById[id]) {
      if (!isMatch(displayedById[id], { title, body })) {
        await localNotifications.displayNotification({
          ...notification,
          isSilent: true,
        });
      }
    } else if (scheduledById[id]) {
      // An armed alarm that is inexact can still fire after its time.
      const isAboutToFire =
        areAlarmsArmed && scheduledById[id].at <= clock.getNow();
      if (!isAboutToFire) {
        await localNotifications.displayNotification(notification);
        await localNotifications.cancelScheduled([id]);
      }
    } else if (clock.getNow() < catchUpUntil && !issuedIds.includes(id)) {
      await localNotifications.displayNotification(notification);
    }
  }

  async function reconcileUpcoming(reminder) {
    const notification = toNotification(reminder, clock);
    if (areAlarmsArmed && isMatch(scheduledById[reminder.id], notification)) {
      return;
    }
    // The library rejects a time that has passed since the plan was made.
    await (reminder.at > clock.getNow()
      ? localNotifications.scheduleNotification(notification)
      : localNotifications.displayNotification(notification));
  }

  await localNotifications.cancelDisplayed(
    listObsoleteIds(displayedById, [
      ...elapsed,
      ...upcoming.filter(({ at }) => at <= clock.getNow()),
    ]),
  );
  await localNotifications.cancelScheduled(
    listObsoleteIds(scheduledById, [...elapsed, ...upcoming]),
  );

  const failedIds = [];
  for (const reminder of elapsed) {
    await reconcileElapsed(reminder).catch(() => failedIds.push(reminder.id));
  }
  for (const reminder of upcoming) {
    await reconcileUpcoming(reminder).catch(() => failedIds.push(reminder.id));
  }
  return failedIds;
}
