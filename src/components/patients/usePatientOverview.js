import { useSelector } from 'react-redux';
import {
  findNextAppointment,
  listAgendaItems,
} from '../../domain/doses/agenda';
import { isCurrentDose } from '../../domain/doses/homeDoses';
import { addDays } from '../../domain/time/dates';
import { useDoses } from '../../hooks/useDoses';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { selectUnansweredDuplicates } from '../../store/selectors/doseSelectors';
import { usePatientNotices } from '../sync/usePatientNotices';
import { useActiveFevers } from '../track/useActiveFevers';

// Covers the pause of a 28-day cycle.
const NEXT_DOSE_DAY_COUNT = 28;

/** Returns what needs attention on the patient's Home, and `nextItem`, the next agenda item. */
export function usePatientOverview() {
  const patient = usePatient();
  const now = useNow();
  const today = useToday();
  const doses = useDoses(
    addDays(today, -1),
    addDays(today, NEXT_DOSE_DAY_COUNT),
  );
  const nextAppointment = findNextAppointment(useRecords('appointment'), now);
  const [nextItem] = listAgendaItems({
    doses: doses.filter(({ status }) => status === 'due'),
    appointments: nextAppointment ? [nextAppointment] : [],
  });
  return {
    nextItem,
    hasFever: useActiveFevers().length > 0,
    lateDoseCount: doses.filter(
      dose => dose.status === 'late' && isCurrentDose(dose, { today, now }),
    ).length,
    duplicateDoseCount: useSelector(
      state => selectUnansweredDuplicates(state, patient.id).length,
    ),
    noticeCount: usePatientNotices().length,
  };
}
