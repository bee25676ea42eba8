import * as accountApi from '../../api/accountApi';
import { isRefusal } from '../../api/ApiError';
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

  // A failure keeps the token for the next attempt.
  async function revokeRetiredToken() {
    const token = credentials.getRetiredToken();
    const isRevoked =
      token &&
      (await authApi.revokeToken(apiClient, token).then(
        () => true,
        error => error.code === 'unauthenticated',
      ));
    if (isRevoked) {
      await credentials.forgetRetiredToken(token);
    }
  }
  for (const eventName of ['reconnect', 'foreground', 'backgroundRun']) {
    events.addListener(eventName, revokeRetiredToken);
  }

  /** Clears the phone, also offline. The token is revoked now or when the phone next connects. */
  async function signOut() {
    await persistence.runExclusive(async () => {
      await persistence.saveThenDispatch(
        accountCleared({ userId: getDataOwnerId() }),
      );
      credentials.retireToken();
    });
    await runCleanups();
    await revokeRetiredToken();
  }

  // An account that a restore lost has a new id after it signs up again.
  function hasDataOfOtherUser({ id, email }) {
    const state = store.getState();
    const ownerId = getDataOwnerId();
    const hasData = ownerId !== null || selectHasLoadedPatients(state);
    return hasData && ownerId !== id && selectUser(state)?.email !== email;
  }

  /** Starts the session. The same user resumes the queue; another user starts empty. */
  async function completeSignIn({ token, user }) {
    await (hasDataOfOtherUser(user) ? signOut() : revokeRetiredToken());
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
    await sync.dismissNotice('sessionRevoked');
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

  /** Deletes the account and the patients with `agreedPatientIds`, and no other patient. */
  async function deleteAccount(agreedPatientIds = []) {
    await accountApi
      .deleteAccount(apiClient, agreedPatientIds)
      .catch(async error => {
        if (isRefusal(error)) {
          // The teams have changed, and the next confirmation must describe them.
          await sync.pollAndPull();
        }
        // An earlier attempt succeeded, but its response was lost.
        if (error.cause?.revocationReason !== 'account_deleted') {
          throw error;
        }
      });
    await signOut();
  }

  return {
    requestCode: email => authApi.requestCode(apiClient, email),
    verifyCode,
    completeSignIn,
    updateDisplayName,
    signOut,
    signOutOtherPhones: () => authApi.revokeOtherTokens(apiClient),
    deleteAccount,
  };
}
