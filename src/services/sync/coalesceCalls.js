/**
 * Wraps `task` so that one run is in progress at a time. Calls made during a run share the next
 * one, so each caller awaits a run that started after its call.
 */
export function coalesceCalls(task) {
  let currentRun = null;
  let nextRun = null;

  function startRun() {
    nextRun = null;
    currentRun = task().finally(() => {
      currentRun = null;
    });
    return currentRun;
  }

  return () => {
    if (!currentRun && !nextRun) {
      return startRun();
    }
    nextRun ??= currentRun.then(startRun, startRun);
    return nextRun;
  };
}

/** Like `coalesceCalls`, with independent runs for each value of the only argument. */
export function coalesceCallsByKey(task) {
  const runners = new Map();
  return key => {
    if (!runners.has(key)) {
      runners.set(
        key,
        coalesceCalls(() => task(key)),
      );
    }
    return runners.get(key)();
  };
}
