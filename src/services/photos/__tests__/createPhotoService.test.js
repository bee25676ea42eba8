import {
  createTestFamily,
  createTestPhone,
} from '../../../../dev/testing/createTestPhone';
import { buildMedication } from '../../../../dev/testing/doseFixtures';
import {
  selectAllPhotos,
  selectPhotoStatus,
  selectUnsentPhotoCount,
} from '../../../store/selectors/photoSelectors';

jest.useFakeTimers();

const MEDICATION_ID = 'senna';

/** Returns a family with one medication. `interceptPhotos(handler)` replaces photo requests. */
function createScenario() {
  const family = createTestFamily();
  const { patientId } = family;
  family.addRecord('medication', buildMedication('Senna'));
  const sendRequest = family.api.httpAdapter;
  let photoHandler = null;
  const httpAdapter = config =>
    photoHandler && config.url.includes('/photos/')
      ? photoHandler(config, () => sendRequest(config))
      : sendRequest(config);

  async function openPhone(user, adapters = { httpAdapter }) {
    const phone = await createTestPhone(family, { user, adapters });
    const { store, services } = phone;
    const listPhotos = () => selectAllPhotos(store.getState());
    return {
      ...phone,
      listPhotos,
      listFiles: phone.adapters.fileSystem.listPaths,
      listStatuses: () =>
        listPhotos().map(photo => selectPhotoStatus(store.getState(), photo)),
      async addPhoto() {
        const { photoPicker } = phone.adapters;
        const { uri } = await photoPicker.pickPhoto({ source: 'library' });
        await services.photos.addPhoto({
          patientId,
          medicationId: MEDICATION_ID,
          uri,
        });
      },
      async poll(pollCount = 1) {
        for (let index = 0; index < pollCount; index += 1) {
          await services.sync.syncNow();
          await jest.advanceTimersByTimeAsync(0);
        }
      },
    };
  }

  return {
    ...family,
    openPhone,
    interceptPhotos(handler) {
      photoHandler = handler;
    },
    async openPhoneWithPhoto(user = family.dana) {
      const phone = await openPhone(user);
      await phone.addPhoto();
      await phone.poll();
      return phone;
    },
  };
}

const failRequest = () => Promise.reject(new Error('Network Error'));

test('a second device stores the bytes that the first one uploaded', async () => {
  const scenario = createScenario();
  const dana = await scenario.openPhoneWithPhoto();
  const luis = await scenario.openPhone(scenario.luis);
  await luis.poll();
  const [path] = dana.listFiles();
  expect(await luis.adapters.fileSystem.readBytes(path)).toEqual(
    await dana.adapters.fileSystem.readBytes(path),
  );
});

test('an uploaded photo causes no further request or storage write', async () => {
  const scenario = createScenario();
  const dana = await scenario.openPhoneWithPhoto();
  const handler = jest.fn(failRequest);
  scenario.interceptPhotos(handler);
  const writeCount = dana.adapters.keyValueStorage.getWrites().length;
  await dana.poll(5);
  expect(handler).not.toHaveBeenCalled();
  expect(dana.adapters.keyValueStorage.getWrites()).toHaveLength(writeCount);
});

test('a photo added offline is uploaded after a restart', async () => {
  const scenario = createScenario();
  const dana = await scenario.openPhone(scenario.dana);
  scenario.api.setOnline(false);
  await dana.addPhoto();
  dana.services.lifecycle.dispose();
  scenario.api.setOnline(true);
  const restarted = await scenario.openPhone(null, dana.adapters);
  await restarted.poll();
  expect(restarted.listStatuses()).toEqual(['ready']);
});

