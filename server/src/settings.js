import { z } from 'zod';

const DATABASE_URL_MESSAGE = 'set it to an address like postgres://user:password@host:5432/kakou';

const databaseSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
});

const proxySchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "expected the proxy's addresses or CIDR ranges, or loopback, separated by commas",
);

const serverSchema = databaseSchema.extend({
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .string()
    .transform((text) => text.split(/,\s*/))
    .pipe(z.array(proxySchema))
    .optional(),
  DELETION_RATE_LIMIT: z.coerce.number().int().min(1).optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'silent']).default('info'),
});

function parseEnvironment(schema, environment) {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `Invalid ${path[0]}: ${message}`);
  throw new Error(lines.join('\n'));
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readServerSettings(environment) {
  const variables = parseEnvironment(serverSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    deletionRateLimit: variables.DELETION_RATE_LIMIT,
    logLevel: variables.LOG_LEVEL,
  };
}
