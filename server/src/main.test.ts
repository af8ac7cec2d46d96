import {beforeEach, describe, expect, it, onTestFinished} from 'vitest';
import {createTemporaryStorage} from '../dev/temporary-storage.js';
import {createClient} from '../test/client.js';
import {clock} from '../test/clock.js';
import {createAlert, createCourierOnShift, createCourierWithOrder, registerCourier} from '../test/fixtures.js';
import {startHttpReceiver} from '../test/http-receiver.js';
import {createProductionEnvironment, spawnEntryPoint} from '../test/processes.js';
import {cancelOrder} from '../test/requests.js';
import {connectSocket} from '../test/sockets.js';

// The spawned process reads the system clock.
beforeEach(() => clock.set(new Date().toISOString()));

/** `receiver` stands in for both Kannel and the management webhook. */
async function spawnMain(overrides = {}) {
  const receiver = await startHttpReceiver();
  return {receiver, ...spawnEntryPoint('src/main.ts', {...createProductionEnvironment(receiver.url), ...overrides})};
}

async function startMain() {
  const main = await spawnMain();
  const port = await main.waitForOutput(/"port":(\d+),"msg":"Server started"/);
  return {...main, url: `http://127.0.0.1:${port}`};
}

describe('the production process', () => {
  it('sends a sign-in code to SMS_GATEWAY_URL', async () => {
    const [{url, receiver}, {phone}] = await Promise.all([startMain(), registerCourier()]);

    await createClient(undefined, url).post('/auth/code', {phone}).expect(204);

    expect(receiver.requests.map(request => request.query.to)).toContain(phone);
  });

  it('sends an emergency to MANAGEMENT_WEBHOOK_URL', async () => {
    const [{receiver}, courier] = await Promise.all([startMain(), createCourierOnShift()]);

    const alert = await createAlert(courier);

    await expect.poll(() => receiver.requests.some(request => request.body.includes(alert.id))).toBe(true);
  });

  it('passes a message from another process to its own socket', async () => {
    const [{url}, courier] = await Promise.all([startMain(), createCourierWithOrder('accepted')]);
    const {messages} = await connectSocket(courier, url);

    await cancelOrder(courier.orderId);

    await expect.poll(() => messages).toEqual([{type: 'order_cancelled', orderId: courier.orderId}]);
  });

  it('exits with 0 on SIGTERM while a socket is connected', async () => {
    const [main, courier] = await Promise.all([startMain(), createCourierOnShift()]);
    await connectSocket(courier, main.url);

    await main.terminateProcess();

    expect(await main.exitCode).toBe(0);
  });

  it('exits with one line that names the address when PostgreSQL is unreachable', async () => {
    const closedReceiver = await startHttpReceiver();
    await closedReceiver.stop();
    const {host} = new URL(closedReceiver.url);

    const {exitCode, output} = await spawnMain({DATABASE_URL: `postgres://wardiya:secret@${host}/wardiya`});

    expect(await exitCode).toBe(1);
    expect(output.stderr).toBe(
      `Cannot connect to PostgreSQL at ${host}/wardiya. Check DATABASE_URL. (Error: connect ECONNREFUSED ${host})\n`,
    );
  });

  it('refuses to start on a database that lacks a migration', async () => {
    const storage = await createTemporaryStorage('wardiya_test');
    onTestFinished(storage.remove);

    const {exitCode, output} = await spawnMain(storage.environment);

    expect(await exitCode).toBe(1);
    expect(output.stderr).toContain('npm run migrate');
  });
});
