import { toByteArray } from 'base64-js';
import { AdapterError } from '../../src/adapters/AdapterError';
import { createFailureInjector } from './createFailureInjector';

function createMissingFileError(path) {
  return new AdapterError('ENOENT', `No such file: ${path}`);
}

/**
 * An in-memory directory. `importFile` reads the base64 data URIs that the fake and browser
 * photo pickers return. `failNextCall('writeBytes')` simulates a full disk.
 */
export function createFakeFileSystem() {
  const bytesByPath = new Map();
  const { failNextCall, throwInjectedError } = createFailureInjector();

  const listPathsUnder = path =>
    [...bytesByPath.keys()].filter(
      filePath => filePath === path || filePath.startsWith(`${path}/`),
    );

  return {
    async importFile(sourceUri, path) {
      throwInjectedError('importFile');
      const [, base64] = sourceUri.match(/^data:[^,]*;base64,(.*)$/) ?? [];
      if (base64 === undefined) {
        throw createMissingFileError(sourceUri);
      }
      bytesByPath.set(path, toByteArray(base64));
    },
    async readBytes(path) {
      throwInjectedError('readBytes');
      if (!bytesByPath.has(path)) {
        throw createMissingFileError(path);
      }
      return Uint8Array.from(bytesByPath.get(path));
    },
    async writeBytes(path, bytes) {
      throwInjectedError('writeBytes');
      bytesByPath.set(path, Uint8Array.from(bytes));
    },
    exists: async path => listPathsUnder(path).length > 0,
    getUri: path => `file:///goldcrest/${path}`,
    async remove(path) {
      throwInjectedError('remove');
      listPathsUnder(path).forEach(filePath => bytesByPath.delete(filePath));
    },
    listPaths: () => [...bytesByPath.keys()],
    failNextCall,
  };
}
