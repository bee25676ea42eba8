import { listAdministrations } from '../../domain/doses/doseLogs';
import { listSuspensionWarnings } from '../../domain/doses/doseWarnings';
import { SUSPENSION_LABELS } from '../../domain/doses/warningDescriptions';
import { useRecord, useRecords } from '../../hooks/useRecords';

/** Lists "Given during a hold" and "Given after the stop" where they apply to one dose's `doseLogs`. */
export function useSuspensionLabels(doseLogs) {
  const medication = useRecord('medication', doseLogs[0]?.medicationId);
  const medicationHolds = useRecords('medicationHold');
  return listAdministrations(doseLogs)
    .flatMap(log => listSuspensionWarnings(log, medication, medicationHolds))
    .map(({ type }) => SUSPENSION_LABELS[type]);
}
