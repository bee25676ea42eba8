import { useDeferredValue } from 'react';

/** Mounts `children` in a background render after the first one, for content below the first screen. */
export function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
