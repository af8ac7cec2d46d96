import {sql, type Placeholder, type SQL} from 'drizzle-orm';
import {
  couriers,
  isOfferPending,
  isOrderUnassigned,
  isShiftActive,
  offers,
  orders,
  shifts,
} from '../../db/schema/index.js';
import {existsForRow} from '../../db/subqueries.js';
import {hasCurrentOrder, isShiftOverdue} from '../shifts/conditions.js';

/** The courier may be offered the order during the shift. For a query over orders, couriers and shifts. */
export function isCourierEligible(now: Date | Placeholder): SQL {
  return sql`(
    ${isOrderUnassigned}
    and ${couriers.status} = 'active'
    and ${couriers.vehicle} = ${orders.transportMode}
    and ${shifts.courierId} = ${couriers.id}
    and ${shifts.zoneIds} @> array[${orders.zoneId}]
    and ${isShiftActive}
    and not ${isShiftOverdue(now)}
    and not ${hasCurrentOrder}
  )`;
}

/**
 * The offer can be accepted. Dispatch takes no row locks, so it can create an offer just as its order is taken or its
 * courier starts a break. The stored response alone is therefore not enough.
 */
export function isOfferOpen(now: Date | Placeholder): SQL {
  // The limit makes this a lookup by ID. PostgreSQL could otherwise scan the unassigned orders for each offer.
  const offeredOrder = sql`(select * from ${orders} where ${orders.id} = ${offers.orderId} limit 1) as ${orders}`;
  const isStillEligible = existsForRow(sql`
    select from ${offeredOrder}, ${couriers}, ${shifts}
    where ${couriers.id} = ${offers.courierId} and ${isCourierEligible(now)}`);
  return sql`(${isOfferPending} and ${offers.expiresAt} > ${now} and ${isStillEligible})`;
}

/** The offer is no longer open, but is still stored as pending. */
export function isOfferStale(now: Date): SQL {
  return sql`(${isOfferPending} and not ${isOfferOpen(now)})`;
}
