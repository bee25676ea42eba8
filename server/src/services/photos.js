import { ApiError } from '../errors.js';
import { createFieldError } from '../schemas/inputErrors.js';
import { requireMembership, writeAsMember } from './patientLock.js';
import { findRecords, updateRecord } from './records.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function createMissingPhotoError() {
  return new ApiError('not_found', { message: 'This photo is not available.' });
}

/** Stores the bytes of a medicationPhoto and sets its `isUploaded`. A repeat changes nothing. */
export function storePhoto(dependencies, access, { photoId, bytes }) {
  return writeAsMember(dependencies, access, async scope => {
    const [photo] = await findRecords(scope, 'medicationPhoto', {
      id: photoId,
    });
    if (!photo) {
      throw createMissingPhotoError();
    }
    if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
      throw createFieldError('photo', 'This file is not a JPEG picture.');
    }
    if (!photo.isUploaded) {
      await scope.models.photoContent.create(
        { photoId, bytes },
        { returning: false, transaction: scope.transaction },
      );
      await updateRecord(scope, 'medicationPhoto', photo, { isUploaded: true });
    }
  });
}

/** Returns the JPEG bytes of a medicationPhoto. */
export async function readPhoto({ database }, { patientId, userId }, photoId) {
  const { medicationPhoto, photoContent } = database.models;
  await requireMembership({ database }, { patientId, userId });
  const photo = await medicationPhoto.findOne({
    where: { id: photoId, patientId },
    raw: true,
  });
  const content =
    photo && (await photoContent.findByPk(photoId, { raw: true }));
  if (!content) {
    throw createMissingPhotoError();
  }
  return content.bytes;
}
