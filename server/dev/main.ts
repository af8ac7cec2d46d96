import {exitWithError, waitForShutdownSignal} from '../src/process.js';
import {startSimulatedBackOffice} from './back-office.js';
import {createDevConfig} from './config.js';
import {createDatabaseIfMissing} from './databases.js';
import {seedDatabase} from './seed/index.js';
import {TEST_LOGINS} from './seed/test-logins.js';
import {startDevServer} from './server.js';

async function main(): Promise<void> {
  const config = createDevConfig(process.env);
  await createDatabaseIfMissing(config.DATABASE_URL);
  const server = await startDevServer(config, ({phone, text}) => console.log(`SMS to ${phone}: ${text}`));
  await seedDatabase(server.context);
  const backOffice = startSimulatedBackOffice(server.context);

  console.log(`Wardiya dev server: http://${config.HOST}:${server.port}`);
  console.log('Test logins (each sign-in code is printed here):');
  for (const {courier, description} of TEST_LOGINS) {
    console.log(`  ${courier.phone}  ${courier.fullName}, ${description}`);
  }

  await waitForShutdownSignal();
  await backOffice.stop();
  await server.stop();
}

main().catch(exitWithError);
