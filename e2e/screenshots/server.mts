import {randomUUID} from 'node:crypto';

import {createDevConfig} from '../../server/dev/config.js';
import {seedHistory} from '../../server/dev/seed/history.js';
import {writeMissingPhotos} from '../../server/dev/seed/photos.js';
import {seedZones} from '../../server/dev/seed/zones.js';
import {startDevServer} from '../../server/dev/server.js';
import {createTemporaryStorage} from '../../server/dev/temporary-storage.js';
import type {Context} from '../../server/src/context.js';
import {couriers} from '../../server/src/db/schema/index.js';
import {withCourierLock} from '../../server/src/features/couriers/lock.js';
import {exitWithError, waitForShutdownSignal} from '../../server/src/process.js';
import history from './history.json' with {type: 'json'};

/** The API cannot backdate a delivery, so past weeks are seeded. A courier has one session, hence one per project. */
async function seedCouriers(context: Context): Promise<void> {
  const {db, clock, config} = context;
  await seedZones(db);
  for (const phone of Object.values(history.phonesByProject)) {
    const id = randomUUID();
    await db.insert(couriers).values({id, phone, fullName: 'Ali Hassan', vehicle: 'motorbike', createdAt: clock.now()});
    await withCourierLock(context, id, scope => seedHistory(scope, config.TIME_ZONE));
  }
  await db.$client.query(
    `update orders set store_name = coalesce($1::jsonb ->> store_name, store_name)
     where courier_id = (select id from couriers where phone = $2)`,
    [history.arabicStoreNames, history.phonesByProject.arabic],
  );
  await writeMissingPhotos(context);
}

async function main(): Promise<void> {
  const shutdownSignal = waitForShutdownSignal();
  const storage = await createTemporaryStorage('wardiya_screenshots');
  try {
    const config = createDevConfig({LOG_LEVEL: 'error', ...process.env, ...storage.environment});
    // The run begins when PORT answers, so the seeding uses an ephemeral port.
    const seedingServer = await startDevServer({...config, PORT: 0});
    await seedCouriers(seedingServer.context);
    await seedingServer.stop();

    const server = await startDevServer(config);
    await shutdownSignal;
    await server.stop();
  } finally {
    await storage.remove();
  }
}

main().catch(exitWithError);
