import { createServices } from '../../src/createServices';
import { createFakeClock } from '../fakes/clock';
import { createFakeServiceAdapters } from '../fakes/createFakeServiceAdapters';
import { createInMemoryApi } from '../fakes/inMemoryApi';

/** Sunday, 9:41 AM in New York. */
export const TEST_NOW = '2027-01-10T14:41:00.000Z';

const openLifecycles = [];
afterEach(() =>
  Promise.all(openLifecycles.splice(0).map(lifecycle => lifecycle.dispose())),
);

const openApis = [];
afterEach(() => {
  expect(openApis.splice(0).flatMap(api => api.getDefects())).toEqual([]);
});

/**
 * Returns an in-memory API that holds Sam, with the owner Dana and the caregiver Luis.
 * `addRecord(entityType, fields, author = dana)` stores a record of Sam's on it.
 */
export function createTestFamily({
  now = TEST_NOW,
  phoneTimeZone = 'America/New_York',
  patientFields,
} = {}) {
  const clock = createFakeClock({
    now,
    timeZone: phoneTimeZone,
    uses24HourClock: false,
  });
  const api = createInMemoryApi({ clock });
  openApis.push(api);
  const dana = api.addUser({ email: 'dana@example.com', displayName: 'Dana' });
  const luis = api.addUser({ email: 'luis@example.com', displayName: 'Luis' });
  const patientId = api.addPatient({
    ownerId: dana.id,
    name: 'Sam',
    dateOfBirth: '2016-03-02',
    allergies: [],
    timeZone: 'America/New_York',
    ...patientFields,
  });
  api.addMember({ patientId, userId: luis.id });
  const addRecord = (entityType, fields, author = dana) =>
    api.addRecord({ patientId, entityType, fields, userId: author.id });
  return { clock, api, dana, luis, patientId, addRecord };
}

/**
 * Returns `{store, services, adapters}` of a phone that `user` has signed in on, synced, with Sam
 * open. With `user: null` it is signed out. Passing an earlier phone's `adapters` restarts that phone.
 */
export async function createTestPhone(
  family,
  { user = family.dana, adapters: overrides } = {},
) {
  const { clock, api, patientId } = family;
  const adapters = createFakeServiceAdapters({
    clock,
    httpAdapter: api.httpAdapter,
    ...overrides,
  });
  const { store, services } = createServices(adapters);
  openLifecycles.push(services.lifecycle);
  await services.lifecycle.launch();
  if (user) {
    await services.session.completeSignIn(api.createSession(user.id));
    await services.settings.updateSettings({ hasOfferedPasskey: true });
    await services.sync.syncNow();
    await services.patients.openPatient(patientId);
  }
  return { store, services, adapters };
}
