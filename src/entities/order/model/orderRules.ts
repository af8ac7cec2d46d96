import type {Order, OrderState, Position} from '@/shared/api/generated';

/** The states in which the courier holds an order, in delivery order. */
export const IN_PROGRESS_STATES = [
  'accepted',
  'heading_to_store',
  'at_store',
  'picked_up',
  'heading_to_customer',
] as const;

export type InProgressState = (typeof IN_PROGRESS_STATES)[number];

export type CurrentOrder = Order & {state: InProgressState};

export const NEXT_STATES = {
  accepted: 'heading_to_store',
  heading_to_store: 'at_store',
  at_store: 'picked_up',
  picked_up: 'heading_to_customer',
  heading_to_customer: 'delivered',
} as const satisfies Record<InProgressState, OrderState>;

export function isInProgress(order: Order): order is CurrentOrder {
  return order.state in NEXT_STATES;
}

export function getStepIndex(state: InProgressState): number {
  return IN_PROGRESS_STATES.indexOf(state);
}

export function isPickedUp(order: CurrentOrder): boolean {
  return getStepIndex(order.state) >= getStepIndex('picked_up');
}

/** The server credits the store payment of a cancelled order only if it had recorded the pickup. */
export function hasPickupEvent(order: Order): boolean {
  return order.events.some(event => event.toState === 'picked_up');
}

export function redactCustomer(order: CurrentOrder): CurrentOrder {
  return {...order, customerName: '', customerPhone: null, customerAddress: null, customerLat: null, customerLng: null};
}

/** The server always sends the customer's phone with an order in progress. */
export function isRedacted(order: CurrentOrder): boolean {
  return order.customerPhone === null;
}

export function getStorePosition({storeLat, storeLng}: Pick<Order, 'storeLat' | 'storeLng'>): Position {
  return {lat: storeLat, lng: storeLng};
}

export function getCustomerPosition({customerLat, customerLng}: Order): Position | null {
  return customerLat === null || customerLng === null ? null : {lat: customerLat, lng: customerLng};
}
