import { useMemo } from 'react';
import { COUNT_NAMES } from '../../domain/tracking/bloodCounts';
import {
  countSideEffects,
  filterEntriesByPeriod,
  getReportPeriod,
  listCountPoints,
  listMoodPoints,
} from '../../domain/tracking/reports';
import { usePatient } from '../../hooks/usePatient';
import { useRecordsInRange } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

function useEntriesInPeriod(entityType, period) {
  const { timeZone } = usePatient();
  const entries = useRecordsInRange(entityType, period.fromDate, period.toDate);
  return useMemo(
    () => filterEntriesByPeriod(entries, period, timeZone),
    [entries, period, timeZone],
  );
}

/**
 * Returns the last `dayCount` days' `period`, `countTrends` (`{name, points}`), `moodPoints` and
 * `sideEffectCounts`.
 */
export function useReport(dayCount) {
  const { timeZone } = usePatient();
  const today = useToday();
  const period = useMemo(
    () => getReportPeriod(today, dayCount),
    [today, dayCount],
  );
  const bloodCounts = useEntriesInPeriod('bloodCount', period);
  const moodEntries = useEntriesInPeriod('moodEntry', period);
  const sideEffects = useEntriesInPeriod('sideEffect', period);

  return useMemo(
    () => ({
      period,
      countTrends: COUNT_NAMES.map(name => ({
        name,
        points: listCountPoints(bloodCounts, name),
      })),
      moodPoints: listMoodPoints(moodEntries, timeZone),
      sideEffectCounts: countSideEffects(sideEffects),
    }),
    [period, bloodCounts, moodEntries, sideEffects, timeZone],
  );
}
