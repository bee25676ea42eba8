import { SNOOZE_MINUTES } from '../../config/reminders';
import { planReminders } from '../../domain/calendar/reminders';
import { addMinutes } from '../../domain/time/dates';
import {
  selectIsSessionExpired,
  selectSettings,
  selectUser,
} from '../../store/selectors';
import {
  selectCarePlans,
  selectLoadingPatientIds,
} from '../../store/selectors/carePlanSelectors';
import { reminderActions } from '../../store/slices/remindersSlice';
import { createReconciler } from '../createReconciler';
import { parseStoredJson } from '../storage/parseStoredJson';
import { createReminderLog } from './createReminderLog';
import { reconcileReminders } from './reconcileReminders';

const BANNER_SNOOZE_KEY = 'reminders/bannerSnooze';
const BANNER_SNOOZE_MINUTES = 7 * 24 * 60;

/** Reconciles the scheduled reminders with the care plans, and tracks the notification permission. */
export function createReminderService({
  adapters: { localNotifications, keyValueStorage, clock },
  store,
  lifecycle,
}) {
  const reminderLog = createReminderLog(keyValueStorage);
  // A force stop or a revoked alarm permission ends the process and cancels Android's alarms, which
  // the library still lists. So each process schedules every reminder once.
  let areAlarmsArmed = false;

  function readPhoneSettings() {
    return {
      timeZone: clock.getTimeZone(),
      uses24HourClock: clock.uses24HourClock(),
    };
  }

  /** Resolves to the reminders that are scheduled, and to whether none failed. */
  async function scheduleReminders() {
    const permission = await localNotifications.getPermission();
    store.dispatch(reminderActions.setPermission(permission));
    const { issuedIds, snoozeTimes } = await reminderLog.loadLog();

    const state = store.getState();
    const now = clock.getNow();
    const isGranted = permission.status === 'granted';
    const isEnabled = isGranted && selectSettings(state).remindersOn;
    const loadingPatientIds = isEnabled ? selectLoadingPatientIds(state) : [];
    const plan = planReminders({
      carePlans: isEnabled ? selectCarePlans(state, now) : [],
      userId: selectUser(state)?.id,
      isSessionExpired: isGranted && selectIsSessionExpired(state),
      snoozeTimes,
      phone: readPhoneSettings(),
      now,
    });
    const failedIds = await reconcileReminders({
      localNotifications,
      clock,
      plan,
      loadingPatientIds,
      issuedIds,
      areAlarmsArmed,
    });

    const isComplete = failedIds.length === 0;
    const hasSucceeded = ({ id }) => !failedIds.includes(id);
    await reminderLog.recordRun({
      reminders: [...plan.elapsed, ...plan.upcoming],
      failedIds,
      isPlanPartial: loadingPatientIds.length > 0,
    });
    areAlarmsArmed ||= isComplete && loadingPatientIds.length === 0;
    return { scheduled: plan.upcoming.filter(hasSucceeded), isComplete };
  }

  async function runReconciliation() {
    const result = await scheduleReminders().catch(() => ({
      scheduled: [],
      isComplete: false,
    }));
    store.dispatch(reminderActions.finishRun(result));
    return result.isComplete;
  }

  const { requestRun } = createReconciler({
    store,
    clock,
    lifecycle,
    selectInputs: state => [
      selectSettings(state).remindersOn,
      selectIsSessionExpired(state),
      readPhoneSettings(),
    ],
    runReconciliation,
  });

  async function snoozeReminder(id) {
    await reminderLog.addSnooze(id, addMinutes(clock.getNow(), SNOOZE_MINUTES));
    // The first run does not wait for the network, since iOS suspends the app within seconds.
    await Promise.all([requestRun(), lifecycle.runBackgroundTask()]);
  }

  lifecycle.addListener(
    'dispose',
    localNotifications.subscribeToSnoozes(snoozeReminder),
  );
  // The sync withdraws or corrects a reminder for a dose that another caregiver has logged.
  lifecycle.addListener(
    'dispose',
    localNotifications.subscribeToDeliveries(lifecycle.runBackgroundTask),
  );
  lifecycle.addListener('launch', async () => {
    const storedSnooze = await keyValueStorage.getItem(BANNER_SNOOZE_KEY);
    store.dispatch(
      reminderActions.setBannerSnooze(parseStoredJson(storedSnooze, null)),
    );
  });
  lifecycle.addListener('signOut', async () => {
    store.dispatch(reminderActions.setBannerSnooze(null));
    await keyValueStorage.removeItem(BANNER_SNOOZE_KEY);
  });

  return {
    /** Reads the permission and schedules the reminders again. Never rejects. */
    refreshReminders: requestRun,

    /** Shows the system's prompt if it has not been answered yet. */
    async requestPermission() {
      await localNotifications.requestPermission();
      await requestRun();
    },

    /** Hides Home's banner about `problem` for a week. Settings keeps showing it. */
    async snoozeBanner(problem) {
      const until = addMinutes(clock.getNow(), BANNER_SNOOZE_MINUTES);
      store.dispatch(reminderActions.setBannerSnooze({ problem, until }));
      await keyValueStorage.setItem(
        BANNER_SNOOZE_KEY,
        JSON.stringify({ problem, until }),
      );
    },
  };
}
