import { expect, test } from 'vitest';
import { getOutcome } from './support/apiClient.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

test('the reachability probe answers HEAD with 204', async () => {
  expect(
    (await server.anonymous.request('HEAD', '/health/reachability')).status,
  ).toBe(204);
});

test('an unknown route gives the API’s not_found error', async () => {
  expect(getOutcome(await server.anonymous.request('GET', '/unknown'))).toBe(
    'not_found',
  );
});

test.each(['/health', '/health/reachability', '/patients', '/unknown'])(
  'the response of %s forbids caching and sniffing',
  async path => {
    const { headers } = await server.anonymous.request('GET', path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  },
);

test('resources have unique ids', async () => {
  const client = await server.createUser();

  const { resources } = (await client.request('GET', '/resources')).body;

  expect(resources).not.toEqual([]);
  expect(new Set(resources.map(resource => resource.id)).size).toBe(
    resources.length,
  );
});

test('assetlinks.json is empty without a configured certificate', async () => {
  expect(
    (await server.anonymous.request('GET', '/.well-known/assetlinks.json'))
      .body,
  ).toEqual([]);
});
