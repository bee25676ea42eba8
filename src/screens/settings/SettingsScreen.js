import { Screen } from '../../components/layout/Screen';
import { AccountSection } from '../../components/settings/AccountSection';
import { CalendarSettingsSection } from '../../components/settings/CalendarSettingsSection';
import { NotificationSettingsSection } from '../../components/settings/NotificationSettingsSection';
import { TemperatureSection } from '../../components/settings/TemperatureSection';
import { OfflineBanner } from '../../components/sync/OfflineBanner';

/** This phone's settings and the user's account. */
export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <OfflineBanner message="Changes to your account need a connection." />
      <CalendarSettingsSection />
      <NotificationSettingsSection />
      <TemperatureSection />
      <AccountSection />
    </Screen>
  );
}
