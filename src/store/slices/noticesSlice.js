import { createSlice } from '@reduxjs/toolkit';
import { patientRemoved, stateRestored } from './sharedActions';

/** Conflicts, refusals, removals and storage faults, shown until the user dismisses them. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [],
  reducers: {
    noticeAdded(state, { payload: notice }) {
      if (!state.some(({ id }) => id === notice.id)) {
        state.push(notice);
      }
    },
    noticeDismissed: (state, { payload: noticeId }) =>
      state.filter(notice => notice.id !== noticeId),
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => payload.notices ?? state)
      .addCase(patientRemoved, (state, { payload }) =>
        state.filter(notice => notice.patientId !== payload.patientId),
      ),
});

export const { noticeAdded, noticeDismissed } = noticesSlice.actions;
