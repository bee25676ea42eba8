import { useSelector } from 'react-redux';
import { countMinutesBetween } from '../domain/dates';
import { selectSyncStatus } from '../store/selectors';
import { useNow } from './useNow';

const STALE_AFTER_MINUTES = 2;

/** Returns when the phone last synced if that was at least two minutes ago, else null. */
export function useStaleSyncTime() {
  const now = useNow();
  return useSelector(state => {
    const { lastSyncedAt } = selectSyncStatus(state);
    const isStale =
      countMinutesBetween(lastSyncedAt, now) >= STALE_AFTER_MINUTES;
    return isStale ? lastSyncedAt : null;
  });
}
