import { v4 as createUuid } from 'uuid';
import { LIMITS } from '../../config/limits';
import { UserFacingError } from '../../domain/errors';
import { selectPatients } from '../../store/selectors';
import {
  selectAllPhotos,
  selectMedicationPhotos,
} from '../../store/selectors/photoSelectors';
import { photoFailureCleared } from '../../store/slices/photosSlice';
import { StorageError } from '../storage/StorageError';
import { createPhotoFiles } from './createPhotoFiles';
import { createPhotoTransfers } from './createPhotoTransfers';

/** Creates the service that stores, uploads, downloads and removes medication photos. */
export function createPhotoService(dependencies) {
  const { adapters, store, lifecycle, records } = dependencies;
  const files = createPhotoFiles({ store, ...adapters });
  const transfers = createPhotoTransfers({ ...dependencies, files });

  /** Removes the files of deleted photos. The files of a patient whose full pull is in progress are kept. */
  function removeUnusedFiles() {
    return files.runExclusive(async () => {
      const patientIds = selectPatients(store.getState()).map(({ id }) => id);
      const photoIds = selectAllPhotos(store.getState()).map(({ id }) => id);
      const unusedPhotos = files
        .listPhotos()
        .filter(({ patientId }) => patientIds.includes(patientId))
        .filter(({ id }) => !photoIds.includes(id));
      for (const photo of unusedPhotos) {
        await files.removeFile(photo);
      }
    });
  }

  /** Moves the picked file at `uri` into the app's directory and creates its record. */
  function addPhoto({ patientId, medicationId, uri, id = createUuid() }) {
    return files.runExclusive(async () => {
      const photos = selectMedicationPhotos(
        store.getState(),
        patientId,
        medicationId,
      );
      if (photos.length >= LIMITS.photoCount) {
        throw new UserFacingError(
          `A medication can have up to ${LIMITS.photoCount} photos.`,
        );
      }
      await files.importFile({ patientId, id }, uri).catch(error => {
        throw new StorageError(error);
      });
      await records.createRecord({
        patientId,
        entityType: 'medicationPhoto',
        id,
        fields: { medicationId },
      });
    });
  }

  /** Deletes a photo record for the whole team, and its file. */
  async function deletePhoto(photo) {
    await records.deleteRecord({
      entityType: 'medicationPhoto',
      record: photo,
    });
    await removeUnusedFiles();
  }

  /** Attempts a failed upload or download again, without waiting for its delay. */
  function retryPhoto(photo) {
    store.dispatch(photoFailureCleared(photo.id));
    transfers.clearDelays();
    return transfers.runTransfers();
  }

  lifecycle.addListener('launch', () => files.runExclusive(files.loadIndex));
  lifecycle.addListener('reconnect', transfers.clearDelays);
  lifecycle.addListener('backgroundRun', transfers.runTransfers);
  lifecycle.addListener('pollSuccess', () => {
    transfers.recordPoll();
    // Not awaited: a slow transfer must not delay the next poll.
    transfers.runTransfers();
    return removeUnusedFiles();
  });
  lifecycle.addListener('patientRemoved', ({ patientId }) =>
    files.runExclusive(() => files.removePatientFiles(patientId)),
  );
  lifecycle.addListener('signOut', () =>
    files.runExclusive(files.removeAllFiles),
  );

  return {
    addPhoto,
    deletePhoto,
    retryPhoto,
    removeUnusedFiles,
    getPhotoUri: files.getUri,
  };
}
