import {describe, expect, it} from 'vitest';
import {buildCourier} from '../test/bodies.js';
import {createClient} from '../test/client.js';
import {spawnEntryPoint} from '../test/processes.js';
import {queryRows} from '../test/server.js';
import {DEV_ENVIRONMENT} from './config.js';

async function startE2eServer() {
  const {waitForOutput, terminateProcess} = spawnEntryPoint('dev/e2e.ts', {
    DATABASE_URL: DEV_ENVIRONMENT.DATABASE_URL,
    PORT: '0',
  });
  const client = createClient(DEV_ENVIRONMENT.ADMIN_API_KEY, await waitForOutput(/(http:\S+)/));
  return {client, terminateProcess, databaseName: await waitForOutput(/(wardiya_e2e_\w+)/)};
}

describe('the end-to-end server', () => {
  it("shows a phone's sign-in code at /dev/sms", async () => {
    const {client} = await startE2eServer();
    const couriers = [buildCourier(), buildCourier()];
    for (const courier of couriers) {
      await client.post('/admin/couriers', courier).expect(201);
      await client.post('/auth/code', {phone: courier.phone}).expect(204);
    }

    const {messages} = await client.getBody('/dev/sms', {phone: couriers[0].phone});

    expect(messages).toMatchObject([{phone: couriers[0].phone, text: expect.stringMatching(/\d{6}/)}]);
  });

  it('drops its database on SIGTERM', async () => {
    const {databaseName, terminateProcess} = await startE2eServer();

    await terminateProcess();

    expect(await queryRows('select from pg_database where datname = $1', [databaseName])).toEqual([]);
  });
});
