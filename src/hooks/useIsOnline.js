import { useSelector } from 'react-redux';
import { selectSyncStatus } from '../store/selectors';

/** Returns whether the server is reachable, without a render on each poll. */
export function useIsOnline() {
  return useSelector(state => selectSyncStatus(state).isOnline);
}
