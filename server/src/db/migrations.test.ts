import {readMigrationFiles} from 'drizzle-orm/migrator';
import {describe, expect, it, onTestFinished} from 'vitest';
import {createTemporaryStorage} from '../../dev/temporary-storage.js';
import {repeatConcurrently} from '../../test/client.js';
import {withConnection} from './client.js';
import {migrateDatabase} from './migrations.js';

const migrations = readMigrationFiles({migrationsFolder: 'migrations'});

describe('the migrations', () => {
  it('are applied once by concurrent runs', async () => {
    const {environment, remove} = await createTemporaryStorage('wardiya_test');
    onTestFinished(remove);

    await repeatConcurrently(3, () => migrateDatabase(environment.DATABASE_URL));

    const {rowCount} = await withConnection(environment.DATABASE_URL, client =>
      client.query('select from drizzle.__drizzle_migrations'),
    );
    expect(rowCount).toBe(migrations.length);
  });

  it('have increasing timestamps, because Drizzle skips one that is older than the last applied', () => {
    const timestamps = migrations.map(migration => migration.folderMillis);

    expect(timestamps).toEqual(timestamps.toSorted((first, second) => first - second));
  });
});
