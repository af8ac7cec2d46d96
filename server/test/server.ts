import {runOnce} from 'graphile-worker';
import {onTestFinished} from 'vitest';
import {createDevConfig} from '../dev/config.js';
import {createFakeManagementPush} from '../dev/fake-management.js';
import {createTemporaryStorage} from '../dev/temporary-storage.js';
import {migrateDatabase} from '../src/db/migrations.js';
import {openMediaDirectory} from '../src/gateways/media.js';
import {createWorkerOptions} from '../src/jobs/worker.js';
import {createLogger} from '../src/logger.js';
import {startServer, type ServerDependencies} from '../src/server.js';
import {clock} from './clock.js';
import {createFakeSmsGateway} from './fake-sms.js';

/** The server of the current test file. Its tests stay independent by creating their own zones and couriers. */
export let server: Awaited<ReturnType<typeof startTestServer>>;

/** Starts `server` on a new database, and returns the function that removes both. */
export async function startMainServer() {
  const storage = await createTemporaryStorage('wardiya_test');
  await migrateDatabase(storage.environment.DATABASE_URL);
  server = await startTestServer(storage.environment);
  return async () => {
    await server.stop();
    await storage.remove();
  };
}

/** Starts, for the current test, a server that shares only the database and the media directory with `server`. */
export async function startSecondServer(overrides: Partial<ServerDependencies> = {}) {
  const secondServer = await startTestServer(server.environment, overrides);
  onTestFinished(secondServer.stop);
  return secondServer;
}

export async function runQueuedJobs({context} = server) {
  await runOnce(createWorkerOptions(context, context.db.$client));
}

export async function deleteQueuedJobs() {
  await queryRows('select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))');
}

/** Runs the queued jobs, and returns the data of the messages of `type` about one order or alert. */
export async function collectManagementEvents(type: string, id: string) {
  await runQueuedJobs();
  return server.management.messages
    .filter(message => message.type === type)
    .map(message => message.data)
    .filter(data => ('id' in data ? data.id : data.orderId) === id);
}

export async function queryRows(text: string, values: unknown[] = []) {
  const {rows} = await server.context.db.$client.query(text, values);
  return rows;
}

export async function startTestServer(environment: NodeJS.ProcessEnv, overrides: Partial<ServerDependencies> = {}) {
  const config = createDevConfig({...environment, PORT: '0', TRUSTED_PROXY_COUNT: '1'});
  const logLines: string[] = [];
  const logger = createLogger('info', {write: line => logLines.push(line)});
  const sms = createFakeSmsGateway();
  const management = createFakeManagementPush();
  const media = await openMediaDirectory(config.MEDIA_DIRECTORY);

  const {context, port, stop} = await startServer({
    config,
    logger,
    clock,
    sms,
    media,
    managementPush: management,
    ...overrides,
  });
  return {context, stop, url: `http://127.0.0.1:${port}`, environment, sms, management, logLines};
}
