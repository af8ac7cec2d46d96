import {sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import DataLoader from 'dataloader';

/** Combines the lookups of all requests in one event-loop iteration into one call. Nothing is cached. */
export function createBatchLoader<Value>(
  loadBatch: (keys: readonly string[]) => Promise<Value[]>,
): DataLoader<string, Value> {
  return new DataLoader(loadBatch, {cache: false, batchScheduleFn: dispatch => setImmediate(dispatch)});
}

/** Unlike an IN list, this gives a prepared statement the same text for any number of values. */
export function matchAny(column: PgColumn, placeholderName: string): SQL {
  return sql`${column} = any(${sql.placeholder(placeholderName)})`;
}
