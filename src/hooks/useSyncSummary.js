import { shallowEqual, useSelector } from 'react-redux';
import { describeSyncStatus } from '../domain/syncStatus';
import { selectSyncStatus } from '../store/selectors';
import { useNow } from './useNow';

/** Returns the result of `describeSyncStatus`. An idle poll causes no render. */
export function useSyncSummary() {
  const now = useNow();
  return useSelector(
    state => describeSyncStatus(selectSyncStatus(state), now),
    shallowEqual,
  );
}
