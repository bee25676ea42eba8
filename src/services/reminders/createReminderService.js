import { planReminders } from '../../domain/calendar/reminders';
import { addMinutes } from '../../domain/time/dates';
import { selectSettings } from '../../store/selectors';
import {
  selectCarePlans,
  selectLoadingPatientIds,
} from '../../store/selectors/carePlanSelectors';
import { reminderActions } from '../../store/slices/remindersSlice';
import { createReconciler } from '../createReconciler';
import { parseStoredJson } from '../storage/parseStoredJson';
import { reconcileReminders } from './reconcileReminders';

const BANNER_SNOOZE_KEY = 'reminders/bannerSnooze';
const BANNER_SNOOZE_MINUTES = 7 * 24 * 60;

/** Reconciles the scheduled reminders with the care plans, and tracks the notification permission. */
export function createReminderService({
  adapters: { localNotifications, keyValueStorage, clock },
  store,
  lifecycle,
}) {
  function readPhoneSettings() {
    return {
      timeZone: clock.getTimeZone(),
      uses24HourClock: clock.uses24HourClock(),
    };
  }

  async function scheduleReminders() {
    const permission = await localNotifications.getPermission();
    store.dispatch(reminderActions.setPermission(permission));

    const state = store.getState();
    const now = clock.getNow();
    const isEnabled =
      selectSettings(state).remindersOn && permission.status === 'granted';
    const failureCount = await reconcileReminders({
      localNotifications,
      clock,
      plan: planReminders({
        carePlans: isEnabled ? selectCarePlans(state, now) : [],
        phone: readPhoneSettings(),
        now,
      }),
      loadingPatientIds: isEnabled ? selectLoadingPatientIds(state) : [],
    });
    return failureCount === 0;
  }

  async function runReconciliation() {
    const isComplete = await scheduleReminders().catch(() => false);
    store.dispatch(reminderActions.setSchedulingFailed(!isComplete));
    return isComplete;
  }

  const { requestRun } = createReconciler({
    store,
    clock,
    lifecycle,
    selectInputs: state => [
      selectSettings(state).remindersOn,
      readPhoneSettings(),
    ],
    runReconciliation,
  });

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
