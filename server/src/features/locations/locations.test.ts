import {describe, expect, it} from 'vitest';
import {buildPing} from '../../../test/bodies.js';
import {admin} from '../../../test/client.js';
import {clock, getTimestamp, START_TIME} from '../../../test/clock.js';
import {createCourierOnShift, createCouriersInOneZone, createScheduledCourier} from '../../../test/fixtures.js';
import {endShift} from '../../../test/requests.js';
import {queryRows, server} from '../../../test/server.js';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../lib/time.js';
import {deleteExpiredPings} from './service.js';

function sendPings(courier, times) {
  const pings = times.map(occurredAt => buildPing({occurredAt}));
  return courier.post('/pings', {shiftId: courier.shiftId, pings}).expect(204);
}

async function listStoredTimes(courier) {
  const rows = await queryRows('select at from location_pings where courier_id = $1 order by at', [courier.id]);
  return rows.map(row => row.at.toISOString());
}

describe('POST /pings', () => {
  it('stores a buffer of 240 pings', async () => {
    const courier = await createCourierOnShift();
    const times = Array.from({length: 240}, (_value, index) => getTimestamp(index * 30 * SECOND_MS));
    clock.advance(2 * HOUR_MS);

    await sendPings(courier, times);

    expect(await listStoredTimes(courier)).toEqual(times);
  });

  it('ignores a duplicate', async () => {
    const courier = await createCourierOnShift();

    await sendPings(courier, [START_TIME, START_TIME]);

    expect(await listStoredTimes(courier)).toEqual([START_TIME]);
  });

  it('stores the concurrent pings of several couriers, each for its own courier', async () => {
    const couriers = await createCouriersInOneZone(5);
    const times = couriers.map((_courier, index) => [getTimestamp(index * SECOND_MS)]);

    await Promise.all(couriers.map((courier, index) => sendPings(courier, times[index])));

    expect(await Promise.all(couriers.map(listStoredTimes))).toEqual(times);
  });

  it("keeps only the pings between an ended shift's actual start and end", async () => {
    const courier = await createCourierOnShift();
    const times = [-1, 0, HOUR_MS, HOUR_MS + 1].map(offsetMs => getTimestamp(offsetMs));
    clock.advance(HOUR_MS);
    await endShift(courier);

    await sendPings(courier, times);

    expect(await listStoredTimes(courier)).toEqual(times.slice(1, 3));
  });

  it('ignores a ping for a shift that has not started', async () => {
    const courier = await createScheduledCourier();

    await sendPings(courier, [START_TIME]);

    expect(await listStoredTimes(courier)).toEqual([]);
  });

  it('ignores a ping more than a minute in the future', async () => {
    const courier = await createCourierOnShift();

    await sendPings(courier, [getTimestamp(MINUTE_MS), getTimestamp(MINUTE_MS + 1)]);

    expect(await listStoredTimes(courier)).toEqual([getTimestamp(MINUTE_MS)]);
  });

  it('shows the back office the most recent ping, whatever the order of arrival', async () => {
    const courier = await createCourierOnShift();
    clock.advance(MINUTE_MS);

    await sendPings(courier, [getTimestamp(), START_TIME]);

    const {lastPing} = await admin.getBody(`/admin/couriers/${courier.id}`);
    expect(lastPing).toEqual({...buildPing(), shiftId: courier.shiftId});
  });
});

describe('deleteExpiredPings', () => {
  it('deletes the pings that are older than 90 days', async () => {
    const courier = await createCourierOnShift();
    const laterTime = getTimestamp(SECOND_MS);
    await sendPings(courier, [START_TIME, laterTime]);
    clock.advance(90 * DAY_MS + 1);

    await deleteExpiredPings(server.context);

    expect(await listStoredTimes(courier)).toEqual([laterTime]);
  });
});
