import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { SPACING } from '../../config/theme';
import { addDays } from '../../domain/time/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useRefresh } from '../../hooks/useRefresh';
import { selectIsHistoryLoaded } from '../../store/selectors';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { DoseRow } from '../doses/DoseRow';
import { contentStyles } from '../layout/ScrollContent';
import { useDoseHistory } from './useDoseHistory';

function DoseWeek({ startDate, doses }) {
  const { today, formatShortDate, formatDayAndTime } = useFormatters();
  const endDate = addDays(startDate, 6);
  return (
    <View style={styles.week}>
      <AppText variant="label" style={styles.weekLabel}>
        {endDate >= today
          ? 'This week'
          : `${formatShortDate(startDate)} to ${formatShortDate(endDate)}`}
      </AppText>
      <ListCard>
        {doses.map(dose => (
          <DoseRow
            key={dose.key}
            dose={dose}
            title={formatDayAndTime(dose.scheduledAt)}
            details={[]}
          />
        ))}
      </ListCard>
    </View>
  );
}

function HistoryFooter({ weeks, fromDate, hasEarlierWeeks, loadEarlierWeeks }) {
  const { formatShortDate } = useFormatters();
  return (
    <View style={styles.week}>
      {weeks.length === 0 && (
        <Card>
          <AppText color="onSurfaceVariant">
            {hasEarlierWeeks
              ? `No doses since ${formatShortDate(fromDate)}.`
              : 'No doses yet. They appear here with who gave them and when.'}
          </AppText>
        </Card>
      )}
      {hasEarlierWeeks && (
        <AppButton
          label="Show earlier doses"
          variant="text"
          onPress={loadEarlierWeeks}
        />
      )}
    </View>
  );
}

/** A virtualized list of a medication's doses by week, below `children`. */
export function DoseHistoryList({ medication, status, children }) {
  const insets = useSafeAreaInsets();
  const refreshProps = useRefresh();
  const history = useDoseHistory(medication, status);
  // A dose whose log is not yet loaded would read as late.
  const isLoaded = useSelector(state =>
    selectIsHistoryLoaded(state, medication.patientId),
  );

  return (
    <FlatList
      data={isLoaded ? history.weeks : []}
      keyExtractor={week => week.startDate}
      renderItem={({ item }) => <DoseWeek {...item} />}
      initialNumToRender={2}
      windowSize={5}
      onEndReached={() =>
        history.weeks.length > 0 && history.loadEarlierWeeks()
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionHeader title="Dose history" />
        </View>
      }
      ListFooterComponent={
        isLoaded ? <HistoryFooter {...history} /> : <Skeleton rowCount={2} />
      }
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={[
        contentStyles.content,
        { paddingBottom: insets.bottom + SPACING.xl },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  week: { gap: SPACING.sm },
  weekLabel: { paddingHorizontal: SPACING.xs },
});
