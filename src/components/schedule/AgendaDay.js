import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { listAgendaItems } from '../../domain/doses/agenda';
import { formatDate } from '../../domain/format/dateFormats';
import { countDaysBetween } from '../../domain/time/dates';
import { useDoses } from '../../hooks/useDoses';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsDateLoaded } from '../../hooks/useIsDateLoaded';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { AgendaAppointment, AgendaDoseGroup } from './AgendaRows';
import { useAppointmentsOnDate } from './useAppointmentsOnDate';

function DayItems({ date }) {
  const items = listAgendaItems({
    doses: useDoses(date, date),
    appointments: useAppointmentsOnDate(date),
  });
  if (items.length === 0) {
    return (
      <AppText variant="secondary" style={styles.empty}>
        Nothing planned
      </AppText>
    );
  }
  return (
    <Card isPadded={false}>
      {items.map(({ key, doses, appointment }) =>
        doses ? (
          <AgendaDoseGroup key={key} doses={doses} />
        ) : (
          <AgendaAppointment key={key} appointment={appointment} date={date} />
        ),
      )}
    </Card>
  );
}

/** One day of the agenda. It generates only its own doses, so the cost follows the mounted days. */
export const AgendaDay = memo(function AgendaDayContent({ date }) {
  const { today, formatDay, formatShortDate } = useFormatters();
  const dayOffset = countDaysBetween(today, date);
  const isLoaded = useIsDateLoaded(date);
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
      {isLoaded ? <DayItems date={date} /> : <Skeleton rowCount={1} />}
    </View>
  );
});

const styles = StyleSheet.create({
  day: { gap: SPACING.sm, paddingBottom: SPACING.md },
  empty: { paddingHorizontal: SPACING.xs },
});
