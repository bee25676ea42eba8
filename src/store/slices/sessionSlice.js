import { createSlice } from '@reduxjs/toolkit';
import { accountCleared, stateRestored } from './sharedActions';

/** The session. `user` outlives an expired token, so the same user can resume the queue. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'loading', user: null },
  reducers: {
    sessionStatusChanged(state, { payload: status }) {
      state.status = status;
    },
    signedIn: (state, { payload: user }) => ({ status: 'signedIn', user }),
    userUpdated(state, { payload: user }) {
      state.user = user;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => {
        state.user = payload.user ?? null;
      })
      .addCase(accountCleared, () => ({ status: 'signedOut', user: null })),
});

export const { sessionStatusChanged, signedIn, userUpdated } =
  sessionSlice.actions;
