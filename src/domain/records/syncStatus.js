import { formatCount, formatList } from '../format/text';
import { countMinutesBetween } from '../time/dates';

const STALE_MINUTE_COUNT = 2;

/** Returns whether the last sync is so old at `now` that another caregiver's record may be missing. */
export function isSyncStale(lastSyncedAt, now) {
  return countMinutesBetween(lastSyncedAt, now) >= STALE_MINUTE_COUNT;
}

/** By the value of `connection` in the store. */
export const CONNECTION_PROBLEMS = {
  offline: {
    title: 'You’re offline',
    label: 'Offline',
    icon: 'cloud-off-outline',
  },
  failing: {
    title: 'Goldcrest isn’t responding',
    label: 'Not syncing',
    icon: 'cloud-alert-outline',
  },
};

/**
 * Returns `{state, label, icon}` for a sync status. `state` is offline, failing, behind, sending,
 * checking or current; it is current only after a recent sync that left nothing to pull.
 */
export function describeSyncStatus(
  { connection, isBehind, pendingCount, lastSyncedAt },
  now,
) {
  const waitingLabel = `${pendingCount} waiting`;
  if (connection !== 'online') {
    const { label, icon } = CONNECTION_PROBLEMS[connection];
    return {
      state: connection,
      label: pendingCount > 0 ? waitingLabel : label,
      icon,
    };
  }
  if (isBehind) {
    return {
      state: 'behind',
      label: 'Missing updates',
      icon: 'cloud-download-outline',
    };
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
