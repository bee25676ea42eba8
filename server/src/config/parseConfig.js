import { z } from 'zod';
import { SetupError } from '../errors.js';
import { RATE_LIMITS } from './limits.js';

function createListSchema(itemSchema) {
  return z
    .string()
    .default('')
    .transform(text =>
      text
        .split(',')
        .map(item => item.trim())
        .filter(Boolean),
    )
    .pipe(z.array(itemSchema));
}

function isSecureOrigin(url) {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || hostname === 'localhost';
}

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected a postgres:// URL',
  }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'expected an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string('expected an e-mail address').includes('@'),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      abort: true,
      error: 'expected an https:// URL',
    })
    .refine(
      isSecureOrigin,
      'expected https:// for a host other than localhost',
    ),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'http']).default('http'),
  APPLE_APP_IDS: createListSchema(
    z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'expected TEAMID.bundleId'),
  ),
  ANDROID_PACKAGE_NAME: z.string().min(1).default('org.goldcrest.app'),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(
        /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
        'expected SHA-256 as 32 hex bytes with colons',
      ),
  ),
});

function parseVariables(schema, environment) {
  const { data, error } = schema.safeParse(environment);
  if (error) {
    const causes = error.issues.map(
      ({ path, message }) => `${path[0]}: ${message}`,
    );
    throw new SetupError(`Invalid environment. ${causes.join('; ')}`);
  }
  return data;
}

/** Returns the validated `DATABASE_URL`, for commands that need no other variable. */
export function parseDatabaseUrl(environment) {
  return parseVariables(
    environmentSchema.pick({ DATABASE_URL: true }),
    environment,
  ).DATABASE_URL;
}

/** Returns the server's configuration. Throws a SetupError that names each invalid variable. */
export function parseConfig(environment) {
  const variables = parseVariables(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: variables.PUBLIC_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    appleAppIds: variables.APPLE_APP_IDS,
    androidPackageName: variables.ANDROID_PACKAGE_NAME,
    androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    rateLimits: RATE_LIMITS,
  };
}
