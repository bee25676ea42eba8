import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../src/config/logger.js';
import { getOutcome } from './support/apiClient.js';
import { createEmailAddress } from './support/scenarios.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer({
  logger: Object.assign(createLogger({ level: 'error' }), { silent: true }),
});

function verifyCode(email, code, deviceToken = randomUUID()) {
  return server.anonymous.request('POST', '/auth/verify', {
    email,
    code,
    deviceToken,
  });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('sign-in code', () => {
  test('creates an account without a display name on the first sign-in', async () => {
    const email = createEmailAddress();

    const client = await server.signIn(email);

    expect((await client.request('GET', '/me')).body.user).toEqual({
      id: client.user.id,
      email,
      displayName: null,
    });
  });

  test('reaches the same account when the address differs in case and whitespace', async () => {
    const { user } = await server.createUser();

    expect((await server.signIn(` ${user.email.toUpperCase()} `)).user).toEqual(
      user,
    );
  });

  test('works once, also for concurrent requests', async () => {
    const email = createEmailAddress();
    const code = await server.requestCode(email);

    const responses = await Promise.all([
      verifyCode(email, code),
      verifyCode(email, code),
    ]);

    expect(responses.map(getOutcome).sort()).toEqual([200, 'invalid_code']);
  });

  test('that is wrong is reported for the code field', async () => {
    const email = createEmailAddress();

    const { body } = await verifyCode(
      email,
      getWrongCode(await server.requestCode(email)),
    );

    expect(body.error.fields).toEqual({ code: body.error.message });
  });

  test('does not work for another address', async () => {
    const code = await server.requestCode(createEmailAddress());

    expect(getOutcome(await verifyCode(createEmailAddress(), code))).toBe(
      'invalid_code',
    );
  });

  test.each([
    [9, 200],
    [10, 'invalid_code'],
  ])('after %i minutes gives %s', async (minuteCount, expected) => {
    const email = createEmailAddress();
    const code = await server.requestCode(email);
    server.advanceMinutes(minuteCount);

    expect(getOutcome(await verifyCode(email, code))).toBe(expected);
  });

  test.each([
    [4, 200],
    [5, 'invalid_code'],
  ])(
    'after %i concurrent wrong attempts gives %s',
    async (attemptCount, expected) => {
      const email = createEmailAddress();
      const code = await server.requestCode(email);
      await Promise.all(
        Array.from({ length: attemptCount }, () =>
          verifyCode(email, getWrongCode(code)),
        ),
      );

      expect(getOutcome(await verifyCode(email, code))).toBe(expected);
    },
  );

  test('is stored only as a hash', async () => {
    const email = createEmailAddress();
    const code = await server.requestCode(email);

    const row = await server.database.models.signInCode.findOne({
      where: { email },
      raw: true,
    });

    expect(row.codeHash).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.values(row)).not.toContain(code);
  });

  test('gives service_unavailable while the mail server is down', async () => {
    await server.mailCatcher.stop();
    onTestFinished(server.mailCatcher.start);

    const response = await server.anonymous.request('POST', '/auth/code', {
      email: createEmailAddress(),
    });

    expect(getOutcome(response)).toBe('service_unavailable');
  });
});
