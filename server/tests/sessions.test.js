import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createApiClient, getOutcome } from './support/apiClient.js';
import { createEmailAddress } from './support/scenarios.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function getSessionOutcome(client) {
  return getOutcome(await client.request('GET', '/patients'));
}

describe('token', () => {
  test('is stored only as a hash', async () => {
    const { token } = await server.createUser();

    expect(
      JSON.stringify(await server.database.models.session.findAll()),
    ).not.toContain(token);
  });

  test('is refused when it is unknown', async () => {
    expect(
      await getSessionOutcome(
        createApiClient(server.url, { token: 'unknown' }),
      ),
    ).toBe('unauthenticated');
  });

  test('expires after 90 days without use', async () => {
    const client = await server.createUser();
    server.advanceDays(90);

    expect(await getSessionOutcome(client)).toBe('unauthenticated');
  });

  test('is extended by a poll', async () => {
    const client = await server.createUser();
    server.advanceDays(89);
    await client.poll();
    server.advanceDays(89);

    expect(await getSessionOutcome(client)).toBe(200);
  });

  test('is not extended twice within a day', async () => {
    const client = await server.createUser();
    const session = await server.database.models.session.findOne({
      where: { userId: client.user.id },
    });
    const { expiresAt } = session;
    server.advanceMinutes(23 * 60);

    await client.poll();

    expect((await session.reload()).expiresAt).toEqual(expiresAt);
  });

  test('is revoked by sign-out on that device only', async () => {
    const phone = await server.createUser();
    const tablet = await server.addDevice(phone.user);

    await phone.request('POST', '/auth/sign-out');

    expect(await getSessionOutcome(phone)).toBe('unauthenticated');
    expect(await getSessionOutcome(tablet)).toBe(200);
  });

  test('is replaced by a new sign-in on the same device', async () => {
    const [email, deviceToken] = [createEmailAddress(), randomUUID()];
    const earlierClient = await server.signIn(email, deviceToken);

    await server.signIn(email, deviceToken);

    expect(await getSessionOutcome(earlierClient)).toBe('unauthenticated');
  });
});
