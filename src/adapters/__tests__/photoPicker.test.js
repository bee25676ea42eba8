import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createPhotoPicker } from '../photoPicker';
import {
  files,
  getTemporaryPath,
  resetFileSystem,
  unlink,
} from './support/reactNativeFsMock';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/reactNativeFsMock'),
);
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PICKED_PATH = getTemporaryPath('original.heic');
const PICKED_URI = `file://${PICKED_PATH}`;
const RESIZED_URI = 'file:///app/cache/resized.jpg';
const { pickPhoto } = createPhotoPicker();

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  files.set(PICKED_PATH, 'AQ==');
  launchCamera.mockResolvedValue({ assets: [{ uri: PICKED_URI }] });
  ImageResizer.createResizedImage.mockResolvedValue({ uri: RESIZED_URI });
});

test('pickPhoto resolves the re-encoded copy', async () => {
  expect(await pickPhoto({ source: 'camera' })).toEqual({ uri: RESIZED_URI });
});

test('the photo is scaled down to a 1600 px JPEG without metadata', async () => {
  await pickPhoto({ source: 'camera' });
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    PICKED_URI,
    1600,
    1600,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test("the picker's temporary copy is removed", async () => {
  await pickPhoto({ source: 'camera' });
  expect(files.has(PICKED_PATH)).toBe(false);
});

test('a content URI from the library is never removed', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'content://media/1' }],
  });
  expect(await pickPhoto({ source: 'library' })).toEqual({ uri: RESIZED_URI });
  expect(unlink).not.toHaveBeenCalled();
});

test('a cancelled picker resolves null', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  expect(await pickPhoto({ source: 'camera' })).toBeNull();
});

test.each([
  [{ errorCode: 'permission' }, 'permission_denied'],
  [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [] }, 'failed'],
])('the picker result %j rejects with %s', async (result, code) => {
  launchCamera.mockResolvedValue(result);
  await expect(pickPhoto({ source: 'camera' })).rejects.toMatchObject({ code });
});

test('a resizer failure rejects instead of returning the original', async () => {
  ImageResizer.createResizedImage.mockRejectedValue(new Error('decode'));
  await expect(pickPhoto({ source: 'camera' })).rejects.toMatchObject({
    code: 'failed',
  });
});
