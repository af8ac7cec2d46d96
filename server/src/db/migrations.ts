import {fileURLToPath} from 'node:url';
import {sql} from 'drizzle-orm';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {Logger, runMigrations} from 'graphile-worker';
import {ADVISORY_LOCK_KEYS} from './advisory-locks.js';
import {withConnection, type Database} from './client.js';
import {findDatabaseError} from './errors.js';

const UNDEFINED_TABLE_CODE = '42P01';

const migrationConfig = {migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url))};

/** Applies this server's migrations and graphile-worker's. Concurrent calls run one after the other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, async client => {
    await client.query('select pg_advisory_lock($1)', [ADVISORY_LOCK_KEYS.migration]);
    await runMigrations({connectionString: databaseUrl, logger: new Logger(() => () => undefined)});
    await migrate(drizzle({client}), migrationConfig);
  });
}

export async function assertMigrated(db: Database): Promise<void> {
  const expectedCount = readMigrationFiles(migrationConfig).length;
  const appliedCount = await countAppliedMigrations(db);
  if (appliedCount < expectedCount) {
    throw new Error(`The database has ${appliedCount} of ${expectedCount} migrations. Run \`npm run migrate\`.`);
  }
}

async function countAppliedMigrations(db: Database): Promise<number> {
  try {
    return await db.$count(sql`drizzle.__drizzle_migrations`);
  } catch (error) {
    if (findDatabaseError(error)?.code === UNDEFINED_TABLE_CODE) {
      return 0;
    }
    throw error;
  }
}
