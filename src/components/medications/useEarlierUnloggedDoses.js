import { useSelector } from 'react-redux';
import { isAwaitingLog } from '../../domain/doses/doses';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useToday } from '../../hooks/useToday';
import { selectDoses } from '../../store/selectors/doseSelectors';

/** Returns today's doses of a medication whose time has passed without a log, in time order. */
export function useEarlierUnloggedDoses(medicationId) {
  const patient = usePatient();
  const today = useToday();
  const now = useNow();
  const doses = useSelector(state =>
    selectDoses(state, patient.id, today, today, now),
  );
  return doses.filter(
    dose =>
      dose.medicationId === medicationId &&
      dose.scheduledAt <= now &&
      isAwaitingLog(dose),
  );
}
