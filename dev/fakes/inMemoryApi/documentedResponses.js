import Ajv from 'ajv/dist/2020';
import openApi from '../../../server/openapi.json';

// Formats are not validated, so that a test can use a readable id in place of a UUID.
const ajv = new Ajv({ strict: false, validateFormats: false });
ajv.addSchema(openApi, 'openapi');

function assertMatchesSchema(pointerSegments, value, subject) {
  const pointer = pointerSegments
    .map(segment => encodeURIComponent(String(segment).replaceAll('/', '~1')))
    .join('/');
  const validate = ajv.getSchema(`openapi#/${pointer}`);
  if (!validate(value)) {
    throw new Error(
      `${subject} does not match openapi.json: ${ajv.errorsText(validate.errors)}`,
    );
  }
}

function parseRoute(route) {
  const [method, path] = route.split(' ');
  return {
    method: method.toLowerCase(),
    path: path.replace(/:(\w+)/g, '{$1}'),
  };
}

/** Returns the OpenAPI operation of `route`, such as `GET /patients/:patientId/sync`. */
export function getOperation(route) {
  const { method, path } = parseRoute(route);
  const operation = openApi.paths[path]?.[method];
  if (!operation) {
    throw new Error(`openapi.json does not document ${route}.`);
  }
  return operation;
}

/** Throws if `record` is not a live record of `entityType`. */
export function assertDocumentedRecord(entityType, record) {
  const schemaName = entityType[0].toUpperCase() + entityType.slice(1);
  assertMatchesSchema(
    ['components', 'schemas', schemaName],
    record,
    `The ${entityType} record`,
  );
}

/** Throws if a response has a status, error code or body that `route` does not document. */
export function assertDocumentedResponse(route, { status, body }) {
  // Every route can fail with these, and none lists them.
  if (status >= 500) {
    return;
  }
  const response = getOperation(route).responses[status];
  if (!response) {
    throw new Error(`${route} does not document status ${status}.`);
  }
  if (status >= 400 && !response.description.includes(body.error.code)) {
    throw new Error(`${route} does not document ${body.error.code}.`);
  }
  if (response.content?.['application/json']) {
    const { method, path } = parseRoute(route);
    const operation = ['paths', path, method];
    const content = ['responses', status, 'content', 'application/json'];
    assertMatchesSchema(
      [...operation, ...content, 'schema'],
      body,
      `The response of ${route}`,
    );
  }
}
