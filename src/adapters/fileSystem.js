import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  TemporaryDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { v4 as createUuid } from 'uuid';
import {
  removePath,
  replaceFile,
  toFilePath,
  toFileUri,
} from './fileOperations';

/**
 * Files that the system neither purges nor backs up. Paths are relative, because the absolute
 * path of an iOS app's container can change when the app is updated.
 */
export function createFileSystem() {
  const rootDirectory = `${DocumentDirectoryPath}/app-files`;
  const resolvePath = path => `${rootDirectory}/${path}`;

  async function moveIntoRoot(sourcePath, path) {
    const destinationPath = resolvePath(path);
    await mkdir(rootDirectory, { NSURLIsExcludedFromBackupKey: true });
    await mkdir(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
    await replaceFile(sourcePath, destinationPath);
  }

  return {
    importFile: (sourceUri, path) => moveIntoRoot(toFilePath(sourceUri), path),
    readBytes: async path =>
      toByteArray(await readFile(resolvePath(path), 'base64')),
    async writeBytes(path, bytes) {
      // Write, then move: an interrupted write must not leave a truncated file at `path`.
      const temporaryPath = `${TemporaryDirectoryPath}/${createUuid()}`;
      try {
        await writeFile(temporaryPath, fromByteArray(bytes), 'base64');
        await moveIntoRoot(temporaryPath, path);
      } finally {
        await removePath(temporaryPath);
      }
    },
    exists: path => exists(resolvePath(path)),
    getUri: path => toFileUri(resolvePath(path)),
    remove: path => removePath(resolvePath(path)),
  };
}
