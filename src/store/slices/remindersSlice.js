import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** "undetermined", "granted" or "denied"; null until it has been read. */
  permissionStatus: null,
  canScheduleExactly: true,
  hasBlockedChannel: false,
  hasSchedulingFailed: false,
  /** `{problem, until}` after the user hid the banner on Home. */
  bannerSnooze: null,
};

/** The permissions and failures that can prevent this device's notifications. */
export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    setPermission(state, { payload: permission }) {
      state.permissionStatus = permission.status;
      state.canScheduleExactly = permission.canScheduleExactly;
      state.hasBlockedChannel = permission.hasBlockedChannel;
    },
    setSchedulingFailed(state, { payload: hasSchedulingFailed }) {
      state.hasSchedulingFailed = hasSchedulingFailed;
    },
    setBannerSnooze(state, { payload: bannerSnooze }) {
      state.bannerSnooze = bannerSnooze;
    },
  },
});

export const reminderActions = remindersSlice.actions;
