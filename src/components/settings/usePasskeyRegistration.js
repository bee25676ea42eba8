import { Platform } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';

/** Returns `[registerPasskey, isRegistering]`. `onRegistered(passkey)` follows a success. */
export function usePasskeyRegistration(onRegistered) {
  const { passkeys } = useServices();
  const { showSnackbar } = useSnackbar();
  const [runAction, isRegistering] = useAction();

  async function registerPasskey() {
    const passkey = await passkeys.registerPasskey(
      Platform.select({
        ios: Platform.isPad ? 'iPad' : 'iPhone',
        android: 'Android phone',
        default: 'Phone',
      }),
    );
    if (passkey) {
      showSnackbar('Passkey added');
      onRegistered?.(passkey);
    }
  }

  return [() => runAction(registerPasskey), isRegistering];
}
