import isEqual from 'lodash/isEqual';
import {
  selectCarePlanInputs,
  selectIsStateLoaded,
} from '../store/selectors/carePlanSelectors';
import { coalesceCalls } from './sync/coalesceCalls';

/**
 * Reconciles device state with the care plans. It calls `runReconciliation`, one call
 * at a time, when a care plan or the result of `selectInputs(state)` changes, each hour, on
 * foreground and in the background task. After a result of false, it calls it again each minute.
 *
 * @param {object} options
 * @param {() => Promise<boolean>} options.runReconciliation Reports its own failures; never rejects.
 * @returns {{requestRun: () => Promise<void>}} Resolves after a run that started after the call.
 */
export function createReconciler({
  store,
  clock,
  lifecycle,
  selectInputs,
  runReconciliation,
}) {
  let lastInputs = null;
  let needsRetry = false;
  let isDisposed = false;

  function readInputs() {
    const state = store.getState();
    const now = clock.getNow();
    const currentHour = now.slice(0, 13);
    return [currentHour, selectInputs(state), selectCarePlanInputs(state, now)];
  }

  const requestRun = coalesceCalls(async () => {
    lastInputs = readInputs();
    if (!isDisposed && selectIsStateLoaded(store.getState())) {
      needsRetry = !(await runReconciliation());
    }
  });

  function runIfInputsChanged() {
    if (!isEqual(readInputs(), lastInputs)) {
      requestRun();
    }
  }

  const unsubscribeFromStore = store.subscribe(runIfInputsChanged);
  const unsubscribeFromClock = clock.subscribe(() =>
    needsRetry ? requestRun() : runIfInputsChanged(),
  );

  // Not awaited: the first poll after a foreground must not wait for the device.
  lifecycle.addListener('foreground', () => {
    requestRun();
  });
  for (const eventName of ['backgroundRun', 'patientRemoved', 'signOut']) {
    lifecycle.addListener(eventName, requestRun);
  }
  lifecycle.addListener('dispose', () => {
    isDisposed = true;
    unsubscribeFromStore();
    unsubscribeFromClock();
  });

  return { requestRun };
}
