import {describe, expect, it} from 'vitest';
import {repeatConcurrently, repeatSequentially} from '../../../test/client.js';
import {clock} from '../../../test/clock.js';
import {
  createCourierOnShift,
  createCourierOnBreak,
  createCourierWithOffer,
  createCourierWithOrder,
  createOrder,
  createScheduledCourier,
  createZone,
} from '../../../test/fixtures.js';
import {
  cancelOrder,
  declineOffer,
  endShift,
  listOffers,
  setBreak,
  startShift,
  suspendCourier,
  updateCourier,
  uploadProof,
} from '../../../test/requests.js';
import {queryRows, server} from '../../../test/server.js';
import {SECOND_MS} from '../../lib/time.js';
import {dispatchOffers} from './dispatch.js';

// An offer lasts 45 s, and the next one follows 30 s later.
const OFFER_CYCLE_MS = 75 * SECOND_MS;

async function dispatchAfter(durationMs) {
  clock.advance(durationMs);
  await dispatchOffers(server.context);
}

async function listStoredResponses(orderId) {
  const rows = await queryRows('select response from offers where order_id = $1 order by expires_at', [orderId]);
  return rows.map(row => row.response);
}

describe('a new order', () => {
  it('is not offered to a courier in another zone', async () => {
    await createCourierOnShift();

    const order = await createOrder((await createZone()).id);

    expect(await listStoredResponses(order.id)).toEqual([]);
  });

  it.each([
    ['has another vehicle', () => createCourierOnShift({vehicle: 'car'})],
    ['has not started the shift', createScheduledCourier],
    ['is on a break', createCourierOnBreak],
    ['has an order', () => createCourierWithOrder('accepted')],
  ])('is not offered to a courier who %s', async (_description, createIneligibleCourier) => {
    const courier = await createIneligibleCourier();

    const order = await createOrder(courier.zoneId);

    expect(await listStoredResponses(order.id)).toEqual([]);
  });
});

describe('dispatchOffers', () => {
  it.each([
    ['starts a shift', createScheduledCourier, startShift],
    ['ends a break', createCourierOnBreak, courier => setBreak(courier, false)],
    ['delivers an order', () => createCourierWithOrder('heading_to_customer'), uploadProof],
  ])(
    'offers an unassigned order to a courier who %s',
    async (_description, createIneligibleCourier, becomeEligible) => {
      const courier = await createIneligibleCourier();
      const order = await createOrder(courier.zoneId);
      await becomeEligible(courier);

      await dispatchOffers(server.context);

      expect(await listOffers(courier)).toMatchObject([{orderId: order.id}]);
    },
  );

  it.each([
    [['pending'], 45 * SECOND_MS - 1],
    [['expired'], 45 * SECOND_MS],
    [['expired'], OFFER_CYCLE_MS - 1],
    [['expired', 'pending'], OFFER_CYCLE_MS],
  ])('leaves the offers of an ignored order as %j after %i ms', async (expectedResponses, elapsedMs) => {
    const {orderId} = await createCourierWithOffer();

    await dispatchAfter(elapsedMs);

    expect(await listStoredResponses(orderId)).toEqual(expectedResponses);
  });

  it('offers an order to one courier at most 3 times', async () => {
    const {orderId} = await createCourierWithOffer();

    await repeatSequentially(5, () => dispatchAfter(OFFER_CYCLE_MS));

    expect(await listStoredResponses(orderId)).toEqual(['expired', 'expired', 'expired']);
  });

  it('never repeats a declined offer', async () => {
    const courier = await createCourierWithOffer();
    await declineOffer(courier);

    await dispatchAfter(OFFER_CYCLE_MS);

    expect(await listStoredResponses(courier.orderId)).toEqual(['declined']);
  });

  it('creates one offer when several runs overlap', async () => {
    const {orderId} = await createCourierWithOffer();
    await dispatchAfter(OFFER_CYCLE_MS - 1);
    clock.advance(1);

    await repeatConcurrently(6, () => dispatchOffers(server.context));

    expect(await listStoredResponses(orderId)).toEqual(['expired', 'pending']);
  });
});

describe('a pending offer', () => {
  it.each([
    ['its order is cancelled', courier => cancelOrder(courier.orderId)],
    ['its courier starts a break', courier => setBreak(courier, true)],
    ['its courier ends the shift', endShift],
    ['its courier is suspended', suspendCourier],
    ['its courier gets another vehicle', courier => updateCourier(courier, {vehicle: 'car'})],
  ])('expires when %s', async (_description, invalidateOffer) => {
    const courier = await createCourierWithOffer();

    await invalidateOffer(courier);

    expect(await listStoredResponses(courier.orderId)).toEqual(['expired']);
  });
});
