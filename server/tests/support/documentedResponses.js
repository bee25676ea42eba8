import assert from 'node:assert/strict';
import { apiRoutes } from '../../src/routes/index.js';

const ROUTES = apiRoutes.openAPIRegistry.definitions
  .filter(definition => definition.type === 'route')
  .map(({ route }) => ({
    ...route,
    pattern: new RegExp(`^${route.path.replace(/{\w+}/g, '[^/]+')}(\\?|$)`),
  }));

/** Throws if a response has a status, error code or body that its route does not document. */
export function assertDocumentedResponse(method, path, { status, body }) {
  const route = ROUTES.find(
    candidate =>
      candidate.method === method.toLowerCase() && candidate.pattern.test(path),
  );
  if (!route || status >= 500) {
    return;
  }
  const response = route.responses[status];
  assert(
    response,
    `${method} ${route.path} does not document status ${status}`,
  );
  if (status >= 400) {
    assert(
      response.description.includes(body.error.code),
      `${method} ${route.path} does not document ${body.error.code}`,
    );
  }
  const schema = response.content?.['application/json']?.schema;
  if (schema) {
    assert.deepEqual(schema.parse(body), body);
  }
}
