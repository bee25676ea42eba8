import { createSlice } from '@reduxjs/toolkit';
import max from 'lodash/max';
import { mutationQueued } from './queueSlice';

/**
 * The instant that the screens show. It is in the store so that a component can select a value
 * derived from it, and render only when that value changes.
 */
export const nowSlice = createSlice({
  name: 'now',
  initialState: null,
  reducers: {
    clockTicked: (state, { payload: now }) => now,
  },
  // A record that is stamped between two ticks must not lie in the future.
  extraReducers: builder =>
    builder.addCase(mutationQueued, (state, { payload }) =>
      max([state, payload.updatedAt]),
    ),
});

export const { clockTicked } = nowSlice.actions;
