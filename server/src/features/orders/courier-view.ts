import type {Context} from '../../context.js';
import type {Queryable} from '../../db/client.js';
import {readSnapshot} from '../../db/transaction.js';
import {getOrderRow, listOrderEvents} from './queries.js';
import {getOrderReference} from './rules.js';
import type {Order} from './schemas.js';

const REDACTED_CUSTOMER = {customerPhone: null, customerAddress: null, customerLat: null, customerLng: null};

export function getOrder({db}: Context, courierId: string, orderId: string): Promise<Order> {
  return readSnapshot(db, tx => loadOrder(tx, courierId, orderId));
}

/** Returns the order as its courier may see it. */
export async function loadOrder(tx: Queryable, courierId: string, orderId: string): Promise<Order> {
  const order = await getOrderRow(tx, orderId, courierId);
  const isClosed = order.state === 'delivered' || order.state === 'cancelled';
  return {
    ...order,
    ...(isClosed && REDACTED_CUSTOMER),
    reference: getOrderReference(orderId),
    hasProof: order.proofPhotoKey !== null,
    events: await listOrderEvents(tx, orderId),
  };
}
