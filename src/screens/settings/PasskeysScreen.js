import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { EmptyState } from '../../components/common/EmptyState';
import { ListCard } from '../../components/common/ListCard';
import { Skeleton } from '../../components/common/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { PasskeyRow } from '../../components/settings/PasskeyRow';
import { usePasskeyList } from '../../components/settings/usePasskeyList';
import { usePasskeyRegistration } from '../../components/settings/usePasskeyRegistration';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

const EXPLANATION =
  'A passkey signs you in the way you unlock your phone. An e-mailed code always works too.';

function AddPasskeyButton({ onRegistered }) {
  const { passkeys } = useServices();
  const [registerPasskey, isRegistering] = usePasskeyRegistration(onRegistered);
  return passkeys.isSupported() ? (
    <AppButton
      label="Add a passkey"
      icon="plus"
      isLoading={isRegistering}
      onPress={registerPasskey}
    />
  ) : (
    <Banner message="This phone’s software is too old for passkeys." />
  );
}

function PasskeyList() {
  const { passkeys, errorMessage, reloadPasskeys } = usePasskeyList();
  const [runAction, isRetrying] = useAction();
  if (errorMessage) {
    return (
      <EmptyState title="Can’t show your passkeys" message={errorMessage}>
        <AppButton
          label="Try again"
          icon="refresh"
          isLoading={isRetrying}
          onPress={() => runAction(reloadPasskeys)}
        />
      </EmptyState>
    );
  }
  if (!passkeys) {
    return <Skeleton rowCount={1} label="Loading passkeys" />;
  }
  if (passkeys.length === 0) {
    return (
      <EmptyState title="No passkeys yet" message={EXPLANATION}>
        <AddPasskeyButton onRegistered={reloadPasskeys} />
      </EmptyState>
    );
  }
  return (
    <>
      <AppText color="onSurfaceVariant">{EXPLANATION}</AppText>
      <ListCard>
        {passkeys.map(passkey => (
          <PasskeyRow
            key={passkey.id}
            passkey={passkey}
            onRemoved={reloadPasskeys}
          />
        ))}
      </ListCard>
      <AddPasskeyButton onRegistered={reloadPasskeys} />
    </>
  );
}

/** Lists, adds and removes the user's passkeys. */
export function PasskeysScreen() {
  return (
    <Screen title="Passkeys">
      <PasskeyList />
    </Screen>
  );
}
