import {isInProgress} from '@/entities/order/model/orderRules';
import type {EmergencyAlert, ManualEntry, Offer, Order, OrderState, Ping, Profile, Shift} from '@/shared/api/generated';

import {buildOrder} from '../fixtures';

const OFFER_DURATION_MS = 45_000;

/** What the server stores about one courier. A test reads and changes it as the back office would. */
export class FakeAccount {
  sessionToken: string | null = null;
  shift: Shift | null = null;
  nextShift: Shift | null = null;
  offers: Offer[] = [];
  orders: Order[] = [];
  manualEntries: ManualEntry[] = [];
  alerts: EmergencyAlert[] = [];
  pings: Ping[] = [];
  photos: Blob[] = [];
  /** The pickups and proofs that first arrived after their order was cancelled. */
  lateSubmissions: OrderState[] = [];

  constructor(
    public profile: Profile,
    readonly getServerTime: () => string,
  ) {}

  findCurrentOrder(): Order | undefined {
    return this.orders.find(isInProgress);
  }

  listOpenOffers(): Offer[] {
    const isEligible = this.shift?.state === 'active' && !this.findCurrentOrder();
    return isEligible ? this.offers.filter(offer => offer.expiresAt > this.getServerTime()) : [];
  }

  /** Returns the camera URI of each stored photo. */
  readPhotos(): Promise<string[]> {
    return Promise.all(this.photos.map(photo => photo.text()));
  }

  offerOrder(overrides: Partial<Order> = {}): void {
    const order = buildOrder({id: `order-${this.orders.length + 1}`, state: 'offered', ...overrides});
    const {storeName, storeLat, storeLng, fee, payStoreAmount, currency, transportMode} = order;
    this.orders.push(order);
    this.offers.push({
      id: `offer-${this.orders.length}`,
      orderId: order.id,
      expiresAt: new Date(Date.parse(this.getServerTime()) + OFFER_DURATION_MS).toISOString(),
      zoneName: 'Karrada',
      storeToCustomerKm: 2.7,
      storeName,
      storeLat,
      storeLng,
      fee,
      payStoreAmount,
      currency,
      transportMode,
    });
  }

  transitionOrder(order: Order, toState: OrderState, occurredAt = this.getServerTime()): void {
    order.events.push({fromState: order.state, toState, occurredAt});
    order.state = toState;
    if (toState === 'delivered' || toState === 'cancelled') {
      Object.assign(order, {customerPhone: null, customerAddress: null, customerLat: null, customerLng: null});
    }
  }

  cancelOrder(): void {
    const order = this.findCurrentOrder();
    if (order) {
      this.transitionOrder(order, 'cancelled');
    }
  }

  endShift(): void {
    this.shift &&= {...this.shift, state: 'ended', actualEnd: this.getServerTime()};
  }

  acknowledgeAlerts(): void {
    this.alerts = this.alerts.map(alert => ({...alert, acknowledgedAt: this.getServerTime()}));
  }

  revokeSession(): void {
    this.sessionToken = null;
  }

  suspendCourier(): void {
    this.profile.courier.status = 'suspended';
  }
}
