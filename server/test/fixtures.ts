import {MINUTE_MS} from '../src/lib/time.js';
import {buildAlert, buildCourier, buildOrder, buildShift, buildZone} from './bodies.js';
import {admin, createClient, repeatConcurrently} from './client.js';
import {clock} from './clock.js';
import {
  acceptOffer,
  cancelOrder,
  getLatestCode,
  listOffers,
  requestCode,
  sendStep,
  setBreak,
  startShift,
  uploadProof,
  verifyCode,
} from './requests.js';

export const IN_PROGRESS_STATES = ['accepted', 'heading_to_store', 'at_store', 'picked_up', 'heading_to_customer'];

export function createZone(overrides = {}) {
  return createResource('/admin/zones', buildZone(overrides));
}

export function registerCourier(overrides = {}) {
  return createResource('/admin/couriers', buildCourier(overrides));
}

export function createShift(courier, overrides = {}) {
  return createResource('/admin/shifts', buildShift(courier, overrides));
}

export function createOrder(zoneId: string, overrides = {}) {
  return createResource('/admin/orders', buildOrder(zoneId, overrides));
}

export async function createAlert(courier, overrides = {}) {
  const {body} = await courier.post('/emergency', buildAlert(courier, overrides)).expect(200);
  return body;
}

export async function signIn(phone: string) {
  await requestCode(phone).expect(204);
  const {body} = await verifyCode(phone, getLatestCode(phone)).expect(200);
  return {...createClient(body.token), token: body.token};
}

/** Returns the client of a signed-in courier, whose shifts are in `zoneId` or in a new zone. */
export async function createCourier({zoneId = undefined, ...overrides} = {}) {
  const {id, phone} = await registerCourier(overrides);
  return {...(await signIn(phone)), id, phone, zoneId: zoneId ?? (await createZone()).id};
}

export async function createScheduledCourier(options = {}) {
  const courier = await createCourier(options);
  const shift = await createShift(courier);
  return {...courier, shiftId: shift.id};
}

export async function createCourierOnShift(options = {}) {
  const courier = await createScheduledCourier(options);
  await startShift(courier).expect(200);
  return courier;
}

export async function createCourierOnBreak() {
  const courier = await createCourierOnShift();
  await setBreak(courier, true).expect(200);
  return courier;
}

export async function createCouriersInOneZone(courierCount: number) {
  const zone = await createZone();
  return repeatConcurrently(courierCount, () => createCourierOnShift({zoneId: zone.id}));
}

/** Returns couriers who each have an offer for the same order. */
export async function createCouriersWithOffer(courierCount: number) {
  const couriers = await createCouriersInOneZone(courierCount);
  const order = await createOrder(couriers[0].zoneId);
  return Promise.all(couriers.map(courier => attachOffer(courier, order.id)));
}

export async function createCourierWithOffer(orderOverrides = {}) {
  return offerOrder(await createCourierOnShift(), orderOverrides);
}

export async function createCourierWithOrder(state: string, orderOverrides = {}) {
  const courier = await createCourierWithOffer(orderOverrides);
  await advanceOrder(courier, state);
  return courier;
}

/** The order is cancelled 10 minutes after it has reached `state`. */
export async function createCourierWithCancelledOrder(state: string) {
  const courier = await createCourierWithOrder(state);
  clock.advance(10 * MINUTE_MS);
  await cancelOrder(courier.orderId).expect(200);
  return courier;
}

/** Creates an order in the courier's zone, and returns the courier with that order's ID and offer ID. */
export async function offerOrder(courier, orderOverrides = {}) {
  const order = await createOrder(courier.zoneId, orderOverrides);
  return attachOffer(courier, order.id);
}

/** Accepts the courier's offer and takes every step up to `targetState`. */
export async function advanceOrder(courier, targetState: string) {
  let {body: order} = await acceptOffer(courier).expect(200);
  while (order.state !== targetState) {
    const nextStep = IN_PROGRESS_STATES[IN_PROGRESS_STATES.indexOf(order.state) + 1];
    ({body: order} = await (nextStep ? sendStep(courier, nextStep) : uploadProof(courier)).expect(200));
  }
}

async function attachOffer(courier, orderId: string) {
  const offers = await listOffers(courier);
  return {...courier, orderId, offerId: offers.find(offer => offer.orderId === orderId).id};
}

async function createResource(path: string, body: object) {
  const response = await admin.post(path, body).expect(201);
  return response.body;
}
