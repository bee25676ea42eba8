/** The records of this many past days are loaded before the first screen; older ones follow. */
export const RECENT_HISTORY_DAY_COUNT = 100;
