import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { SPACING } from '../../config/theme';
import { describeAppointmentAlerts } from '../../domain/calendar/calendarDescriptions';
import { useFormatters } from '../../hooks/useFormatters';
import { selectAppointmentCalendarTitle } from '../../store/selectors/calendarSelectors';
import { selectAppointmentReminderTimes } from '../../store/selectors/reminderSelectors';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** The calendar and the reminders that this phone has for `appointment`; nothing if it has none. */
export function AppointmentAlertsLine({ appointment: { id, start } }) {
  const calendarTitle = useSelector(state =>
    selectAppointmentCalendarTitle(state, id),
  );
  const reminderTimes = useSelector(
    state => selectAppointmentReminderTimes(state, id),
    shallowEqual,
  );
  const text = describeAppointmentAlerts(
    { start, calendarTitle, reminderTimes },
    useFormatters(),
  );
  if (!text) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon
        name={calendarTitle ? 'calendar-check-outline' : 'bell-outline'}
        size={18}
        color="onSurfaceVariant"
      />
      <AppText variant="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
