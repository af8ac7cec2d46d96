import {and, eq} from 'drizzle-orm';
import type {Queryable} from '../../db/client.js';
import {
  isOrderInProgress,
  lateSubmissions,
  orderEvents,
  orders,
  type LateSubmissionRow,
  type OrderEventRow,
  type OrderRow,
} from '../../db/schema/index.js';
import {ApiError, requireFound} from '../../http/errors.js';

/** With `courierId`, another courier's order is not found. */
export async function getOrderRow(db: Queryable, orderId: string, courierId?: string): Promise<OrderRow> {
  const [order] = await selectOrder(db, orderId, courierId);
  return requireFound(order, `Order ${orderId}`);
}

/** With `courierId`, another courier's order is not found. */
export async function lockOrder(tx: Queryable, orderId: string, courierId?: string): Promise<OrderRow> {
  const [order] = await selectOrder(tx, orderId, courierId).for('no key update');
  return requireFound(order, `Order ${orderId}`);
}

export async function findCurrentOrder(db: Queryable, courierId: string): Promise<OrderRow | undefined> {
  const [order] = await db
    .select()
    .from(orders)
    .where(and(eq(orders.courierId, courierId), isOrderInProgress));
  return order;
}

export async function assertNoCurrentOrder(tx: Queryable, courierId: string): Promise<void> {
  const order = await findCurrentOrder(tx, courierId);
  if (order) {
    throw new ApiError('order_in_progress', `Order ${order.id} is in state ${order.state}`);
  }
}

/** Oldest first. */
export function listOrderEvents(db: Queryable, orderId: string): Promise<OrderEventRow[]> {
  return db.select().from(orderEvents).where(eq(orderEvents.orderId, orderId)).orderBy(orderEvents.sequence);
}

export function listLateSubmissions(db: Queryable, orderId: string): Promise<LateSubmissionRow[]> {
  return db.select().from(lateSubmissions).where(eq(lateSubmissions.orderId, orderId)).orderBy(lateSubmissions.kind);
}

function selectOrder(db: Queryable, orderId: string, courierId: string | undefined) {
  return db
    .select()
    .from(orders)
    .where(and(eq(orders.id, orderId), courierId === undefined ? undefined : eq(orders.courierId, courierId)));
}
