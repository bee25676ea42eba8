import { Passkey } from 'react-native-passkey';
import { AdapterError } from './AdapterError';

const ERROR_CODES_BY_NAME = {
  NoCredentials: 'no_credentials',
  CredentialAlreadyExists: 'already_registered',
  NotSupported: 'not_supported',
  NoCreateOption: 'not_supported',
};

async function toCredential(request) {
  try {
    // iOS omits clientExtensionResults, which WebAuthn's JSON form requires.
    return { clientExtensionResults: {}, ...(await request) };
  } catch (rejection) {
    // The library rejects with a plain `{error, message}` object.
    if (rejection.error === 'UserCancelled') {
      return null;
    }
    const code = ERROR_CODES_BY_NAME[rejection.error] ?? 'failed';
    throw new AdapterError(code, rejection.message, rejection);
  }
}

/** Runs WebAuthn ceremonies with the server's options. A cancelled ceremony resolves null. */
export function createPasskeyAuthenticator() {
  return {
    isSupported: () => Passkey.isSupported(),
    createCredential: options => toCredential(Passkey.create(options)),
    getCredential: options => toCredential(Passkey.get(options)),
  };
}
