import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ActivityLink } from '../../components/activity/ActivityLink';
import { UnseenChangesRow } from '../../components/activity/UnseenChangesRow';
import { Card } from '../../components/common/Card';
import { StaleCalendarRow } from '../../components/calendar/StaleCalendarRow';
import { Deferred } from '../../components/common/Deferred';
import { DoseAlerts } from '../../components/doses/DoseAlerts';
import { AsNeededSection } from '../../components/home/AsNeededSection';
import {
  LaterAppointment,
  SoonAppointments,
} from '../../components/home/HomeAppointments';
import { HomeFrame } from '../../components/home/HomeFrame';
import { LatestSection } from '../../components/home/LatestSection';
import { TodaysDoses } from '../../components/home/TodaysDoses';
import { ReminderPermissionBanner } from '../../components/reminders/ReminderPermissionBanner';
import { EmptySchedule } from '../../components/schedule/EmptySchedule';
import { useIsScheduleEmpty } from '../../components/schedule/useIsScheduleEmpty';
import { ScheduleVersionBanners } from '../../components/medications/ScheduleVersionBanners';
import { NoticeList } from '../../components/sync/NoticeList';
import { FeverBanner } from '../../components/track/FeverBanner';

function LowerSections({ children }) {
  return (
    <Deferred>
      <LatestSection />
      {children}
      <Card isPadded={false}>
        <ActivityLink />
      </Card>
    </Deferred>
  );
}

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
      <ScheduleVersionBanners />
      <NoticeList />
      <UnseenChangesRow />
      <SoonAppointments />
      {isScheduleEmpty ? (
        <>
          <EmptySchedule title="Start with the plan" />
          <ReminderPermissionBanner />
          <LowerSections />
        </>
      ) : (
        <TodaysDoses>
          <ReminderPermissionBanner />
          <StaleCalendarRow />
          <AsNeededSection />
          <LowerSections>
            <LaterAppointment />
          </LowerSections>
        </TodaysDoses>
      )}
    </HomeFrame>
  );
}
