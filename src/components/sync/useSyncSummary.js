import { shallowEqual, useSelector } from 'react-redux';
import { describeSyncStatus } from '../../domain/records/syncStatus';
import { selectNow, selectSyncStatus } from '../../store/selectors';
import { selectUnsentCounts } from '../../store/selectors/unsentSelectors';

/** Returns the result of `describeSyncStatus`, photos included. An idle poll causes no render. */
export function useSyncSummary() {
  return useSelector(state => {
    const { mutationCount, photoCount } = selectUnsentCounts(state);
    return describeSyncStatus(
      { ...selectSyncStatus(state), pendingCount: mutationCount + photoCount },
      selectNow(state),
    );
  }, shallowEqual);
}
