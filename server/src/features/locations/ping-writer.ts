import {sql} from 'drizzle-orm';
import {createBatchLoader} from '../../db/batching.js';
import type {Database} from '../../db/client.js';
import {locationPings} from '../../db/schema/index.js';

type PingRow = typeof locationPings.$inferInsert;

export interface PingWriter {
  /** Resolves once the rows are committed. Duplicates are ignored. */
  write(rows: PingRow[]): Promise<void>;
}

/** Pings are most of the server's writes, so concurrent requests share one statement and one commit. */
export function createPingWriter(db: Database): PingWriter {
  const loader = createBatchLoader(async (rowLists: readonly PingRow[][]) => {
    // The sort keeps two processes that insert the same pings from deadlocking.
    await db.execute(sql`
      insert into ${locationPings} (courier_id, shift_id, at, lat, lng, accuracy_m)
      select * from json_to_recordset(${JSON.stringify(rowLists.flat())})
        as ("courierId" uuid, "shiftId" uuid, "occurredAt" timestamptz, lat float8, lng float8, "accuracyM" float8)
      order by "courierId", "occurredAt"
      on conflict do nothing`);
    return rowLists.map(() => undefined);
  });
  return {write: rows => loader.load(rows)};
}
