import { selectUser } from '../../store/selectors';
import { selectUnsentLoss } from '../../store/selectors/unsentSelectors';
import { sessionStatusChanged } from '../../store/slices/sessionSlice';
import { accountCleared } from '../../store/slices/sharedActions';

/** Holds the session token, which stays out of the Redux state. */
export function createCredentials({
  store,
  secureStorage,
  persistence,
  requestGuard,
  runCleanups,
}) {
  let token = null;
  // The token of a session that ended on this phone. It stays in the keychain until it is revoked.
  let retiredToken = null;

  /** Sets or clears the token in memory. Responses to the previous token become stale. */
  function activateToken(nextToken) {
    token = nextToken;
    requestGuard.invalidate();
  }

  // A token that stays in the keychain is harmless here: the server no longer accepts it.
  const clearKeychain = () => secureStorage.clearToken().catch(() => {});

  async function expireSession() {
    store.dispatch(sessionStatusChanged('signedOut'));
    activateToken(null);
    await clearKeychain();
  }

  // The token stays in the keychain, so that a phone that could not save this repeats it.
  function eraseAccount(revocationReason) {
    const state = store.getState();
    const notice = {
      id: 'sessionRevoked',
      type: 'sessionRevoked',
      revocationReason,
      ...selectUnsentLoss(state),
    };
    activateToken(null);
    store.dispatch(accountCleared({ userId: selectUser(state).id, notice }));
  }

  return {
    getToken: () => token,
    getRetiredToken: () => retiredToken,
    activateToken,

    /** Ends the session on this phone and keeps its token for revocation. */
    retireToken() {
      retiredToken = token ?? retiredToken;
      activateToken(null);
    },

    /** Forgets `revokedToken`, and removes it from the keychain unless a new token replaced it. */
    forgetRetiredToken: revokedToken =>
      persistence.runExclusive(async () => {
        if (retiredToken === revokedToken) {
          retiredToken = null;
          if (!token) {
            await clearKeychain();
          }
        }
      }),

    /** Sets the session status at launch, after the user was restored. */
    restoreSession(storedToken) {
      if (selectUser(store.getState())) {
        activateToken(storedToken);
      } else {
        retiredToken = storedToken;
      }
      store.dispatch(sessionStatusChanged(token ? 'signedIn' : 'signedOut'));
    },

    /** Handles a 401. Without `revocationReason`, it keeps the data and queue for a new sign-in. */
    async rejectToken(rejectedToken, revocationReason) {
      await persistence.applyThenSave(async () => {
        if (token === rejectedToken) {
          await (revocationReason
            ? eraseAccount(revocationReason)
            : expireSession());
        }
      });
      // Not awaited: a listener may be waiting for the request that was rejected.
      runCleanups();
    },
  };
}
