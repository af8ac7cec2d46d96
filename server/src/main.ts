import {parseConfig, productionConfigSchema} from './config.js';
import {createManagementWebhook} from './gateways/management-webhook.js';
import {openMediaDirectory} from './gateways/media.js';
import {createKannelGateway} from './gateways/sms.js';
import {startJobs} from './jobs/index.js';
import {systemClock} from './lib/time.js';
import {createLogger} from './logger.js';
import {exitWithError, waitForShutdownSignal} from './process.js';
import {startServer} from './server.js';

async function main(): Promise<void> {
  const shutdownSignal = waitForShutdownSignal();
  const config = parseConfig(productionConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer({
    config,
    logger,
    clock: systemClock,
    sms: createKannelGateway(config.SMS_GATEWAY_URL),
    managementPush: createManagementWebhook(config.MANAGEMENT_WEBHOOK_URL, config.MANAGEMENT_WEBHOOK_SECRET),
    media: await openMediaDirectory(config.MEDIA_DIRECTORY),
  });
  const jobs = startJobs(server.context);
  logger.info({host: config.HOST, port: server.port}, 'Server started');

  await shutdownSignal;
  await jobs.stop();
  await server.stop();
  logger.info('Server stopped');
}

main().catch(exitWithError);
