import { useContext } from 'react';
import { NowContext } from '../context/contexts';

/**
 * Returns the current instant for display. It advances each minute, on foreground and after each
 * local write. A value that is stored comes from `clock.getNow()` instead.
 */
export function useNow() {
  return useContext(NowContext);
}
