import { cleanupEventHandled } from '../../store/slices/cleanupEventsSlice';
import { coalesceCalls } from '../sync/coalesceCalls';

/** Returns a function that emits the persisted `patientRemoved` and `signOut` events in order. */
export function createCleanupRunner({ store, persistence, events }) {
  return coalesceCalls(async () => {
    while (store.getState().cleanupEvents.length > 0) {
      const [{ eventName, payload }] = store.getState().cleanupEvents;
      await events.emit(eventName, payload);
      await persistence.applyThenSave(() =>
        store.dispatch(cleanupEventHandled()),
      );
    }
  });
}
