import {sql} from 'drizzle-orm';
import {boolean, check, index, integer, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {createCurrencyColumn, createSequenceColumn, createTimestampColumn} from './columns.js';
import {couriers} from './couriers.js';
import {ledgerEntryKind} from './enums.js';
import {orders} from './orders.js';

/** Append-only: a trigger in the migrations rejects UPDATE, DELETE and TRUNCATE. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: createSequenceColumn(),
    courierId: uuid()
      .notNull()
      .references(() => couriers.id),
    orderId: uuid().references(() => orders.id),
    kind: ledgerEntryKind().notNull(),
    amount: integer().notNull(),
    currency: createCurrencyColumn().notNull(),
    isManual: boolean().notNull().default(false),
    note: text(),
    occurredAt: createTimestampColumn('at').notNull(),
  },
  table => [
    uniqueIndex('ledger_entries_one_automatic_per_order_and_kind')
      .on(table.orderId, table.kind)
      .where(sql`not ${table.isManual}`),
    // Has every column that a total reads, so a balance is an index-only scan.
    index('ledger_entries_totals').on(
      table.courierId,
      table.occurredAt,
      table.currency,
      table.kind,
      table.isManual,
      table.amount,
    ),
    index('ledger_entries_by_courier').on(table.courierId, table.sequence),
    index('ledger_entries_by_order').on(table.orderId),
    check('ledger_entries_automatic_has_order', sql`${table.isManual} or ${table.orderId} is not null`),
  ],
);
