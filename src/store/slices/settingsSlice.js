import { createSlice } from '@reduxjs/toolkit';
import { stateRestored } from './sharedActions';

/** This phone's settings. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    calendarSync: false,
    calendarId: null,
    showMedicationNames: false,
    remindersOn: true,
    updatesOn: true,
    temperatureUnit: null,
    countUnits: {},
    hasOfferedPasskey: false,
    dismissedWarningKeys: [],
    clockError: null,
  },
  reducers: {
    settingsUpdated(state, { payload }) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, { payload }) => {
      Object.assign(state, payload.settings);
    }),
});

export const { settingsUpdated } = settingsSlice.actions;
