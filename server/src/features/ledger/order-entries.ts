import {eq} from 'drizzle-orm';
import type {Queryable} from '../../db/client.js';
import {ledgerEntries, type OrderRow} from '../../db/schema/index.js';
import type {LedgerEntry} from './schemas.js';

type OrderAmounts = Pick<OrderRow, 'id' | 'currency' | 'fee' | 'collectCustomerAmount' | 'payStoreAmount'>;

/** Writes all three entries, also those with an amount of 0. */
export async function recordDeliveryEntries(
  tx: Queryable,
  courierId: string,
  order: OrderAmounts,
  occurredAt: Date,
): Promise<void> {
  await tx.insert(ledgerEntries).values(createDeliveryEntries(courierId, order, occurredAt));
}

/** For an order that is cancelled after the courier has paid the store. */
export async function recordStorePayment(
  tx: Queryable,
  courierId: string,
  order: OrderAmounts,
  occurredAt: Date,
): Promise<void> {
  const entries = createDeliveryEntries(courierId, order, occurredAt);
  await tx.insert(ledgerEntries).values(entries.filter(entry => entry.kind === 'store_paid'));
}

export function listOrderEntries(db: Queryable, orderId: string): Promise<LedgerEntry[]> {
  return db.select().from(ledgerEntries).where(eq(ledgerEntries.orderId, orderId)).orderBy(ledgerEntries.sequence);
}

function createDeliveryEntries(
  courierId: string,
  order: OrderAmounts,
  occurredAt: Date,
): (typeof ledgerEntries.$inferInsert)[] {
  const entry = {courierId, orderId: order.id, currency: order.currency, occurredAt};
  return [
    {...entry, kind: 'fee', amount: order.fee},
    {...entry, kind: 'cash_collected', amount: order.collectCustomerAmount},
    {...entry, kind: 'store_paid', amount: -order.payStoreAmount},
  ];
}
