import { ApiError } from '../../../server/src/errors.js';

/** Returns the handlers for uploading and downloading photos. */
export function createPhotoRoutes({ database }) {
  const bytesByPhotoId = new Map();
  return {
    'PUT /patients/:patientId/photos/:photoId': ({ params, body }) => {
      const { patientId, photoId: id } = params;
      bytesByPhotoId.set(id, new Uint8Array(body));
      database.updateRecord({ patientId, id, fields: { isUploaded: true } });
    },
    'GET /patients/:patientId/photos/:photoId': ({ params }) => {
      if (!bytesByPhotoId.has(params.photoId)) {
        throw new ApiError('not_found');
      }
      return bytesByPhotoId.get(params.photoId);
    },
  };
}
