/** Holds the scheduled task until `runTask` is called, as the operating system does. */
export function createFakeBackgroundScheduler() {
  let scheduledTask = null;
  return {
    async scheduleTask(task) {
      scheduledTask = task;
    },
    async runTask() {
      if (!scheduledTask) {
        throw new Error('runTask was called before scheduleTask');
      }
      await scheduledTask();
    },
  };
}
