import {sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import DataLoader from 'dataloader';

/**
 * Combines the keys of concurrent requests into one call. One batch runs at a time while the next one fills, so a
 * loader needs one connection, and more load makes its batches larger. Nothing is cached.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: readonly Key[]) => Promise<Value[]>,
): DataLoader<Key, Value> {
  let runningBatch = Promise.resolve<Value[]>([]);
  return new DataLoader(
    keys => {
      runningBatch = loadBatch(keys);
      return runningBatch;
    },
    {
      cache: false,
      batchScheduleFn: dispatch => void Promise.allSettled([runningBatch]).then(() => setImmediate(dispatch)),
    },
  );
}

/** Unlike an IN list, this gives a prepared statement the same text for any number of values. */
export function matchAny(column: PgColumn, placeholderName: string): SQL {
  return sql`${column} = any(${sql.placeholder(placeholderName)})`;
}
