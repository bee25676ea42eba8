import { useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StaleCalendarRow } from '../../components/calendar/StaleCalendarRow';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/common/FloatingButton';
import { DoseSections } from '../../components/home/DoseSections';
import { DuplicateDoseAlerts } from '../../components/home/DuplicateDoseAlerts';
import { HomeHeader } from '../../components/home/HomeHeader';
import { NextAppointmentSection } from '../../components/home/NextAppointmentSection';
import { LightStatusBar } from '../../components/layout/LightStatusBar';
import { contentStyles } from '../../components/layout/ScrollContent';
import { ReminderPermissionBanner } from '../../components/reminders/ReminderPermissionBanner';
import { EmptySchedule } from '../../components/schedule/EmptySchedule';
import { useIsScheduleEmpty } from '../../components/schedule/useIsScheduleEmpty';
import { NoticeList } from '../../components/sync/NoticeList';
import { FeverBanner } from '../../components/track/FeverBanner';
import { LastMoodSection } from '../../components/track/LastMoodSection';
import { LatestCountsSection } from '../../components/track/LatestCountsSection';
import { LogShortcutButton } from '../../components/track/LogShortcutButton';
import { SPACING } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useRefresh } from '../../hooks/useRefresh';

function PlanSections() {
  return useIsScheduleEmpty() ? (
    <>
      <EmptySchedule title="Start with the plan" />
      <ReminderPermissionBanner />
    </>
  ) : (
    <>
      <ReminderPermissionBanner />
      <DoseSections />
      <NextAppointmentSection />
    </>
  );
}

/** The Home tab: alerts first, then today's doses, the next appointment and the latest entries. */
export function HomeScreen() {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const refreshProps = useRefresh();
  const scrollViewRef = useRef(null);
  // Not animated: an interrupted animation would leave a new fever banner out of view.
  const scrollToTop = () =>
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <LightStatusBar />
      {/* Shows behind the status bar, and above the header when the content is pulled down. */}
      <View style={[styles.backdrop, { backgroundColor: colors.header }]} />
      <ScrollView
        ref={scrollViewRef}
        refreshControl={
          <RefreshControl {...refreshProps} tintColor={colors.onHeader} />
        }
        contentContainerStyle={[
          styles.scrollContent,
          { backgroundColor: colors.background },
        ]}
      >
        <HomeHeader />
        <View style={[contentStyles.content, styles.sections]}>
          <FeverBanner onNewFever={scrollToTop} />
          <DuplicateDoseAlerts />
          <NoticeList />
          <StaleCalendarRow />
          <PlanSections />
          <LatestCountsSection />
          <LastMoodSection />
        </View>
      </ScrollView>
      <LogShortcutButton />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  scrollContent: { flexGrow: 1 },
  sections: {
    paddingTop: SPACING.md,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
