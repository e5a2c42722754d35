import dotenv from 'dotenv';
import express from 'express';
import { z } from 'zod';
import { StartupError } from '../shared/startup';

const requiredText = z.string('is required').trim();
const createUrlSchema = (protocol: RegExp, example: string): z.ZodType<string, string> =>
  requiredText.pipe(z.url({ protocol, hostname: /./, error: `must look like ${example}` }));
const webUrlSchema = createUrlSchema(/^https?$/, 'https://queue.example.org');
const createIntegerSchema = (min: number, max: number): z.ZodType<number> =>
  z.coerce.number(`must be an integer from ${min} to ${max}`).int().min(min).max(max);

/** Express reads a number as a hop count and a string as a list of addresses. */
function parseTrustProxy(value: string): number | string {
  if (value === 'false') return 0;
  if (value === 'true') return 1;
  return /^\d+$/.test(value) ? Number(value) : value;
}

function isValidTrustProxy(value: number | string): boolean {
  try {
    express().set('trust proxy', value);
    return true;
  } catch {
    return false;
  }
}

const originListSchema = requiredText
  .transform((origins) => origins.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(webUrlSchema.transform((url) => new URL(url).origin)));

const databaseSchema = z.object({
  // The driver also accepts socket addresses without a host, which are not valid URLs.
  DATABASE_URL: requiredText.regex(
    /^postgres(ql)?:\/\//,
    'must look like postgresql://user:password@host/database',
  ),
});

const configSchema = databaseSchema.extend({
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: requiredText.regex(/\S@\S/, 'must look like Turnwell <queue@example.org>'),
  PUBLIC_URL: webUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  PORT: createIntegerSchema(0, 65535).default(3000),
  HOST: requiredText.default('127.0.0.1'),
  TRUST_PROXY: requiredText
    .transform(parseTrustProxy)
    .refine(isValidTrustProxy, 'must be a number of proxies or a list of their IP addresses')
    .default(0),
  ALLOWED_ORIGINS: originListSchema.default([]),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, Number.MAX_SAFE_INTEGER).default(3000),
});

export type Config = z.infer<typeof configSchema>;
type Environment = Record<string, string | undefined>;

function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new StartupError(`Invalid settings: ${[...new Set(problems)].join('; ')}`);
}

/** The process environment, completed from `.env` in the working directory. */
export function readEnvironment(): Environment {
  dotenv.config({ quiet: true });
  return process.env;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}
