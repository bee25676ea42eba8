import { selectNow, selectSettings } from '.';

/**
 * Selects the most serious reason why a notification would not arrive on time, or null:
 * "notRequested", "denied", "channelBlocked", "schedulingFailed" or "inexactAlarms".
 */
export function selectNotificationProblem(state) {
  const { reminders } = state;
  if (reminders.permissionStatus === 'undetermined') {
    return 'notRequested';
  }
  if (reminders.permissionStatus === 'denied') {
    return 'denied';
  }
  if (reminders.hasBlockedChannel) {
    return 'channelBlocked';
  }
  if (!selectSettings(state).remindersOn) {
    return null;
  }
  if (reminders.hasSchedulingFailed) {
    return 'schedulingFailed';
  }
  return reminders.canScheduleExactly ? null : 'inexactAlarms';
}

/** Selects the notification problem, unless the user has snoozed it past `now`. */
export function selectUnsnoozedNotificationProblem(state, now) {
  const problem = selectNotificationProblem(state);
  const snooze = state.reminders.bannerSnooze;
  return snooze?.problem === problem && snooze.until > now ? null : problem;
}

/** Selects the future times at which this phone has a reminder scheduled for the appointment. */
export function selectAppointmentReminderTimes(state, appointmentId) {
  const { scheduled, hasBlockedChannel } = state.reminders;
  return scheduled
    .filter(
      ({ at, target }) =>
        !hasBlockedChannel &&
        at > selectNow(state) &&
        target?.route?.params?.appointmentId === appointmentId,
    )
    .map(({ at }) => at);
}
