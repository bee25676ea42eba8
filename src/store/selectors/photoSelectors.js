import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { selectPatients, selectRecord, selectRecords } from '.';

/** `selectMedicationPhotos(state, patientId, medicationId)` returns its photo records, oldest first. */
export const selectMedicationPhotos = createSelector(
  [
    (state, patientId) => selectRecords(state, patientId, 'medicationPhoto'),
    (state, patientId, medicationId) => medicationId,
  ],
  (photos, medicationId) =>
    sortBy(
      photos.filter(photo => photo.medicationId === medicationId),
      ['createdAt', 'id'],
    ),
);

/** Selects the photo records of all patients, except those of deleted medications. */
export function selectAllPhotos(state) {
  return selectPatients(state).flatMap(({ id: patientId }) =>
    selectRecords(state, patientId, 'medicationPhoto').filter(photo =>
      selectRecord(state, patientId, 'medication', photo.medicationId),
    ),
  );
}

/**
 * Selects the transfer status of a photo record: `ready`, `uploading`, `uploadFailed`,
 * `downloading`, `downloadFailed`, or `awaitingUpload` while only another phone has its bytes.
 */
export function selectPhotoStatus(state, photo) {
  const hasFile = photo.id in state.photos.patientIdsByPhotoId;
  const hasFailed = state.photos.isFailedByPhotoId[photo.id];
  if (photo.isUploaded) {
    const transferStatus = hasFailed ? 'downloadFailed' : 'downloading';
    return hasFile ? 'ready' : transferStatus;
  }
  const transferStatus = hasFailed ? 'uploadFailed' : 'uploading';
  return hasFile ? transferStatus : 'awaitingUpload';
}

/** Selects the number of photos whose bytes exist only on this phone, of one patient or of all. */
export function selectUnsentPhotoCount(state, patientId) {
  return selectAllPhotos(state).filter(
    photo =>
      (!patientId || photo.patientId === patientId) &&
      !photo.isUploaded &&
      photo.id in state.photos.patientIdsByPhotoId,
  ).length;
}
