import {and, inArray, isNull, lte} from 'drizzle-orm';
import type {Context} from '../../context.js';
import {isOrderUnassigned, lateSubmissions, orders, type OrderRow} from '../../db/schema/index.js';
import {runTransaction, type TransactionScope} from '../../db/transaction.js';
import type {ReviewReason} from '../../gateways/push.js';
import {enqueueManagementEvent} from '../../jobs/queue.js';
import {addMilliseconds, MINUTE_MS} from '../../lib/time.js';

const UNASSIGNED_TIMEOUT_MS = 5 * MINUTE_MS;

type LateSubmission = Omit<typeof lateSubmissions.$inferInsert, 'orderId' | 'receivedAt'>;

export async function requestOrderReview(
  scope: TransactionScope,
  order: OrderRow,
  reason: ReviewReason,
): Promise<void> {
  await enqueueManagementEvent(scope, {
    type: 'order.review_required',
    data: {orderId: order.id, courierId: order.courierId, reason},
  });
}

/** Stores and reports the first submission of each kind for a cancelled order. */
export async function recordLateSubmission(
  scope: TransactionScope,
  order: OrderRow,
  submission: LateSubmission,
): Promise<void> {
  const {rowCount} = await scope.tx
    .insert(lateSubmissions)
    .values({...submission, orderId: order.id, receivedAt: scope.now})
    .onConflictDoNothing();
  if (rowCount === 1) {
    await requestOrderReview(scope, order, `late_${submission.kind}`);
  }
}

export async function reportUnassignedOrders(context: Context): Promise<void> {
  await runTransaction(context, async scope => {
    const {tx, now} = scope;
    const hasTimedOut = lte(orders.createdAt, addMilliseconds(now, -UNASSIGNED_TIMEOUT_MS));
    const dueOrderIds = tx
      .select({id: orders.id})
      .from(orders)
      .where(and(isOrderUnassigned, hasTimedOut, isNull(orders.reportedUnassignedAt)))
      .for('no key update', {skipLocked: true});
    const dueOrders = await tx
      .update(orders)
      .set({reportedUnassignedAt: now})
      .where(inArray(orders.id, dueOrderIds))
      .returning();

    for (const order of dueOrders) {
      await requestOrderReview(scope, order, 'unassigned');
    }
  });
}
