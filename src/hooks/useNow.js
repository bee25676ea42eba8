import { useSelector } from 'react-redux';
import { selectNow } from '../store/selectors';

/**
 * Returns the current instant for display, and so renders each minute and after each local write.
 * A value that changes less often is selected from `selectNow`; a stored one uses `clock.getNow()`.
 */
export function useNow() {
  return useSelector(selectNow);
}
