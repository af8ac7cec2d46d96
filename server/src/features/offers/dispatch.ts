import {and, eq, sql, type SQL} from 'drizzle-orm';
import type {Context} from '../../context.js';
import {ADVISORY_LOCK_KEYS} from '../../db/advisory-locks.js';
import {couriers, offers, orders, shifts} from '../../db/schema/index.js';
import {runTransaction, type TransactionScope} from '../../db/transaction.js';
import {addMilliseconds, SECOND_MS} from '../../lib/time.js';
import {isCourierEligible} from './conditions.js';
import {expireStaleOffers} from './expiry.js';

const OFFER_LIFETIME_MS = 45 * SECOND_MS;
const REPEAT_DELAY_MS = 30 * SECOND_MS;
const MAX_OFFERS_PER_COURIER_AND_ORDER = 3;

/** Expires stale offers, then offers each unassigned order to the couriers to whom an offer is due. */
export async function dispatchOffers(context: Context): Promise<void> {
  await runTransaction(context, expireStaleOffers);
  await runTransaction(context, async scope => {
    const {rows} = await scope.tx.execute<{isAcquired: boolean}>(
      sql`select pg_try_advisory_xact_lock(${ADVISORY_LOCK_KEYS.offerDispatch}) as "isAcquired"`,
    );
    if (rows[0]?.isAcquired) {
      await createOffers(scope);
    }
  });
}

/** Needs no advisory lock, because other transactions cannot see the order yet. */
export async function offerNewOrder(scope: TransactionScope, orderId: string): Promise<void> {
  await createOffers(scope, eq(orders.id, orderId));
}

async function createOffers({tx, now, pushAfterCommit}: TransactionScope, orderFilter?: SQL): Promise<void> {
  const {rows} = await tx.execute<{courierId: string}>(sql`
    insert into ${offers} (order_id, courier_id, expires_at)
    select ${orders.id}, ${couriers.id}, ${addMilliseconds(now, OFFER_LIFETIME_MS)}
    from ${orders}, ${couriers}, ${shifts}
    where ${and(orderFilter, isCourierEligible(now), isOfferDue(now))}
    returning courier_id as "courierId"`);
  const courierIds = rows.map(row => row.courierId);
  pushAfterCommit.sendToCouriers(courierIds, {type: 'offers_changed'});
}

/** The earlier offers of the order to the courier, if any, allow another one. */
function isOfferDue(now: Date): SQL {
  return sql`not exists (
    select from ${offers}
    where ${offers.orderId} = ${orders.id} and ${offers.courierId} = ${couriers.id}
    having count(*) >= ${MAX_OFFERS_PER_COURIER_AND_ORDER}
      or bool_or(${offers.response} <> 'expired')
      or max(${offers.expiresAt}) > ${addMilliseconds(now, -REPEAT_DELAY_MS)}
  )`;
}
