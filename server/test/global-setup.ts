import {withMaintenanceConnection} from '../dev/databases.js';
import {exitWithError} from '../src/process.js';

/** Reports an unreachable PostgreSQL server once, and not in every test file. */
export async function setup() {
  await withMaintenanceConnection(client => client.query('select 1')).catch(exitWithError);
}
