import {and, eq, gt, sql} from 'drizzle-orm';
import {createBatchLoader, matchAny} from '../../db/batching.js';
import type {Database} from '../../db/client.js';
import {couriers, sessions} from '../../db/schema/index.js';
import type {Clock} from '../../lib/time.js';

/** Loads unexpired sessions by token hash. */
export function createSessionLoader(db: Database, clock: Clock) {
  const query = db
    .select({
      tokenHash: sessions.tokenHash,
      courierId: couriers.id,
      status: couriers.status,
      pushToken: couriers.pushToken,
    })
    .from(sessions)
    .innerJoin(couriers, eq(couriers.authUserId, sessions.authUserId))
    .where(and(matchAny(sessions.tokenHash, 'tokenHashes'), gt(sessions.expiresAt, sql.placeholder('now'))))
    .prepare('select_sessions');

  return createBatchLoader(async (tokenHashes: readonly string[]) => {
    const rows = await query.execute({tokenHashes, now: clock.now()});
    const sessionsByHash = new Map(rows.map(row => [row.tokenHash, row]));
    return tokenHashes.map(tokenHash => sessionsByHash.get(tokenHash));
  });
}
