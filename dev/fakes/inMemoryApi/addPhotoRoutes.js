const PHOTO_ROUTE = '/patients/:patientId/photos/:photoId';

/**
 * Adds photo upload and download to the in-memory `api`, and returns the axios adapter to use in
 * place of its own, which answers only with JSON.
 */
export function addPhotoRoutes(api) {
  const bytesByPhotoId = new Map();
  api.setRoute(`PUT ${PHOTO_ROUTE}`, ({ params, body }) => {
    const { patientId, photoId: id } = params;
    bytesByPhotoId.set(id, [...new Uint8Array(body)]);
    api.updateRecord({ patientId, id, fields: { isUploaded: true } });
  });
  api.setRoute(`GET ${PHOTO_ROUTE}`, ({ params }) =>
    bytesByPhotoId.get(params.photoId),
  );

  return async config => {
    const response = await api.httpAdapter(config);
    const hasBytes =
      config.responseType === 'arraybuffer' && response.status === 200;
    return hasBytes
      ? { ...response, data: Uint8Array.from(JSON.parse(response.data)).buffer }
      : response;
  };
}
