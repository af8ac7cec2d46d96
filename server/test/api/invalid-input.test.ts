import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {beforeAll, describe, expect, it} from 'vitest';
import {buildAlert, buildCourier, buildOrder, buildPing, buildShift} from '../bodies.js';
import {admin, expectError} from '../client.js';
import {START_TIME} from '../clock.js';
import {createCourierWithOrder} from '../fixtures.js';
import {SAMPLE_JPEG} from '../photos.js';
import {
  acceptOffer,
  acknowledgeAlert,
  cancelOrder,
  declineOffer,
  postLedgerEntry,
  requestCode,
  sendStep,
  updateCourier,
  uploadProof,
} from '../requests.js';
import {captureStoredState} from '../snapshot.js';

const UNKNOWN_ID = randomUUID();
const SAMPLE_PNG = await sharp(SAMPLE_JPEG).png().toBuffer();

let courier;

beforeAll(async () => {
  courier = await createCourierWithOrder('heading_to_customer');
});

/** Expects the error, and that nothing stored has changed. */
async function expectRejection(sendRequest, status, code, messagePart) {
  const stateBefore = await captureStoredState();
  expectError(await sendRequest(), status, code, messagePart);
  expect(await captureStoredState()).toEqual(stateBefore);
}

function postOrder(overrides) {
  return admin.post('/admin/orders', buildOrder(courier.zoneId, overrides));
}

function postPings(pings) {
  return courier.post('/pings', {shiftId: courier.shiftId, pings});
}

describe('a photo', () => {
  it.each([
    ['missing', null, 'missing or empty'],
    ['empty', Buffer.alloc(0), 'missing or empty'],
    ['cut off in its header', SAMPLE_JPEG.subarray(0, 20), 'cannot be decoded'],
    ['cut off near its end', SAMPLE_JPEG.subarray(0, -50), 'cannot be decoded'],
    ['a PNG', SAMPLE_PNG, 'not a JPEG'],
  ])('that is %s gets 422', async (_description, photo, cause) => {
    await expectRejection(() => uploadProof(courier, {photo}), 422, 'invalid_photo', cause);
  });
});

describe('an oversized request gets 413 for', () => {
  it.each([
    ['a photo over 10 MB', () => uploadProof(courier, {photo: Buffer.alloc(10 * 1024 * 1024 + 1)}), 'photo exceeds'],
    ['courier JSON over 100 KB', () => courier.post('/pings', {padding: 'x'.repeat(100 * 1024)}), '102400 bytes'],
    ['back-office JSON over 1 MB', () => postOrder({padding: 'x'.repeat(1024 * 1024)}), '1048576 bytes'],
  ])('%s', async (_description, sendRequest, cause) => {
    await expectRejection(sendRequest, 413, 'payload_too_large', cause);
  });
});

