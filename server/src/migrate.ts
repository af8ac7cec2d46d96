import {configSchema, parseConfig} from './config.js';
import {migrateDatabase} from './db/migrations.js';
import {exitWithError} from './process.js';

async function main(): Promise<void> {
  const {DATABASE_URL} = parseConfig(configSchema.pick({DATABASE_URL: true}), process.env);
  await migrateDatabase(DATABASE_URL);
  console.log('The database is up to date.');
}

main().catch(exitWithError);
