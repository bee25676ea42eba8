import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectSettings } from '../../store/selectors';
import { selectCalendarState } from '../../store/slices/calendarSlice';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

/** Home's warning that calendar sync is on and failing. Settings has the cause and the action. */
export function StaleCalendarRow() {
  const navigation = useNavigation();
  const isStale = useSelector(
    state =>
      selectSettings(state).calendarSync &&
      selectCalendarState(state).syncProblem !== null,
  );
  if (!isStale) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="calendar-alert-outline"
        tone="warning"
        title="Your calendar is out of date"
        subtitle="Go by the times here until it’s fixed"
        accessibilityHint="Opens Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </ListCard>
  );
}
