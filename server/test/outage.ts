import {onTestFinished} from 'vitest';
import {getDatabaseName, withMaintenanceConnection} from '../dev/databases.js';
import {server} from './server.js';

/** Makes the test database drop its connections and refuse new ones, as during a restart of PostgreSQL. */
export async function startDatabaseOutage() {
  const name = getDatabaseName(server.environment.DATABASE_URL);

  async function endOutage() {
    await withMaintenanceConnection(client => client.query(`alter database ${name} allow_connections true`));
  }
  onTestFinished(endOutage);

  await withMaintenanceConnection(async client => {
    await client.query(`alter database ${name} allow_connections false`);
    await client.query('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [name]);
  });
  return {end: endOutage};
}
