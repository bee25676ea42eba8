import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import { useRefresh } from '../../hooks/useRefresh';

/** A screen's scrolling content with the standard margins and gaps. Pulling it down syncs. */
export function ScrollContent({ bottomPadding = SPACING.xl, children }) {
  const refreshProps = useRefresh();
  return (
    <ScrollView
      refreshControl={<RefreshControl {...refreshProps} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        contentStyles.content,
        { paddingBottom: bottomPadding },
      ]}
    >
      {children}
    </ScrollView>
  );
}

/** `content` is also the `contentContainerStyle` of virtualized lists. */
export const contentStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
