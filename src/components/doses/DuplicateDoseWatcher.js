import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { getLogReference } from '../../domain/doses/doses';
import { useAdapters } from '../../hooks/useAdapters';
import { selectCurrentPatient } from '../../store/selectors';
import { selectUnansweredDuplicates } from '../../store/selectors/doseSelectors';

/**
 * Opens the sheet once for each unanswered duplicate of the current patient, whichever tab is
 * selected. It waits while another screen covers the dashboard, so it interrupts no form.
 */
export function DuplicateDoseWatcher() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { hapticFeedback } = useAdapters();
  const patient = useSelector(selectCurrentPatient);
  const duplicates = useSelector(state =>
    selectUnansweredDuplicates(state, patient?.id),
  );
  const shownIdsRef = useRef(new Set());

  useEffect(() => {
    const doseLog = duplicates.find(({ id }) => !shownIdsRef.current.has(id));
    if (isFocused && doseLog) {
      shownIdsRef.current.add(doseLog.id);
      hapticFeedback.notifyWarning();
      navigation.navigate(
        'DuplicateDose',
        getLogReference(doseLog, patient.timeZone),
      );
    }
  }, [duplicates, hapticFeedback, isFocused, navigation, patient]);

  return null;
}
