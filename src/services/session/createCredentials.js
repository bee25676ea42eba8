import { selectUser } from '../../store/selectors';
import { sessionStatusChanged } from '../../store/slices/sessionSlice';

/** Holds the session token, which stays out of the Redux state. */
export function createCredentials({
  store,
  secureStorage,
  persistence,
  requestGuard,
}) {
  let token = null;

  /** Sets or clears the token in memory. Responses to the previous token become stale. */
  function activateToken(nextToken) {
    token = nextToken;
    requestGuard.invalidate();
  }

  // A token that stays in the keychain is harmless: it is revoked, or has no user at launch.
  async function discardToken() {
    activateToken(null);
    await secureStorage.clearToken().catch(() => {});
  }

  return {
    getToken: () => token,
    activateToken,
    discardToken,

    /** Sets the session status at launch, after the user was restored. */
    async restoreSession(storedToken) {
      if (selectUser(store.getState())) {
        activateToken(storedToken);
      } else if (storedToken) {
        // The iOS keychain outlives an uninstall.
        await discardToken();
      }
      store.dispatch(sessionStatusChanged(token ? 'signedIn' : 'signedOut'));
    },

    /** Handles a 401: asks for a new sign-in and keeps the user's data and queue. */
    expireToken: rejectedToken =>
      persistence.runExclusive(async () => {
        if (token === rejectedToken) {
          store.dispatch(sessionStatusChanged('signedOut'));
          await discardToken();
        }
      }),
  };
}
