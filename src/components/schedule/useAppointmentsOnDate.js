import { useSelector } from 'react-redux';
import {
  getWeekStart,
  listAppointmentsOnDate,
} from '../../domain/doses/agenda';
import { addDays } from '../../domain/time/dates';
import { usePatient } from '../../hooks/usePatient';
import { selectAppointmentsEndingFrom } from '../../store/selectors/appointmentSelectors';

/** Returns the appointments that cover any part of `date`. The days of a week share one scan of the history. */
export function useAppointmentsOnDate(date) {
  const { id: patientId, timeZone } = usePatient();
  // East of UTC, the week starts on the preceding UTC date.
  const utcDate = addDays(getWeekStart(date), -1);
  const appointments = useSelector(state =>
    selectAppointmentsEndingFrom(state, patientId, utcDate),
  );
  return listAppointmentsOnDate(appointments, date, timeZone);
}
