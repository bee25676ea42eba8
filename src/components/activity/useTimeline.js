import { useState } from 'react';
import { useSelector } from 'react-redux';
import { usePatient } from '../../hooks/usePatient';
import { selectIsHistoryLoaded } from '../../store/selectors';
import { createTimelineSelector } from '../../store/selectors/timelineSelectors';

const PAGE_SIZE = 50;

/**
 * Returns the newest timeline `items` of `kind`, a page at a time. `isLoading` means that the page is
 * short because older months are still being read from storage.
 */
export function useTimeline(kind) {
  const { id: patientId } = usePatient();
  const [selectTimeline] = useState(createTimelineSelector);
  const [count, setCount] = useState(PAGE_SIZE);
  const items = useSelector(state =>
    selectTimeline(state, patientId, kind, count),
  );
  const isHistoryLoaded = useSelector(state =>
    selectIsHistoryLoaded(state, patientId),
  );
  const isPageFull = items.length === count;

  function loadNextPage() {
    if (isPageFull) {
      setCount(count + PAGE_SIZE);
    }
  }

  return { items, isLoading: !isHistoryLoaded && !isPageFull, loadNextPage };
}
