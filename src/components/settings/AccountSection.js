import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { selectUser } from '../../store/selectors';
import { Avatar } from '../common/Avatar';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { useAccountActions } from './useAccountActions';

/** Settings' section for the name, passkeys, privacy, signing out and deleting the account. */
export function AccountSection() {
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const { signOut, signOutOtherPhones, deleteAccount } = useAccountActions();
  const [runAction] = useAction();
  // Signing out clears the user before the navigator removes this screen.
  if (!user) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Account" />
      <ListCard>
        <ListRow
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={user.email}
          aria-label={`Change your name, ${user.displayName}, ${user.email}`}
          onPress={() => navigation.navigate('DisplayName')}
        />
        <ListRow
          icon="key-variant"
          title="Passkeys"
          subtitle="Sign in without a code"
          onPress={() => navigation.navigate('Passkeys')}
        />
        <ListRow
          icon="shield-lock-outline"
          title="Privacy"
          subtitle="What is stored and who sees it"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="logout"
          title="Sign out"
          hasChevron={false}
          onPress={() => runAction(signOut)}
        />
        <ListRow
          icon="cellphone-remove"
          title="Sign out my other phones"
          subtitle="For a phone that is lost or replaced"
          hasChevron={false}
          onPress={() => runAction(signOutOtherPhones)}
        />
        <ListRow
          icon="delete-outline"
          title="Delete account"
          isDestructive
          hasChevron={false}
          onPress={() => runAction(deleteAccount)}
        />
      </ListCard>
    </>
  );
}
