import {sql, type Placeholder, type SQL} from 'drizzle-orm';
import {couriers, isOrderInProgress, isShiftRunning, isShiftScheduled, orders, shifts} from '../../db/schema/index.js';
import {existsForRow} from '../../db/subqueries.js';

/** The shift's courier has a current order. */
export const hasCurrentOrder = existsForRow(sql`
  select from ${orders} where ${orders.courierId} = ${shifts.courierId} and ${isOrderInProgress}`);

export function isShiftMissed(now: Date): SQL {
  return sql`(${isShiftScheduled} and ${shifts.plannedEnd} <= ${now})`;
}

/** So long after the planned end that the courier has probably forgotten the shift. */
export function isShiftOverdue(now: Date | Placeholder): SQL {
  return sql`(${shifts.plannedEnd} + interval '2 hours' <= ${now})`;
}

/** For a query that joins shifts and couriers. */
export function mustShiftEnd(now: Date): SQL {
  return sql`(
    ${isShiftRunning} and (${isShiftOverdue(now)} or ${couriers.status} = 'suspended') and not ${hasCurrentOrder}
  )`;
}
