import pg from 'pg';
import {parseCrontab, runOnce} from 'graphile-worker';
import {beforeEach, describe, expect, it, vi} from 'vitest';
import {buildPing} from '../../test/bodies.js';
import {repeatConcurrently} from '../../test/client.js';
import {clock} from '../../test/clock.js';
import {
  createAlert,
  createCourierOnShift,
  createCourierWithOrder,
  createOrder,
  createScheduledCourier,
  createZone,
} from '../../test/fixtures.js';
import {startDatabaseOutage} from '../../test/outage.js';
import {listOffers, startShift} from '../../test/requests.js';
import {collectManagementEvents, deleteQueuedJobs, queryRows, runQueuedJobs, server} from '../../test/server.js';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../lib/time.js';
import {startJobs} from './index.js';
import {createWorkerOptions, startWorker} from './worker.js';

beforeEach(deleteQueuedJobs);

/** Waits until `jobCount` jobs are running, and returns the function that finishes each. */
async function startBlockedJobs(jobCount: number) {
  const courier = await createCourierOnShift();
  const jobResolvers: (() => void)[] = [];
  const blockedSend = vi
    .spyOn(server.context.push, 'sendToManagement')
    .mockImplementation(() => new Promise(resolve => jobResolvers.push(resolve)));
  await repeatConcurrently(jobCount, () => createAlert(courier));
  await expect.poll(() => jobResolvers).toHaveLength(jobCount);
  blockedSend.mockRestore();
  return jobResolvers;
}

function runPeriodicTasks() {
  return startJobs(server.context).stop();
}

async function runCronTasks() {
  const {crontab = ''} = createWorkerOptions(server.context, server.context.db.$client);
  for (const {task} of parseCrontab(crontab)) {
    await queryRows('select from graphile_worker.add_job($1)', [task]);
  }
  await runQueuedJobs();
}

describe('the job queue', () => {
  it('sends an emergency before older messages', async () => {
    const alert = await createAlert(await createCourierWithOrder('picked_up'));
    server.management.messages.length = 0;

    await runOnce({...createWorkerOptions(server.context, server.context.db.$client), concurrency: 1});

    expect(server.management.messages.at(-1)).toMatchObject({data: {id: alert.id}});
  });

  it.each([
    [1, '21 seconds'],
    [0, '8 seconds'],
  ])('sends %i messages for a job that another process locked %s ago', async (expectedCount, lockAge) => {
    const alert = await createAlert(await createCourierOnShift());
    await queryRows(`update graphile_worker._private_jobs set locked_by = 'other', locked_at = now() - $1::interval`, [
      lockAge,
    ]);

    await runPeriodicTasks();

    expect(await collectManagementEvents('emergency.raised', alert.id)).toHaveLength(expectedCount);
  });

  it('retries an emergency before its backoff ends', async () => {
    const alert = await createAlert(await createCourierOnShift());
    await queryRows(`update graphile_worker._private_jobs set run_at = now() + interval '1 hour'`);

    await runPeriodicTasks();

    expect(await collectManagementEvents('emergency.raised', alert.id)).toHaveLength(1);
  });
});

describe('the scheduled tasks', () => {
  it('report an unassigned order', async () => {
    const order = await createOrder((await createZone()).id);
    clock.advance(5 * MINUTE_MS);

    await runPeriodicTasks();

    expect(await collectManagementEvents('order.review_required', order.id)).toHaveLength(1);
  });

  it('store an unstarted shift as missed', async () => {
    const {shiftId} = await createScheduledCourier();
    clock.advance(8 * HOUR_MS);

    await runCronTasks();

    expect(await queryRows('select state from shifts where id = $1', [shiftId])).toEqual([{state: 'missed'}]);
  });

  it('delete expired pings', async () => {
    const {post, shiftId} = await createCourierOnShift();
    await post('/pings', {shiftId, pings: [buildPing()]}).expect(204);
    clock.advance(91 * DAY_MS);

    await runCronTasks();

    expect(await queryRows('select from location_pings where shift_id = $1', [shiftId])).toEqual([]);
  });
});

describe('a stopped worker', () => {
  it('still handles the error of a connection that PostgreSQL terminates while it closes', async () => {
    const endPool = vi.spyOn(pg.Pool.prototype, 'end');
    await startWorker(server.context).stop();
    const [pool] = endPool.mock.contexts;

    expect(() => pool.emit('error', new Error('Connection terminated'))).not.toThrow();
  });
});

describe('startJobs', () => {
  beforeEach(() => {
    const jobs = startJobs(server.context);
    return jobs.stop;
  });

  it('keeps dispatching offers', async () => {
    const courier = await createScheduledCourier();
    const order = await createOrder(courier.zoneId);

    await startShift(courier);

    await expect.poll(() => listOffers(courier)).toMatchObject([{orderId: order.id}]);
  });

  it.each([1, 5])('keeps sending messages after PostgreSQL went down in the middle of %i jobs', async jobCount => {
    // graphile-worker prints a failed worker's error to the console.
    vi.spyOn(console, 'trace').mockReturnValue();
    const courier = await createCourierOnShift();
    const jobResolvers = await startBlockedJobs(jobCount);
    const outage = await startDatabaseOutage();
    for (const finishJob of jobResolvers) {
      server.logLines.length = 0;
      finishJob();
      await expect.poll(() => server.logLines.join('')).toContain('Failed to complete jobs');
    }
    await outage.end();

    const alert = await createAlert(courier);

    await expect.poll(() => JSON.stringify(server.management.messages)).toContain(alert.id);
  });

  it('keeps escalating alerts', async () => {
    const courier = await createCourierOnShift();
    await createAlert(courier);

    clock.advance(MINUTE_MS);

    await expect.poll(() => server.sms.messages.some(({text}) => text.includes(courier.phone))).toBe(true);
  });
});