describe('after a failed upload', () => {
  async function failUpload() {
    const scenario = createScenario();
    const handler = jest.fn(failRequest);
    scenario.interceptPhotos(handler);
    return { scenario, handler, dana: await scenario.openPhoneWithPhoto() };
  }

  test('the photo counts as unsent', async () => {
    const { dana } = await failUpload();
    expect(selectUnsentPhotoCount(dana.store.getState())).toBe(1);
  });

  test('another device shows that it awaits the upload', async () => {
    const { scenario } = await failUpload();
    const luis = await scenario.openPhone(scenario.luis);
    expect(luis.listStatuses()).toEqual(['awaitingUpload']);
  });

  test('the delay between attempts doubles', async () => {
    const { dana, handler } = await failUpload();
    await dana.poll(2 + 4 + 8);
    expect(handler).toHaveBeenCalledTimes(4);
  });

  test('a later poll uploads it', async () => {
    const { scenario, dana } = await failUpload();
    scenario.interceptPhotos(null);
    await dana.poll(2);
    expect(dana.listStatuses()).toEqual(['ready']);
  });

  test('retryPhoto uploads it without the delay', async () => {
    const { scenario, dana } = await failUpload();
    scenario.interceptPhotos(null);
    await dana.services.photos.retryPhoto(dana.listPhotos()[0]);
    await jest.advanceTimersByTimeAsync(0);
    expect(dana.listStatuses()).toEqual(['ready']);
  });

  test('a database restore keeps its file', async () => {
    const { scenario, dana } = await failUpload();
    scenario.api.changeDatabaseEpoch();
    await dana.poll();
    expect(dana.listFiles()).toHaveLength(1);
  });
});

test('a download that is not a JPEG is not stored', async () => {
  const scenario = createScenario();
  await scenario.openPhoneWithPhoto();
  scenario.interceptPhotos(async config => ({
    status: 200,
    data: new TextEncoder().encode('<html>').buffer,
    config,
  }));
  const luis = await scenario.openPhone(scenario.luis);
  await luis.poll();
  expect(luis.listStatuses()).toEqual(['downloadFailed']);
});

test('a file that is missing at launch is downloaded again', async () => {
  const scenario = createScenario();
  const dana = await scenario.openPhoneWithPhoto();
  await dana.adapters.fileSystem.remove('photos');
  const restarted = await scenario.openPhone(null, dana.adapters);
  await restarted.poll();
  expect(restarted.listFiles()).toHaveLength(1);
});

test('addPhoto rejects a sixth photo', async () => {
  const scenario = createScenario();
  const dana = await scenario.openPhone(scenario.dana);
  await Promise.all(Array.from({ length: 5 }, dana.addPhoto));
  await expect(dana.addPhoto()).rejects.toThrow('up to 5 photos');
});

test('addPhoto creates no record when the file cannot be stored', async () => {
  const scenario = createScenario();
  const dana = await scenario.openPhone(scenario.dana);
  dana.adapters.fileSystem.failNextCall('importFile');
  await expect(dana.addPhoto()).rejects.toThrow(/storage may be full/);
  expect(dana.listPhotos()).toEqual([]);
});

test.each([
  [
    'the photo is deleted',
    (_, phone) => phone.services.photos.deletePhoto(phone.listPhotos()[0]),
  ],
  [
    'another device deletes the medication',
    ({ api, patientId }) =>
      api.deleteRecord({
        patientId,
        entityType: 'medication',
        id: MEDICATION_ID,
      }),
  ],
  [
    'the caregiver is removed',
    ({ api, patientId, luis }) =>
      api.removeMember({ patientId, userId: luis.id }),
  ],
  ['the user signs out', (_, phone) => phone.services.session.signOut()],
])(
  'the file and its index entry are removed when %s',
  async (_, causeRemoval) => {
    const scenario = createScenario();
    const phone = await scenario.openPhoneWithPhoto(scenario.luis);
    const [{ id }] = phone.listPhotos();
    await causeRemoval(scenario, phone);
    await phone.poll();
    expect(phone.listFiles()).toEqual([]);
    expect(
      (await phone.adapters.keyValueStorage.getItem('photos/files')) ?? '',
    ).not.toContain(id);
  },
);

test('a download that ends after sign-out leaves no file', async () => {
  const scenario = createScenario();
  await scenario.openPhoneWithPhoto();
  let releaseResponse;
  scenario.interceptPhotos(async (_, forward) => {
    const response = await forward();
    return new Promise(resolve => {
      releaseResponse = () => resolve(response);
    });
  });
  const luis = await scenario.openPhone(scenario.luis);
  await luis.poll();
  await luis.services.session.signOut();
  releaseResponse();
  await jest.advanceTimersByTimeAsync(0);
  expect(luis.listFiles()).toEqual([]);
});
