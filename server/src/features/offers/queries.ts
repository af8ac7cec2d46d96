import {and, eq, getTableColumns, sql} from 'drizzle-orm';
import type {Queryable} from '../../db/client.js';
import {isShiftRunning, offers, shifts, type OfferRow} from '../../db/schema/index.js';
import {requireFound} from '../../http/errors.js';
import {isOfferOpen, isOfferStale} from './conditions.js';

export async function getCourierOffer(db: Queryable, courierId: string, offerId: string): Promise<OfferRow> {
  const [offer] = await db
    .select()
    .from(offers)
    .where(and(eq(offers.id, offerId), eq(offers.courierId, courierId)));
  return requireFound(offer, `Offer ${offerId}`);
}

/** Returns the ID of the shift in which the offer can be accepted, or undefined if the offer is not open. */
export async function findOpenOfferShiftId(db: Queryable, offerId: string, now: Date): Promise<string | undefined> {
  const [shift] = await db
    .select({id: shifts.id})
    .from(offers)
    .innerJoin(shifts, and(eq(shifts.courierId, offers.courierId), isShiftRunning))
    .where(and(eq(offers.id, offerId), isOfferOpen(now)));
  return shift?.id;
}

/** Reports a stale offer as expired, also before dispatch has stored that response. */
export function listOrderOffers(db: Queryable, orderId: string, now: Date): Promise<OfferRow[]> {
  const response = sql<OfferRow['response']>`case when ${isOfferStale(now)} then 'expired' else ${offers.response} end`;
  return db
    .select({...getTableColumns(offers), response})
    .from(offers)
    .where(eq(offers.orderId, orderId))
    .orderBy(offers.expiresAt, offers.id);
}
