import { expect, test } from 'vitest';
import { getDatabaseUrl } from '../dev/databases.js';
import { parseConfig } from '../src/config/parseConfig.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://goldcrest@127.0.0.1/goldcrest',
  SMTP_URL: 'smtps://smtp.example.org',
  MAIL_FROM: 'Goldcrest <no-reply@example.org>',
  PUBLIC_URL: 'https://goldcrest.example.org',
};

test('the defaults listen on loopback behind one proxy', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxyCount: 1,
  });
});

test.each([
  ['0.0.0.0', undefined],
  ['::', undefined],
  ['10.0.0.5', ''],
])(
  'HOST=%s with TRUSTED_PROXY_COUNT=%j is refused',
  (HOST, TRUSTED_PROXY_COUNT) => {
    expect(() =>
      parseConfig({ ...ENVIRONMENT, HOST, TRUSTED_PROXY_COUNT }),
    ).toThrow('TRUSTED_PROXY_COUNT');
  },
);

test('an explicit TRUSTED_PROXY_COUNT of 0 is kept', () => {
  expect(
    parseConfig({ ...ENVIRONMENT, HOST: '0.0.0.0', TRUSTED_PROXY_COUNT: '0' })
      .trustedProxyCount,
  ).toBe(0);
});

test.each([
  ['postgres://db.example.org/g', '?sslmode=verify-full'],
  ['postgres://127.0.0.1.example.org/g', '?sslmode=verify-full'],
  ['postgres://localhost/g?host=db.example.org', '&sslmode=verify-full'],
  ['postgres://db.example.org/g?sslmode=disable', ''],
  ['postgres://localhost/g', ''],
  ['postgres://[::1]/g', ''],
  ['postgres://%2Frun%2Fpostgresql/g', ''],
])('DATABASE_URL=%s gets the suffix "%s"', (DATABASE_URL, suffix) => {
  expect(parseConfig({ ...ENVIRONMENT, DATABASE_URL }).databaseUrl).toBe(
    DATABASE_URL + suffix,
  );
});

test.each([
  ['smtp://user:p%40ss@smtp.example.org:587', '?requireTLS=true'],
  ['smtp://smtp.example.org?requireTLS=false', ''],
  ['smtp://smtp.example.org?ignoreTLS=false', '&requireTLS=true'],
  ['smtp://127.0.0.1:25', ''],
])('SMTP_URL=%s gets the suffix "%s"', (SMTP_URL, suffix) => {
  expect(parseConfig({ ...ENVIRONMENT, SMTP_URL }).smtpUrl).toBe(
    SMTP_URL + suffix,
  );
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
