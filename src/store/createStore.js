import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { calendarSlice } from './calendarSlice';
import { cleanupEventsSlice } from './cleanupEventsSlice';
import { noticesSlice } from './noticesSlice';
import { patientsSlice } from './patientsSlice';
import { photosSlice } from './photosSlice';
import { queueSlice } from './queueSlice';
import { recordsReducer, shardsChanged } from './recordsReducer';
import { remindersSlice } from './remindersSlice';
import { resourcesSlice } from './resourcesSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { accountCleared } from './sharedActions';
import { syncSlice } from './syncSlice';

const combinedReducer = combineSlices(
  sessionSlice,
  settingsSlice,
  patientsSlice,
  queueSlice,
  noticesSlice,
  syncSlice,
  cleanupEventsSlice,
  calendarSlice,
  remindersSlice,
  photosSlice,
  resourcesSlice,
  { records: recordsReducer },
);

/** Reduces the whole state. `accountCleared` resets every slice but the pending cleanup events. */
export function rootReducer(state, action) {
  return combinedReducer(
    accountCleared.match(action)
      ? { cleanupEvents: state.cleanupEvents }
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
          ignoredActions: [shardsChanged.type],
        },
      }),
  });
}
