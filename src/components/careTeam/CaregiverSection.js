import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import { listActiveMemberships } from '../../domain/team/careTeam';
import { listSentInvitations } from '../../domain/team/invitations';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { CaregiverRow } from './CaregiverRow';
import { SentInvitationRow } from './SentInvitationRow';

/** The caregivers and the unanswered and declined invitations. */
export function CaregiverSection() {
  const navigation = useNavigation();
  const { role, ownerId } = usePatient();
  const getCaregiverName = useCaregiverName();
  const memberships = listActiveMemberships(useRecords('membership'));
  const invitations = listSentInvitations(useRecords('invitation'), useNow());
  return (
    <>
      <SectionHeader title="Caregivers" />
      <ListCard>
        {memberships.map(membership => (
          <CaregiverRow key={membership.id} membership={membership} />
        ))}
        {invitations.map(invitation => (
          <SentInvitationRow key={invitation.id} invitation={invitation} />
        ))}
      </ListCard>
      {role === 'owner' ? (
        <AppButton
          label="Invite a caregiver"
          icon="account-plus-outline"
          variant="tonal"
          onPress={() => navigation.navigate('InviteCaregiver')}
        />
      ) : (
        <AppText variant="secondary" style={styles.note}>
          {`To add or remove someone, ask ${getCaregiverName(ownerId)}.`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
});
