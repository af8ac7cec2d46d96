import {describe, expect, it} from 'vitest';
import {STORE_POSITION} from '../../../test/bodies.js';
import {expectError} from '../../../test/client.js';
import {clock, getTimestamp, START_TIME} from '../../../test/clock.js';
import {createCourierWithOffer, createCourierWithOrder, IN_PROGRESS_STATES} from '../../../test/fixtures.js';
import {getOrderDetail, sendStep} from '../../../test/requests.js';
import {collectManagementEvents} from '../../../test/server.js';
import {HOUR_MS, MINUTE_MS} from '../../lib/time.js';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

function getPositionNorthOfStore(distanceM) {
  return {...STORE_POSITION, lat: STORE_POSITION.lat + distanceM / METERS_PER_DEGREE_OF_LATITUDE};
}

async function getLatestEvent({orderId}) {
  const {events} = await getOrderDetail(orderId);
  return events.at(-1);
}

describe('POST /orders/:id/step', () => {
  it('writes one event per step, oldest first', async () => {
    const courier = await createCourierWithOrder('heading_to_customer');

    const {events} = await courier.getBody(`/orders/${courier.orderId}`);

    expect(events.map(event => event.toState)).toEqual(IN_PROGRESS_STATES);
  });

  it('shows the position of an event only to the back office', async () => {
    const courier = await createCourierWithOrder('accepted');

    const {body} = await sendStep(courier, 'heading_to_store');

    expect(body.events.at(-1)).toEqual({fromState: 'accepted', toState: 'heading_to_store', occurredAt: START_TIME});
    expect(await getLatestEvent(courier)).toMatchObject(STORE_POSITION);
  });

  it('accepts a step without a position', async () => {
    const courier = await createCourierWithOrder('accepted');

    await sendStep(courier, 'heading_to_store', {position: null});

    expect(await getLatestEvent(courier)).toMatchObject({toState: 'heading_to_store', lat: null, lng: null});
  });

  it('notifies management of the step', async () => {
    const {id, orderId} = await createCourierWithOrder('heading_to_store');

    const events = await collectManagementEvents('order.state_changed', orderId);

    expect(events).toContainEqual({
      orderId,
      courierId: id,
      fromState: 'accepted',
      toState: 'heading_to_store',
      occurredAt: START_TIME,
    });
  });

  it('refuses a skipped step', async () => {
    const courier = await createCourierWithOrder('accepted');

    expectError(await sendStep(courier, 'picked_up'), 409, 'invalid_transition', 'from accepted to picked_up');
  });

  it('does not move the order backward', async () => {
    const courier = await createCourierWithOrder('picked_up');

    const {body} = await sendStep(courier, 'heading_to_store').expect(200);

    expect(body.state).toBe('picked_up');
  });

  it('cannot deliver an order', async () => {
    const courier = await createCourierWithOrder('heading_to_customer');

    expectError(await sendStep(courier, 'delivered'), 400, 'validation_failed', 'toState');
  });

  it('refuses an order that the courier has only been offered', async () => {
    const courier = await createCourierWithOffer();

    expectError(await sendStep(courier, 'heading_to_store'), 404, 'not_found');
  });
});

describe('the time of a step that arrives 10 minutes after the previous event', () => {
  it.each([
    ['is the time of the press', -4 * MINUTE_MS, -4 * MINUTE_MS],
    ['is not before the previous event', -HOUR_MS, -10 * MINUTE_MS],
    ['is not in the future', HOUR_MS, 0],
  ])('%s', async (_description, reportedOffsetMs, expectedOffsetMs) => {
    const courier = await createCourierWithOrder('accepted');
    clock.advance(10 * MINUTE_MS);

    await sendStep(courier, 'heading_to_store', {occurredAt: getTimestamp(reportedOffsetMs)}).expect(200);

    expect(await getLatestEvent(courier)).toMatchObject({occurredAt: getTimestamp(expectedOffsetMs)});
  });
});

describe('an arrival at the store', () => {
  it('needs no override at 300 m', async () => {
    const courier = await createCourierWithOrder('heading_to_store');

    await sendStep(courier, 'at_store', {position: getPositionNorthOfStore(300)});

    expect(await getLatestEvent(courier)).toMatchObject({distanceToStoreM: 300, isDistanceOverride: false});
  });

  it.each([
    ['301 m from the store', getPositionNorthOfStore(301)],
    ['null', null],
  ])('is refused when the position is %s', async (description, position) => {
    const courier = await createCourierWithOrder('heading_to_store');

    expectError(await sendStep(courier, 'at_store', {position}), 422, 'too_far_from_store', description);
  });

  it.each([
    [1_200, getPositionNorthOfStore(1_200)],
    [null, null],
  ])('stores an override with distance %s', async (distanceToStoreM, position) => {
    const courier = await createCourierWithOrder('heading_to_store');

    await sendStep(courier, 'at_store', {position, isDistanceOverride: true});

    expect(await getLatestEvent(courier)).toMatchObject({distanceToStoreM, isDistanceOverride: true});
  });
});
