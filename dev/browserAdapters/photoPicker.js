import { AdapterError } from '../../src/adapters/AdapterError';
import { PHOTO_ENCODING } from '../../src/config/photos';

function chooseFile(source) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.hidden = true;
    if (source === 'camera') {
      input.setAttribute('capture', 'environment');
    }
    const handleClose = () => {
      input.remove();
      resolve(input.files[0] ?? null);
    };
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });
}

async function encodeJpeg(file) {
  const { maximumEdgePixels, jpegQuality } = PHOTO_ENCODING;
  const bitmap = await createImageBitmap(file);
  const longestEdge = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, maximumEdgePixels / longestEdge);
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(bitmap.width * scale));
  canvas.height = Math.max(1, Math.round(bitmap.height * scale));
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.toDataURL('image/jpeg', jpegQuality / 100);
}

/** Picks a photo with a file input and re-encodes it on a canvas, which drops its metadata. */
export function createBrowserPhotoPicker() {
  return {
    async pickPhoto({ source }) {
      const file = await chooseFile(source);
      if (!file) {
        return null;
      }
      try {
        return { uri: await encodeJpeg(file) };
      } catch (error) {
        throw new AdapterError('failed', `Cannot decode ${file.name}`, error);
      }
    },
  };
}
