import isMatch from 'lodash/isMatch';
import keyBy from 'lodash/keyBy';

const CHANNEL = 'reminders';

/**
 * Reconciles the scheduled and displayed reminders with `plan`, a result of `planReminders`.
 * The reminders of `loadingPatientIds` are not changed.
 *
 * @returns {Promise<number>} The number of reminders that could not be scheduled.
 */
export async function reconcileReminders({
  localNotifications,
  clock,
  plan: { upcoming, elapsed },
  loadingPatientIds,
}) {
  function listObsoleteIds(notifications, validReminders) {
    const validIds = new Set(validReminders.map(({ id }) => id));
    return notifications
      .filter(
        ({ id, channel, patientId }) =>
          channel === CHANNEL &&
          !validIds.has(id) &&
          !loadingPatientIds.includes(patientId),
      )
      .map(({ id }) => id);
  }

  const scheduled = await localNotifications.listScheduled();
  // An inexact alarm can still be pending after its time, so the elapsed ones stay scheduled.
  const obsoleteIds = listObsoleteIds(scheduled, [...upcoming, ...elapsed]);
  if (obsoleteIds.length > 0) {
    await localNotifications.cancelScheduled(obsoleteIds);
  }

  const scheduledById = keyBy(scheduled, 'id');
  let failureCount = 0;
  for (const reminder of upcoming) {
    // iOS stores a trigger as a local time, so a change of `phoneTimeZone` has to reschedule it.
    const notification = {
      ...reminder,
      channel: CHANNEL,
      phoneTimeZone: clock.getTimeZone(),
    };
    if (!isMatch(scheduledById[reminder.id], notification)) {
      try {
        // The library rejects a time that has passed since the plan was made.
        await (reminder.at > clock.getNow()
          ? localNotifications.scheduleNotification(notification)
          : localNotifications.displayNotification(notification));
      } catch {
        failureCount += 1;
      }
    }
  }

  const displayed = await localNotifications.listDisplayed();
  const currentReminders = [
    ...elapsed,
    ...upcoming.filter(({ at }) => at <= clock.getNow()),
  ];
  const staleIds = listObsoleteIds(displayed, currentReminders);
  if (staleIds.length > 0) {
    await localNotifications.cancelDisplayed(staleIds);
  }
  return failureCount;
}
