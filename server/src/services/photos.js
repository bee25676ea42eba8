import { ApiError } from '../errors.js';
import {
  findPhotoContent,
  insertPhotoContent,
} from '../repositories/photoRepository.js';
import { findLiveRows } from '../repositories/recordRepository.js';
import { createFieldError } from '../schemas/inputErrors.js';
import { requireMembership, writeAsMember } from './patientLock.js';
import { findRecords, updateRecord } from './records.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function createMissingPhotoError() {
  return new ApiError('not_found', { message: 'This photo is not available.' });
}

/** A phone repeats a refused upload, so one whose medication arrives later is not lost. */
async function requireMedication(scope, { medicationId }) {
  const [medication] = await findRecords(scope, 'medication', {
    id: medicationId,
  });
  if (!medication) {
    throw new ApiError('not_found', {
      message: 'This photo’s medication no longer exists.',
    });
  }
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
      await requireMedication(scope, photo);
      await insertPhotoContent(scope, photoId, bytes);
      await updateRecord(scope, 'medicationPhoto', photo, { isUploaded: true });
    }
  });
}

/** Returns the JPEG bytes of a medicationPhoto. */
export async function readPhoto(dependencies, access, photoId) {
  await requireMembership(dependencies, access);
  const [photo] = await findLiveRows(dependencies, 'medicationPhoto', {
    id: photoId,
    patientId: access.patientId,
  });
  const bytes = photo && (await findPhotoContent(dependencies, photoId));
  if (!bytes) {
    throw createMissingPhotoError();
  }
  return bytes;
}
