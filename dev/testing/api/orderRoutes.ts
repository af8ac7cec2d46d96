import {isShiftRunning} from '@/entities/shift/model/shiftRules';
import type {OfferPoll, Order, OrderState, StepRequest} from '@/shared/api/generated';

import {DELIVERY_STATES} from '../fixtures';
import type {FakeAccount} from './account';
import {ApiError, getById, type RouteRequest} from './route';

function pollOffers({account}: RouteRequest): OfferPoll {
  const {shift} = account;
  const order = account.findCurrentOrder();
  const alert = account.alerts.at(-1);
  return {
    serverTime: account.getServerTime(),
    offers: account.listOpenOffers(),
    shift: shift && isShiftRunning(shift) ? {id: shift.id, state: shift.state} : null,
    currentOrder: order ? {id: order.id, state: order.state} : null,
    latestEmergencyAlert: alert ? {id: alert.id, acknowledgedAt: alert.acknowledgedAt} : null,
  };
}

function acceptOffer({account, id}: RouteRequest): Order {
  const offer = account.listOpenOffers().find(openOffer => openOffer.id === id);
  if (!offer) {
    throw new ApiError(410, 'offer_unavailable');
  }
  const order = getById(account.orders, offer.orderId);
  account.transitionOrder(order, 'accepted');
  account.offers = [];
  return order;
}

function declineOffer({account, id}: RouteRequest): void {
  account.offers = account.offers.filter(offer => offer.id !== id);
}

function getOrder({account, id}: RouteRequest): Order {
  return getById(account.orders, id);
}

function advanceOrder(account: FakeAccount, order: Order, toState: OrderState, occurredAt: string): void {
  if (order.state === 'cancelled') {
    if ((toState === 'picked_up' || toState === 'delivered') && !account.lateSubmissions.includes(toState)) {
      account.lateSubmissions.push(toState);
    }
    throw new ApiError(409, 'order_cancelled');
  }
  if (DELIVERY_STATES.indexOf(toState) !== DELIVERY_STATES.indexOf(order.state) + 1) {
    throw new ApiError(409, 'invalid_transition');
  }
  account.transitionOrder(order, toState, occurredAt);
}

function recordStep({account, id, body}: RouteRequest<StepRequest>): Order {
  const order = getById(account.orders, id);
  if (!order.events.some(event => event.toState === body.toState)) {
    advanceOrder(account, order, body.toState, body.occurredAt);
  }
  return order;
}

function uploadProof({account, id, body}: RouteRequest<{photo: Blob; occurredAt: string}>): Order {
  const order = getById(account.orders, id);
  if (order.state === 'delivered') {
    return order;
  }
  if (order.state === 'cancelled' && !account.lateSubmissions.includes('delivered')) {
    account.photos.push(body.photo);
  }
  advanceOrder(account, order, 'delivered', body.occurredAt);
  account.photos.push(body.photo);
  return Object.assign(order, {hasProof: true, deliveredAt: body.occurredAt});
}

export const orderRoutes = {
  'GET /offers': pollOffers,
  'POST /offers/:id/accept': acceptOffer,
  'POST /offers/:id/decline': declineOffer,
  'GET /orders/:id': getOrder,
  'POST /orders/:id/step': recordStep,
  'POST /orders/:id/proof': uploadProof,
};
