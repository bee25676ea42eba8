import * as accountApi from '../../api/accountApi';
import * as authApi from '../../api/authApi';
import {
  selectHasLoadedPatients,
  selectPendingMutations,
  selectUser,
} from '../../store/selectors';
import { signedIn, userUpdated } from '../../store/slices/sessionSlice';
import { accountCleared } from '../../store/slices/sharedActions';
import { StorageError } from '../storage/StorageError';

function throwStorageError(error) {
  throw new StorageError(error);
}

/** Creates the service for signing in and out and for changing the account. */
export function createSessionService({
  adapters,
  store,
  apiClient,
  events,
  persistence,
  credentials,
  runCleanups,
  sync,
}) {
  // If the stored user was unreadable, the queued mutations identify the data's owner.
  function getDataOwnerId() {
    const state = store.getState();
    return (
      selectUser(state)?.id ?? selectPendingMutations(state)[0]?.userId ?? null
    );
  }

  // Storage is cleared before the token, so a crash in between still ends signed out.
  async function clearAccount() {
    await persistence.runExclusive(async () => {
      await persistence.saveThenDispatch(
        accountCleared({ userId: getDataOwnerId() }),
      );
      await credentials.discardToken();
    });
    await runCleanups();
  }

  /** Starts the session. The same user resumes the queue; another user starts empty. */
  async function completeSignIn({ token, user }) {
    const ownerId = getDataOwnerId();
    const hasData =
      ownerId !== null || selectHasLoadedPatients(store.getState());
    if (hasData && ownerId !== user.id) {
      await clearAccount();
    }
    await persistence.runExclusive(async () => {
      await adapters.secureStorage.setToken(token).catch(throwStorageError);
      const previousToken = credentials.getToken();
      // Set before the dispatch, whose subscribers may make requests.
      credentials.activateToken(token);
      try {
        await persistence.saveThenDispatch(signedIn(user));
      } catch (error) {
        credentials.activateToken(previousToken);
        throw error;
      }
    });
    sync.syncNow();
    await events.emit('signIn');
  }

  async function verifyCode({ email, code }) {
    const deviceToken = await adapters.pushGateway
      .register()
      .catch(throwStorageError);
    await completeSignIn(
      await authApi.verifyCode(apiClient, { email, code, deviceToken }),
    );
  }

  async function updateDisplayName(displayName) {
    const user = await accountApi.updateDisplayName(apiClient, displayName);
    await persistence.applyThenSave(() => {
      if (selectUser(store.getState())?.id === user.id) {
        store.dispatch(userUpdated(user));
      }
    });
    // A record's author name comes from the user's membership records.
    await sync.pollAndPull();
  }

  /** Clears the phone, also offline. A token that cannot be revoked expires on the server. */
  async function signOut() {
    const token = credentials.getToken();
    await clearAccount();
    if (token) {
      await authApi.revokeToken(apiClient, token).catch(() => {});
    }
  }

  async function deleteAccount() {
    await accountApi.deleteAccount(apiClient);
    await clearAccount();
  }

  return {
    requestCode: email => authApi.requestCode(apiClient, email),
    verifyCode,
    completeSignIn,
    updateDisplayName,
    signOut,
    deleteAccount,
  };
}
