import { isRefusal } from '../ApiError';
import { createApiClient } from '../createApiClient';

function createClient(response, { getToken = () => 'token' } = {}) {
  const httpAdapter = jest.fn(async config => ({
    ...response,
    headers: {},
    config,
  }));
  const onTokenRejected = jest.fn();
  const client = createApiClient({
    baseUrl: 'http://localhost',
    httpAdapter,
    getToken,
    onTokenRejected,
  });
  return { client, httpAdapter, onTokenRejected };
}

function createErrorResponse(status, code, details) {
  return { status, data: { error: { code, message: 'Refused.', ...details } } };
}

test('sends the bearer token and a timeout', async () => {
  const { client, httpAdapter } = createClient({ status: 204, data: '' });
  await client.get('/me');
  expect(httpAdapter.mock.calls[0][0]).toMatchObject({
    headers: { Authorization: 'Bearer token' },
    timeout: 15000,
  });
});

test('maps an API error body to an ApiError', async () => {
  const fields = { name: 'Enter a name.' };
  const { client } = createClient(
    createErrorResponse(422, 'invalid_input', { fields }),
  );
  await expect(client.get('/me')).rejects.toMatchObject({
    status: 422,
    code: 'invalid_input',
    message: 'Refused.',
    fields,
  });
});

test.each([
  ['an HTML page with status 200', { status: 200, data: '<html></html>' }],
  ['an HTML page with status 403', { status: 403, data: '<html></html>' }],
  ['JSON with a numeric error code', createErrorResponse(403, 403)],
  ['JSON with a foreign error code', createErrorResponse(403, 'Forbidden')],
])('maps %s to network_unavailable', async (title, response) => {
  await expect(createClient(response).client.get('/me')).rejects.toMatchObject({
    code: 'network_unavailable',
  });
});

test.each([
  [409, true],
  [413, true],
  [401, false],
  [429, false],
  [500, false],
])('isRefusal for status %i is %s', async (status, expected) => {
  const { client } = createClient(createErrorResponse(status, 'some_code'));
  expect(await client.get('/me').catch(isRefusal)).toBe(expected);
});

test("ignores a proxy's 401", async () => {
  const { client, onTokenRejected } = createClient({
    status: 401,
    data: 'Proxy',
  });
  await expect(client.get('/me')).rejects.toThrow();
  expect(onTokenRejected).not.toHaveBeenCalled();
});

test('ignores a 401 for a token that was replaced meanwhile', async () => {
  const getToken = jest.fn(() => 'new').mockReturnValueOnce('old');
  const { client, onTokenRejected } = createClient(
    createErrorResponse(401, 'unauthenticated'),
    { getToken },
  );
  await expect(client.get('/me')).rejects.toThrow();
  expect(onTokenRejected).not.toHaveBeenCalled();
});
