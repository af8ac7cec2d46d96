import {and, desc, eq, gte, isNotNull, lt, not, sql, type SQL} from 'drizzle-orm';
import type {Context} from '../../context.js';
import type {Queryable} from '../../db/client.js';
import {ledgerEntries, orders} from '../../db/schema/index.js';
import {readSnapshot} from '../../db/transaction.js';
import {sortByCurrency} from './currencies.js';
import type {LedgerEntry, Period, Statement, StatementOrder} from './schemas.js';
import {listPeriodTotals} from './totals.js';

const NEWEST_FIRST = [desc(ledgerEntries.occurredAt), desc(ledgerEntries.sequence)];

export function getStatement({db, config}: Context, courierId: string, period: Period): Promise<Statement> {
  const entryFilter = and(
    eq(ledgerEntries.courierId, courierId),
    gte(ledgerEntries.occurredAt, period.from),
    lt(ledgerEntries.occurredAt, period.to),
  );
  return readSnapshot(db, async tx => ({
    totals: sortByCurrency(config, await listPeriodTotals(tx, courierId, period)),
    orders: await listStatementOrders(tx, entryFilter),
    manualEntries: await listManualEntries(tx, entryFilter),
  }));
}

// An order that was delivered, or cancelled after pickup, has exactly one automatic store_paid entry.
function listStatementOrders(tx: Queryable, entryFilter: SQL | undefined): Promise<StatementOrder[]> {
  // The limit makes this one index lookup per entry. For a long ledger, a plain join can scan every order.
  const order = tx.select().from(orders).where(eq(orders.id, ledgerEntries.orderId)).limit(1).as('entry_order');
  return tx
    .select({
      id: order.id,
      state: order.state,
      storeName: order.storeName,
      occurredAt: ledgerEntries.occurredAt,
      fee: sql<number>`case when ${order.state} = 'delivered' then ${order.fee} else 0 end`,
      currency: order.currency,
      hasProof: isNotNull(order.proofPhotoKey).mapWith(Boolean),
    })
    .from(ledgerEntries)
    .crossJoinLateral(order)
    .where(and(entryFilter, eq(ledgerEntries.kind, 'store_paid'), not(ledgerEntries.isManual)))
    .orderBy(...NEWEST_FIRST);
}

function listManualEntries(tx: Queryable, entryFilter: SQL | undefined): Promise<LedgerEntry[]> {
  return tx
    .select()
    .from(ledgerEntries)
    .where(and(entryFilter, ledgerEntries.isManual))
    .orderBy(...NEWEST_FIRST);
}
