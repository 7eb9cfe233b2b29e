import {z} from 'zod';
import {isLoopbackUrl} from './adapters/loopback';
import {SMS_BODY_FORMATS, SMS_NUMBER_FORMATS} from './adapters/smsGateway';
import {SetupError} from './src/setupError';

const MIN_SECRET_KEY_LENGTH = 32;
const MAX_PORT = 65_535;

function createUrlSchema(protocol: RegExp, example: string) {
  return z.url({
    protocol,
    hostname: /./,
    abort: true,
    error: `Expected an address such as ${example}`,
  });
}

function createSecureUrlSchema(example: string) {
  return createUrlSchema(/^https?$/, example).refine(
    url => url.startsWith('https:') || isLoopbackUrl(url),
    'Expected https://; http:// is allowed only on loopback',
  );
}

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Expected a JSON object such as {"name":"value"}');
    return z.NEVER;
  }
}

const countSchema = z.coerce
  .number('Expected a whole number of 1 or more')
  .int()
  .min(1);
const portSchema = z.coerce
  .number(`Expected a port from 0 to ${MAX_PORT}`)
  .int()
  .min(0)
  .max(MAX_PORT);
const jsonObjectSchema = z
  .string()
  .transform(parseJson)
  .pipe(z.record(z.string(), z.string()));
const addressListSchema = z
  .string()
  .transform(text => text.split(/\s*,\s*/))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'Expected IP addresses or CIDR ranges, separated by commas',
      ),
    ),
  );

export const databaseVariablesSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected postgres://USER:PASSWORD@HOST:PORT/DATABASE',
  }),
});

/** docs/operations.md describes each variable. */
export const serverVariablesSchema = databaseVariablesSchema.extend({
  SECRET_KEY: z
    .string(
      `Expected ${MIN_SECRET_KEY_LENGTH} or more random characters, such as from "openssl rand -hex 32"`,
    )
    .min(MIN_SECRET_KEY_LENGTH),
  PUBLIC_URL: createSecureUrlSchema('https://walk.example.jp')
    .refine(
      url => new URL(url).pathname === '/',
      'Expected an address without a path',
    )
    .transform(url => new URL(url).origin),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtp://USER:PASSWORD@HOST:587'),
  MAIL_FROM: z
    .string('Expected ADDRESS or "NAME <ADDRESS>"')
    .regex(/^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/),
  SMTP_REQUIRE_TLS: z.stringbool().optional(),

  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(8080),
  TRUSTED_PROXIES: addressListSchema.default(['127.0.0.1', '::1']),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  MAP_TILE_URL: createSecureUrlSchema(
    'https://HOST/{z}/{x}/{y}.png',
  ).optional(),
  MAP_TILE_ATTRIBUTION: z.string().optional(),

  DATABASE_POOL_SIZE: countSchema.default(15),
  MAX_REQUESTS_PER_MINUTE: countSchema.optional(),
  MAX_ANONYMOUS_REQUESTS_PER_MINUTE: countSchema.optional(),
  LOAD_SHEDDING: z.stringbool().default(true),
  MAX_EVENT_LOOP_DELAY_MS: countSchema.default(500),
  MAX_QUEUED_QUERIES: countSchema.default(2000),

  SMS_GATEWAY_URL: createSecureUrlSchema('https://HOST/PATH').optional(),
  SMS_GATEWAY_HEADERS: jsonObjectSchema.default({}),
  SMS_GATEWAY_BODY_FORMAT: z.enum(SMS_BODY_FORMATS).default('json'),
  SMS_GATEWAY_NUMBER_FORMAT: z.enum(SMS_NUMBER_FORMATS).default('e164'),
  SMS_GATEWAY_RECIPIENT_FIELD: z.string().default('to'),
  SMS_GATEWAY_TEXT_FIELD: z.string().default('text'),
  SMS_GATEWAY_EXTRA_FIELDS: jsonObjectSchema.default({}),
  MAX_SMS_PER_DAY: countSchema.optional(),
});
export type ServerVariables = z.output<typeof serverVariablesSchema>;

/** Throws one `SetupError` that names every missing or invalid variable, and quotes no value. */
export function parseEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  // A blank variable counts as unset.
  const variables = Object.fromEntries(
    Object.keys(schema.shape).map(name => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return `${name} is ${variables[name] ? 'invalid' : 'not set'}. ${message}.`;
  });
  throw new SetupError(problems.join('\n'));
}
