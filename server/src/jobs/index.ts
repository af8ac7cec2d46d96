import type {Context} from '../context.js';
import {escalateAlerts} from '../features/emergencies/escalation.js';
import {dispatchOffers} from '../features/offers/dispatch.js';
import {reportUnassignedOrders} from '../features/orders/review.js';
import {startInterval, type Stoppable} from '../lib/interval.js';
import {SECOND_MS} from '../lib/time.js';
import {retryEmergencyJobs, unlockAbandonedJobs} from './recovery.js';
import {startWorker} from './worker.js';

// Work that is due more often than cron's one minute. Every process runs it, and locks in PostgreSQL make that safe.
const PERIODIC_TASKS = [
  {task: dispatchOffers, intervalMs: SECOND_MS},
  {task: escalateAlerts, intervalMs: SECOND_MS},
  {task: reportUnassignedOrders, intervalMs: 5 * SECOND_MS},
  {task: retryEmergencyJobs, intervalMs: 10 * SECOND_MS},
  {task: unlockAbandonedJobs, intervalMs: 10 * SECOND_MS},
];

export function startJobs(context: Context): Stoppable {
  const worker = startWorker(context);
  const intervals = PERIODIC_TASKS.map(({task, intervalMs}) =>
    startInterval(
      intervalMs,
      () => task(context),
      error => context.logger.error({error, task: task.name}, 'Periodic task failed'),
    ),
  );

  return {
    async stop() {
      await Promise.all([worker, ...intervals].map(job => job.stop()));
    },
  };
}
