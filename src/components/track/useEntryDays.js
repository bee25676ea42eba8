import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { groupEntriesByDay } from '../../domain/tracking/entries';
import { usePatient } from '../../hooks/usePatient';
import { useLatestRecords } from '../../hooks/useRecords';
import { selectIsHistoryLoaded } from '../../store/selectors';

const PAGE_SIZE = 50;

/**
 * Returns the newest entries of `entityType` as `days`, a page at a time. `isLoading` means that
 * the page is short because older months are still being read from storage.
 */
export function useEntryDays(entityType) {
  const { id: patientId, timeZone } = usePatient();
  const [limits, setLimits] = useState({});
  const limit = limits[entityType] ?? PAGE_SIZE;
  const entries = useLatestRecords(entityType, limit);
  const isHistoryLoaded = useSelector(state =>
    selectIsHistoryLoaded(state, patientId),
  );
  const days = useMemo(
    () => groupEntriesByDay(entries, timeZone),
    [entries, timeZone],
  );
  const isPageFull = entries.length === limit;

  function loadNextPage() {
    if (isPageFull) {
      setLimits({ [entityType]: limit + PAGE_SIZE });
    }
  }

  return { days, isLoading: !isHistoryLoaded && !isPageFull, loadNextPage };
}
