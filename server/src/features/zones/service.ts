import {eq, inArray} from 'drizzle-orm';
import type {Context} from '../../context.js';
import type {Queryable} from '../../db/client.js';
import {createOnce} from '../../db/idempotency.js';
import {selectPage, type Page} from '../../db/pagination.js';
import {zones} from '../../db/schema/index.js';
import {requireFound} from '../../http/errors.js';
import type {Creation} from '../../http/responses.js';
import type {PageQuery} from '../../http/schemas.js';
import type {Zone, ZoneUpdate} from './schemas.js';

export function createZone({db}: Context, request: Zone): Promise<Creation<Zone>> {
  return db.transaction(async tx => {
    const isNew = await createOnce(tx, 'zone', request, () => tx.insert(zones).values(request));
    const [zone] = await tx.select().from(zones).where(eq(zones.id, request.id));
    return {isNew, resource: requireFound(zone, `Zone ${request.id}`)};
  });
}

export function listZones({db}: Context, query: PageQuery): Promise<Page<Zone>> {
  return selectPage(db, zones, query);
}

export async function updateZone({db}: Context, zoneId: string, update: ZoneUpdate): Promise<Zone> {
  const [zone] = await db.update(zones).set(update).where(eq(zones.id, zoneId)).returning();
  return requireFound(zone, `Zone ${zoneId}`);
}

/** Returns the names in the order of `zoneIds`. */
export async function getZoneNames(db: Queryable, zoneIds: string[]): Promise<string[]> {
  const rows = await db.select({id: zones.id, name: zones.name}).from(zones).where(inArray(zones.id, zoneIds));
  const namesById = new Map(rows.map(({id, name}) => [id, name]));
  return zoneIds.map(zoneId => requireFound(namesById.get(zoneId), `Zone ${zoneId}`));
}

export async function assertZonesExist(db: Queryable, zoneIds: string[]): Promise<void> {
  await getZoneNames(db, zoneIds);
}
