import { useSelector } from 'react-redux';
import { RECENT_HISTORY_DAY_COUNT } from '../config/history';
import { countDaysBetween } from '../domain/time/dates';
import { selectIsHistoryLoaded } from '../store/selectors';
import { usePatient } from './usePatient';
import { useToday } from './useToday';

/** Returns whether the records from `date` on are loaded. Until then, a given dose would read as late. */
export function useIsDateLoaded(date) {
  const patient = usePatient();
  const isRecent =
    countDaysBetween(date, useToday()) <= RECENT_HISTORY_DAY_COUNT;
  return useSelector(
    state => isRecent || selectIsHistoryLoaded(state, patient.id),
  );
}
