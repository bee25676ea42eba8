import { useMemo } from 'react';
import { COUNT_NAMES } from '../../domain/tracking/bloodCounts';
import {
  filterEntriesByPeriod,
  getReportPeriod,
  listCountPoints,
  listMoodPoints,
  listTemperaturePoints,
} from '../../domain/tracking/reports';
import { groupSideEffectsByKind } from '../../domain/tracking/sideEffects';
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
 * Returns the last `dayCount` days' `period`, `countTrends` (`{name, points}`), `moodPoints`,
 * `temperaturePoints` and `sideEffectCounts`.
 */
export function useReport(dayCount) {
  const { timeZone, feverThresholdC } = usePatient();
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
      temperaturePoints: listTemperaturePoints(sideEffects, timeZone),
      sideEffectCounts: groupSideEffectsByKind(
        sideEffects,
        feverThresholdC,
      ).map(({ kind, entries }) => ({ kind, count: entries.length })),
    }),
    [period, bloodCounts, moodEntries, sideEffects, timeZone, feverThresholdC],
  );
}
