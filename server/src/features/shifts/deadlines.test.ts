import {describe, expect, it} from 'vitest';
import {clock} from '../../../test/clock.js';
import {
  createCourierOnShift,
  createCourierWithOrder,
  createOrder,
  createScheduledCourier,
} from '../../../test/fixtures.js';
import {getOrderDetail} from '../../../test/requests.js';
import {queryRows, server} from '../../../test/server.js';
import {HOUR_MS} from '../../lib/time.js';
import {applyAllShiftDeadlines} from './deadlines.js';

const PLANNED_END_MS = 8 * HOUR_MS;
const OVERDUE_MS = PLANNED_END_MS + 2 * HOUR_MS;

async function getStoredState({shiftId}) {
  const [shift] = await queryRows('select state from shifts where id = $1', [shiftId]);
  return shift.state;
}

describe('applyAllShiftDeadlines', () => {
  it.each([
    ['scheduled', PLANNED_END_MS - 1],
    ['missed', PLANNED_END_MS],
  ])('stores an unstarted shift as %s after %i ms', async (expectedState, elapsedMs) => {
    const courier = await createScheduledCourier();
    clock.advance(elapsedMs);

    await applyAllShiftDeadlines(server.context);

    expect(await getStoredState(courier)).toBe(expectedState);
  });

  it.each([
    ['active', OVERDUE_MS - 1],
    ['ended', OVERDUE_MS],
  ])('stores a running shift as %s after %i ms', async (expectedState, elapsedMs) => {
    const courier = await createCourierOnShift();
    clock.advance(elapsedMs);

    await applyAllShiftDeadlines(server.context);

    expect(await getStoredState(courier)).toBe(expectedState);
  });

  it('keeps an overdue shift running while its courier has an order', async () => {
    const courier = await createCourierWithOrder('picked_up');
    clock.advance(OVERDUE_MS);

    await applyAllShiftDeadlines(server.context);

    expect(await courier.getBody('/offers')).toMatchObject({shift: {state: 'active'}});
  });
});

describe('an overdue shift before the job has run', () => {
  it('reads as ended', async () => {
    const courier = await createCourierOnShift();
    clock.advance(OVERDUE_MS);

    expect(await courier.getBody(`/shifts/${courier.shiftId}`)).toMatchObject({state: 'ended'});
  });

  it('is absent from the poll', async () => {
    const courier = await createCourierOnShift();
    clock.advance(OVERDUE_MS);

    expect(await courier.getBody('/offers')).toMatchObject({shift: null});
  });

  it('gets no offer', async () => {
    const courier = await createCourierOnShift();
    clock.advance(OVERDUE_MS);

    const order = await createOrder(courier.zoneId);

    expect(await getOrderDetail(order.id)).toMatchObject({offers: []});
  });
});
