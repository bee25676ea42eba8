import { z } from 'zod';
import { SetupError } from '../errors.js';
import {
  isLoopbackHost,
  requireDatabaseTls,
  requireSmtpTls,
} from './connectionUrls.js';
import { QUOTAS } from './quotas.js';
import { RATE_LIMITS } from './rateLimits.js';

// A request that meets one timeout, and a second in its rollback, ends within the phone's 15 s.
const DATABASE_TIMEOUTS = { lockMs: 3000, statementMs: 5000, responseMs: 6000 };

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
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: 'expected a postgres:// URL',
    })
    .transform(requireDatabaseTls),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'expected an smtp:// or smtps:// URL',
    })
    .transform(requireSmtpTls),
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
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).optional(),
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
  // An empty variable is unset. It would otherwise be coerced to the number 0.
  const { data, error } = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  if (error) {
    const causes = error.issues.map(
      ({ path, message }) => `${path[0]}: ${message}`,
    );
    throw new SetupError(`Invalid environment. ${causes.join('; ')}`);
  }
  return data;
}

/** Phones reach a loopback address only through a proxy. Elsewhere, no default is safe. */
function getTrustedProxyCount({ HOST, TRUSTED_PROXY_COUNT }) {
  if (TRUSTED_PROXY_COUNT === undefined && !isLoopbackHost(HOST)) {
    throw new SetupError(
      `Invalid environment. TRUSTED_PROXY_COUNT: expected the number of proxies, because HOST ${HOST} is not a loopback address`,
    );
  }
  return TRUSTED_PROXY_COUNT ?? 1;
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
    databaseTimeouts: DATABASE_TIMEOUTS,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: variables.PUBLIC_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: getTrustedProxyCount(variables),
    logLevel: variables.LOG_LEVEL,
    appleAppIds: variables.APPLE_APP_IDS,
    androidPackageName: variables.ANDROID_PACKAGE_NAME,
    androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    rateLimits: RATE_LIMITS,
    quotas: QUOTAS,
  };
}
