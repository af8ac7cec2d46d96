import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';
import type {Queryable} from '../db/client.js';
import type {TransactionScope} from '../db/transaction.js';
import type {ManagementEvent, ManagementMessage} from '../gateways/push.js';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- graphile-worker reads payload types from this namespace.
  namespace GraphileWorker {
    interface Tasks {
      send_management_message: {messageId: string; message: ManagementMessage};
      send_escalation_sms: {alertId: string};
    }
  }
}

// graphile-worker runs the lowest number first.
export const EMERGENCY_PRIORITY = -1;
const DEFAULT_PRIORITY = 0;

// The largest value that graphile-worker stores.
const MAX_ATTEMPTS = 32_767;

/** The job exists only if `tx` commits. */
export async function enqueueJob<Name extends keyof GraphileWorker.Tasks>(
  tx: Queryable,
  name: Name,
  payload: GraphileWorker.Tasks[Name],
  priority: number,
): Promise<void> {
  await tx.execute(sql`
    select from graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}, max_attempts => ${MAX_ATTEMPTS}, priority => ${priority}
    )`);
}

export async function enqueueManagementEvent({tx, now}: TransactionScope, event: ManagementEvent): Promise<void> {
  const payload = {messageId: randomUUID(), message: {...event, timestamp: now.toISOString()}};
  const priority = event.type === 'emergency.raised' ? EMERGENCY_PRIORITY : DEFAULT_PRIORITY;
  await enqueueJob(tx, 'send_management_message', payload, priority);
}
