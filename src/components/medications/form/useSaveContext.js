import { listCurrentHolds } from '../../../domain/medications/medications';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import {
  useRecord,
  useRecords,
  useRecordsInRange,
} from '../../../hooks/useRecords';

/**
 * Returns the stored `medication`, its `currentHolds` and the `context` of `generateDoses` from
 * today on, as they will be after the save. `isResuming` ends the current holds now.
 */
export function useSaveContext({ baseMedication, isResuming }) {
  const { today, timeZone } = useFormatters();
  const now = useNow();
  const medicationId = baseMedication?.id;
  const holds = useRecords('medicationHold');
  const currentHolds = listCurrentHolds({
    medicationId,
    medicationHolds: holds,
    now,
  });
  return {
    medication: useRecord('medication', medicationId),
    currentHolds: isResuming ? [] : currentHolds,
    context: {
      medicationHolds: holds.map(hold =>
        isResuming && currentHolds.includes(hold)
          ? { ...hold, endsAt: now }
          : hold,
      ),
      hospitalStays: useRecords('hospitalStay'),
      doseLogs: useRecordsInRange('doseLog', today, null),
      timeZone,
      now,
    },
  };
}
