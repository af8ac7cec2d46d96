import type {ManualEntry, Order, OrderEvent, OrderState, Position, Profile, Shift} from '@/shared/api/generated';

export const SIGN_IN_CODE = '482913';
export const OPERATIONS_PHONE = '+9647800000000';

/** 1.1 km from the fake location service's initial position. */
export const STORE_POSITION: Position = {lat: 33.312, lng: 44.421};
export const CUSTOMER_POSITION: Position = {lat: 33.33, lng: 44.44};

export const DELIVERY_STATES: OrderState[] = [
  'accepted',
  'heading_to_store',
  'at_store',
  'picked_up',
  'heading_to_customer',
  'delivered',
];

/** Returns a local time, by default on Tuesday 12 January 2027, so that screens read the same in every time zone. */
export function getLocalTime(time: string, date = '2027-01-12'): string {
  return new Date(`${date}T${time}`).toISOString();
}

export const TEST_START_TIME = getLocalTime('14:00');

export function buildProfile(courier: Partial<Profile['courier']> = {}): Profile {
  return {
    courier: {
      id: 'courier-1',
      fullName: 'Ali Hassan',
      phone: '+9647700000001',
      vehicle: 'motorbike',
      status: 'active',
      preferredNav: 'waze',
      ...courier,
    },
    operationsPhone: OPERATIONS_PHONE,
    currencyFractionDigits: {IQD: 0, USD: 2},
  };
}

export function buildShift(overrides: Partial<Shift> = {}): Shift {
  return {
    id: 'shift-1',
    courierId: 'courier-1',
    date: '2027-01-12',
    plannedStart: getLocalTime('13:00'),
    plannedEnd: getLocalTime('21:00'),
    zoneIds: ['zone-1', 'zone-2'],
    zoneNames: ['Karrada', 'Jadriya'],
    state: 'scheduled',
    actualStart: null,
    actualEnd: null,
    breaks: [],
    earnings: [],
    ...overrides,
  };
}

export function buildActiveShift(overrides: Partial<Shift> = {}): Shift {
  return buildShift({state: 'active', actualStart: getLocalTime('13:00'), ...overrides});
}

function buildEvents(state: OrderState, occurredAt: string): OrderEvent[] {
  const reachedStates = DELIVERY_STATES.slice(0, DELIVERY_STATES.indexOf(state) + 1);
  return reachedStates.map((toState, index) => ({
    fromState: reachedStates[index - 1] ?? 'offered',
    toState,
    occurredAt,
  }));
}

export function buildOrder({state = 'accepted', ...overrides}: Partial<Order> = {}): Order {
  return {
    id: 'order-1',
    reference: 'A1B2C3',
    state,
    storeName: 'Dijla Grill',
    storePhone: '+9647711111111',
    storeLat: STORE_POSITION.lat,
    storeLng: STORE_POSITION.lng,
    customerName: 'Zainab Kareem',
    customerPhone: '+9647722222222',
    customerAddress: 'Street 52, House 7',
    customerLat: CUSTOMER_POSITION.lat,
    customerLng: CUSTOMER_POSITION.lng,
    payStoreAmount: 20_000,
    collectCustomerAmount: 25_000,
    fee: 3_000,
    currency: 'IQD',
    transportMode: 'motorbike',
    hasProof: false,
    deliveredAt: null,
    events: buildEvents(state, overrides.deliveredAt ?? getLocalTime('13:30')),
    ...overrides,
  };
}

export function buildDeliveredOrder(overrides: Partial<Order> = {}): Order {
  return buildOrder({state: 'delivered', hasProof: true, deliveredAt: getLocalTime('13:45'), ...overrides});
}

export function buildManualEntry(overrides: Partial<ManualEntry> = {}): ManualEntry {
  return {
    id: 'entry-1',
    kind: 'settlement',
    amount: 2_000,
    currency: 'IQD',
    note: null,
    occurredAt: getLocalTime('13:50'),
    ...overrides,
  };
}
