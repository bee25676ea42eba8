import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { selectSettings } from '../../store/selectors';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { ButtonRow } from '../common/ButtonRow';
import { usePasskeyRegistration } from '../settings/usePasskeyRegistration';

/** Offers a passkey after a sign-in by code, until the user answers. */
export function PasskeyOffer() {
  const { passkeys } = useServices();
  const { hasOfferedPasskey } = useSelector(selectSettings);
  const [registerPasskey, isRegistering] = usePasskeyRegistration();
  const [runAction] = useAction();
  if (hasOfferedPasskey || !passkeys.isSupported()) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="key-variant"
      title="Skip the code next time"
      message="With a passkey, you sign in the way you unlock this phone."
    >
      <ButtonRow>
        <AppButton
          label="Not now"
          variant="text"
          onPress={() => runAction(passkeys.dismissOffer)}
        />
        <AppButton
          label="Add a passkey"
          variant="outlined"
          isLoading={isRegistering}
          onPress={registerPasskey}
        />
      </ButtonRow>
    </Banner>
  );
}
