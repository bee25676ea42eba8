import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { AdapterError } from './AdapterError';

const service = 'org.goldcrest.app.session';

async function readCredentials() {
  try {
    return await getGenericPassword({ service });
  } catch (error) {
    // An invalidated Android key never decrypts again. Other errors, such as a locked keychain, are temporary.
    if (error.code === ERROR_CODE.AUTH_INVALIDATED) {
      return false;
    }
    throw error;
  }
}

async function clearToken() {
  await resetGenericPassword({ service });
}

/**
 * Keeps the session token in the keychain. iOS keychain items survive an uninstall, so the item
 * names the installation that wrote it, and another installation's token is discarded.
 *
 * @param {{getInstallationId: () => Promise<string>}} dependencies
 */
export function createSecureStorage({ getInstallationId }) {
  return {
    async getToken() {
      const credentials = await readCredentials();
      if (!credentials) {
        return null;
      }
      if (credentials.username !== (await getInstallationId())) {
        await clearToken();
        return null;
      }
      return credentials.password;
    },
    async setToken(token) {
      const result = await setGenericPassword(
        await getInstallationId(),
        token,
        {
          service,
          // Readable by the background task while the phone is locked; never restored to another phone.
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        },
      );
      if (!result) {
        throw new AdapterError('failed', 'setGenericPassword resolved false');
      }
    },
    clearToken,
  };
}
