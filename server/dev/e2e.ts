import {exitWithError, waitForShutdownSignal} from '../src/process.js';
import {createDevConfig} from './config.js';
import {getDatabaseName} from './databases.js';
import {startDevServer} from './server.js';
import {createTemporaryStorage} from './temporary-storage.js';

async function main(): Promise<void> {
  const shutdownSignal = waitForShutdownSignal();
  const storage = await createTemporaryStorage('wardiya_e2e');
  try {
    const config = createDevConfig({LOG_LEVEL: 'error', ...process.env, ...storage.environment});
    const server = await startDevServer(config);
    const databaseName = getDatabaseName(config.DATABASE_URL);
    console.log(`Wardiya end-to-end server: http://${config.HOST}:${server.port} (database ${databaseName})`);

    await shutdownSignal;
    await server.stop();
  } finally {
    await storage.remove();
  }
}

main().catch(exitWithError);
