import {pgEnum} from 'drizzle-orm/pg-core';

export const vehicle = pgEnum('vehicle', ['motorbike', 'car', 'bicycle']);
export const courierStatus = pgEnum('courier_status', ['active', 'suspended']);
export const navigationApp = pgEnum('navigation_app', ['waze', 'google', 'apple']);
export const shiftState = pgEnum('shift_state', ['scheduled', 'active', 'on_break', 'ended', 'missed']);
export const orderState = pgEnum('order_state', [
  'offered',
  'accepted',
  'heading_to_store',
  'at_store',
  'picked_up',
  'heading_to_customer',
  'delivered',
  'cancelled',
]);
export const offerResponse = pgEnum('offer_response', ['pending', 'accepted', 'declined', 'expired']);
export const declineReason = pgEnum('decline_reason', ['too_far', 'vehicle_mismatch', 'other']);
export const lateSubmissionKind = pgEnum('late_submission_kind', ['pickup', 'proof']);
export const ledgerEntryKind = pgEnum('ledger_entry_kind', ['fee', 'cash_collected', 'store_paid', 'settlement']);
