import {eq} from 'drizzle-orm';
import type {Context} from '../../context.js';
import {couriers, type CourierRow} from '../../db/schema/index.js';
import {runTransaction, type TransactionScope} from '../../db/transaction.js';
import {requireFound} from '../../http/errors.js';

/** A transaction that holds the lock on `courier`. */
export interface CourierScope extends TransactionScope {
  courier: CourierRow;
}

/** Serializes all changes to one courier's session, shifts and orders. */
export function withCourierLock<Result>(
  context: Context,
  courierId: string,
  callback: (scope: CourierScope) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async scope => {
    const [courier] = await scope.tx.select().from(couriers).where(eq(couriers.id, courierId)).for('no key update');
    // Reading the clock after the wait for the lock keeps a courier's timestamps in commit order.
    return callback({...scope, now: context.clock.now(), courier: requireFound(courier, `Courier ${courierId}`)});
  });
}
