import type {OrderEventRow, OrderRow} from '../../db/schema/index.js';
import {ApiError} from '../../http/errors.js';
import {clampDate} from '../../lib/time.js';
import type {OrderState} from './schemas.js';

const REFERENCE_LENGTH = 6;

const NEXT_STATES: Partial<Record<OrderState, OrderState>> = {
  accepted: 'heading_to_store',
  heading_to_store: 'at_store',
  at_store: 'picked_up',
  picked_up: 'heading_to_customer',
  heading_to_customer: 'delivered',
};

export function assertNextState(order: OrderRow, toState: OrderState): void {
  if (NEXT_STATES[order.state] !== toState) {
    throw new ApiError('invalid_transition', `Order ${order.id} cannot go from ${order.state} to ${toState}`);
  }
}

export function throwOrderCancelled(orderId: string): never {
  throw new ApiError('order_cancelled', `Order ${orderId} was cancelled`);
}

/** Keeps the time that the app reports between the courier's previous event and `now`. */
export function clampEventTime(occurredAt: Date, events: OrderEventRow[], now: Date): Date {
  const previousEvent = events.findLast(event => event.toState !== 'cancelled');
  return clampDate(occurredAt, previousEvent?.occurredAt ?? now, now);
}

/** Returns the short code that a courier reads out to a store or to operations. */
export function getOrderReference(orderId: string): string {
  return orderId.slice(-REFERENCE_LENGTH).toUpperCase();
}
