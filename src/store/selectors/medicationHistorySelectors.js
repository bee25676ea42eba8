import { listMedicationHistories } from '../../domain/medications/medicationHistory';
import { selectNow, selectRecord, selectRecords } from '.';
import { selectDoses } from './doseSelectors';

/** Selects the `MedicationHistory` of each medication with doses in the period. It is not memoized. */
export function selectMedicationHistories(
  state,
  patientId,
  { fromDate, toDate },
) {
  return listMedicationHistories({
    medications: selectRecords(state, patientId, 'medication'),
    medicationHolds: selectRecords(state, patientId, 'medicationHold'),
    hospitalStays: selectRecords(state, patientId, 'hospitalStay'),
    doses: selectDoses(state, patientId, fromDate, toDate, selectNow(state)),
    timeZone: selectRecord(state, patientId, 'patient', patientId).timeZone,
    fromDate,
    toDate,
  });
}
