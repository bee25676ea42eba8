import { createFileSystem } from '../fileSystem';
import {
  files,
  getTemporaryPath,
  mkdir,
  resetFileSystem,
  unlink,
  writeFile,
} from './support/reactNativeFsMock';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/reactNativeFsMock'),
);

const BYTES = Uint8Array.of(255, 216, 0, 128);
const fileSystem = createFileSystem();

beforeEach(resetFileSystem);

test('readBytes returns what writeBytes wrote to a nested path', async () => {
  await fileSystem.writeBytes('photos/sam/1.jpg', BYTES);
  expect(await fileSystem.readBytes('photos/sam/1.jpg')).toEqual(BYTES);
});

test('writeBytes overwrites an existing file', async () => {
  await fileSystem.writeBytes('1.jpg', Uint8Array.of(1));
  await fileSystem.writeBytes('1.jpg', BYTES);
  expect(await fileSystem.readBytes('1.jpg')).toEqual(BYTES);
});

test('a failed write leaves no truncated file', async () => {
  writeFile.mockImplementationOnce(async path => {
    files.set(path.replace('//', '/'), 'AA==');
    throw new Error('ENOSPC');
  });
  await expect(fileSystem.writeBytes('1.jpg', BYTES)).rejects.toThrow('ENOSPC');
  expect(files.size).toBe(0);
});

test('importFile moves the file of a percent-encoded URI', async () => {
  files.set(getTemporaryPath('my photo.jpg'), 'AQ==');
  await fileSystem.importFile(
    `file://${getTemporaryPath('my%20photo.jpg')}`,
    'photos/1.jpg',
  );
  expect([...files.keys()]).toEqual(['/app/documents/app-files/photos/1.jpg']);
});

test('the root directory is excluded from backups', async () => {
  await fileSystem.writeBytes('photos/1.jpg', BYTES);
  expect(mkdir).toHaveBeenCalledWith('/app/documents/app-files', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('getUri returns the file URI of a relative path', () => {
  expect(fileSystem.getUri('photos/1.jpg')).toBe(
    'file:///app/documents/app-files/photos/1.jpg',
  );
});

test('remove deletes a directory and keeps its siblings', async () => {
  await fileSystem.writeBytes('photos/sam/1.jpg', BYTES);
  await fileSystem.writeBytes('photos/samuel/2.jpg', BYTES);
  await fileSystem.remove('photos/sam');
  expect(await fileSystem.exists('photos/sam/1.jpg')).toBe(false);
  expect(await fileSystem.exists('photos/samuel/2.jpg')).toBe(true);
});

test('remove accepts a missing path', async () => {
  await expect(fileSystem.remove('missing.jpg')).resolves.toBeUndefined();
});

test('remove rejects when the file remains', async () => {
  await fileSystem.writeBytes('1.jpg', BYTES);
  unlink.mockRejectedValueOnce(new Error('EACCES'));
  await expect(fileSystem.remove('1.jpg')).rejects.toThrow('EACCES');
});
