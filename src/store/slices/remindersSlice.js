import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** "undetermined", "granted" or "denied"; null until it has been read. */
  permissionStatus: null,
  canScheduleExactly: true,
  hasBlockedChannel: false,
  hasSchedulingFailed: false,
  /** The reminders that the last run left scheduled, in time order. */
  scheduled: [],
  /** `{problem, until}` after the user hid the banner on Home. */
  bannerSnooze: null,
};

/** This device's scheduled reminders, and the permissions and failures that can prevent them. */
export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    setPermission(state, { payload: permission }) {
      state.permissionStatus = permission.status;
      state.canScheduleExactly = permission.canScheduleExactly;
      state.hasBlockedChannel = permission.hasBlockedChannel;
    },
    finishRun(state, { payload: { scheduled, isComplete } }) {
      state.scheduled = scheduled;
      state.hasSchedulingFailed = !isComplete;
    },
    setBannerSnooze(state, { payload: bannerSnooze }) {
      state.bannerSnooze = bannerSnooze;
    },
  },
});

export const reminderActions = remindersSlice.actions;
