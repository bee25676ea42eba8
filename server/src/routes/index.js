import { accountRoutes } from './accountRoutes.js';
import { authRoutes } from './authRoutes.js';
import { createRouter } from './defineRoute.js';
import { invitationRoutes } from './invitationRoutes.js';
import { passkeyRoutes } from './passkeyRoutes.js';
import { patientRoutes } from './patientRoutes.js';
import { photoRoutes } from './photoRoutes.js';
import { platformRoutes } from './platformRoutes.js';
import { resourceRoutes } from './resourceRoutes.js';
import { syncRoutes } from './syncRoutes.js';

/** All routes. Their handlers read `context.var.dependencies`, which `createApp` sets. */
export const apiRoutes = createRouter()
  .route('/', authRoutes)
  .route('/', passkeyRoutes)
  .route('/', accountRoutes)
  .route('/', syncRoutes)
  .route('/', patientRoutes)
  .route('/', invitationRoutes)
  .route('/', photoRoutes)
  .route('/', resourceRoutes)
  .route('/', platformRoutes);

apiRoutes.openAPIRegistry.registerComponent('securitySchemes', 'bearerToken', {
  type: 'http',
  scheme: 'bearer',
});

/** Returns the OpenAPI document of `apiRoutes`. */
export function createOpenApiDocument() {
  return apiRoutes.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Goldcrest API', version: '1.0.0' },
  });
}
