import { exists, moveFile, unlink } from '@dr.pogodin/react-native-fs';

/** Converts an absolute path to a file URI. */
export function toFileUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Converts a file URI to an absolute path. react-native-fs does not decode percent escapes. */
export function toFilePath(fileUri) {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

/** Removes a file or directory. Unlike `unlink`, it accepts a missing `path`. */
export async function removePath(path) {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

/** Moves a file. Unlike `moveFile` on iOS, it overwrites `destinationPath`. */
export async function replaceFile(sourcePath, destinationPath) {
  await removePath(destinationPath);
  await moveFile(sourcePath, destinationPath);
}
