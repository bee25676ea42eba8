import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const FETCH_OPTIONS = {
  minimumFetchInterval: 15,
  // Android only. No network type is required, because reminders are refilled offline too.
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

// The system throttles an app that leaves a task unfinished.
function finishTask(taskId) {
  BackgroundFetch.finish(taskId);
}

/** Runs a task every 15 minutes at most, when the system allows it. iOS runs none after a force quit. */
export function createBackgroundScheduler() {
  return {
    /** Call it while the entry point is evaluated: Android starts the headless task right afterwards. */
    async scheduleTask(task) {
      async function runTask(taskId) {
        try {
          await task();
        } catch (error) {
          console.warn('The background task failed', error);
        } finally {
          finishTask(taskId);
        }
      }

      if (Platform.OS === 'android') {
        BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
          timeout ? finishTask(taskId) : runTask(taskId),
        );
      }
      try {
        await BackgroundFetch.configure(FETCH_OPTIONS, runTask, finishTask);
      } catch (error) {
        // iOS rejects while Background App Refresh is off. The app then syncs in the foreground only.
        console.warn('BackgroundFetch.configure failed', error);
      }
    },
  };
}
