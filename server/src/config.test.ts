import {readFile} from 'node:fs/promises';
import {parseEnv} from 'node:util';
import {describe, expect, it} from 'vitest';
import {createProductionEnvironment} from '../test/processes.js';
import {parseConfig, productionConfigSchema} from './config.js';

describe('the production configuration', () => {
  it.each([
    ['DATABASE_URL', 'mysql://localhost/wardiya'],
    ['PORT', '70000'],
    ['ADMIN_API_KEY', 'short'],
    ['ADMIN_API_KEY', undefined],
    ['AUTH_CODE_SECRET', undefined],
    ['SMS_GATEWAY_URL', 'kannel'],
    ['MANAGEMENT_WEBHOOK_URL', 'https://user:password@localhost/'],
    ['MANAGEMENT_WEBHOOK_SECRET', 'whsec_not base64'],
    ['OPERATIONS_PHONE', '0770'],
    ['TIME_ZONE', 'Baghdad'],
    ['DEFAULT_COUNTRY', 'Iraq'],
    ['CURRENCIES', 'IQD'],
    ['TRUSTED_PROXY_COUNT', '-1'],
  ])('names %s when its value is %s', (name, value) => {
    const environment = {...createProductionEnvironment('http://localhost/'), [name]: value};

    expect(() => parseConfig(productionConfigSchema, environment)).toThrow(`Invalid configuration. ${name}:`);
  });

  it('has every variable in .env.example', async () => {
    const example = parseEnv(await readFile('.env.example', 'utf8'));

    expect(Object.keys(example).sort()).toEqual(Object.keys(productionConfigSchema.shape).sort());
  });
});
