import {fileURLToPath} from 'node:url';
import {configSchema, parseConfig, type Config} from '../src/config.js';

export const DEV_ENVIRONMENT = {
  DATABASE_URL: process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/wardiya_dev',
  MEDIA_DIRECTORY: fileURLToPath(new URL('../.media', import.meta.url)),
  LOG_LEVEL: 'warn',
  ADMIN_API_KEY: 'wardiya-dev-admin-key-0123456789abcdef',
  AUTH_CODE_SECRET: 'wardiya-dev-code-secret-0123456789abcdef',
  OPERATIONS_PHONE: '+9647700000999',
  TIME_ZONE: 'Asia/Baghdad',
  DEFAULT_COUNTRY: 'IQ',
  CURRENCIES: 'IQD:0,USD:2',
};

export function createDevConfig(overrides: NodeJS.ProcessEnv): Config {
  return parseConfig(configSchema, {...DEV_ENVIRONMENT, ...overrides});
}
