import { expect, test } from 'vitest';
import { getDatabaseUrl } from '../dev/databases.js';
import { parseConfig } from '../src/config/parseConfig.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://goldcrest@127.0.0.1/goldcrest',
  SMTP_URL: 'smtps://smtp.example.org',
  MAIL_FROM: 'Goldcrest <no-reply@example.org>',
  PUBLIC_URL: 'https://goldcrest.example.org',
};

test('the defaults listen on loopback and trust no proxy', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxyCount: 0,
  });
});

test.each(Object.keys(ENVIRONMENT))(
  'a missing %s is named in the error',
  name => {
    expect(() => parseConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(
      name,
    );
  },
);

test.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/goldcrest'],
  ['PUBLIC_URL', 'http://goldcrest.example.org'],
  ['PUBLIC_URL', 'goldcrest'],
  ['PORT', 'eighty'],
  ['APPLE_APP_IDS', 'org.goldcrest.app'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
])('%s=%s is refused', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

test('a list variable is split at commas', () => {
  const { appleAppIds } = parseConfig({
    ...ENVIRONMENT,
    APPLE_APP_IDS: 'ABCDE12345.org.a, ABCDE12345.org.b',
  });

  expect(appleAppIds).toEqual(['ABCDE12345.org.a', 'ABCDE12345.org.b']);
});

test('development tools refuse a database name without their prefix', () => {
  expect(() => getDatabaseUrl('goldcrest')).toThrow('databaseName must match');
});
