import {describe, expect, it} from 'vitest';
import {countStatuses, repeatConcurrently} from '../../../test/client.js';
import {
  createCouriersInOneZone,
  createCouriersWithOffer,
  createCourierWithOffer,
  createOrder,
  offerOrder,
} from '../../../test/fixtures.js';
import {
  acceptOffer,
  cancelOrder,
  declineOffer,
  endShift,
  getOrderDetail,
  listOffers,
  setBreak,
} from '../../../test/requests.js';
import {server} from '../../../test/server.js';
import {dispatchOffers} from './dispatch.js';

const RACE_COUNT = 10;

/** Races an accept with another request several times, alternating which is sent first, and returns the outcomes. */
async function raceAcceptWith(sendOtherRequest) {
  const couriers = await repeatConcurrently(RACE_COUNT, () => createCourierWithOffer());
  const outcomes = [];
  for (const [index, courier] of couriers.entries()) {
    const requests = [acceptOffer(courier), sendOtherRequest(courier)];
    await Promise.all(index % 2 === 0 ? requests : requests.toReversed());

    const statuses = (await Promise.all(requests)).map(response => response.status);
    const shift = await courier.getBody(`/shifts/${courier.shiftId}`);
    const order = await getOrderDetail(courier.orderId);
    outcomes.push({statuses, shift: shift.state, order: order.state, offer: order.offers[0].response});
  }
  return outcomes;
}

describe('concurrent accepts', () => {
  it('give one order to one of 50 couriers', async () => {
    const couriers = await createCouriersWithOffer(50);

    const responses = await Promise.all(couriers.map(courier => acceptOffer(courier)));

    expect(countStatuses(responses)).toEqual({200: 1, 409: 49});
  });

  it('give one courier one of two orders', async () => {
    const courier = await createCourierWithOffer();
    const {offerId: secondOfferId} = await offerOrder(courier);

    const responses = await Promise.all([acceptOffer(courier), acceptOffer(courier, secondOfferId)]);

    expect(countStatuses(responses)).toEqual({200: 1, 410: 1});
  });

  it('all succeed when 20 couriers each take a different one of 20 shared orders', async () => {
    const couriers = await createCouriersInOneZone(20);
    await repeatConcurrently(20, () => createOrder(couriers[0].zoneId));
    const offerLists = await Promise.all(couriers.map(listOffers));

    const [responses] = await Promise.all([
      repeatConcurrently(20, index => acceptOffer(couriers[index], offerLists[index][index].id)),
      dispatchOffers(server.context),
    ]);

    expect(countStatuses(responses)).toEqual({200: 20});
  });

  it('pair 20 couriers with 20 shared orders when each courier accepts all of them', async () => {
    const couriers = await createCouriersInOneZone(20);
    const orders = await repeatConcurrently(20, () => createOrder(couriers[0].zoneId));
    const offerLists = await Promise.all(couriers.map(listOffers));

    const responses = await Promise.all(
      couriers.flatMap((courier, index) => offerLists[index].map(offer => acceptOffer(courier, offer.id))),
    );

    const details = await Promise.all(orders.map(order => getOrderDetail(order.id)));
    expect(details.map(order => order.courierId).sort()).toEqual(couriers.map(courier => courier.id).sort());
    expect(countStatuses(responses.filter(({status}) => status !== 409 && status !== 410))).toEqual({200: 20});
  });
});

describe('an accept leaves a valid state', () => {
  const accepted = {shift: 'active', order: 'accepted', offer: 'accepted'};

  it.each([
    {
      action: 'a break',
      sendRequest: courier => setBreak(courier, true),
      validOutcomes: [
        {statuses: [200, 409], ...accepted},
        {statuses: [410, 200], shift: 'on_break', order: 'offered', offer: 'expired'},
      ],
    },
    {
      action: 'the end of the shift',
      sendRequest: endShift,
      validOutcomes: [
        {statuses: [200, 409], ...accepted},
        {statuses: [410, 200], shift: 'ended', order: 'offered', offer: 'expired'},
      ],
    },
    {
      action: 'a cancellation',
      sendRequest: courier => cancelOrder(courier.orderId),
      validOutcomes: [
        {statuses: [200, 200], ...accepted, order: 'cancelled'},
        {statuses: [410, 200], shift: 'active', order: 'cancelled', offer: 'expired'},
      ],
    },
    {
      action: 'a decline',
      sendRequest: declineOffer,
      validOutcomes: [
        {statuses: [200, 204], ...accepted},
        {statuses: [410, 204], shift: 'active', order: 'offered', offer: 'declined'},
      ],
    },
  ])('when it races with $action', async ({sendRequest, validOutcomes}) => {
    const outcomes = await raceAcceptWith(sendRequest);

    expect(outcomes).toEqual(Array(RACE_COUNT).fill(expect.toBeOneOf(validOutcomes)));
  });
});
