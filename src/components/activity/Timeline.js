import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme';
import { groupTimelineByDay } from '../../domain/activity/timeline';
import { formatDate, formatDay } from '../../domain/format/dateFormats';
import { countDaysBetween } from '../../domain/time/dates';
import { useRefresh } from '../../hooks/useRefresh';
import { EmptyState } from '../common/EmptyState';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { contentStyles } from '../layout/ScrollContent';
import { OfflineBanner } from '../sync/OfflineBanner';
import { useDescriptionContext } from '../sync/useDescriptionContext';
import { ActivityRow } from './ActivityRow';
import { UnseenSection } from './UnseenSection';
import { useUnseenEvents } from './useActivity';
import { useTimeline } from './useTimeline';

// The unseen section is not virtualized.
const MAXIMUM_UNSEEN_ROW_COUNT = 30;

/** Appointments come last, so that a repeated one cannot push out a change to a medication. */
function listPinnedEvents(unseenEvents) {
  return sortBy(
    unseenEvents,
    ({ subjectType }) => subjectType === 'appointment',
  ).slice(0, MAXIMUM_UNSEEN_ROW_COUNT);
}

function TimelineDay({ date, items, context }) {
  const isRelativeDay = Math.abs(countDaysBetween(date, context.today)) <= 1;
  return (
    <View style={styles.day}>
      <SectionHeader
        title={formatDay(date, context.today)}
        detail={isRelativeDay && formatDate(date, 'dddd, MMM D')}
      />
      <ListCard>
        {items.map(item => (
          <ActivityRow
            key={item.records.at(-1).id}
            item={item}
            context={context}
          />
        ))}
      </ListCard>
    </View>
  );
}

/** The items of one `filter` by day, newest first, below the unseen changes if it includes them. */
export function Timeline({ filter }) {
  const insets = useSafeAreaInsets();
  const refreshProps = useRefresh();
  const context = useDescriptionContext();
  const unseenEvents = useUnseenEvents();
  const { items, isLoading, loadNextPage } = useTimeline(filter.kind);
  const pinnedEvents = useMemo(
    () => (filter.hasPlanChanges ? listPinnedEvents(unseenEvents) : []),
    [unseenEvents, filter],
  );
  const days = useMemo(
    () =>
      groupTimelineByDay(
        items.filter(({ records }) => !pinnedEvents.includes(records[0])),
        context.timeZone,
      ),
    [items, pinnedEvents, context.timeZone],
  );

  return (
    <FlatList
      data={days}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <TimelineDay {...item} context={context} />}
      initialNumToRender={3}
      windowSize={7}
      onEndReached={loadNextPage}
      refreshControl={<RefreshControl {...refreshProps} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner message="The others’ latest entries may be missing." />
          {pinnedEvents.length > 0 && (
            <UnseenSection
              events={pinnedEvents}
              unseenEvents={unseenEvents}
              context={context}
            />
          )}
        </View>
      }
      ListFooterComponent={isLoading ? <Skeleton /> : null}
      ListEmptyComponent={
        items.length === 0 && !isLoading ? (
          <EmptyState title={filter.emptyTitle} message={filter.emptyMessage} />
        ) : null
      }
      contentContainerStyle={[
        contentStyles.content,
        styles.content,
        { paddingBottom: insets.bottom + SPACING.md },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The list's spacers do not account for a gap, so each day brings its own padding.
  content: { gap: 0 },
  header: { gap: SPACING.xs },
  day: { gap: SPACING.md, paddingBottom: SPACING.md },
});
