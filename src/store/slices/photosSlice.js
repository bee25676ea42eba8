import { createSlice } from '@reduxjs/toolkit';

/** Which photos have a file on this phone, and whose last upload or download failed. */
export const photosSlice = createSlice({
  name: 'photos',
  initialState: { patientIdsByPhotoId: {}, isFailedByPhotoId: {} },
  reducers: {
    photoFilesChanged(state, { payload: patientIdsByPhotoId }) {
      state.patientIdsByPhotoId = patientIdsByPhotoId;
    },
    photoTransferFailed(state, { payload: photoId }) {
      state.isFailedByPhotoId[photoId] = true;
    },
    photoFailureCleared(state, { payload: photoId }) {
      delete state.isFailedByPhotoId[photoId];
    },
  },
});

export const { photoFilesChanged, photoTransferFailed, photoFailureCleared } =
  photosSlice.actions;
