import {sql} from 'drizzle-orm';
import type {Context} from '../context.js';
import {EMERGENCY_PRIORITY} from './queue.js';

/**
 * graphile-worker leaves the jobs of a killed process locked for 4 hours. A gateway request times out within seconds,
 * so a much younger lock already shows that its process is gone.
 */
export async function unlockAbandonedJobs({db}: Context): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs
    where task_identifier in ('send_management_message', 'send_escalation_sms')
      and locked_at < now() - interval '20 seconds'
    having count(*) > 0`);
}

/** graphile-worker's exponential backoff grows to 6 hours, which is too long for an emergency. */
export async function retryEmergencyJobs({db}: Context): Promise<void> {
  await db.execute(sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where priority = ${EMERGENCY_PRIORITY} and run_at > now()),
      run_at => now()
    )`);
}
