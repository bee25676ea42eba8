import { useStore } from 'react-redux';
import { findHoldAt } from '../../domain/doses/doses';
import { formatCount, joinSentences } from '../../domain/format/text';
import { countUncoveredDoses } from '../../domain/medications/holds';
import { describeCurrentSchedules } from '../../domain/medications/scheduleDescriptions';
import { toLocalDate } from '../../domain/time/timeZones';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { selectRecordsInRange } from '../../store/selectors';

/**
 * Returns `describeChange(hold, period)`: what changing a started hold to `{startsAt, endsAt}`, or
 * cancelling it for null, does to the doses of `medication`. It is empty if none becomes due.
 */
export function useHoldChangeMessage(medication) {
  const store = useStore();
  const formatters = useFormatters();
  const { timeZone } = formatters;
  const now = useNow();
  const medicationHolds = useRecords('medicationHold');
  const hospitalStays = useRecords('hospitalStay');

  return function describeChange(hold, period) {
    const otherHolds = medicationHolds.filter(({ id }) => id !== hold.id);
    const newHolds = period
      ? [...otherHolds, { ...hold, ...period }]
      : otherHolds;
    const fromDate = toLocalDate(hold.startsAt, timeZone);
    const doseCount = countUncoveredDoses({
      newHolds,
      fromDate,
      medications: [medication],
      medicationHolds,
      hospitalStays,
      doseLogs: selectRecordsInRange(
        store.getState(),
        hold.patientId,
        'doseLog',
        fromDate,
        null,
      ),
      timeZone,
      now,
    });
    const isHeld = holds => findHoldAt(holds, medication.id, now);
    const schedules = describeCurrentSchedules(medication, formatters);
    const isResumed = isHeld(medicationHolds) && !isHeld(newHolds);
    return joinSentences([
      doseCount > 0 &&
        `${formatCount(doseCount, 'held dose')} will show as late or not logged.`,
      isResumed &&
        medication.active &&
        schedules &&
        `${medication.name} is due again from now on: ${schedules}.`,
    ]);
  };
}
