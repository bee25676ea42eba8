import { useSelector } from 'react-redux';
import { isSyncStale } from '../domain/syncStatus';
import { selectSyncStatus } from '../store/selectors';
import { useNow } from './useNow';

/** Returns when the phone last synced if that was at least two minutes ago, else null. */
export function useStaleSyncTime() {
  const now = useNow();
  return useSelector(state => {
    const { lastSyncedAt } = selectSyncStatus(state);
    return isSyncStale(lastSyncedAt, now) ? lastSyncedAt : null;
  });
}
