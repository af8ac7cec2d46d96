import {eq} from 'drizzle-orm';
import type {Context} from '../../src/context.js';
import {couriers, ledgerEntries} from '../../src/db/schema/index.js';
import {withCourierLock} from '../../src/features/couriers/lock.js';
import {ensureStartableShift} from '../actions.js';
import {seedHistory} from './history.js';
import {writeMissingPhotos} from './photos.js';
import {TEST_LOGINS} from './test-logins.js';
import {seedZones} from './zones.js';

/** Adds whatever sample data is missing, so it runs at every start. */
export async function seedDatabase(context: Context): Promise<void> {
  const {db, clock} = context;
  await seedZones(db);
  await db
    .insert(couriers)
    .values(TEST_LOGINS.map(({courier}) => ({...courier, createdAt: clock.now()})))
    .onConflictDoNothing();

  for (const {courier} of TEST_LOGINS.filter(login => login.hasShifts)) {
    await ensureStartableShift(context, courier);
    await ensureHistory(context, courier.id);
  }
  await writeMissingPhotos(context);
}

async function ensureHistory(context: Context, courierId: string): Promise<void> {
  await withCourierLock(context, courierId, async scope => {
    if ((await scope.tx.$count(ledgerEntries, eq(ledgerEntries.courierId, courierId))) === 0) {
      await seedHistory(scope, context.config.TIME_ZONE);
    }
  });
}