describe('an invalid request gets 400 for', () => {
  it.each([
    ['malformed JSON', () => courier.post('/pings').type('json').send('{"shiftId":'), 'JSON'],
    ['a body that is an array', () => courier.post('/pings', []), 'body'],
    ['a missing body', () => courier.post('/pings'), 'shiftId'],
    ['an unknown encoding', () => postPings([]).set('Content-Encoding', 'rot13'), 'rot13'],
    [
      'a malformed multipart form',
      () => courier.post(`/orders/${courier.orderId}/proof`).type('multipart/form-data; boundary=b').send('--b\r\n'),
      'multipart',
    ],
    ['a malformed URL', () => courier.get('/orders/%E0'), '%E0'],
    ['a malformed ID', () => courier.get('/orders/42'), 'params.id'],
    ['a malformed cursor', () => admin.get('/admin/orders?cursor=1e99'), 'query.cursor'],
    ['a malformed period', () => courier.get(`/statement?from=yesterday&to=${START_TIME}`), 'query.from'],
    ['a national phone number at sign-in', () => requestCode('07700000001'), 'phone'],
    ['a phone number that is too short', () => postOrder({customerPhone: '0780'}), 'customerPhone'],
    ['a NUL character in a name', () => admin.post('/admin/couriers', buildCourier({fullName: 'A\0B'})), 'fullName'],
    ['a NUL character in a note', () => declineOffer(courier, {reason: 'other', note: '\0'}), 'NUL'],
    ['a lone surrogate', () => postOrder({storeName: '\ud83c'}), 'storeName'],
    ['a blank name', () => postOrder({customerName: ' '}), 'customerName'],
    ['a note of 201 characters', () => declineOffer(courier, {reason: 'other', note: 'x'.repeat(201)}), 'note'],
    ['a decline without a reason', () => declineOffer(courier, {}), 'reason'],
    ['a negative amount', () => postOrder({fee: -1}), 'fee'],
    ['a fractional amount', () => postOrder({payStoreAmount: 0.5}), 'payStoreAmount'],
    ['an amount over 32 bits', () => postOrder({collectCustomerAmount: 2 ** 31}), 'collectCustomerAmount'],
    ['a settlement over 32 bits', () => postLedgerEntry(courier, {amount: 2 ** 31}), 'amount'],
    ['a settlement of 0', () => postLedgerEntry(courier, {amount: 0}), 'amount'],
    ['an order in an unconfigured currency', () => postOrder({currency: 'EUR'}), 'EUR'],
    ['a settlement in an unconfigured currency', () => postLedgerEntry(courier, {currency: 'EUR'}), 'EUR'],
    ['a store latitude of 91', () => postOrder({storeLat: 91}), 'storeLat'],
    ['a ping longitude of 181', () => postPings([buildPing(), buildPing({lng: 181})]), 'pings.1.lng'],
    [
      'an alert latitude of -91',
      () => courier.post('/emergency', buildAlert(courier, {position: {lat: -91, lng: 0}})),
      'position.lat',
    ],
    ['a proof latitude of 91', () => uploadProof(courier, {lat: 91, lng: 44}), 'lat'],
    ['a blank proof latitude', () => uploadProof(courier, {lat: '', lng: 44}), 'lat'],
    ['a proof latitude without a longitude', () => uploadProof(courier, {lat: 33}), 'lng'],
    ['241 pings', () => postPings(Array(241).fill(buildPing())), 'pings'],
    [
      'a time without an offset',
      () => sendStep(courier, 'at_store', {occurredAt: '2030-03-05T12:00:00'}),
      'occurredAt',
    ],
    [
      'a time in the year 0',
      () => admin.post('/admin/shifts', buildShift(courier, {plannedStart: '0000-01-01T00:00:00Z'})),
      'plannedStart',
    ],
    ['a new courier with a status', () => admin.post('/admin/couriers', buildCourier({status: 'suspended'})), 'status'],
    ['a ledger entry with an unknown field', () => postLedgerEntry(courier, {order_id: courier.orderId}), 'order_id'],
    ['an empty update', () => updateCourier(courier, {}), 'at least one field'],
    ['an update of an unknown field', () => updateCourier(courier, {state: 'suspended'}), 'state'],
  ])('%s', async (_description, sendRequest, cause) => {
    await expectRejection(sendRequest, 400, 'validation_failed', cause);
  });
});

describe('a request gets 404 for an unknown', () => {
  it.each([
    ['route', () => courier.get(`/${UNKNOWN_ID}`)],
    ['shift', () => courier.post(`/shifts/${UNKNOWN_ID}/end`)],
    ['offer', () => acceptOffer(courier, UNKNOWN_ID)],
    ['order in a proof', () => uploadProof({...courier, orderId: UNKNOWN_ID})],
    ['order in a cancellation', () => cancelOrder(UNKNOWN_ID)],
    ['zone in an order', () => postOrder({zoneId: UNKNOWN_ID})],
    ['zone in a shift', () => admin.post('/admin/shifts', buildShift(courier, {zoneIds: [UNKNOWN_ID]}))],
    ['zone in an update', () => admin.patch(`/admin/zones/${UNKNOWN_ID}`, {name: 'Mansour'})],
    ['courier in a shift', () => admin.post('/admin/shifts', buildShift(courier, {courierId: UNKNOWN_ID}))],
    ['courier in a settlement', () => postLedgerEntry({id: UNKNOWN_ID})],
    ['courier in a ledger list', () => admin.get(`/admin/couriers/${UNKNOWN_ID}/ledger-entries`)],
    ['shift in a deletion', () => admin.delete(`/admin/shifts/${UNKNOWN_ID}`)],
    ['alert', () => acknowledgeAlert(UNKNOWN_ID)],
  ])('%s', async (_description, sendRequest) => {
    await expectRejection(sendRequest, 404, 'not_found', UNKNOWN_ID);
  });
});
