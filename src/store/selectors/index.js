import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectLacksUpdates } from './syncSelectors';

export * from './patientSelectors';
export * from './recordSelectors';

/** Selects the current instant. It advances each minute, on foreground and after each local write. */
export const selectNow = state => state.now;

/** Selects `loading`, `signedOut`, `signedIn`, or `unavailable` if storage cannot be read. */
export const selectSessionStatus = state => state.session.status;

/** Selects whether the phone holds a token that the server has not rejected. */
export const selectIsSignedIn = state =>
  selectSessionStatus(state) === 'signedIn';

/** Selects the user whose data is on this phone, also while the session is expired, or null. */
export const selectUser = state => state.session.user;

/** Selects whether the user must sign in again to resume. */
export const selectIsSessionExpired = state =>
  selectSessionStatus(state) === 'signedOut' && selectUser(state) !== null;

/** Selects this phone's settings. */
export const selectSettings = state => state.settings;

/** Selects the unsent mutations, oldest first. */
export const selectPendingMutations = state => state.queue;

/** Selects the notices that the user has not dismissed. */
export const selectNotices = state => state.notices;

/** Selects `{connection, isBehind, lastSyncedAt}`. The result changes with each poll. */
export const selectSyncStatus = createSelector(
  [
    state => state.sync.connection,
    selectLacksUpdates,
    state => state.sync.lastSyncedAt,
  ],
  (connection, isBehind, lastSyncedAt) => ({
    connection,
    isBehind,
    lastSyncedAt,
  }),
  // The default cache would keep one entry per poll.
  { memoize: lruMemoize },
);
