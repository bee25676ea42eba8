import { ApiError } from '../../errors.js';
import { deletePhotoContent } from '../../repositories/photoRepository.js';
import { findRowById } from '../../repositories/recordRepository.js';
import { eraseEventValues } from '../activity.js';
import { deleteRecord, findRecords } from '../records.js';

/** Throws if the medication was deleted. An absent one can still arrive, after a restore. */
export async function refuseDeletedMedication(scope, medicationId) {
  const medication = await findRowById(scope, 'medication', medicationId);
  if (medication?.deletedAt) {
    throw new ApiError('record_deleted', {
      message: 'This medication was deleted, so your change was not saved.',
    });
  }
}

async function deletePhotosAndHolds(scope, medicationId) {
  for (const photo of await findRecords(scope, 'medicationPhoto', {
    medicationId,
  })) {
    await deleteRecord(scope, 'medicationPhoto', photo);
    await deletePhotoContent(scope, photo.id);
  }
  for (const hold of await findRecords(scope, 'medicationHold', {
    medicationId,
  })) {
    await deleteRecord(scope, 'medicationHold', hold);
    await eraseEventValues(scope, hold.id);
  }
}

export const medicationHooks = {
  async finishWrite(scope, { operation, record }) {
    if (operation === 'delete') {
      await deletePhotosAndHolds(scope, record.id);
    }
  },
};
