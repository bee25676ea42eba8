import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RECENT_HISTORY_DAY_COUNT } from '../../config/history';
import { SPACING } from '../../config/theme';
import {
  listAgendaItems,
  listAppointmentsOnDate,
} from '../../domain/doses/agenda';
import { formatDate } from '../../domain/format/dateFormats';
import { countDaysBetween } from '../../domain/time/dates';
import { useDoses } from '../../hooks/useDoses';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { selectIsHistoryLoaded } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { AgendaAppointment, AgendaDose } from './AgendaEntry';

function DayEntries({ date }) {
  const { timeZone } = usePatient();
  const appointments = useRecords('appointment');
  const items = listAgendaItems({
    doses: useDoses(date, date),
    appointments: listAppointmentsOnDate(appointments, date, timeZone),
  });
  if (items.length === 0) {
    return (
      <AppText variant="secondary" style={styles.empty}>
        Nothing planned
      </AppText>
    );
  }
  return (
    <ListCard>
      {items.map(({ key, dose, appointment }) =>
        dose ? (
          <AgendaDose key={key} dose={dose} />
        ) : (
          <AgendaAppointment key={key} appointment={appointment} date={date} />
        ),
      )}
    </ListCard>
  );
}

/** One day of the agenda. It generates only its own doses, so the cost follows the mounted days. */
export const AgendaDay = memo(function AgendaDayContent({ date }) {
  const patient = usePatient();
  const { today, formatDay, formatShortDate } = useFormatters();
  const dayOffset = countDaysBetween(today, date);
  // Until its logs are loaded, an old day would show its given doses as late.
  const isLoaded = useSelector(
    state =>
      dayOffset >= -RECENT_HISTORY_DAY_COUNT ||
      selectIsHistoryLoaded(state, patient.id),
  );
  const weekday = formatDate(date, 'dddd');
  const heading =
    Math.abs(dayOffset) <= 1
      ? {
          title: formatDay(date),
          detail: `${weekday}, ${formatShortDate(date)}`,
        }
      : { title: weekday, detail: formatShortDate(date) };

  return (
    <View style={styles.day}>
      <SectionHeader {...heading} />
      {isLoaded ? <DayEntries date={date} /> : <Skeleton rowCount={1} />}
    </View>
  );
});

const styles = StyleSheet.create({
  day: { gap: SPACING.sm, paddingBottom: SPACING.md },
  empty: { paddingHorizontal: SPACING.xs },
});
