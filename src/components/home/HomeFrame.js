import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useRefresh } from '../../hooks/useRefresh';
import { LightStatusBar } from '../layout/LightStatusBar';
import { contentStyles } from '../layout/ScrollContent';
import { HomeHeader } from './HomeHeader';
import { PatientBar } from './PatientBar';

const COMPACT_SCROLL_OFFSET = 12;

/** Home's scroll view. Its header scrolls away, and a compact bar with the child and Log stays. */
export function HomeFrame({ scrollViewRef, children }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const refreshProps = useRefresh();
  const [isCompact, setIsCompact] = useState(false);
  const headerFill = { backgroundColor: colors.header };

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <LightStatusBar />
      {/* Shows behind the status bar, and above the header when the content is pulled down. */}
      <View style={[styles.backdrop, headerFill]} />
      {isCompact && (
        <PatientBar
          isCompact
          style={[styles.compactBar, headerFill, { top: insets.top }]}
        />
      )}
      <ScrollView
        ref={scrollViewRef}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCompact(nativeEvent.contentOffset.y > COMPACT_SCROLL_OFFSET)
        }
        refreshControl={
          <RefreshControl {...refreshProps} tintColor={colors.onHeader} />
        }
        contentContainerStyle={[
          styles.scrollContent,
          { backgroundColor: colors.background },
        ]}
      >
        <HomeHeader isBarHidden={isCompact} />
        <View style={[contentStyles.content, styles.sections]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  compactBar: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  scrollContent: { flexGrow: 1 },
  sections: { paddingTop: SPACING.md, paddingBottom: SPACING.xl },
});
