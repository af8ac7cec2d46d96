import {and, desc, lt, type SQL} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import type {PageQuery} from '../http/schemas.js';
import type {Queryable} from './client.js';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type SequencedTable = PgTable & {sequence: PgColumn};

/** Returns rows newest first. The cursor is a sequence number, so every page costs the same. */
export async function selectPage<Table extends SequencedTable>(
  db: Queryable,
  table: Table,
  {limit, cursor}: PageQuery,
  filter?: SQL,
): Promise<Page<Table['$inferSelect']>> {
  const rows = await db
    .select()
    .from<PgTable>(table)
    .where(and(filter, cursor === undefined ? undefined : lt(table.sequence, cursor)))
    .orderBy(desc(table.sequence))
    .limit(limit + 1);
  const items = rows.slice(0, limit);
  return {items, nextCursor: rows.length > limit ? String(items.at(-1)?.sequence) : null};
}
