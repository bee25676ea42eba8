import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { NowContext } from '../../context/contexts';
import { useAdapters } from '../../hooks/useAdapters';
import { useServices } from '../../hooks/useServices';
import { selectPendingMutations } from '../../store/selectors';

/**
 * Provides the current instant. It also advances after a local write, so that a record stamped
 * between two ticks is never in the future.
 */
export function NowProvider({ children }) {
  const { clock } = useAdapters();
  const { lifecycle } = useServices();
  const store = useStore();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const refreshNow = () => setNow(clock.getNow());
    let pendingCount = selectPendingMutations(store.getState()).length;
    function refreshAfterWrite() {
      const previousCount = pendingCount;
      pendingCount = selectPendingMutations(store.getState()).length;
      if (pendingCount > previousCount) {
        refreshNow();
      }
    }

    const unsubscribers = [
      clock.subscribe(refreshNow),
      lifecycle.addListener('foreground', refreshNow),
      store.subscribe(refreshAfterWrite),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [clock, lifecycle, store]);

  return <NowContext value={now}>{children}</NowContext>;
}
