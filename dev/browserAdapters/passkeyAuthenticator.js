import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import { AdapterError } from '../../src/adapters/AdapterError';

// A browser reports "no passkey" as NotAllowedError too, so it cannot be told from a cancellation.
const CANCELLATION_NAMES = ['NotAllowedError', 'AbortError'];
const ERROR_CODES_BY_NAME = {
  InvalidStateError: 'already_registered',
  NotSupportedError: 'not_supported',
  ConstraintError: 'not_supported',
};

async function runCeremony(startCeremony, optionsJSON) {
  try {
    return await startCeremony({ optionsJSON });
  } catch (error) {
    if (CANCELLATION_NAMES.includes(error.name)) {
      return null;
    }
    const code = ERROR_CODES_BY_NAME[error.name] ?? 'failed';
    throw new AdapterError(code, error.message, error);
  }
}

/** Creates and uses real passkeys through the browser's WebAuthn API. */
export function createBrowserPasskeyAuthenticator() {
  return {
    isSupported: browserSupportsWebAuthn,
    createCredential: options => runCeremony(startRegistration, options),
    getCredential: options => runCeremony(startAuthentication, options),
  };
}
