import { createSlice } from '@reduxjs/toolkit';
import omit from 'lodash/omit';
import {
  cacheRecovered,
  lostWritesChecked,
  patientRemoved,
  stateRestored,
} from './sharedActions';

function replaceLostWrites(state, { payload: { patientId, lostWrites = [] } }) {
  return lostWrites.length > 0
    ? { ...state, [patientId]: lostWrites }
    : omit(state, patientId);
}

/** By patient id, the other caregivers' writes that a restore lost and that are not back yet. */
export const lostWritesSlice = createSlice({
  name: 'lostWrites',
  initialState: {},
  reducers: { lostWritesDismissed: replaceLostWrites },
  extraReducers: builder =>
    builder
      .addCase(
        stateRestored,
        (state, { payload }) => payload.lostWrites ?? state,
      )
      .addCase(cacheRecovered, replaceLostWrites)
      .addCase(lostWritesChecked, replaceLostWrites)
      .addCase(patientRemoved, replaceLostWrites),
});

export const { lostWritesDismissed } = lostWritesSlice.actions;
