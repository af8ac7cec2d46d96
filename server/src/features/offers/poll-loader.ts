import {and, desc, eq, isNotNull, not, or, sql} from 'drizzle-orm';
import {createBatchLoader, matchAny} from '../../db/batching.js';
import type {Database} from '../../db/client.js';
import {
  emergencyAlerts,
  isOfferPending,
  isOrderInProgress,
  isShiftRunning,
  offers,
  orders,
  shifts,
  zones,
} from '../../db/schema/index.js';
import {existsForRow} from '../../db/subqueries.js';
import {getDistanceKm, type Position} from '../../lib/geo.js';
import type {Clock} from '../../lib/time.js';
import {isShiftOverdue} from '../shifts/conditions.js';
import {isOfferOpen} from './conditions.js';
import type {Offer, OfferPoll} from './schemas.js';

const OFF_SHIFT_STATUS = {shift: null, currentOrder: null, latestEmergencyAlert: null};

/** Loads poll responses by courier ID, with at most two prepared statements for a whole batch. */
export function createPollLoader(db: Database, clock: Clock) {
  const statusQuery = prepareStatusQuery(db);
  const offerQuery = prepareOfferQuery(db);

  return createBatchLoader(async (courierIds: readonly string[]): Promise<OfferPoll[]> => {
    const now = clock.now();
    const statusRows = await statusQuery.execute({courierIds, now});
    const statusByCourier = new Map(statusRows.map(row => [row.courierId, row]));

    const idsWithOffers = statusRows.filter(row => row.hasPendingOffer).map(row => row.courierId);
    const offerRows = idsWithOffers.length > 0 ? await offerQuery.execute({courierIds: idsWithOffers, now}) : [];
    const offersByCourier = new Map<string, Offer[]>(idsWithOffers.map(courierId => [courierId, []]));
    for (const row of offerRows) {
      offersByCourier.get(row.courierId)?.push(toOffer(row));
    }

    return courierIds.map(courierId => ({
      ...(statusByCourier.get(courierId) ?? OFF_SHIFT_STATUS),
      serverTime: now,
      offers: offersByCourier.get(courierId) ?? [],
    }));
  });
}

function prepareStatusQuery(db: Database) {
  // The limit makes this one index lookup per courier. A plain join can scan every order in progress for each.
  const currentOrder = db
    .select({id: orders.id, state: orders.state})
    .from(orders)
    .where(and(eq(orders.courierId, shifts.courierId), isOrderInProgress))
    .limit(1)
    .as('current_order');
  const latestAlert = db
    .select({id: emergencyAlerts.id, acknowledgedAt: emergencyAlerts.acknowledgedAt})
    .from(emergencyAlerts)
    .where(eq(emergencyAlerts.shiftId, shifts.id))
    .orderBy(desc(emergencyAlerts.sequence))
    .limit(1)
    .as('latest_alert');
  const isCourierOffer = eq(offers.courierId, shifts.courierId);
  const continuesRunning = or(not(isShiftOverdue(sql.placeholder('now'))), isNotNull(currentOrder.id));

  return db
    .select({
      courierId: shifts.courierId,
      shift: {id: shifts.id, state: shifts.state},
      currentOrder: {id: currentOrder.id, state: currentOrder.state},
      latestEmergencyAlert: {id: latestAlert.id, acknowledgedAt: latestAlert.acknowledgedAt},
      hasPendingOffer: existsForRow(sql`select from ${offers} where ${isCourierOffer} and ${isOfferPending}`),
    })
    .from(shifts)
    .leftJoinLateral(currentOrder, sql`true`)
    .leftJoinLateral(latestAlert, sql`true`)
    .where(and(matchAny(shifts.courierId, 'courierIds'), isShiftRunning, continuesRunning))
    .prepare('select_poll_status');
}

function prepareOfferQuery(db: Database) {
  return db
    .select({
      id: offers.id,
      courierId: offers.courierId,
      orderId: offers.orderId,
      expiresAt: offers.expiresAt,
      zoneName: zones.name,
      storeName: orders.storeName,
      storeLat: orders.storeLat,
      storeLng: orders.storeLng,
      customerPosition: {lat: orders.customerLat, lng: orders.customerLng},
      fee: orders.fee,
      payStoreAmount: orders.payStoreAmount,
      currency: orders.currency,
      transportMode: orders.transportMode,
    })
    .from(offers)
    .innerJoin(orders, eq(orders.id, offers.orderId))
    .innerJoin(zones, eq(zones.id, orders.zoneId))
    .where(and(matchAny(offers.courierId, 'courierIds'), isOfferOpen(sql.placeholder('now'))))
    .orderBy(offers.expiresAt, orders.sequence)
    .prepare('select_poll_offers');
}

function toOffer({customerPosition, ...offer}: Omit<Offer, 'storeToCustomerKm'> & {customerPosition: Position}): Offer {
  return {...offer, storeToCustomerKm: getDistanceKm({lat: offer.storeLat, lng: offer.storeLng}, customerPosition)};
}
