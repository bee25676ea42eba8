import { deletePhotoContent } from '../../repositories/photoRepository.js';
import { announceWrite } from '../notifications.js';
import { deleteRecord, findRecords } from '../records.js';

async function deletePhotos(scope, medicationId) {
  for (const photo of await findRecords(scope, 'medicationPhoto', {
    medicationId,
  })) {
    await deleteRecord(scope, 'medicationPhoto', photo);
    await deletePhotoContent(scope, photo.id);
  }
}

export const medicationHooks = {
  async finishWrite(scope, write) {
    if (write.operation === 'delete') {
      await deletePhotos(scope, write.record.id);
    }
    await announceWrite(scope, write, {
      create: 'A medication was added.',
      update: 'A medication was changed.',
      delete: 'A medication was removed.',
    });
  },
};
