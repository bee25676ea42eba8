import { deletePhotoContent } from '../../repositories/photoRepository.js';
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
  },
};
