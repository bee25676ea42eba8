import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PHOTO_ENCODING } from '../config/photos';
import { AdapterError } from './AdapterError';
import { removePath, toFilePath } from './fileOperations';

const ERROR_CODES_BY_PICKER_CODE = {
  permission: 'permission_denied',
  camera_unavailable: 'camera_unavailable',
};

// The picker may return the original bytes, HEIC or with GPS metadata, so every photo is re-encoded.
async function encodeJpeg(sourceUri) {
  const { maximumEdgePixels, jpegQuality } = PHOTO_ENCODING;
  const rotationDegrees = 0;
  const outputPath = null;
  const keepsMetadata = false;
  try {
    const { uri } = await ImageResizer.createResizedImage(
      sourceUri,
      maximumEdgePixels,
      maximumEdgePixels,
      'JPEG',
      jpegQuality,
      rotationDegrees,
      outputPath,
      keepsMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return uri;
  } catch (error) {
    throw new AdapterError('failed', 'createResizedImage failed', error);
  }
}

// A file URI is the picker's temporary copy. A content URI is the user's own photo.
async function removeTemporaryCopy(uri) {
  if (uri.startsWith('file://')) {
    await removePath(toFilePath(uri)).catch(error =>
      console.warn("Cannot remove the picker's temporary copy", error),
    );
  }
}

/** Takes or chooses one photo and resolves its re-encoded copy, or null when cancelled. */
export function createPhotoPicker() {
  return {
    async pickPhoto({ source }) {
      const launchPicker =
        source === 'camera' ? launchCamera : launchImageLibrary;
      const { didCancel, errorCode, errorMessage, assets } = await launchPicker(
        { mediaType: 'photo', selectionLimit: 1, saveToPhotos: false },
      );
      if (didCancel) {
        return null;
      }
      const pickedUri = assets?.[0]?.uri;
      if (!pickedUri) {
        throw new AdapterError(
          ERROR_CODES_BY_PICKER_CODE[errorCode] ?? 'failed',
          errorMessage ??
            `The picker returned no asset (errorCode ${errorCode})`,
        );
      }
      try {
        return { uri: await encodeJpeg(pickedUri) };
      } finally {
        await removeTemporaryCopy(pickedUri);
      }
    },
  };
}
