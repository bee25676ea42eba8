import { useNavigation } from '@react-navigation/native';
import { hasOtherCaregivers } from '../../domain/team/careTeam';
import { getFirstName } from '../../domain/team/people';
import { useAction } from '../../hooks/useAction';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { useMembershipActions } from './useMembershipActions';

/** Leaving the team, if anyone would remain, and for the owner, deleting the patient. */
export function DepartureSection() {
  const navigation = useNavigation();
  const { name, role } = usePatient();
  const { leaveTeam } = useMembershipActions();
  const [runAction, isLeaving] = useAction();
  const memberships = useRecords('membership');
  return (
    <ListCard>
      {hasOtherCaregivers(memberships) && (
        <ListRow
          icon="account-arrow-right-outline"
          title="Leave this team"
          hasChevron={false}
          aria-busy={isLeaving}
          onPress={() => runAction(leaveTeam)}
        />
      )}
      {role === 'owner' && (
        <ListRow
          icon="delete-outline"
          title={`Delete ${getFirstName(name)}’s information`}
          isDestructive
          hasChevron={false}
          onPress={() => navigation.navigate('DeletePatient')}
        />
      )}
    </ListCard>
  );
}
