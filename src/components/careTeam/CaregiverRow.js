import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ROLE_LABELS } from '../../config/labels';
import { useFontScale } from '../../hooks/useFontScale';
import { usePatient } from '../../hooks/usePatient';
import { selectUser } from '../../store/selectors';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';
import { RowMenuButton } from './RowMenuButton';
import { useMembershipActions } from './useMembershipActions';

/** A caregiver and their role. The owner gets a menu for each of the others. */
export function CaregiverRow({ membership }) {
  const { userId, displayName, email, role } = membership;
  const isUser = useSelector(state => selectUser(state)?.id === userId);
  const canManage = usePatient().role === 'owner' && !isUser;
  const { removeCaregiver, transferOwnership } = useMembershipActions();
  const { isLargeText } = useFontScale();
  const options = [
    {
      value: () => transferOwnership(membership),
      label: 'Make owner',
      icon: 'account-star-outline',
    },
    {
      value: () => removeCaregiver(membership),
      label: 'Remove from the team',
      icon: 'account-remove-outline',
      isDestructive: true,
    },
  ];
  return (
    <ListRow
      accessible
      leading={
        !isLargeText && (
          <Avatar name={displayName} tone={isUser ? 'primary' : 'info'} />
        )
      }
      title={isUser ? `${displayName} (you)` : displayName}
      subtitle={email}
      action={
        canManage && <RowMenuButton title={displayName} options={options} />
      }
    >
      <StatusChip
        label={ROLE_LABELS[role]}
        tone={role === 'owner' ? 'primary' : 'neutral'}
        style={styles.role}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  role: { alignSelf: 'flex-start', marginTop: 2 },
});
