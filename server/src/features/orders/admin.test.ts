import {describe, expect, it} from 'vitest';
import {admin, repeatConcurrently} from '../../../test/client.js';
import {clock} from '../../../test/clock.js';
import {createCourierWithOrder, createOrder, createZone} from '../../../test/fixtures.js';
import {cancelOrder} from '../../../test/requests.js';
import {collectManagementEvents, server} from '../../../test/server.js';
import {MINUTE_MS} from '../../lib/time.js';
import {reportUnassignedOrders} from './review.js';

async function createUnassignedOrder(overrides = {}) {
  const zone = await createZone();
  return createOrder(zone.id, overrides);
}

describe('/admin/orders', () => {
  it('stores phone numbers as E.164', async () => {
    const order = await createUnassignedOrder({storePhone: '0770 000 0501', customerPhone: '0780-000-0502'});

    expect(order).toMatchObject({storePhone: '+9647700000501', customerPhone: '+9647800000502'});
  });

  it('stores text as it was sent', async () => {
    const text = {storeName: `مطعم "Dijla's" 🍢 $1 %s`, customerAddress: `Street 14\n'); -- \\`};

    expect(await createUnassignedOrder(text)).toMatchObject(text);
  });

  it('filters the list by state', async () => {
    const [order] = await repeatConcurrently(2, () => createUnassignedOrder());
    await cancelOrder(order.id);

    expect(await admin.getBody('/admin/orders', {state: 'cancelled'})).toMatchObject({items: [{id: order.id}]});
  });

  it('returns the photo of a delivery', async () => {
    const courier = await createCourierWithOrder('delivered');

    const photo = await admin.getBody(`/admin/orders/${courier.orderId}/proof`);

    expect(photo).toEqual(await courier.getBody(`/orders/${courier.orderId}/proof`));
  });
});

describe('reportUnassignedOrders', () => {
  it('reports an order once after 5 minutes, however many runs overlap', async () => {
    const order = await createUnassignedOrder();
    clock.advance(5 * MINUTE_MS);

    await repeatConcurrently(3, () => reportUnassignedOrders(server.context));
    await reportUnassignedOrders(server.context);

    expect(await collectManagementEvents('order.review_required', order.id)).toEqual([
      {orderId: order.id, courierId: null, reason: 'unassigned'},
    ]);
  });

  it('does not report an order earlier', async () => {
    const order = await createUnassignedOrder();
    clock.advance(5 * MINUTE_MS - 1);

    await reportUnassignedOrders(server.context);

    expect(await collectManagementEvents('order.review_required', order.id)).toEqual([]);
  });

  it('does not report an accepted order', async () => {
    const {orderId} = await createCourierWithOrder('accepted');
    clock.advance(5 * MINUTE_MS);

    await reportUnassignedOrders(server.context);

    expect(await collectManagementEvents('order.review_required', orderId)).toEqual([]);
  });
});
