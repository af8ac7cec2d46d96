import type {Context} from '../../context.js';
import type {OrderRow} from '../../db/schema/index.js';
import {ApiError} from '../../http/errors.js';
import {getDistanceM} from '../../lib/geo.js';
import {withCourierLock, type CourierScope} from '../couriers/lock.js';
import {loadOrder} from './courier-view.js';
import {listOrderEvents, lockOrder} from './queries.js';
import {recordLateSubmission} from './review.js';
import {assertNextState, clampEventTime, throwOrderCancelled} from './rules.js';
import type {Order, StepRequest} from './schemas.js';
import {transitionOrder} from './transition.js';

const MAX_ARRIVAL_DISTANCE_M = 300;

export async function recordOrderStep(
  context: Context,
  courierId: string,
  orderId: string,
  step: StepRequest,
): Promise<Order> {
  const order = await withCourierLock(context, courierId, scope => applyStep(scope, orderId, step));
  return order ?? throwOrderCancelled(orderId);
}

/** Returns null for a cancelled order, because throwing would roll back the late submission. */
async function applyStep(scope: CourierScope, orderId: string, step: StepRequest): Promise<Order | null> {
  const {tx, now, courier} = scope;
  const {toState} = step;
  const order = await lockOrder(tx, orderId, courier.id);
  const events = await listOrderEvents(tx, orderId);
  if (events.some(event => event.toState === toState)) {
    return loadOrder(tx, courier.id, orderId);
  }

  const timeAndPosition = {occurredAt: clampEventTime(step.occurredAt, events, now), ...step.position};
  if (order.state === 'cancelled') {
    if (toState === 'picked_up') {
      await recordLateSubmission(scope, order, {kind: 'pickup', ...timeAndPosition});
    }
    return null;
  }

  assertNextState(order, toState);
  const arrival = toState === 'at_store' ? verifyArrival(order, step) : undefined;
  await transitionOrder(scope, order, {toState, ...timeAndPosition, ...arrival});
  return loadOrder(tx, courier.id, orderId);
}

function verifyArrival(order: OrderRow, {position, isDistanceOverride = false}: StepRequest) {
  const distanceToStoreM = position && Math.round(getDistanceM(position, {lat: order.storeLat, lng: order.storeLng}));
  const isNearStore = distanceToStoreM !== null && distanceToStoreM <= MAX_ARRIVAL_DISTANCE_M;
  if (!isNearStore && !isDistanceOverride) {
    const actual = distanceToStoreM === null ? 'null' : `${distanceToStoreM} m from the store`;
    throw new ApiError(
      'too_far_from_store',
      `position is ${actual}; it must be within ${MAX_ARRIVAL_DISTANCE_M} m unless isDistanceOverride is true`,
    );
  }
  return {distanceToStoreM, isDistanceOverride};
}
