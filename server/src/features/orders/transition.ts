import {eq} from 'drizzle-orm';
import {orderEvents, orders, type OrderRow} from '../../db/schema/index.js';
import type {TransactionScope} from '../../db/transaction.js';
import {enqueueManagementEvent} from '../../jobs/queue.js';

type NewOrderEvent = Omit<typeof orderEvents.$inferInsert, 'orderId' | 'fromState'>;

/** The only way that an order changes state: updates the locked order, writes its event and notifies management. */
export async function transitionOrder(
  scope: TransactionScope,
  order: OrderRow,
  event: NewOrderEvent,
  otherChanges: Partial<OrderRow> = {},
): Promise<OrderRow> {
  const changes = {...otherChanges, state: event.toState, updatedAt: scope.now};
  const updatedOrder = {...order, ...changes};
  const transition = {orderId: order.id, fromState: order.state, toState: event.toState};

  await scope.tx.update(orders).set(changes).where(eq(orders.id, order.id));
  await scope.tx.insert(orderEvents).values({...event, ...transition});
  await enqueueManagementEvent(scope, {
    type: 'order.state_changed',
    data: {...transition, courierId: updatedOrder.courierId, occurredAt: event.occurredAt.toISOString()},
  });
  return updatedOrder;
}
