import type {Queryable} from '../../src/db/client.js';
import {zones} from '../../src/db/schema/index.js';
import type {Zone} from '../../src/features/zones/schemas.js';

export const KARRADA_ZONE_ID = 'a0000000-0000-4000-8000-000000000001';
export const JADRIYA_ZONE_ID = 'a0000000-0000-4000-8000-000000000002';
const MANSOUR_ZONE_ID = 'a0000000-0000-4000-8000-000000000003';

/** The zones of every seeded shift. */
export const COURIER_ZONE_IDS = [KARRADA_ZONE_ID, JADRIYA_ZONE_ID];

export async function seedZones(db: Queryable): Promise<void> {
  await db
    .insert(zones)
    .values([
      {id: KARRADA_ZONE_ID, name: 'Karrada', polygon: createRectangle(44.41, 33.285, 44.455, 33.325)},
      {id: JADRIYA_ZONE_ID, name: 'Jadriya', polygon: createRectangle(44.37, 33.265, 44.41, 33.3)},
      {id: MANSOUR_ZONE_ID, name: 'Mansour', polygon: createRectangle(44.32, 33.3, 44.37, 33.335)},
    ])
    .onConflictDoNothing();
}

function createRectangle(west: number, south: number, east: number, north: number): Zone['polygon'] {
  const southWest = [west, south];
  return {type: 'Polygon', coordinates: [[southWest, [east, south], [east, north], [west, north], southWest]]};
}
