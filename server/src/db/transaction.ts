import type {Context} from '../context.js';
import type {CourierPush} from '../gateways/push.js';
import type {Queryable} from './client.js';

export interface TransactionScope {
  tx: Queryable;
  now: Date;
  /** Calls take effect once the transaction has committed, and are discarded after a rollback. */
  pushAfterCommit: CourierPush;
}

/**
 * To exclude deadlocks, every transaction locks rows in this order: one courier, one order, then all the offers that
 * it changes, in one statement sorted by ID. The lock mode is FOR NO KEY UPDATE, which does not block foreign keys.
 */
export async function runTransaction<Result>(
  {db, clock, push}: Context,
  callback: (scope: TransactionScope) => Promise<Result>,
): Promise<Result> {
  const deferredCalls: (() => void)[] = [];
  const pushAfterCommit: CourierPush = {
    sendToCouriers: (courierIds, message) => deferredCalls.push(() => push.sendToCouriers(courierIds, message)),
    disconnectCourier: courierId => deferredCalls.push(() => push.disconnectCourier(courierId)),
  };
  const result = await db.transaction(tx => callback({tx, now: clock.now(), pushAfterCommit}));
  deferredCalls.forEach(call => call());
  return result;
}

/** Gives every query in `callback` the same view of the database. */
export function readSnapshot<Result>(db: Queryable, callback: (tx: Queryable) => Promise<Result>): Promise<Result> {
  return db.transaction(callback, {isolationLevel: 'repeatable read', accessMode: 'read only'});
}
