import {desc, eq, lt} from 'drizzle-orm';
import type {Context} from '../../context.js';
import type {Queryable} from '../../db/client.js';
import {locationPings} from '../../db/schema/index.js';
import {addMilliseconds, DAY_MS, MINUTE_MS} from '../../lib/time.js';
import {getCourierShift} from '../shifts/queries.js';
import type {PingsRequest, RecordedPing} from './schemas.js';

const PING_RETENTION_MS = 90 * DAY_MS;
// The app only estimates the server's time, so a new ping can be slightly in the future.
const CLOCK_TOLERANCE_MS = MINUTE_MS;

export async function recordPings(
  {db, clock, pingWriter}: Context,
  courierId: string,
  {shiftId, pings}: PingsRequest,
): Promise<void> {
  const {actualStart, actualEnd} = await getCourierShift(db, courierId, shiftId);
  const latestTime = actualEnd ?? addMilliseconds(clock.now(), CLOCK_TOLERANCE_MS);
  const rows = pings
    .filter(({occurredAt}) => actualStart && occurredAt >= actualStart && occurredAt <= latestTime)
    .map(ping => ({...ping, courierId, shiftId}));
  if (rows.length > 0) {
    await pingWriter.write(rows);
  }
}

export async function findLastPing(db: Queryable, courierId: string): Promise<RecordedPing | null> {
  const [ping] = await db
    .select()
    .from(locationPings)
    .where(eq(locationPings.courierId, courierId))
    .orderBy(desc(locationPings.occurredAt))
    .limit(1);
  return ping ?? null;
}

export async function deleteExpiredPings({db, clock}: Context): Promise<void> {
  await db.delete(locationPings).where(lt(locationPings.occurredAt, addMilliseconds(clock.now(), -PING_RETENTION_MS)));
}
