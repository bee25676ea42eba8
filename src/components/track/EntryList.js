import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { ENTRY_TYPES } from '../../config/entryTypes';
import { SPACING } from '../../config/theme';
import { useRefresh } from '../../hooks/useRefresh';
import { AppButton } from '../common/AppButton';
import { EmptyState } from '../common/EmptyState';
import { Skeleton } from '../common/Skeleton';
import { contentStyles } from '../layout/ScrollContent';
import { PatientNoticeList } from '../sync/PatientNoticeList';
import { EntryDay } from './EntryDay';
import { FeverBanner } from './FeverBanner';
import { useEntryDays } from './useEntryDays';

/** The entries of `entityType` by day, newest first, below the fever banner. */
export function EntryList({ entityType }) {
  const navigation = useNavigation();
  const refreshProps = useRefresh();
  const { days, isLoading, loadNextPage } = useEntryDays(entityType);
  const { addLabel, emptyTitle, emptyMessage, routeName } =
    ENTRY_TYPES[entityType];
  const isEmpty = days.length === 0 && !isLoading;
  const openForm = () => navigation.navigate(routeName);

  const listRef = useRef(null);
  const scrollToTop = useCallback(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [],
  );
  useScrollToTop(listRef);
  useEffect(() => {
    scrollToTop();
  }, [entityType, scrollToTop]);

  return (
    <FlatList
      ref={listRef}
      data={days}
      keyExtractor={({ date }) => `${entityType}/${date}`}
      renderItem={({ item }) => <EntryDay entityType={entityType} {...item} />}
      initialNumToRender={6}
      windowSize={7}
      onEndReached={loadNextPage}
      refreshControl={<RefreshControl {...refreshProps} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <FeverBanner onNewFever={scrollToTop} />
          <PatientNoticeList entityType={entityType} />
          {/* Adds the header's gap below its last card, and no space if it has none. */}
          <View />
        </View>
      }
      ListFooterComponent={isLoading ? <Skeleton /> : null}
      ListEmptyComponent={
        isEmpty ? (
          <EmptyState title={emptyTitle} message={emptyMessage}>
            <AppButton label={addLabel} icon="plus" onPress={openForm} />
          </EmptyState>
        ) : null
      }
      contentContainerStyle={[contentStyles.content, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // The list's spacers do not account for a gap, so each day brings its own padding.
  content: { gap: 0, paddingBottom: SPACING.md },
  header: { gap: SPACING.md },
});
