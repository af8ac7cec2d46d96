import {randomUUID} from 'node:crypto';
import {HOUR_MS} from '../src/lib/time.js';
import {getTimestamp} from './clock.js';

export const STORE_POSITION = {lat: 33.3, lng: 44.42};

let phoneCount = 0;

export function generatePhone() {
  phoneCount += 1;
  return `+964771${String(phoneCount).padStart(7, '0')}`;
}

export function buildZone(overrides = {}) {
  const ring = [
    [44.4, 33.2],
    [44.5, 33.2],
    [44.5, 33.4],
    [44.4, 33.2],
  ];
  return {id: randomUUID(), name: 'Karrada', polygon: {type: 'Polygon', coordinates: [ring]}, ...overrides};
}

export function buildCourier(overrides = {}) {
  return {id: randomUUID(), fullName: 'Sami Adnan', phone: generatePhone(), vehicle: 'motorbike', ...overrides};
}

/** By default, 8 hours from now in the courier's zone. */
export function buildShift(courier, overrides = {}) {
  return {
    id: randomUUID(),
    courierId: courier.id,
    plannedStart: getTimestamp(),
    plannedEnd: getTimestamp(8 * HOUR_MS),
    zoneIds: [courier.zoneId],
    ...overrides,
  };
}

/** By default, a delivery of this order leaves the courier owing 2,000 IQD. */
export function buildOrder(zoneId: string, overrides = {}) {
  return {
    id: randomUUID(),
    zoneId,
    storeName: 'Dijla Grill',
    storePhone: '+9647700000501',
    storeLat: STORE_POSITION.lat,
    storeLng: STORE_POSITION.lng,
    customerName: 'Zahraa Kareem',
    customerPhone: '+9647800000502',
    customerAddress: 'Street 14, House 7',
    customerLat: 33.32,
    customerLng: 44.42,
    payStoreAmount: 20_000,
    collectCustomerAmount: 25_000,
    currency: 'IQD',
    fee: 3_000,
    transportMode: 'motorbike',
    ...overrides,
  };
}

export function buildStep(toState: string, overrides = {}) {
  return {toState, occurredAt: getTimestamp(), position: STORE_POSITION, ...overrides};
}

export function buildPing(overrides = {}) {
  return {...STORE_POSITION, accuracyM: 8, occurredAt: getTimestamp(), ...overrides};
}

export function buildAlert(courier, overrides = {}) {
  return {
    id: randomUUID(),
    shiftId: courier.shiftId,
    position: STORE_POSITION,
    occurredAt: getTimestamp(),
    ...overrides,
  };
}

export function buildLedgerEntry(overrides = {}) {
  return {id: randomUUID(), kind: 'settlement', amount: 2_000, currency: 'IQD', ...overrides};
}
