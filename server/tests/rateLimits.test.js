import { expect, test } from 'vitest';
import { RATE_LIMITS } from '../src/config/rateLimits.js';
import { getOutcome } from './support/apiClient.js';
import { createEmailAddress } from './support/scenarios.js';
import { setUpTestServer } from './support/testServer.js';

const IP_LIMIT = 10;

const server = setUpTestServer({
  config: {
    trustedProxyCount: 1,
    rateLimits: {
      ...RATE_LIMITS,
      signInPerNetwork: {
        ...RATE_LIMITS.signInPerNetwork,
        points: IP_LIMIT,
        duration: 600,
      },
    },
  },
});

function repeatConcurrently(count, sendRequest) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
}

function countRefusals(responses) {
  return responses.filter(response => getOutcome(response) === 'rate_limited')
    .length;
}

function requestChallenge(forwardedFor) {
  return server.anonymous.request(
    'POST',
    '/auth/passkey/authentication-options',
    undefined,
    { 'X-Forwarded-For': forwardedFor },
  );
}

test('a refusal has a Retry-After header in seconds', async () => {
  await repeatConcurrently(IP_LIMIT, () => requestChallenge('198.51.100.1'));

  const response = await requestChallenge('198.51.100.1');

  expect(Number(response.headers.get('Retry-After'))).toSatisfy(
    seconds => seconds > 500 && seconds <= 600,
  );
});

test('the IP limit ignores X-Forwarded-For entries that precede the trusted proxy’s', async () => {
  const responses = await repeatConcurrently(IP_LIMIT + 2, index =>
    requestChallenge(`203.0.113.${index}, 198.51.100.2`),
  );

  expect(countRefusals(responses)).toBe(2);
});

test('an owner can invite one address 5 times in an hour', async () => {
  const { owner, patientId } = await server.createTeam();
  const body = { email: createEmailAddress() };

  const responses = await repeatConcurrently(7, () =>
    owner.request('POST', `/patients/${patientId}/invitations`, body),
  );

  expect(countRefusals(responses)).toBe(2);
});

test('the poll has no rate limit', async () => {
  const client = await server.createUser();

  expect(
    countRefusals(
      await repeatConcurrently(3 * IP_LIMIT, () =>
        client.request('GET', '/patients'),
      ),
    ),
  ).toBe(0);
});
