import { useSelector } from 'react-redux';
import { ActivityLink } from '../../components/activity/ActivityLink';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { InvitationCard } from '../../components/patients/InvitationCard';
import { PatientDetailsCard } from '../../components/patients/PatientDetailsCard';
import { ConflictNotice } from '../../components/sync/ConflictNotice';
import { useSyncSummary } from '../../components/sync/useSyncSummary';
import { formatCount, joinDetails } from '../../domain/format/text';
import { listActiveMemberships } from '../../domain/team/careTeam';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { selectInvitations } from '../../store/selectors';

function describeCareTeam(caregiverCount, providerCount) {
  return joinDetails([
    caregiverCount > 1
      ? formatCount(caregiverCount, 'caregiver')
      : 'Invite a caregiver',
    providerCount > 0
      ? formatCount(providerCount, 'provider')
      : 'Add a provider',
  ]);
}

/** The child's details, and the way to everything that has no tab. */
export function MoreScreen({ navigation }) {
  const patient = usePatient();
  const caregiverCount = listActiveMemberships(useRecords('membership')).length;
  const providerCount = useRecords('provider').length;
  const invitations = useSelector(selectInvitations);
  const syncSummary = useSyncSummary();
  return (
    <TabScreen title="More">
      <ScrollContent>
        <ConflictNotice entityType="patient" entityId={patient.id} />
        {invitations.map(invitation => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
        <PatientDetailsCard />
        <ListCard>
          <ActivityLink />
          <ListRow
            icon="account-heart-outline"
            tone="primary"
            title="Care Team"
            subtitle={describeCareTeam(caregiverCount, providerCount)}
            onPress={() => navigation.navigate('CareTeam')}
          />
          <ListRow
            icon="clipboard-text-outline"
            tone="primary"
            title="Summary"
            subtitle="For a call or a visit"
            onPress={() => navigation.navigate('Summary')}
          />
          <ListRow
            icon="book-open-page-variant-outline"
            tone="primary"
            title="Resources"
            subtitle="Articles and organizations"
            onPress={() => navigation.navigate('Resources')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon="cog-outline"
            title="Settings"
            subtitle="Calendar, notifications, account"
            onPress={() => navigation.navigate('Settings')}
          />
          <ListRow
            icon={syncSummary.icon}
            tone={syncSummary.state === 'offline' ? 'warning' : 'neutral'}
            title="Sync status"
            subtitle={syncSummary.label}
            onPress={() => navigation.navigate('SyncStatus')}
          />
        </ListCard>
      </ScrollContent>
    </TabScreen>
  );
}
