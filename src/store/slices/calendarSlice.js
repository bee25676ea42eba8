import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** Why the toggle could not be turned on: "permissionDenied" or "noWritableCalendar". */
  setupProblem: null,
  /**
   * Why the last run left the calendar out of date: "permissionRevoked", "noWritableCalendar",
   * "calendarMissing", "syncFailed", "removalBlocked" or "removalFailed".
   */
  syncProblem: null,
  /** `{completedCount, totalCount}` during a long run. */
  progress: null,
  /** The target `calendar` and the result of `summarizeEvents`, of the last run that reached it. */
  summary: null,
  /** The patients that have events in the calendar. */
  linkedPatientIds: [],
  /** When a run last left the calendar equal to the plan. */
  syncedAt: null,
};

/** The state of calendar sync on this device. The links are not in the store. */
export const calendarSlice = createSlice({
  name: 'calendar',
  initialState,
  reducers: {
    setSetupProblem(state, { payload: setupProblem }) {
      state.setupProblem = setupProblem;
    },
    setProgress(state, { payload: progress }) {
      state.progress = progress;
    },
    /** Fields that `result` omits keep their values. */
    finishRun(state, { payload: result }) {
      return { ...state, ...result, progress: null };
    },
  },
});

export const calendarActions = calendarSlice.actions;

/** Selects the state of calendar sync. */
export const selectCalendarState = state => state.calendar;
