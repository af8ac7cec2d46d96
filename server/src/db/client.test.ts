import pg from 'pg';
import {describe, expect, it, onTestFinished} from 'vitest';
import {getDatabaseName} from '../../dev/databases.js';
import {anonymous, createClient, expectError} from '../../test/client.js';
import {createCourier, createCourierOnShift, createOrder, createShift} from '../../test/fixtures.js';
import {startDatabaseOutage} from '../../test/outage.js';
import {endShift} from '../../test/requests.js';
import {queryRows, server, startSecondServer} from '../../test/server.js';
import {connectSocket} from '../../test/sockets.js';
import {createSocket} from './client.js';

// Two connections are reserved for polls, and the Socket.IO adapter holds a third.
function startServerWithOneFreeConnection() {
  return startSecondServer({config: {...server.context.config, DATABASE_POOL_SIZE: 4}});
}

async function interruptDatabase() {
  const outage = await startDatabaseOutage();
  await outage.end();
}

describe('GET /health', () => {
  it('returns ok while PostgreSQL is reachable', async () => {
    expect(await anonymous.getBody('/health')).toEqual({status: 'ok'});
  });

  it('returns 503 while PostgreSQL is unreachable', async () => {
    await startDatabaseOutage();

    expectError(await anonymous.get('/health'), 503, 'database_unavailable');
  });
});

describe('a poll', () => {
  it('is served while every connection for other requests is in use', async () => {
    const {context, url} = await startServerWithOneFreeConnection();
    const {token, shiftId} = await createCourierOnShift();
    const client = await context.db.$client.connect();
    onTestFinished(() => client.release());

    const poll = await createClient(token, url).getBody('/offers');

    expect(poll.shift.id).toBe(shiftId);
  });
});

describe('after PostgreSQL has dropped every connection', () => {
  it('the pool replaces the clients that their owners never release', async () => {
    const {context, url} = await startServerWithOneFreeConnection();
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

describe('a connection that stops responding', () => {
  it('fails its query after the socket timeout', async () => {
    const pool = new pg.Pool({connectionString: server.context.config.DATABASE_URL, stream: () => createSocket(500)});
    onTestFinished(() => pool.end());

    await expect(pool.query('select pg_sleep(5)')).rejects.toThrow('PostgreSQL sent no data for 500 ms');
  });
});

describe('a transaction that its process has abandoned', () => {
  it('releases its lock on the courier', async () => {
    const courier = await createCourierOnShift();
    const client = await server.context.db.$client.connect();
    onTestFinished(() => client.release(true));
    await client.query('begin');
    await client.query('select from couriers where id = $1 for no key update', [courier.id]);

    const response = await endShift(courier);

    expect(response.body.state).toBe('ended');
  });
});

describe('a database whose time zone is not UTC', () => {
  it('returns a time at which the offset of that zone had seconds', async () => {
    const databaseName = getDatabaseName(server.context.config.DATABASE_URL);
    await queryRows(`alter database ${databaseName} set timezone = 'Asia/Baghdad'`);
    await interruptDatabase();
    const plannedStart = '1900-01-01T00:00:00.000Z';

    const shift = await createShift(await createCourier(), {plannedStart});

    expect(shift.plannedStart).toBe(plannedStart);
  });
});
