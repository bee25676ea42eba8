import { selectCurrentPatient } from '../../src/store/selectors';
import { createFakeKeyValueStorage } from '../fakes/keyValueStorage';
import { createFakeSecureStorage } from '../fakes/secureStorage';
import { createFamilyPhone } from './createSyncScenario';
import { createTestFamily } from './createTestPhone';

/** Launches an offline phone on the stored `initialEntries` of a release. Needs Jest's fake timers. */
export async function openStorageFixture(initialEntries) {
  const family = createTestFamily();
  family.api.setOnline(false);
  const phone = createFamilyPhone(family, {
    keyValueStorage: createFakeKeyValueStorage({ initialEntries }),
    secureStorage: createFakeSecureStorage({ token: 'token' }),
  });
  await phone.services.lifecycle.launch();
  await jest.advanceTimersByTimeAsync(100);
  const patient = phone.select(selectCurrentPatient);
  const getRecords = entityType => phone.getRecords(patient.id, entityType);
  return {
    phone,
    patient,
    getRecords,
    countRecords: entityTypes =>
      Object.fromEntries(
        entityTypes.map(type => [type, getRecords(type).length]),
      ),
  };
}
