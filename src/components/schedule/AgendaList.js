import { useCallback, useMemo, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import { addDays, listDates } from '../../domain/time/dates';
import { useRefresh } from '../../hooks/useRefresh';
import { Deferred } from '../common/Deferred';
import { AgendaDay } from './AgendaDay';

const PAGE_DAY_COUNT = 28;
const INITIAL_DAY_COUNT = 3;
// A day counts as visible once it is fully in the viewport or covers 20% of it.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 20 };

const getDateKey = date => date;

// The first day often fills the screen. Only initial days are deferred, since they never remount.
function renderDay({ item, index }) {
  const day = <AgendaDay date={item} />;
  return index > 0 && index < INITIAL_DAY_COUNT ? (
    <Deferred>{day}</Deferred>
  ) : (
    day
  );
}

/**
 * The days from `firstDate` on, as an infinite list. `onTopDateChange(date)` follows scrolling and must
 * not change between renders.
 */
export function AgendaList({ firstDate, onTopDateChange }) {
  const refreshProps = useRefresh();
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const dates = useMemo(
    () => listDates(firstDate, addDays(firstDate, dayCount - 1)),
    [firstDate, dayCount],
  );
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems: [firstItem] }) => {
      if (firstItem) {
        onTopDateChange(firstItem.item);
      }
    },
    [onTopDateChange],
  );

  return (
    <FlatList
      data={dates}
      keyExtractor={getDateKey}
      renderItem={renderDay}
      initialNumToRender={INITIAL_DAY_COUNT}
      maxToRenderPerBatch={3}
      windowSize={5}
      onEndReached={() => setDayCount(count => count + PAGE_DAY_COUNT)}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
  },
});
