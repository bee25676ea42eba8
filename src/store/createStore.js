import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { calendarSlice } from './slices/calendarSlice';
import { cleanupEventsSlice } from './slices/cleanupEventsSlice';
import { lostWritesSlice } from './slices/lostWritesSlice';
import { noticesSlice } from './slices/noticesSlice';
import { nowSlice } from './slices/nowSlice';
import { patientsSlice } from './slices/patientsSlice';
import { photosSlice } from './slices/photosSlice';
import { queueSlice } from './slices/queueSlice';
import { recordsReducer, shardsChanged } from './slices/recordsReducer';
import { remindersSlice } from './slices/remindersSlice';
import { resourcesSlice } from './slices/resourcesSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { accountCleared, cacheRecovered } from './slices/sharedActions';
import { syncSlice } from './slices/syncSlice';

const combinedReducer = combineSlices(
  nowSlice,
  sessionSlice,
  settingsSlice,
  patientsSlice,
  queueSlice,
  noticesSlice,
  lostWritesSlice,
  syncSlice,
  cleanupEventsSlice,
  calendarSlice,
  remindersSlice,
  photosSlice,
  resourcesSlice,
  { records: recordsReducer },
);

/** Reduces the whole state. `accountCleared` resets every slice except the time and the pending cleanup events. */
export function rootReducer(state, action) {
  return combinedReducer(
    accountCleared.match(action)
      ? { now: state.now, cleanupEvents: state.cleanupEvents }
      : state,
    action,
  );
}

// Redux's development checks traverse the state after each action, so they skip the records.
const CHECK_OPTIONS = { ignoredPaths: ['records'], warnAfter: 1000 };

/** Creates the Redux store. Services do all I/O, so it has no thunks. */
export function createStore() {
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: false,
        immutableCheck: CHECK_OPTIONS,
        serializableCheck: {
          ...CHECK_OPTIONS,
          ignoredActions: [shardsChanged.type, cacheRecovered.type],
        },
      }),
  });
}
