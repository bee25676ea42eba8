import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../src/config/logger.js';
import { RATE_LIMITS } from '../src/config/rateLimits.js';
import { getOutcome } from './support/apiClient.js';
import { createEmailAddress } from './support/scenarios.js';
import { setUpTestServer } from './support/testServer.js';

const OWN_ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '198.51.100.1';

const server = setUpTestServer({
  config: { trustedProxyCount: 1, rateLimits: RATE_LIMITS },
  logger: Object.assign(createLogger({ level: 'error' }), { silent: true }),
});
let email;
let send;

beforeEach(() => {
  email = createEmailAddress();
  send = vi.spyOn(server.dependencies.mailer, 'send').mockResolvedValue();
  onTestFinished(() => send.mockRestore());
});

function requestCode(ipAddress = OWN_ADDRESS) {
  return server.anonymous.request(
    'POST',
    '/auth/code',
    { email },
    { 'X-Forwarded-For': ipAddress },
  );
}

function verifyCode(code, ipAddress = OWN_ADDRESS) {
  return server.anonymous.request(
    'POST',
    '/auth/verify',
    { email, code, deviceToken: randomUUID() },
    { 'X-Forwarded-For': ipAddress },
  );
}

const listCodes = () =>
  send.mock.calls.map(([{ text }]) => /\d{6}/.exec(text)[0]);
const getWrongCode = () =>
  ['000000', '000001'].find(code => !listCodes().includes(code));

async function repeatRequest(count, sendRequest) {
  const outcomes = [];
  for (let index = 0; index < count; index += 1) {
    outcomes.push(getOutcome(await sendRequest(index)));
  }
  return outcomes;
}

/** Ends the windows shorter than an hour. The limiter reads the real clock. */
async function endShortWindows() {
  await server.database.sequelize.query(
    'DELETE FROM rate_limits WHERE expire < $1',
    { bind: [Date.now() + 3600000] },
  );
}

/** Requests 5 codes and guesses 5 times, `roundCount` times. Returns the number of comparisons made. */
async function guessCodes(ipAddress, roundCount) {
  let comparisonCount = 0;
  for (let round = 0; round < roundCount; round += 1) {
    server.advanceMinutes(15);
    await endShortWindows();
    const codeCount = (
      await repeatRequest(5, () => requestCode(ipAddress))
    ).filter(outcome => outcome === 204).length;
    const outcomes = await repeatRequest(5, () =>
      verifyCode(getWrongCode(), ipAddress),
    );
    comparisonCount +=
      codeCount * outcomes.filter(outcome => outcome === 'invalid_code').length;
  }
  return comparisonCount;
}

describe('after a second request', () => {
  beforeEach(() => repeatRequest(2, () => requestCode()));

  test.each([0, 1])('code %i works', async index => {
    expect(getOutcome(await verifyCode(listCodes()[index]))).toBe(200);
  });

  test('a sign-in ends both codes', async () => {
    await verifyCode(listCodes()[0]);

    expect(getOutcome(await verifyCode(listCodes()[1]))).toBe('invalid_code');
  });

  test('5 wrong guesses end both codes', async () => {
    await repeatRequest(5, () => verifyCode(getWrongCode()));

    expect((await verifyCode(listCodes()[0])).body.error.message).toBe(
      'That code has expired or was tried too often. Ask for a new one.',
    );
  });
});

describe('a failed send', () => {
  test('leaves the earlier code valid', async () => {
    await requestCode();
    send.mockRejectedValue(new Error('Connection refused'));
    await requestCode();

    expect(getOutcome(await verifyCode(listCodes()[0]))).toBe(200);
  });

  test('does not count against the allowance', async () => {
    send.mockRejectedValue(new Error('Connection refused'));
    await repeatRequest(6, () => requestCode());
    send.mockResolvedValue();

    expect(await repeatRequest(5, () => requestCode())).toEqual(
      Array(5).fill(204),
    );
  });

  test.each([
    ['550 5.1.1 No such user', /Check its spelling/],
    ['554 5.7.1 Relay access denied', /^Goldcrest can’t send e-mail right now/],
    ['451 4.3.0 Try again later', /^Goldcrest can’t send e-mail right now/],
  ])('with "%s" gives the message %s', async (response, expected) => {
    const responseCode = Number(response.slice(0, 3));
    send.mockRejectedValue(
      Object.assign(new Error(), {
        command: 'RCPT TO',
        response,
        responseCode,
      }),
    );

    expect((await requestCode()).body.error.message).toMatch(expected);
  });
});

test('a sixth request names the cause and the wait', async () => {
  await repeatRequest(5, () => requestCode());

  expect((await requestCode()).body.error.message).toBe(
    'Several codes were just sent to this address. Use one of them. You can try again in 15 minutes.',
  );
});

test('the addresses of one IPv6 prefix share an allowance', async () => {
  const outcomes = await repeatRequest(6, index =>
    requestCode(`2001:db8::${index + 1}`),
  );

  expect(outcomes.at(-1)).toBe('rate_limited');
});

test('an address gets 10 codes at a time from all networks together', async () => {
  await Promise.all(
    Array.from({ length: 12 }, (_, index) => requestCode(`203.0.113.${index}`)),
  );

  expect(listCodes()).toHaveLength(10);
});

test('the owner signs in after another network has used up its requests and guesses', async () => {
  await guessCodes(OTHER_ADDRESS, 5);

  await requestCode();

  expect(getOutcome(await verifyCode(listCodes().at(-1)))).toBe(200);
});

test('all networks together get 100 comparisons with an address’s codes in a day', async () => {
  let comparisonCount = 0;
  for (let index = 0; index < 5; index += 1) {
    comparisonCount += await guessCodes(`203.0.113.${index}`, 1);
  }

  expect(comparisonCount).toBe(100);
});

test('an address gets 100 codes a day from all networks together', async () => {
  for (let round = 0; round < 11; round += 1) {
    await endShortWindows();
    await repeatRequest(10, index => requestCode(`203.0.${round}.${index}`));
  }

  expect(listCodes()).toHaveLength(100);
});
