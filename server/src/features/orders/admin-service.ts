import type {Context} from '../../context.js';
import {createOnce} from '../../db/idempotency.js';
import {orders} from '../../db/schema/index.js';
import {runTransaction} from '../../db/transaction.js';
import {ApiError} from '../../http/errors.js';
import {normalizePhone} from '../../http/phone.js';
import type {Creation} from '../../http/responses.js';
import {assertCurrencyIsConfigured} from '../ledger/currencies.js';
import {recordStorePayment} from '../ledger/order-entries.js';
import {offerNewOrder} from '../offers/dispatch.js';
import {expireOrderOffers} from '../offers/expiry.js';
import {assertZonesExist} from '../zones/service.js';
import type {AdminOrder, NewOrder} from './admin-schemas.js';
import {toAdminOrder} from './admin-view.js';
import {getOrderRow, lockOrder} from './queries.js';
import {transitionOrder} from './transition.js';

export function createOrder(context: Context, request: NewOrder): Promise<Creation<AdminOrder>> {
  const {config} = context;
  const order = {
    ...request,
    storePhone: normalizePhone(request.storePhone, config.DEFAULT_COUNTRY, 'storePhone'),
    customerPhone: normalizePhone(request.customerPhone, config.DEFAULT_COUNTRY, 'customerPhone'),
  };
  assertCurrencyIsConfigured(config, order.currency);

  return runTransaction(context, async scope => {
    const {tx, now} = scope;
    const isNew = await createOnce(tx, 'order', order, async () => {
      await assertZonesExist(tx, [order.zoneId]);
      await tx.insert(orders).values({...order, createdAt: now, updatedAt: now});
      await offerNewOrder(scope, order.id);
    });
    return {isNew, resource: toAdminOrder(await getOrderRow(tx, order.id))};
  });
}

export function cancelOrder(context: Context, orderId: string): Promise<AdminOrder> {
  return runTransaction(context, async scope => {
    const order = await lockOrder(scope.tx, orderId);
    if (order.state === 'cancelled') {
      return toAdminOrder(order);
    }
    if (order.state === 'delivered') {
      throw new ApiError('invalid_transition', `Order ${orderId} is delivered and cannot be cancelled`);
    }

    // Read after the wait for the lock, so that the cancellation is not earlier than a step that held the lock.
    const occurredAt = context.clock.now();
    await expireOrderOffers(scope, orderId);
    if (order.courierId) {
      if (order.state === 'picked_up' || order.state === 'heading_to_customer') {
        await recordStorePayment(scope.tx, order.courierId, order, occurredAt);
      }
      scope.pushAfterCommit.sendToCouriers([order.courierId], {type: 'order_cancelled', orderId});
    }
    return toAdminOrder(await transitionOrder(scope, order, {toState: 'cancelled', occurredAt}));
  });
}
