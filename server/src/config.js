import path from 'node:path';
import { z } from 'zod';

const positiveInteger = z.coerce.number().int().positive();

function splitList(text) {
  return text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);
}

function isOrigin(text) {
  return URL.canParse(text) && new URL(text).origin === text;
}

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  DATABASE_TIMEOUT_MS: positiveInteger.default(4000),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  MEDIA_DIRECTORY: z.string().default('media'),
  TRUST_PROXY: z.coerce.number('must be the number of proxies').int().min(0).default(0),
  CORS_ORIGINS: z
    .string()
    .transform(splitList)
    .pipe(z.array(z.string().refine(isOrigin, 'must be an origin such as https://example.com')))
    .default([]),
  RATE_LIMIT_WINDOW_SECONDS: positiveInteger.default(3600),
  // The largest project takes 111 writes: 110 photos and the record.
  RATE_LIMIT_PER_INSTALL: positiveInteger.default(500),
  RATE_LIMIT_PER_ADDRESS: positiveInteger.default(2000),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug']).default('info'),
});

/**
 * Validates the environment variables. An empty variable counts as unset.
 *
 * @throws {Error} naming each invalid variable, without its value
 */
export function loadConfig(environment) {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    const messages = result.error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${messages.join('; ')}`);
  }

  const variables = result.data;
  return {
    database: {
      url: variables.DATABASE_URL,
      poolSize: variables.DATABASE_POOL_SIZE,
      timeoutMs: variables.DATABASE_TIMEOUT_MS,
    },
    host: variables.HOST,
    port: variables.PORT,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    trustedProxyCount: variables.TRUST_PROXY,
    corsOrigins: variables.CORS_ORIGINS,
    rateLimit: {
      windowSeconds: variables.RATE_LIMIT_WINDOW_SECONDS,
      writesPerInstall: variables.RATE_LIMIT_PER_INSTALL,
      writesPerAddress: variables.RATE_LIMIT_PER_ADDRESS,
    },
    logLevel: variables.LOG_LEVEL,
  };
}
