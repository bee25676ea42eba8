import { revokeToken } from '../../api/authApi';
import {
  deletePasskey,
  fetchPasskeys,
  requestAuthenticationOptions,
  requestRegistrationOptions,
  submitAuthentication,
  submitRegistration,
} from '../../api/passkeysApi';
import { UserFacingError } from '../../domain/errors';

const AUTHENTICATOR_MESSAGES = {
  no_credentials:
    'This phone has no passkey for Goldcrest. Use an e-mailed code, then add a passkey in Settings.',
  already_registered: 'This phone already has a passkey for your account.',
  not_supported:
    'This phone can’t use passkeys. You can always sign in with an e-mailed code.',
  failed:
    'The passkey didn’t work. Try again, or sign in with an e-mailed code.',
};

function throwAuthenticatorError(cause) {
  throw new UserFacingError(
    AUTHENTICATOR_MESSAGES[cause.code] ?? AUTHENTICATOR_MESSAGES.failed,
    { code: cause.code, cause },
  );
}

/** Registers, lists and removes passkeys, and signs in with one. */
export function createPasskeyService({
  adapters: { passkeyAuthenticator, pushGateway },
  apiClient,
  session,
  settings,
}) {
  function dismissOffer() {
    return settings.updateSettings({ hasOfferedPasskey: true });
  }

  /** Resolves to the new passkey, or to null if the user cancelled the system prompt. */
  async function registerPasskey(name) {
    const { challengeId, options } =
      await requestRegistrationOptions(apiClient);
    const credential = await passkeyAuthenticator
      .createCredential(options)
      .catch(async error => {
        if (error.code === 'already_registered') {
          await dismissOffer();
        }
        throwAuthenticatorError(error);
      });
    if (!credential) {
      return null;
    }
    const passkey = await submitRegistration(apiClient, {
      challengeId,
      credential,
      name,
    });
    await dismissOffer();
    return passkey;
  }

  /**
   * Resolves to false if the user cancelled the system prompt. The account is known only after the
   * assertion; `confirmAccount(email)` can then decline it, which leaves the phone unchanged.
   */
  async function signInWithPasskey(confirmAccount) {
    const { challengeId, options } =
      await requestAuthenticationOptions(apiClient);
    const credential = await passkeyAuthenticator
      .getCredential(options)
      .catch(throwAuthenticatorError);
    if (!credential) {
      return false;
    }
    const deviceToken = await pushGateway.register();
    const signIn = await submitAuthentication(apiClient, {
      challengeId,
      credential,
      deviceToken,
    });
    if (!(await confirmAccount(signIn.user.email))) {
      await revokeToken(apiClient, signIn.token);
      return false;
    }
    await session.completeSignIn(signIn);
    await dismissOffer();
    return true;
  }

  return {
    isSupported: () => passkeyAuthenticator.isSupported(),
    dismissOffer,
    registerPasskey,
    signInWithPasskey,
    listPasskeys: () => fetchPasskeys(apiClient),
    removePasskey: passkeyId => deletePasskey(apiClient, passkeyId),
  };
}
