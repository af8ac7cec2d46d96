import {describe, expect, it} from 'vitest';
import {STORE_POSITION} from '../../../test/bodies.js';
import {admin, expectError, repeatConcurrently} from '../../../test/client.js';
import {getTimestamp} from '../../../test/clock.js';
import {
  createCourierWithCancelledOrder,
  createCourierWithOffer,
  createCourierWithOrder,
  createOrder,
} from '../../../test/fixtures.js';
import {cancelOrder, getOrderDetail, listOffers, sendStep, uploadProof} from '../../../test/requests.js';
import {collectManagementEvents} from '../../../test/server.js';
import {MINUTE_MS} from '../../lib/time.js';

const STORE_PAYMENT = {kind: 'store_paid', amount: -20_000};

describe('POST /admin/orders/:id/cancel', () => {
  it('cancels an unassigned order', async () => {
    const {orderId} = await createCourierWithOffer();

    const response = await cancelOrder(orderId);

    expect(response.body).toMatchObject({state: 'cancelled', courierId: null});
  });

  it.each([
    ['accepted', []],
    ['heading_to_store', []],
    ['at_store', []],
    ['picked_up', [STORE_PAYMENT]],
    ['heading_to_customer', [STORE_PAYMENT]],
  ])('in state %s writes the ledger entries %j', async (state, ledgerEntries) => {
    const {orderId} = await createCourierWithCancelledOrder(state);

    expect(await getOrderDetail(orderId)).toMatchObject({state: 'cancelled', ledgerEntries});
  });

  it('writes one entry when it is repeated', async () => {
    const {orderId} = await createCourierWithOrder('picked_up');

    await repeatConcurrently(3, () => cancelOrder(orderId).expect(200));

    expect(await getOrderDetail(orderId)).toMatchObject({ledgerEntries: [STORE_PAYMENT]});
  });

  it('refuses a delivered order', async () => {
    const {orderId} = await createCourierWithOrder('delivered');

    expectError(await cancelOrder(orderId), 409, 'invalid_transition', 'delivered');
  });

  it('either credits or reports a pickup that races with it', async () => {
    const couriers = await repeatConcurrently(8, () => createCourierWithOrder('at_store'));

    await Promise.all(couriers.flatMap(courier => [sendStep(courier, 'picked_up'), cancelOrder(courier.orderId)]));

    const orders = await Promise.all(couriers.map(courier => getOrderDetail(courier.orderId)));
    expect(orders.map(order => order.ledgerEntries.length + order.lateSubmissions.length)).toEqual(Array(8).fill(1));
  });
});

describe('after a cancellation, the courier', () => {
  it("no longer sees the customer's contact details", async () => {
    const courier = await createCourierWithCancelledOrder('accepted');

    expect(await courier.getBody(`/orders/${courier.orderId}`)).toMatchObject({
      state: 'cancelled',
      customerPhone: null,
      customerAddress: null,
    });
  });

  it('gets offers again', async () => {
    const courier = await createCourierWithCancelledOrder('accepted');

    const order = await createOrder(courier.zoneId);

    expect(await listOffers(courier)).toMatchObject([{orderId: order.id}]);
  });

  it('gets the order for a step that was already applied', async () => {
    const courier = await createCourierWithCancelledOrder('picked_up');

    const response = await sendStep(courier, 'picked_up');

    expect(response.body.state).toBe('cancelled');
  });

  it('gets 409 for a new step, which is not stored unless it is the pickup', async () => {
    const courier = await createCourierWithCancelledOrder('accepted');

    expectError(await sendStep(courier, 'heading_to_store'), 409, 'order_cancelled');
    expect(await getOrderDetail(courier.orderId)).toMatchObject({lateSubmissions: []});
  });
});

describe.each([
  ['pickup', (courier, occurredAt) => sendStep(courier, 'picked_up', {occurredAt})],
  ['proof', (courier, occurredAt) => uploadProof(courier, {occurredAt, ...STORE_POSITION})],
])('a %s that first arrives after the cancellation', (kind, submit) => {
  it('gets 409', async () => {
    const courier = await createCourierWithCancelledOrder('accepted');

    expectError(await submit(courier, getTimestamp()), 409, 'order_cancelled');
  });

  it('is stored for review with its own time, and does not change the ledger', async () => {
    const courier = await createCourierWithCancelledOrder('accepted');
    const occurredAt = getTimestamp(-MINUTE_MS);

    await submit(courier, occurredAt);

    expect(await getOrderDetail(courier.orderId)).toMatchObject({
      lateSubmissions: [{kind, occurredAt, receivedAt: getTimestamp(), ...STORE_POSITION}],
      ledgerEntries: [],
    });
  });

  it('is reported to management once', async () => {
    const courier = await createCourierWithCancelledOrder('accepted');

    await repeatConcurrently(3, () => submit(courier, getTimestamp()));

    expect(await collectManagementEvents('order.review_required', courier.orderId)).toMatchObject([
      {reason: `late_${kind}`},
    ]);
  });
});

describe('GET /admin/orders/:id/proof', () => {
  it('returns the photo of a late proof', async () => {
    const courier = await createCourierWithCancelledOrder('heading_to_customer');
    await uploadProof(courier);

    const response = await admin.get(`/admin/orders/${courier.orderId}/proof`);

    expect(response.type).toBe('image/jpeg');
  });
});
