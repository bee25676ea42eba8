import { LIMITS } from '../../config/limits.js';
import { deletePhotoContent } from '../../repositories/photoRepository.js';
import { requireCondition } from '../../schemas/inputErrors.js';
import { findRecords } from '../records.js';
import { refuseDeletedMedication } from './medication.js';

export const medicationPhotoHooks = {
  async prepareWrite(scope, { entityId, previous, fields: { medicationId } }) {
    await refuseDeletedMedication(scope, medicationId);
    const photos = await findRecords(scope, 'medicationPhoto', {
      medicationId,
    });
    requireCondition(
      photos.filter(photo => photo.id !== entityId).length < LIMITS.photoCount,
      'photos',
      `A medication can have up to ${LIMITS.photoCount} photos.`,
    );
    return { isUploaded: previous?.isUploaded ?? false };
  },

  async finishWrite(scope, { operation, record }) {
    if (operation === 'delete') {
      await deletePhotoContent(scope, record.id);
    }
  },
};
