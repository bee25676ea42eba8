import { Platform } from 'react-native';

// An in-memory @dr.pogodin/react-native-fs, with its refusals on the platform under test.

const isIos = Platform.OS === 'ios';

export const DocumentDirectoryPath = '/app/documents';
export const TemporaryDirectoryPath = isIos ? '/app/tmp/' : '/app/cache';

/** Base64 file contents by absolute path. */
export const files = new Map();
const directories = new Set();

const normalizePath = path => path.replace(/\/+/g, '/').replace(/\/$/, '');
const getParentPath = path => path.slice(0, path.lastIndexOf('/'));
const isWithin = (path, rootPath) => `${path}/`.startsWith(`${rootPath}/`);

function assertThat(condition, code, path) {
  if (!condition) {
    throw Object.assign(new Error(`${code}: ${path}`), { code });
  }
}

/** Returns the absolute path of `fileName` in the temporary directory. */
export const getTemporaryPath = fileName =>
  normalizePath(`${TemporaryDirectoryPath}/${fileName}`);

/** Empties the file system. */
export function resetFileSystem() {
  files.clear();
  directories.clear();
  directories.add(DocumentDirectoryPath);
  directories.add(normalizePath(TemporaryDirectoryPath));
}

export const exists = async path =>
  files.has(normalizePath(path)) || directories.has(normalizePath(path));

export const mkdir = jest.fn(async path => {
  for (let parent = path; parent; parent = getParentPath(parent)) {
    directories.add(parent);
  }
});

export const writeFile = jest.fn(async (path, base64) => {
  files.set(normalizePath(path), base64);
});

export async function readFile(path) {
  assertThat(files.has(path), 'ENOENT', path);
  return files.get(path);
}

export const readDir = async directory =>
  [...files.keys()]
    .filter(path => getParentPath(path) === directory)
    .map(path => ({ path, name: path.slice(directory.length + 1) }));

export async function moveFile(sourcePath, destinationPath) {
  const source = normalizePath(sourcePath);
  assertThat(files.has(source), 'ENOENT', source);
  assertThat(
    directories.has(getParentPath(destinationPath)),
    'ENOENT',
    destinationPath,
  );
  assertThat(!(isIos && files.has(destinationPath)), 'EEXIST', destinationPath);
  files.set(destinationPath, files.get(source));
  files.delete(source);
}

export const unlink = jest.fn(async path => {
  assertThat(await exists(path), 'ENOENT', path);
  for (const collection of [files, directories]) {
    [...collection.keys()]
      .filter(entryPath => isWithin(entryPath, normalizePath(path)))
      .forEach(entryPath => collection.delete(entryPath));
  }
});
