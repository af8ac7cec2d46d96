import {DAY_MS} from '../src/lib/time.js';
import {buildLedgerEntry, buildStep} from './bodies.js';
import {admin, anonymous} from './client.js';
import {getTimestamp} from './clock.js';
import {SAMPLE_JPEG} from './photos.js';
import {server} from './server.js';

// A `courier` parameter is a fixture from fixtures.ts: a client with the IDs of its shift, offer and order.

export function requestCode(phone: string, fields = {}) {
  return anonymous.post('/auth/code', {phone, ...fields});
}

export function verifyCode(phone: string, code: string) {
  return anonymous.post('/auth/verify', {phone, code});
}

export function getLatestCode(phone: string) {
  const {text} = server.sms.messages.find(message => message.phone === phone);
  return text.match(/\d{6}/)[0];
}

export function startShift(courier, shiftId = courier.shiftId) {
  return courier.post(`/shifts/${shiftId}/start`);
}

export function setBreak(courier, isOnBreak: boolean) {
  return courier.post(`/shifts/${courier.shiftId}/break`, {isOnBreak});
}

export function endShift(courier) {
  return courier.post(`/shifts/${courier.shiftId}/end`);
}

export async function listOffers(courier) {
  const {offers} = await courier.getBody('/offers');
  return offers;
}

export function acceptOffer(courier, offerId = courier.offerId) {
  return courier.post(`/offers/${offerId}/accept`);
}

export function declineOffer(courier, body = {reason: 'too_far'}) {
  return courier.post(`/offers/${courier.offerId}/decline`, body);
}

export function sendStep(courier, toState: string, overrides = {}) {
  return courier.post(`/orders/${courier.orderId}/step`, buildStep(toState, overrides));
}

export function uploadProof(courier, {photo = SAMPLE_JPEG, ...fields} = {}) {
  return courier
    .post(`/orders/${courier.orderId}/proof`)
    .field({occurredAt: getTimestamp(), ...fields})
    .attach('photo', photo, 'proof.jpg');
}

/** By default, from a day before the clock's time until a day after it. */
export function getStatement(courier, from = getTimestamp(-DAY_MS), to = getTimestamp(DAY_MS)) {
  return courier.getBody('/statement', {from, to});
}

export function getOrderDetail(orderId: string) {
  return admin.getBody(`/admin/orders/${orderId}`);
}

export function cancelOrder(orderId: string) {
  return admin.post(`/admin/orders/${orderId}/cancel`);
}

export function updateCourier(courier, update: object) {
  return admin.patch(`/admin/couriers/${courier.id}`, update);
}

export function suspendCourier(courier) {
  return updateCourier(courier, {status: 'suspended'}).expect(200);
}

export function postLedgerEntry(courier, overrides = {}) {
  return admin.post(`/admin/couriers/${courier.id}/ledger-entries`, buildLedgerEntry(overrides));
}

export function acknowledgeAlert(alertId: string) {
  return admin.post(`/admin/emergencies/${alertId}/acknowledge`);
}
