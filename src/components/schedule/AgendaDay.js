import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { listAgendaEntries, listAppointmentsOnDate } from '../../domain/agenda';
import { formatDate } from '../../domain/dateFormats';
import { countDaysBetween } from '../../domain/dates';
import { useDoses } from '../../hooks/useDoses';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { AgendaAppointment, AgendaDose } from './AgendaEntry';

/** One day of the agenda. It generates only its own doses, so the cost follows the mounted days. */
export const AgendaDay = memo(function AgendaDayContent({ date }) {
  const { today, timeZone, formatDay, formatShortDate } = useFormatters();
  const appointments = useRecords('appointment');
  const entries = listAgendaEntries({
    doses: useDoses(date, date),
    appointments: listAppointmentsOnDate(appointments, date, timeZone),
  });
  const weekday = formatDate(date, 'dddd');
  const heading =
    Math.abs(countDaysBetween(today, date)) <= 1
      ? {
          title: formatDay(date),
          detail: `${weekday}, ${formatShortDate(date)}`,
        }
      : { title: weekday, detail: formatShortDate(date) };

  return (
    <View style={[styles.day, entries.length > 0 && styles.filledDay]}>
      <SectionHeader {...heading} />
      {entries.length === 0 ? (
        <AppText variant="secondary" style={styles.empty}>
          Nothing planned
        </AppText>
      ) : (
        <ListCard>
          {entries.map(({ key, dose, appointment }) =>
            dose ? (
              <AgendaDose key={key} dose={dose} />
            ) : (
              <AgendaAppointment
                key={key}
                appointment={appointment}
                date={date}
              />
            ),
          )}
        </ListCard>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  day: { paddingBottom: SPACING.md },
  filledDay: { gap: SPACING.sm },
  empty: { padding: SPACING.xs },
});
