import { useSelector } from 'react-redux';
import { isSyncStale } from '../../domain/records/syncStatus';
import { useNow } from '../../hooks/useNow';
import { selectSyncStatus } from '../../store/selectors';

/** Returns when the phone last synced if that was at least two minutes ago, else null. */
export function useStaleSyncTime() {
  const now = useNow();
  return useSelector(state => {
    const { lastSyncedAt } = selectSyncStatus(state);
    return isSyncStale(lastSyncedAt, now) ? lastSyncedAt : null;
  });
}
