import { CaregiverSection } from '../../components/careTeam/CaregiverSection';
import { DepartureSection } from '../../components/careTeam/DepartureSection';
import { ProviderSection } from '../../components/careTeam/ProviderSection';
import { Screen } from '../../components/layout/Screen';
import { OfflineBanner } from '../../components/sync/OfflineBanner';

/** The patient's caregivers, invitations and medical providers. */
export function CareTeamScreen() {
  return (
    <Screen title="Care Team">
      <OfflineBanner message="You can call and edit providers. Changing who is on the team needs a connection." />
      <CaregiverSection />
      <ProviderSection />
      <DepartureSection />
    </Screen>
  );
}
