import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { resolveCountUnits } from '../../domain/tracking/bloodCounts';
import { selectSettings } from '../../store/selectors';

/** Returns the unit that this phone last used for each blood count. */
export function useCountUnits() {
  const countUnits = useSelector(state => selectSettings(state).countUnits);
  return useMemo(() => resolveCountUnits(countUnits), [countUnits]);
}
