// Reads and checks the settings that .env.example describes.
import { isIP } from 'node:net';
import * as v from 'valibot';

// Issuers and key addresses are not settings, so no deployment can trust another provider.
const APPLE = {
  issuers: ['https://appleid.apple.com'],
  jwksUrl: 'https://appleid.apple.com/auth/keys',
};
const GOOGLE = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

const isOrigin = (text) => URL.canParse(text) && new URL(text).origin === text;

function isAddressRange(text) {
  const [, address, prefixLength = 1] = text.match(/^(.*?)(?:\/(\d+))?$/s);
  const maxPrefixLength = { 4: 32, 6: 128 }[isIP(address)];
  return prefixLength >= 1 && prefixLength <= maxPrefixLength;
}

function createIntegerSetting(min, max) {
  return v.pipe(
    v.string(),
    v.transform(Number),
    v.check(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      `expected an integer from ${min} to ${max}`,
    ),
  );
}

function createListSetting(...itemChecks) {
  const listSchema = v.pipe(
    v.string(),
    v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
    v.array(v.pipe(v.string(), ...itemChecks)),
  );
  return v.optional(listSchema, '');
}

const settingsSchema = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL')),
    HOST: v.optional(v.string(), '0.0.0.0'),
    PORT: v.optional(createIntegerSetting(0, 65535), '3000'),
    APPLE_CLIENT_IDS: createListSetting(),
    GOOGLE_CLIENT_IDS: createListSetting(),
    CORS_ORIGINS: createListSetting(
      v.check(isOrigin, 'expected origins without a path, such as https://app.example.com'),
    ),
    TRUSTED_PROXIES: createListSetting(
      v.check(isAddressRange, 'expected IP addresses or CIDR ranges, such as 10.0.0.0/8'),
    ),
    RATE_LIMIT: v.optional(createIntegerSetting(1, 1e9)),
    ACCOUNT_QUOTA_MB: v.optional(createIntegerSetting(1, 1e6)),
    DATABASE_POOL_SIZE: v.optional(createIntegerSetting(1, 100)),
    LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `expected ${LOG_LEVELS.join(', ')}`), 'info'),
  },
  'is missing',
);

/**
 * @param {Record<string, string>} environment A blank variable counts as unset.
 * @returns {import('./server.js').ServerOptions & { host: string, port: number }}
 * @throws {Error} Names every invalid setting, but no value, which may hold a password.
 */
export function readConfig(environment) {
  const variables = Object.entries(environment)
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value !== '');
  const result = v.safeParse(settingsSchema, Object.fromEntries(variables));
  if (!result.success) {
    const problems = result.issues.map(({ path, message }) => `${path[0].key}: ${message}`);
    throw new Error([...new Set(problems)].join('; '));
  }

  const settings = result.output;
  const providers = Object.entries({
    apple: { ...APPLE, audiences: settings.APPLE_CLIENT_IDS },
    google: { ...GOOGLE, audiences: settings.GOOGLE_CLIENT_IDS },
  });
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    providers: Object.fromEntries(providers.filter(([, { audiences }]) => audiences.length > 0)),
    corsOrigins: settings.CORS_ORIGINS,
    trustedProxies: settings.TRUSTED_PROXIES,
    rateLimit: settings.RATE_LIMIT,
    quotaMegabytes: settings.ACCOUNT_QUOTA_MB,
    poolSize: settings.DATABASE_POOL_SIZE,
    logLevel: settings.LOG_LEVEL,
  };
}
