import { LIMITS } from '../config/limits.js';
import { getPatientAccess } from '../middlewares/authentication.js';
import { limitBodySize, limitWriteRate } from '../middlewares/limits.js';
import { idSchema } from '../schemas/fields.js';
import { patientParametersSchema } from '../schemas/patients.js';
import { readPhoto, storePhoto } from '../services/photos.js';
import { createRouter, defineRoute } from './defineRoute.js';

const JPEG_CONTENT = {
  'image/jpeg': { schema: { type: 'string', format: 'binary' } },
};

const PHOTO_ROUTE = {
  path: '/patients/{patientId}/photos/{photoId}',
  params: patientParametersSchema.extend({ photoId: idSchema }),
};

export const photoRoutes = createRouter();

photoRoutes.openapi(
  defineRoute({
    ...PHOTO_ROUTE,
    method: 'put',
    operationId: 'uploadPhoto',
    tags: ['Photos'],
    summary: 'Upload the bytes of a medicationPhoto; idempotent',
    middleware: [limitWriteRate, limitBodySize(LIMITS.photoBytes)],
    errors: ['not_found', 'rate_limited'],
    request: { body: { required: true, content: JPEG_CONTENT } },
  }),
  async context => {
    await storePhoto(context.var.dependencies, getPatientAccess(context), {
      photoId: context.req.valid('param').photoId,
      bytes: Buffer.from(await context.req.arrayBuffer()),
    });
    return context.body(null, 204);
  },
);

photoRoutes.openapi(
  defineRoute({
    ...PHOTO_ROUTE,
    method: 'get',
    operationId: 'downloadPhoto',
    tags: ['Photos'],
    summary: 'Download the bytes of a medicationPhoto',
    errors: ['not_found'],
    responses: { 200: { description: 'Success', content: JPEG_CONTENT } },
  }),
  async context => {
    const { photoId } = context.req.valid('param');
    const bytes = await readPhoto(
      context.var.dependencies,
      getPatientAccess(context),
      photoId,
    );
    return context.body(bytes, 200, { 'Content-Type': 'image/jpeg' });
  },
);
