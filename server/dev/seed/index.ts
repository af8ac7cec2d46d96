import type {Context} from '../../src/context.js';
import {couriers} from '../../src/db/schema/index.js';
import {withCourierLock} from '../../src/features/couriers/lock.js';
import {ensureStartableShift} from '../actions.js';
import {seedHistory} from './history.js';
import {writeMissingPhotos} from './photos.js';
import {TEST_LOGINS} from './test-logins.js';
import {seedZones} from './zones.js';

/** Adds whatever sample data is missing, so it runs at every start. */
export async function seedDatabase(context: Context): Promise<void> {
  const {db, clock, config} = context;
  await seedZones(db);
  await db
    .insert(couriers)
    .values(TEST_LOGINS.map(({courier}) => ({...courier, createdAt: clock.now()})))
    .onConflictDoNothing();

  for (const {courier} of TEST_LOGINS.filter(login => login.hasShifts)) {
    await ensureStartableShift(context, courier);
    await withCourierLock(context, courier.id, scope => seedHistory(scope, config.TIME_ZONE));
  }
  await writeMissingPhotos(context);
}
