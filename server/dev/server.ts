import cors from 'cors';
import express from 'express';
import pretty from 'pino-pretty';
import type {Config} from '../src/config.js';
import {migrateDatabase} from '../src/db/migrations.js';
import {openMediaDirectory} from '../src/gateways/media.js';
import {createApp} from '../src/http/app.js';
import {startJobs} from '../src/jobs/index.js';
import {systemClock} from '../src/lib/time.js';
import {createLogger} from '../src/logger.js';
import {startServer, type RunningServer} from '../src/server.js';
import {createFakeSmsGateway, type SentSms} from '../test/fake-sms.js';
import {createFakeManagementPush} from './fake-management.js';
import {createDevRouter} from './routes.js';

// The browser preview runs on another port of the same computer.
const previewCors = cors({
  origin: /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/,
  exposedHeaders: ['Retry-After'],
  maxAge: 86_400,
});

/** Migrates the database, then starts the API and its jobs with fake gateways and the /dev routes. */
export async function startDevServer(config: Config, onSms?: (message: SentSms) => void): Promise<RunningServer> {
  await migrateDatabase(config.DATABASE_URL);
  const sms = createFakeSmsGateway(onSms);
  const managementPush = createFakeManagementPush();
  const logger = createLogger(config.LOG_LEVEL, pretty({ignore: 'pid,hostname', sync: true}));
  const media = await openMediaDirectory(config.MEDIA_DIRECTORY);

  const server = await startServer({config, logger, clock: systemClock, sms, managementPush, media}, context =>
    express()
      .disable('x-powered-by')
      .use(previewCors)
      .use('/dev', createDevRouter(context, sms, managementPush))
      .use(createApp(context)),
  );
  const jobs = startJobs(server.context);

  return {
    ...server,
    async stop() {
      await jobs.stop();
      await server.stop();
    },
  };
}
