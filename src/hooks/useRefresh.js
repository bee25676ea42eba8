import { useState } from 'react';
import { useAppTheme } from './useAppTheme';
import { useServices } from './useServices';

/** Returns the props of a `RefreshControl` that syncs on pull. */
export function useRefresh() {
  const { sync } = useServices();
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await sync.syncNow();
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
