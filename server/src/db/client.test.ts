import {describe, expect, it, onTestFinished} from 'vitest';
import {withMaintenanceConnection} from '../../dev/databases.js';
import {anonymous, createClient, expectError} from '../../test/client.js';
import {createCourierOnShift, createOrder} from '../../test/fixtures.js';
import {server, startSecondServer} from '../../test/server.js';
import {connectSocket} from '../../test/sockets.js';

/** While unavailable, the test database refuses connections and has none, as during a restart of PostgreSQL. */
async function setDatabaseAvailability(isAvailable) {
  const name = new URL(server.environment.DATABASE_URL).pathname.slice(1);
  await withMaintenanceConnection(async client => {
    await client.query(`alter database ${name} allow_connections ${isAvailable}`);
    if (!isAvailable) {
      await client.query('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [name]);
    }
  });
}

async function interruptDatabase() {
  await setDatabaseAvailability(false);
  await setDatabaseAvailability(true);
}

describe('GET /health', () => {
  it('returns ok while PostgreSQL is reachable', async () => {
    expect(await anonymous.getBody('/health')).toEqual({status: 'ok'});
  });

  it('returns 503 while PostgreSQL is unreachable', async () => {
    onTestFinished(() => setDatabaseAvailability(true));

    await setDatabaseAvailability(false);

    expectError(await anonymous.get('/health'), 503, 'database_unavailable');
  });
});

describe('after PostgreSQL has dropped every connection', () => {
  it('the pool replaces the clients that their owners never release', async () => {
    const {context, url} = await startSecondServer({config: {...server.context.config, DATABASE_POOL_SIZE: 2}});
    // The Socket.IO adapter holds the other client.
    await context.db.$client.connect();

    await interruptDatabase();

    expect(await createClient(undefined, url).getBody('/health')).toEqual({status: 'ok'});
  });

  it('push messages cross between servers again', async () => {
    const secondServer = await startSecondServer();
    const courier = await createCourierOnShift();
    const {messages} = await connectSocket(courier, secondServer.url);

    await interruptDatabase();

    await expect
      .poll(() => createOrder(courier.zoneId).then(() => messages), {interval: 200})
      .toContainEqual({type: 'offers_changed'});
  });
});
