import { formatCount, formatList } from '../format/text';
import { countMinutesBetween } from '../time/dates';

const STALE_MINUTE_COUNT = 2;

/** Returns whether the last sync is so old at `now` that another caregiver's record may be missing. */
export function isSyncStale(lastSyncedAt, now) {
  return countMinutesBetween(lastSyncedAt, now) >= STALE_MINUTE_COUNT;
}

/**
 * Returns `{state, label, icon}` for a sync status. `state` is offline, sending, checking or
 * current; it is current only after a recent sync, so stale data is never labeled up to date.
 */
export function describeSyncStatus(
  { isOnline, pendingCount, lastSyncedAt },
  now,
) {
  const waitingLabel = `${pendingCount} waiting`;
  if (!isOnline) {
    const label = pendingCount > 0 ? waitingLabel : 'Offline';
    return { state: 'offline', label, icon: 'cloud-off-outline' };
  }
  if (pendingCount > 0) {
    return {
      state: 'sending',
      label: waitingLabel,
      icon: 'cloud-upload-outline',
    };
  }
  if (!lastSyncedAt || isSyncStale(lastSyncedAt, now)) {
    return { state: 'checking', label: 'Checking', icon: 'cloud-sync-outline' };
  }
  return { state: 'current', label: 'Up to date', icon: 'cloud-check-outline' };
}

/** Returns the warning for an action that discards unsent data, or '' if there is none. */
export function describeUnsentLoss({ mutationCount, photoCount }) {
  const items = [
    mutationCount > 0 && formatCount(mutationCount, 'entry', 'entries'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(Boolean);
  if (items.length === 0) {
    return '';
  }
  const verb = mutationCount + photoCount === 1 ? 'has' : 'have';
  return `${formatList(items)} ${verb} not reached the other caregivers and will be lost.`;
}
