import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StaleCalendarRow } from '../../components/calendar/StaleCalendarRow';
import { DoseSections } from '../../components/home/DoseSections';
import { DoseAlerts } from '../../components/doses/DoseAlerts';
import {
  LaterAppointment,
  SoonAppointments,
} from '../../components/home/HomeAppointments';
import { HomeFrame } from '../../components/home/HomeFrame';
import { ReminderPermissionBanner } from '../../components/reminders/ReminderPermissionBanner';
import { EmptySchedule } from '../../components/schedule/EmptySchedule';
import { useIsScheduleEmpty } from '../../components/schedule/useIsScheduleEmpty';
import { NoticeList } from '../../components/sync/NoticeList';
import { FeverBanner } from '../../components/track/FeverBanner';
import { LastMoodSection } from '../../components/track/LastMoodSection';
import { LatestCountsSection } from '../../components/track/LatestCountsSection';

/** The Home tab: alerts, changes, the next two days' appointments, doses and the latest entries. */
export function HomeScreen() {
  const isScheduleEmpty = useIsScheduleEmpty();
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  // Not animated: an interrupted animation would leave a new fever banner out of view.
  const scrollToTop = () =>
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });

  return (
    <HomeFrame scrollViewRef={scrollViewRef}>
      <FeverBanner onNewFever={scrollToTop} />
      <DoseAlerts />
      <NoticeList />
      <SoonAppointments />
      {isScheduleEmpty ? (
        <EmptySchedule title="Start with the plan" />
      ) : (
        <DoseSections />
      )}
      <ReminderPermissionBanner />
      <StaleCalendarRow />
      <LatestCountsSection />
      <LastMoodSection />
      {!isScheduleEmpty && <LaterAppointment />}
    </HomeFrame>
  );
}
