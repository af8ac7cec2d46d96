import {getCountries} from 'libphonenumber-js';
import {z} from 'zod';
import {formatIssues} from './lib/validation.js';

const secretSchema = z.string().regex(/^\S{32,}$/, 'must have at least 32 characters and no whitespace');

// fetch rejects a URL with user information, and puts that URL into its error message.
const httpUrlSchema = z
  .url({protocol: /^https?$/, abort: true})
  .refine(url => !new URL(url).username && !new URL(url).password, 'must not contain user:password@');

const currenciesSchema = z
  .string()
  .regex(/^[A-Z]{3}:[0-4](,[A-Z]{3}:[0-4])*$/, 'must list codes with fraction digits, such as IQD:0,USD:2')
  .transform(list => Object.fromEntries(list.split(',').map(entry => [entry.slice(0, 3), Number(entry.slice(4))])));

export const configSchema = z.object({
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  ADMIN_API_KEY: secretSchema,
  AUTH_CODE_SECRET: secretSchema,
  MEDIA_DIRECTORY: z.string().min(1),
  OPERATIONS_PHONE: z.e164(),
  TIME_ZONE: z.string().refine(isTimeZone, 'must be an IANA time zone, such as Asia/Baghdad'),
  DEFAULT_COUNTRY: z.enum(getCountries(), 'must be a two-letter country code, such as IQ'),
  CURRENCIES: currenciesSchema,
});

export const productionConfigSchema = configSchema.extend({
  SMS_GATEWAY_URL: httpUrlSchema,
  MANAGEMENT_WEBHOOK_URL: httpUrlSchema,
  MANAGEMENT_WEBHOOK_SECRET: z
    .string()
    .regex(
      /^whsec_([A-Za-z\d+/]{4}){8,}([A-Za-z\d+/]{2}==|[A-Za-z\d+/]{3}=)?$/,
      'must be whsec_ and 24 or more bytes in base64',
    ),
});

export type Config = z.infer<typeof configSchema>;

export function parseConfig<Values>(schema: z.ZodType<Values>, environment: NodeJS.ProcessEnv): Values {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid configuration. ${formatIssues(result.error)}`);
  }
  return result.data;
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone});
    return true;
  } catch {
    return false;
  }
}
