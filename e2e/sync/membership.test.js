import { expect, test } from 'vitest';
import {
  ENTRIES_REQUEST,
  SYNC_REQUEST,
} from '../../dev/testing/requestPatterns';
import { selectInvitations, selectPatients } from '../../src/store/selectors';
import {
  createFamily,
  createSignedInPhone,
  setUpServer,
  syncAll,
} from './support/createFamily';

const server = setUpServer();

function removeCaregiver({ phones: [owner, caregiver], patientId }) {
  return owner.services.team.removeCaregiver({
    patientId,
    userId: caregiver.user.id,
  });
}

/** Removes Luis while he has a queued write and a sync response in flight. */
async function removeDuringSync() {
  const family = await createFamily(server);
  const [dana, luis] = family.phones;
  await family.createRecord(dana, 'medication');
  await dana.syncNow();
  const endFailures = luis.replaceResponses(ENTRIES_REQUEST, {
    status: 502,
    data: '',
  });
  await family.createRecord(luis, 'moodEntry');
  const heldResponse = luis.holdNextResponse(SYNC_REQUEST);
  const sync = luis.syncNow();
  const releaseResponse = await heldResponse;
  await removeCaregiver(family);
  endFailures();
  await family.createRecord(luis, 'moodEntry');
  await expect.poll(() => luis.select(selectPatients)).toEqual([]);
  releaseResponse();
  await sync;
  return family;
}

test('a removed caregiver loses the patient on the next sync and is refused direct reads', async () => {
  const family = await createFamily(server);
  const [, luis] = family.phones;
  await removeCaregiver(family);
  const response = await family.requestDirectly(
    luis,
    `/patients/${family.patientId}/sync?since=0`,
  );
  await luis.syncNow();
  expect(response.status).toBe(403);
  expect(luis.select(selectPatients)).toEqual([]);
});

test('a removal with queued writes and a sync in flight leaves nothing on the phone', async () => {
  const { phones, patientId, readServerRecords } = await removeDuringSync();
  const [, luis] = phones;
  expect(await readServerRecords('moodEntry')).toEqual([]);
  expect(JSON.stringify(luis.store.getState())).not.toContain(patientId);
  expect(luis.dumpStorage()).not.toMatch(
    new RegExp(`${patientId}|Mercaptopurine`),
  );
  expect(luis.getNotices()).toMatchObject([
    { type: 'patientRemoved', unsentCount: 2 },
  ]);
});

test('a caregiver who is invited again gets every record back', async () => {
  const { phones, patientId, addCaregiver } = await removeDuringSync();
  const [dana, luis] = phones;
  await addCaregiver(luis);
  await dana.syncNow();
  expect(luis.getRecords(patientId, 'medication')).toHaveLength(1);
  expect(luis.store.getState().records).toEqual(dana.store.getState().records);
});

test('an invitation to " Name@Example.com " reaches name@example.com', async () => {
  const { phones, patientId } = await createFamily(server, ['Dana']);
  const invitee = await createSignedInPhone(server, 'Name', 'name@example.com');
  await phones[0].services.team.inviteCaregiver({
    patientId,
    email: ' Name@Example.com ',
  });
  await invitee.syncNow();
  expect(invitee.select(selectInvitations)).toMatchObject([
    { patientName: 'Sam', inviterName: 'Dana' },
  ]);
});

test('a caregiver of one patient who accepts an invitation has both patients', async () => {
  const { phones } = await createFamily(server, ['Priya']);
  const otherFamily = await createFamily(server, ['Dana']);
  await otherFamily.addCaregiver(phones[0]);
  const roles = phones[0].select(selectPatients).map(({ role }) => role);
  expect(roles.toSorted()).toEqual(['caregiver', 'owner']);
});

test('two concurrent ownership transfers leave exactly one owner', async () => {
  const { phones, patientId } = await createFamily(server, [
    'Dana',
    'Luis',
    'Rosa',
  ]);
  const [dana, ...caregivers] = phones;
  const results = await Promise.allSettled(
    caregivers.map(({ user }) =>
      dana.services.team.transferOwnership({ patientId, userId: user.id }),
    ),
  );
  await syncAll(phones);
  const roles = phones.map(phone => phone.select(selectPatients)[0].role);
  expect(results.map(({ status }) => status).toSorted()).toEqual([
    'fulfilled',
    'rejected',
  ]);
  expect(roles.toSorted()).toEqual(['caregiver', 'caregiver', 'owner']);
});

test("deleting a patient clears every phone, with a notice on the others'", async () => {
  const { phones, patientId } = await createFamily(server);
  await phones[0].services.patients.deletePatient(patientId);
  await syncAll(phones);
  expect(phones.map(phone => phone.dumpStorage().includes(patientId))).toEqual([
    false,
    false,
  ]);
  expect(phones.map(phone => phone.getNotices().length)).toEqual([0, 1]);
});

test('a deleted account\'s name becomes "Former caregiver" on the other phone', async () => {
  const { phones } = await createFamily(server);
  const [dana, luis] = phones;
  await luis.services.session.deleteAccount();
  await dana.syncNow();
  expect(dana.dumpStorage()).toContain('Former caregiver');
  expect(dana.dumpStorage()).not.toContain(luis.user.email);
});
