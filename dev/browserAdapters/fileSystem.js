import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { fromByteArray } from 'base64-js';
import { createFakeFileSystem } from '../fakes/fileSystem';

/**
 * The in-memory file system, mirrored to IndexedDB as data URIs so that files survive a reload.
 * Await `ready` before the first render: `getUri` is synchronous and knows only restored files.
 */
export function createBrowserFileSystem({ deviceName }) {
  const storage = createAsyncStorage(`goldcrest/${deviceName}/files`);
  const files = createFakeFileSystem();
  const urisByPath = new Map();

  async function cacheFile(dataUri, path) {
    await files.importFile(dataUri, path);
    urisByPath.set(path, dataUri);
  }

  async function restoreFiles() {
    const entries = await storage.getMany(await storage.getAllKeys());
    for (const [path, dataUri] of Object.entries(entries)) {
      await cacheFile(dataUri, path);
    }
  }

  const ready = restoreFiles();
  const runWhenReady =
    method =>
    async (...args) => {
      await ready;
      return method(...args);
    };

  const importFile = runWhenReady(async (dataUri, path) => {
    await cacheFile(dataUri, path);
    await storage.setItem(path, dataUri);
  });

  return {
    ready,
    importFile,
    writeBytes: (path, bytes) =>
      importFile(`data:image/jpeg;base64,${fromByteArray(bytes)}`, path),
    readBytes: runWhenReady(files.readBytes),
    exists: runWhenReady(files.exists),
    getUri: path => urisByPath.get(path) ?? files.getUri(path),
    remove: runWhenReady(async path => {
      await files.remove(path);
      const remainingPaths = new Set(files.listPaths());
      const removedPaths = [...urisByPath.keys()].filter(
        filePath => !remainingPaths.has(filePath),
      );
      removedPaths.forEach(filePath => urisByPath.delete(filePath));
      await storage.removeMany(removedPaths);
    }),
  };
}
