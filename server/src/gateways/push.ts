import type {Position} from '../lib/geo.js';

/** A hint to poll now. It carries no personal data, and losing it loses nothing. */
export type CourierMessage =
  | {type: 'offers_changed'}
  | {type: 'order_cancelled'; orderId: string}
  | {type: 'emergency_acknowledged'; alertId: string};

export type ReviewReason = 'unassigned' | 'courier_suspended' | 'late_pickup' | 'late_proof';

interface EmergencyData {
  id: string;
  courierId: string;
  courierName: string;
  courierPhone: string;
  shiftId: string;
  orderId: string | null;
  position: Position | null;
  occurredAt: string;
}

interface OrderData {
  orderId: string;
  courierId: string | null;
}

export type ManagementEvent =
  | {type: 'emergency.raised'; data: EmergencyData}
  | {type: 'order.state_changed'; data: OrderData & {fromState: string; toState: string; occurredAt: string}}
  | {type: 'order.review_required'; data: OrderData & {reason: ReviewReason}};

export type ManagementMessage = ManagementEvent & {timestamp: string};

export interface CourierPush {
  sendToCouriers(courierIds: string[], message: CourierMessage): void;
  disconnectCourier(courierId: string): void;
}

export interface ManagementPush {
  /** Rejects unless the receiver has accepted the message. `messageId` is the same in every attempt. */
  sendToManagement(messageId: string, message: ManagementMessage): Promise<void>;
}

export type PushGateway = CourierPush & ManagementPush;
