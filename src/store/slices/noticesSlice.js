import { createSlice } from '@reduxjs/toolkit';
import { accountCleared, patientRemoved, stateRestored } from './sharedActions';

/** Conflicts, refusals, removals and storage faults, shown until the user dismisses them. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [],
  reducers: {
    /** Adds a notice, or replaces the one with its id. */
    noticeAdded(state, { payload: notice }) {
      const index = state.findIndex(({ id }) => id === notice.id);
      state[index === -1 ? state.length : index] = notice;
    },
    noticeDismissed: (state, { payload: noticeId }) =>
      state.filter(notice => notice.id !== noticeId),
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => payload.notices ?? state)
      .addCase(accountCleared, (state, { payload: { notice } }) =>
        notice ? [notice] : [],
      )
      .addCase(patientRemoved, (state, { payload }) =>
        state.filter(notice => notice.patientId !== payload.patientId),
      ),
});

export const { noticeAdded, noticeDismissed } = noticesSlice.actions;
