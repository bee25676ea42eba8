import { expect, test } from 'vitest';
import { findOnCallProvider } from '../../src/domain/team/careTeam';
import { selectRecords } from '../../src/store/selectors';
import { createFamily, setUpServer, syncAll } from './support/createFamily';

const server = setUpServer();

test('after two on-call numbers were added offline, a note on the first changes no phone’s number', async () => {
  const family = await createFamily(server);
  const { phones, patientId } = family;
  const [dana, luis] = phones;
  phones.forEach(phone => phone.setOnline(false));
  const clinicId = await family.createRecord(dana, 'provider', {
    name: 'Clinic',
    isOnCall: true,
  });
  await family.createRecord(luis, 'provider', {
    name: 'Night line',
    isOnCall: true,
  });
  for (const phone of phones) {
    phone.setOnline(true);
    await phone.syncNow();
  }

  await family.editRecord(dana, 'provider', clinicId, { notes: 'Weekdays' });
  await syncAll(phones);

  expect(
    phones.map(
      phone =>
        findOnCallProvider(phone.select(selectRecords, patientId, 'provider'))
          .name,
    ),
  ).toEqual(['Night line', 'Night line']);
});

test('a hold made offline for a medication that was deleted is reported to its author', async () => {
  const family = await createFamily(server);
  const [dana, luis] = family.phones;
  const medicationId = await family.createSharedRecord('medication');
  luis.setOnline(false);
  await family.createRecord(luis, 'medicationHold', { medicationId });
  await family.deleteRecord(dana, 'medication', medicationId);
  await dana.syncNow();

  luis.setOnline(true);
  await luis.syncNow();

  expect(luis.getNotices()).toMatchObject([
    { message: expect.stringContaining('This medication was deleted') },
  ]);
});

test('an account is deleted with the child that its user agreed to delete', async () => {
  const { phones, patientId } = await createFamily(server, ['Dana']);

  await phones[0].services.session.deleteAccount([patientId]);

  expect(await server.database.models.patient.findByPk(patientId)).toBeNull();
});

test('an account is kept if its deletion would take a child that the user did not name', async () => {
  const [dana] = (await createFamily(server, ['Dana'])).phones;

  await expect(dana.services.session.deleteAccount([])).rejects.toMatchObject({
    code: 'consent_required',
  });
});
