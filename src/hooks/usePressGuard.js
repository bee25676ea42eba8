import { useEffect, useState } from 'react';

const GUARD_MILLISECONDS = 700;
const UNSETTLED_KEY = Symbol('unsettled');

/**
 * Returns true for a moment after `layoutKey` changes. Buttons that have just moved are disabled
 * meanwhile, so that a press meant for one card cannot land on another.
 */
export function usePressGuard(layoutKey, { isInitiallyGuarded = false } = {}) {
  const [settledKey, setSettledKey] = useState(
    isInitiallyGuarded ? UNSETTLED_KEY : layoutKey,
  );
  useEffect(() => {
    const timer = setTimeout(
      () => setSettledKey(layoutKey),
      GUARD_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [layoutKey]);
  return settledKey !== layoutKey;
}
