import {listPhotoKeys} from './photos.js';
import {queryRows} from './server.js';

/** Returns every stored row, queued job and photo key, for asserting that a request changed nothing. */
export async function captureStoredState() {
  const tables = await queryRows(`select tablename from pg_tables where schemaname = 'public'`);
  const state = {photoKeys: await listPhotoKeys()};
  for (const table of [...tables.map(row => row.tablename), 'graphile_worker.jobs']) {
    state[table] = await queryRows(`select stored_row::text from ${table} stored_row order by 1`);
  }
  return state;
}

/** Returns how many rows each table gained, and how many photos were stored, while `action` ran. */
export async function countAdditions(action: () => PromiseLike<unknown>) {
  const before = await captureStoredState();
  await action();
  const after = await captureStoredState();
  return Object.fromEntries(Object.keys(after).map(name => [name, after[name].length - before[name].length]));
}
