import {runOnce} from 'graphile-worker';
import pg from 'pg';
import {beforeEach, describe, expect, it, vi} from 'vitest';
import {repeatConcurrently} from '../../test/client.js';
import {clock} from '../../test/clock.js';
import {
  createAlert,
  createCourierOnShift,
  createCourierWithOrder,
  createOrder,
  createScheduledCourier,
} from '../../test/fixtures.js';
import {startDatabaseOutage} from '../../test/outage.js';
import {listOffers, startShift} from '../../test/requests.js';
import {collectManagementEvents, deleteQueuedJobs, queryRows, server} from '../../test/server.js';
import {MINUTE_MS} from '../lib/time.js';
import {startJobs} from './index.js';
import {unlockAbandonedJobs} from './recovery.js';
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

    await unlockAbandonedJobs(server.context);

    expect(await collectManagementEvents('emergency.raised', alert.id)).toHaveLength(expectedCount);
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
