import { isRefusal } from '../../api/ApiError';
import * as teamApi from '../../api/teamApi';
import { selectPatientSyncState, selectUser } from '../../store/selectors';
import { invitationAnswered } from '../../store/slices/patientsSlice';

/** Creates the service for invitations and memberships. All of its actions need a connection. */
export function createTeamService({
  store,
  apiClient,
  persistence,
  recordCache,
  requestGuard,
  patientRegistry,
  sync,
}) {
  /** Wraps `action` to poll and pull after it, and after a refusal, which means the team changed. */
  function withPollAndPull(action) {
    return async parameters => {
      try {
        await action(parameters);
      } catch (error) {
        if (isRefusal(error)) {
          await sync.pollAndPull();
        }
        throw error;
      }
      await sync.pollAndPull();
    };
  }

  async function storeInvitation(sendRequest, parameters) {
    const { patientId } = parameters;
    const applyResponse = requestGuard.beginRequest();
    const record = await sendRequest(apiClient, parameters);
    await applyResponse(async () => {
      if (selectPatientSyncState(store.getState(), patientId)) {
        await recordCache.storeChanges(patientId, [
          { entityType: 'invitation', record },
        ]);
      }
    });
  }

  function removeReceivedInvitation(invitationId) {
    return persistence.applyThenSave(() => {
      // A poll in flight would list the invitation again.
      requestGuard.invalidate();
      store.dispatch(invitationAnswered(invitationId));
    });
  }

  return {
    inviteCaregiver: withPollAndPull(parameters =>
      storeInvitation(teamApi.createInvitation, parameters),
    ),
    resendInvitation: withPollAndPull(parameters =>
      storeInvitation(teamApi.resendInvitation, parameters),
    ),
    revokeInvitation: withPollAndPull(parameters =>
      teamApi.revokeInvitation(apiClient, parameters),
    ),
    acceptInvitation: withPollAndPull(async invitationId => {
      await patientRegistry.joinPatient(() =>
        teamApi.acceptInvitation(apiClient, invitationId),
      );
      await removeReceivedInvitation(invitationId);
    }),
    declineInvitation: withPollAndPull(async invitationId => {
      await teamApi.declineInvitation(apiClient, invitationId);
      await removeReceivedInvitation(invitationId);
    }),
    removeCaregiver: withPollAndPull(parameters =>
      teamApi.removeMember(apiClient, parameters),
    ),
    transferOwnership: withPollAndPull(parameters =>
      teamApi.transferOwnership(apiClient, parameters),
    ),
    leaveTeam: patientId =>
      patientRegistry.departFromPatient(patientId, () =>
        teamApi.removeMember(apiClient, {
          patientId,
          userId: selectUser(store.getState()).id,
        }),
      ),
  };
}
