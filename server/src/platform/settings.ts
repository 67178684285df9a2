import { existsSync, readFileSync } from 'node:fs';
import { z } from 'zod';
import { StartupError } from './errors';

export type Settings = {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** The origin at which users reach the server. */
  publicUrl: string;
  host: string;
  port: number;
  tls?: { cert: Buffer; key: Buffer };
  trustedProxies: string[];
  corsOrigins: string[];
  mapTiles?: { urlTemplate: string; attribution: string };
  metricsAddress?: { host: string; port: number };
  logLevel: string;
};

export function isLoopbackHost(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|::1|\[::1\])$/.test(host);
}

function createListSchema(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item))
    .default([]);
}

const originSchema = z
  .url({ protocol: /^https?$/, abort: true, error: 'must be an address such as https://parvis.example.com' })
  .refine((url) => new URL(url).pathname === '/', 'must have no path')
  .transform((url) => new URL(url).origin);

const portSchema = z.coerce.number('must be a port number').int().min(0).max(65535);

const fileSchema = z
  .string()
  .refine(existsSync, 'must be the path of an existing file')
  .transform((path) => readFileSync(path));

const databaseVariablesSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgresql://parvis@db.example.com/parvis'),
});

const variablesSchema = databaseVariablesSchema.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an address such as smtps://user:password@mail.example.com',
  }),
  MAIL_FROM: z.string('is required').includes('@', 'must hold an e-mail address'),
  PUBLIC_URL: originSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TLS_CERT_FILE: fileSchema.optional(),
  TLS_KEY_FILE: fileSchema.optional(),
  TRUST_PROXY: createListSchema(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
      'must list the IP addresses or CIDR ranges of the proxies',
    ),
  ),
  CORS_ORIGINS: createListSchema(originSchema),
  MAP_TILE_URL: z
    .string()
    .regex(
      /^https:\/\/[\w.:-]+\/\S*\{z\}/,
      'must be an address such as https://tiles.example.com/{z}/{x}/{y}.png',
    )
    .optional(),
  MAP_TILE_ATTRIBUTION: z.string().default(''),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

function parseVariables<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const nonEmptyVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(nonEmptyVariables);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${String(issue.path[0])} ${issue.message}`);
  throw new StartupError(['Invalid settings:', ...problems].join('\n'));
}

function assertEncryptedTransport({ publicUrl, host, tls, trustedProxies }: Settings): void {
  const { protocol, hostname } = new URL(publicUrl);
  if (protocol === 'http:' && (tls || !isLoopbackHost(hostname) || !isLoopbackHost(host))) {
    throw new StartupError(
      'PUBLIC_URL must use https unless both it and HOST are loopback addresses and TLS is off.',
    );
  }
  if (protocol === 'https:' && !tls && trustedProxies.length === 0) {
    throw new StartupError('PUBLIC_URL uses https: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY.');
  }
}

/** Returns the environment, completed by `.env` in the working directory. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseVariables(databaseVariablesSchema, environment).DATABASE_URL;
}

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = parseVariables(variablesSchema, environment);
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = variables;
  if (Boolean(cert) !== Boolean(key))
    throw new StartupError('Set both TLS_CERT_FILE and TLS_KEY_FILE, or neither.');

  const settings: Settings = {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: variables.PUBLIC_URL,
    host: variables.HOST,
    port: variables.PORT,
    tls: cert && key && { cert, key },
    trustedProxies: variables.TRUST_PROXY,
    corsOrigins: variables.CORS_ORIGINS,
    mapTiles: variables.MAP_TILE_URL
      ? { urlTemplate: variables.MAP_TILE_URL, attribution: variables.MAP_TILE_ATTRIBUTION }
      : undefined,
    metricsAddress:
      variables.METRICS_PORT === undefined
        ? undefined
        : { host: variables.METRICS_HOST, port: variables.METRICS_PORT },
    logLevel: variables.LOG_LEVEL,
  };
  assertEncryptedTransport(settings);
  return settings;
}
