import {and, eq, inArray, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {Queryable} from '../../db/client.js';
import {isOfferPending, offers} from '../../db/schema/index.js';
import type {TransactionScope} from '../../db/transaction.js';
import {isOfferStale} from './conditions.js';

/** Locks the matching pending offers in ID order, and returns their IDs. Call it at most once in a transaction. */
export async function lockPendingOffers(tx: Queryable, filter: SQL | undefined): Promise<string[]> {
  const rows = await tx
    .select({id: offers.id})
    .from(offers)
    .where(and(isOfferPending, filter))
    .orderBy(offers.id)
    .for('no key update');
  return rows.map(row => row.id);
}

export async function expireOffers(
  {tx, pushAfterCommit}: TransactionScope,
  lockedOfferIds: string[] | SQLWrapper,
): Promise<void> {
  const rows = await tx
    .update(offers)
    .set({response: 'expired'})
    .where(inArray(offers.id, lockedOfferIds))
    .returning({courierId: offers.courierId});
  const courierIds = rows.map(row => row.courierId);
  pushAfterCommit.sendToCouriers(courierIds, {type: 'offers_changed'});
}

export async function expireCourierOffers(scope: TransactionScope, courierId: string): Promise<void> {
  await expireOffers(scope, await lockPendingOffers(scope.tx, eq(offers.courierId, courierId)));
}

export async function expireOrderOffers(scope: TransactionScope, orderId: string): Promise<void> {
  await expireOffers(scope, await lockPendingOffers(scope.tx, eq(offers.orderId, orderId)));
}

/** Skips locked offers, so it never waits and cannot deadlock. The next run gets any that remain. */
export async function expireStaleOffers(scope: TransactionScope): Promise<void> {
  const staleOfferIds = scope.tx
    .select({id: offers.id})
    .from(offers)
    .where(isOfferStale(scope.now))
    .for('no key update', {skipLocked: true});
  await expireOffers(scope, staleOfferIds);
}
