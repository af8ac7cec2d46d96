import type {Order, Position, StepRequest} from '@/shared/api/generated';

import {getStepIndex, isInProgress, NEXT_STATES, type CurrentOrder} from './orderRules';

export interface StepEntry extends StepRequest {
  orderId: string;
}

export interface ProofEntry {
  orderId: string;
  toState: 'delivered';
  occurredAt: string;
  position: Position | null;
  /** Not a path: iOS moves the documents directory on app updates. */
  fileName: string;
}

export type OutboxEntry = StepEntry | ProofEntry;

export interface Cancellation {
  order: Order;
  /** The server received the pickup or the proof after the cancellation, and operations will review it. */
  hasLateSubmission: boolean;
}

export type RejectionReason = 'photo' | 'distance' | 'step';

/** Stored as one document, so that removing an entry and recording its result is a single write. */
export interface OrderStoreState {
  /** The current order as the server last reported it. */
  serverOrder: CurrentOrder | null;
  outbox: OutboxEntry[];
  /** Cancelled orders that the courier has not dismissed. */
  cancellations: Cancellation[];
  /** Why the server refused an entry of the current order, until the courier's next step. */
  rejectionReason: RejectionReason | null;
}

/** Returns the server's order with the unsent steps applied, so that a late poll cannot move it backward. */
export function selectCurrentOrder({serverOrder, outbox}: OrderStoreState): CurrentOrder | null {
  if (!serverOrder) {
    return null;
  }
  const steps = outbox.filter(entry => entry.toState !== 'delivered');
  const latestStep = steps.filter(step => step.orderId === serverOrder.id).at(-1);
  return latestStep && getStepIndex(latestStep.toState) > getStepIndex(serverOrder.state)
    ? {...serverOrder, state: latestStep.toState}
    : serverOrder;
}

export function selectPendingProof({serverOrder, outbox}: OrderStoreState): ProofEntry | null {
  const proofs = outbox.filter(entry => entry.toState === 'delivered');
  return proofs.find(proof => proof.orderId === serverOrder?.id) ?? null;
}

export function findCancellation({cancellations}: OrderStoreState, orderId: string): Cancellation | undefined {
  return cancellations.find(({order}) => order.id === orderId);
}

/** Ignores an entry that is not the order's next step, so that a double tap advances once. */
export function appendEntry(state: OrderStoreState, entry: OutboxEntry): OrderStoreState {
  const order = selectCurrentOrder(state);
  const isNextStep = order?.id === entry.orderId && NEXT_STATES[order.state] === entry.toState;
  // A press that crosses a cancellation still happened, and operations needs its record.
  const isLate = findCancellation(state, entry.orderId) !== undefined;
  const isQueued = state.outbox.some(({orderId, toState}) => orderId === entry.orderId && toState === entry.toState);
  return (isNextStep || isLate) && !isQueued
    ? {...state, outbox: [...state.outbox, entry], rejectionReason: null}
    : state;
}

export function removeEntry(state: OrderStoreState, entry: OutboxEntry): OrderStoreState {
  return {...state, outbox: state.outbox.filter(queuedEntry => queuedEntry !== entry)};
}

export function applyServerOrder(state: OrderStoreState, order: Order): OrderStoreState {
  if (isInProgress(order)) {
    return {...state, serverOrder: order};
  }
  if (order.id !== state.serverOrder?.id) {
    return state;
  }
  const closedState = {...state, serverOrder: null, rejectionReason: null};
  return order.state === 'cancelled' ? addCancellation(closedState, {order, hasLateSubmission: false}) : closedState;
}

/** Closes an order that the server does not have. It has no recorded events, so no credit is promised. */
export function closeMissingOrder(state: OrderStoreState, orderId: string): OrderStoreState {
  const {serverOrder} = state;
  return serverOrder?.id === orderId
    ? applyServerOrder(state, {...serverOrder, state: 'cancelled', events: []})
    : state;
}

/** Removes a refused entry and records what the courier must be told. `order` was fetched after the refusal. */
export function applyRejection(
  state: OrderStoreState,
  {entry, order, reason}: {entry: OutboxEntry; order: Order; reason: RejectionReason},
): OrderStoreState {
  const nextState = applyServerOrder(removeEntry(state, entry), order);
  if (isInProgress(order)) {
    // The entries behind a refused one are refused because of it, so the first reason stands.
    return {...nextState, rejectionReason: state.rejectionReason ?? reason};
  }
  const affectsBalance = entry.toState === 'picked_up' || entry.toState === 'delivered';
  return order.state === 'cancelled' && affectsBalance && reason !== 'photo'
    ? addCancellation(nextState, {order, hasLateSubmission: true})
    : nextState;
}

function addCancellation(state: OrderStoreState, cancellation: Cancellation): OrderStoreState {
  const {cancellations} = removeCancellation(state, cancellation.order.id);
  return {...state, cancellations: [...cancellations, cancellation]};
}

export function removeCancellation(state: OrderStoreState, orderId: string): OrderStoreState {
  return {...state, cancellations: state.cancellations.filter(({order}) => order.id !== orderId)};
}
