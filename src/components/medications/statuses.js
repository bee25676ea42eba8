/** The `StatusChip` props of each result of `getMedicationStatus`. */
export const MEDICATION_STATUSES = {
  active: { label: 'Active', icon: 'check-circle-outline', tone: 'primary' },
  held: { label: 'On hold', icon: 'pause-circle-outline', tone: 'info' },
  stopped: { label: 'Stopped', icon: 'stop-circle-outline', tone: 'neutral' },
  ended: { label: 'Ended', icon: 'flag-checkered', tone: 'neutral' },
};

/** Returns whether a medication with `status` has no future doses. */
export function isFinished(status) {
  return status === 'stopped' || status === 'ended';
}
