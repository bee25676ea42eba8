import { createSyncScenario } from '../../../../dev/testing/createSyncScenario';
import { flushPromises } from '../../../../dev/testing/promises';
import { POLL_REQUEST } from '../../../../dev/testing/requestPatterns';
import {
  selectCurrentPatient,
  selectInvitations,
  selectPatients,
} from '../../../store/selectors';

jest.useFakeTimers();

const MATEO = {
  id: 'mateo',
  name: 'Mateo',
  dateOfBirth: '2019-05-01',
  allergies: [],
  timeZone: 'America/New_York',
};
const LEAVE_REQUEST = /^DELETE .*\/members\//;

function createInvitedScenario(expiresAt = '2027-01-20T00:00:00.000Z') {
  return createSyncScenario(({ api, dana, luis }) => ({
    invitation: api.addRecord({
      patientId: api.addPatient({ ...MATEO, ownerId: dana.id }),
      entityType: 'invitation',
      fields: {
        email: luis.email,
        inviterId: dana.id,
        status: 'pending',
        expiresAt,
      },
    }),
  }));
}

test('createPatient resolves with the patient in the store', async () => {
  const { phone } = await createSyncScenario();
  await phone.services.patients.createPatient(MATEO);
  expect(phone.select(selectPatients)[0]).toMatchObject({
    name: 'Mateo',
    role: 'owner',
  });
});

test('createPatient rejects with network_unavailable while offline', async () => {
  const { phone } = await createSyncScenario();
  await phone.setOnline(false);
  await expect(
    phone.services.patients.createPatient(MATEO),
  ).rejects.toMatchObject({ code: 'network_unavailable' });
});

test('a patient whose creation is answered after sign-out is not stored', async () => {
  const { phone } = await createSyncScenario();
  const heldResponse = phone.holdNextResponse(/^POST \/patients$/);
  const creation = phone.services.patients.createPatient(MATEO);
  const releaseResponse = await heldResponse;
  await phone.services.session.signOut();
  releaseResponse();
  await creation;
  expect(phone.dumpStorage()).not.toContain(MATEO.id);
});

test('the open patient survives a restart', async () => {
  const { phone, patientId } = await createSyncScenario();
  await phone.services.patients.openPatient(patientId);
  await phone.restart();
  expect(phone.select(selectCurrentPatient)).toMatchObject({
    id: patientId,
    role: 'caregiver',
  });
});

test('acceptInvitation resolves with the patient in the store', async () => {
  const { phone, invitation } = await createInvitedScenario();
  await phone.services.team.acceptInvitation(invitation.id);
  expect(phone.select(selectPatients)).toMatchObject([
    { name: 'Mateo' },
    { name: 'Sam' },
  ]);
});

test('declineInvitation removes the invitation even if the next poll fails', async () => {
  const { phone, invitation } = await createInvitedScenario();
  phone.replaceResponses(POLL_REQUEST, { status: 500, data: '' });
  await phone.services.team.declineInvitation(invitation.id);
  expect(phone.select(selectInvitations)).toEqual([]);
});

test('a refused action polls before it rejects', async () => {
  const { phone, api, invitation } = await createInvitedScenario();
  api.updateRecord({ ...invitation, fields: { status: 'revoked' } });
  await expect(
    phone.services.team.acceptInvitation(invitation.id),
  ).rejects.toThrow();
  expect(phone.select(selectInvitations)).toEqual([]);
});

test('transferOwnership resolves with the new role in the store', async () => {
  const { phone, patientId, dana, luis, signIn } = await createSyncScenario();
  await signIn(dana);
  await phone.services.team.transferOwnership({ patientId, userId: luis.id });
  expect(phone.select(selectPatients)).toMatchObject([
    { role: 'caregiver', ownerId: luis.id },
  ]);
});

test('leaveTeam adds no notice when a poll reports the removal first', async () => {
  const { phone, patientId } = await createSyncScenario();
  const heldResponse = phone.holdNextResponse(LEAVE_REQUEST);
  const departure = phone.services.team.leaveTeam(patientId);
  const releaseResponse = await heldResponse;
  await phone.syncNow();
  releaseResponse();
  await departure;
  expect(phone.getNotices()).toEqual([]);
});

test('leaveTeam succeeds when it is repeated after a lost response', async () => {
  const { phone, patientId } = await createSyncScenario();
  const endLoss = phone.dropResponses(LEAVE_REQUEST);
  await expect(phone.services.team.leaveTeam(patientId)).rejects.toThrow();
  endLoss();
  await phone.services.team.leaveTeam(patientId);
  await flushPromises();
  expect(phone.select(selectPatients)).toEqual([]);
});
