import { createNetworkError } from './ApiError';

/** @import { Schemas } from './types' */

const TIMEOUT_MILLISECONDS = 60000;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

function getPhotoUrl({ patientId, id }) {
  return `/patients/${patientId}/photos/${id}`;
}

/**
 * Uploads the JPEG of a photo. A repeat changes nothing.
 * @param {Schemas['MedicationPhoto']} photo
 * @param {Uint8Array} bytes
 */
export async function uploadPhoto(apiClient, photo, bytes) {
  // axios sends a view's whole buffer, so the bytes are copied to a buffer of their exact size.
  await apiClient.put(getPhotoUrl(photo), new Uint8Array(bytes).buffer, {
    headers: { 'Content-Type': 'image/jpeg' },
    timeout: TIMEOUT_MILLISECONDS,
  });
}

/**
 * Downloads the JPEG of a photo.
 * @param {Schemas['MedicationPhoto']} photo
 * @returns {Promise<Uint8Array>}
 */
export async function downloadPhoto(apiClient, photo) {
  const { data, status } = await apiClient.get(getPhotoUrl(photo), {
    responseType: 'arraybuffer',
    timeout: TIMEOUT_MILLISECONDS,
  });
  const bytes = new Uint8Array(data);
  // A captive portal answers 200 with a page of its own.
  if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw createNetworkError({ status });
  }
  return bytes;
}
