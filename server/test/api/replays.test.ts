import {describe, expect, it} from 'vitest';
import {buildAlert, buildPing} from '../bodies.js';
import {repeatConcurrently, repeatSequentially} from '../client.js';
import {
  createCourier,
  createCourierOnShift,
  createCourierWithOffer,
  createCourierWithOrder,
  createScheduledCourier,
  createCourierOnBreak,
  createCourierWithCancelledOrder,
} from '../fixtures.js';
import {acceptOffer, declineOffer, endShift, sendStep, setBreak, startShift, uploadProof} from '../requests.js';
import {countAdditions} from '../snapshot.js';

// Each row has a description, the fixture that the mutation needs, the mutation and its status.
const MUTATIONS = [
  ['a profile update', createCourier, courier => courier.patch('/me', {preferredNav: 'waze'}), 200],
  ['a shift start', createScheduledCourier, startShift, 200],
  ['a break start', createCourierOnShift, courier => setBreak(courier, true), 200],
  ['a break end', createCourierOnBreak, courier => setBreak(courier, false), 200],
  ['a shift end', createCourierOnShift, endShift, 200],
  ['an accept', createCourierWithOffer, acceptOffer, 200],
  ['a decline', createCourierWithOffer, declineOffer, 204],
  ['a step', () => createCourierWithOrder('at_store'), sendPickup, 200],
  ['a proof', () => createCourierWithOrder('heading_to_customer'), uploadProof, 200],
  ['a late pickup', () => createCourierWithCancelledOrder('at_store'), sendPickup, 409],
  ['a late proof', () => createCourierWithCancelledOrder('picked_up'), uploadProof, 409],
  ['a ping', createCourierOnShift, ({post, shiftId}) => post('/pings', {shiftId, pings: [buildPing()]}), 204],
  [
    'an emergency',
    createCourierOnShift,
    courier => courier.post('/emergency', buildAlert(courier, {id: courier.id})),
    200,
  ],
];

function sendPickup(courier) {
  return sendStep(courier, 'picked_up');
}

describe.each([
  ['in sequence', repeatSequentially],
  ['at once', repeatConcurrently],
])('sent twice %s,', (_mode, repeat) => {
  it.each(MUTATIONS)('%s has the effect of one', async (_description, createFixture, mutate, status) => {
    const [firstCourier, secondCourier] = await Promise.all([createFixture(), createFixture()]);
    const singleAdditions = await countAdditions(() => mutate(firstCourier).expect(status));

    let responses;
    const doubleAdditions = await countAdditions(async () => {
      responses = await repeat(2, () => mutate(secondCourier).expect(status));
    });

    expect(doubleAdditions).toEqual(singleAdditions);
    expect(responses[1].body).toEqual(responses[0].body);
  });

  it('a sign-out has the effect of one', async () => {
    const [courier] = await Promise.all([createCourier(), createCourier()]);

    const additions = await countAdditions(() =>
      repeat(2, () => courier.post('/auth/sign-out').expect(({status}) => expect(status).toBeOneOf([204, 401]))),
    );

    expect(additions.sessions).toBe(-1);
  });
});
