import { selectSessionStatus } from '../../store/selectors';
import { sessionStatusChanged } from '../../store/slices/sessionSlice';
import { connectionChanged } from '../../store/slices/syncSlice';

const POLL_INTERVAL_MILLISECONDS = 5000;

/** Creates the service that reacts to launch, foreground, background and connectivity. */
export function createLifecycleService({
  adapters,
  store,
  events,
  persistence,
  recordCache,
  credentials,
  runCleanups,
  sync,
}) {
  let loadPromise = null;
  let pollTimer = null;
  let historyTimer = null;
  let unsubscribeFromNetwork = null;
  let isForeground = false;
  let isDisposed = false;

  function handleConnectivity(isOnline) {
    if (!isOnline) {
      store.dispatch(connectionChanged('offline'));
      return undefined;
    }
    // Only a successful request ends `offline`, since a connected network may be a captive one.
    return Promise.all([sync.syncNow(), events.emit('reconnect')]);
  }

  function stopRequestsAndWrites() {
    credentials.activateToken(null);
    persistence.close();
  }

  async function readDeviceState() {
    const storedToken = await adapters.secureStorage.getToken();
    await persistence.restoreState();
    await recordCache.loadRecentRecords();
    credentials.restoreSession(storedToken);
  }

  async function loadState() {
    store.dispatch(sessionStatusChanged('loading'));
    try {
      await persistence.runExclusive(readDeviceState);
    } catch {
      // A locked keychain or unreadable storage must not sign out or overwrite anything.
      persistence.close();
      store.dispatch(sessionStatusChanged('unavailable'));
      loadPromise = null;
      return;
    }
    if (isDisposed) {
      stopRequestsAndWrites();
      return;
    }
    unsubscribeFromNetwork =
      adapters.networkMonitor.subscribe(handleConnectivity);
    await runCleanups();
    await events.emit('launch');
  }

  /** Resolves to whether the state is loaded. */
  async function ensureLoaded() {
    loadPromise ??= loadState();
    await loadPromise;
    return isLoaded();
  }

  function isLoaded() {
    const status = selectSessionStatus(store.getState());
    return !isDisposed && ['signedIn', 'signedOut'].includes(status);
  }

  // One step per timer task, so that touches and rendering run in between.
  function scheduleHistoryLoad() {
    if (
      historyTimer === null &&
      isLoaded() &&
      recordCache.hasUnloadedShards()
    ) {
      historyTimer = setTimeout(async () => {
        await persistence.applyThenSave(recordCache.loadOlderMonths);
        historyTimer = null;
        scheduleHistoryLoad();
      }, 0);
    }
  }

  function updatePolling() {
    const shouldPoll = isForeground && isLoaded();
    if (shouldPoll) {
      pollTimer ??= setInterval(sync.syncOnTimer, POLL_INTERVAL_MILLISECONDS);
    } else {
      clearInterval(pollTimer);
      pollTimer = null;
    }
  }

  /** Loads the session and the recent records once, then the older records in the background. */
  async function launch() {
    await ensureLoaded();
    scheduleHistoryLoad();
    updatePolling();
  }

  async function enterForeground() {
    isForeground = true;
    await launch();
    if (isForeground && isLoaded()) {
      await Promise.all([sync.syncNow(), events.emit('foreground')]);
    }
  }

  async function enterBackground() {
    isForeground = false;
    updatePolling();
    if (isLoaded()) {
      await persistence.flush();
    }
  }

  /** Syncs once without the UI, and so without loading the older records. */
  async function runBackgroundTask() {
    if (await ensureLoaded()) {
      await sync.syncNow();
      await persistence.flush();
      await events.emit('backgroundRun');
    }
  }

  /** Stops all timers, requests and writes permanently. */
  async function dispose() {
    isDisposed = true;
    updatePolling();
    clearTimeout(historyTimer);
    unsubscribeFromNetwork?.();
    stopRequestsAndWrites();
    await events.emit('dispose');
  }

  return {
    launch,
    enterForeground,
    enterBackground,
    runBackgroundTask,
    dispose,
    addListener: events.addListener,
  };
}
