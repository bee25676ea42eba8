/** A connectivity monitor that reports what `setOnline` sets. It blocks no request. */
export function createFakeNetworkMonitor({
  isOnline: isOnlineAtStart = true,
} = {}) {
  const listeners = new Set();
  let isOnline = isOnlineAtStart;

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    isOnline: () => isOnline,
    /** Notifies the listeners of a change, and resolves when they have finished. */
    async setOnline(value) {
      if (value !== isOnline) {
        isOnline = value;
        await Promise.all([...listeners].map(listener => listener(value)));
      }
    },
  };
}
