import {and, eq, or} from 'drizzle-orm';
import type {Context} from '../../context.js';
import {offers, type OfferRow} from '../../db/schema/index.js';
import type {TransactionScope} from '../../db/transaction.js';
import {ApiError} from '../../http/errors.js';
import {withCourierLock} from '../couriers/lock.js';
import {loadOrder} from '../orders/courier-view.js';
import {lockOrder} from '../orders/queries.js';
import type {Order} from '../orders/schemas.js';
import {transitionOrder} from '../orders/transition.js';
import {isOfferOpen} from './conditions.js';
import {expireOffers, lockPendingOffers} from './expiry.js';
import {findOpenOfferShiftId, getCourierOffer} from './queries.js';
import type {AcceptRequest, DeclineRequest} from './schemas.js';

export function acceptOffer(
  context: Context,
  courierId: string,
  offerId: string,
  {position}: AcceptRequest,
): Promise<Order> {
  return withCourierLock(context, courierId, async scope => {
    const offer = await getCourierOffer(scope.tx, courierId, offerId);
    const order = await lockOrder(scope.tx, offer.orderId);

    if (order.courierId === null) {
      const shiftId = await claimOffer(scope, offer);
      await transitionOrder(
        scope,
        order,
        {toState: 'accepted', occurredAt: scope.now, ...position},
        {courierId, shiftId},
      );
    } else if (order.courierId !== courierId) {
      throw new ApiError('order_already_taken', `Order ${order.id} was accepted by another courier`);
    }
    return loadOrder(scope.tx, courierId, order.id);
  });
}

/** Has no effect on an offer that is no longer open. */
export async function declineOffer(
  {db, clock}: Context,
  courierId: string,
  offerId: string,
  {reason, note}: DeclineRequest,
): Promise<void> {
  const offer = await getCourierOffer(db, courierId, offerId);
  await db
    .update(offers)
    .set({response: 'declined', declineReason: reason, declineNote: note})
    .where(and(eq(offers.id, offer.id), isOfferOpen(clock.now())));
}

/** Marks `offer` as accepted, expires the other offers of its order and of its courier, and returns the shift's ID. */
async function claimOffer(scope: TransactionScope, offer: OfferRow): Promise<string> {
  const {tx, now} = scope;
  const offerIds = await lockPendingOffers(
    tx,
    or(eq(offers.orderId, offer.orderId), eq(offers.courierId, offer.courierId)),
  );
  const shiftId = await findOpenOfferShiftId(tx, offer.id, now);
  if (!shiftId) {
    throw new ApiError('offer_unavailable', `Offer ${offer.id} is no longer open`);
  }

  const otherOfferIds = offerIds.filter(id => id !== offer.id);
  await tx.update(offers).set({response: 'accepted'}).where(eq(offers.id, offer.id));
  await expireOffers(scope, otherOfferIds);
  return shiftId;
}
