import compression from 'compression';
import express, {type Express} from 'express';
import helmet from 'helmet';
import type {Context} from '../context.js';
import {routes} from '../routes.js';
import {createAccessLog} from './access-log.js';
import {createErrorHandler} from './error-handler.js';
import {ApiError} from './errors.js';
import {createRouter} from './route.js';

export function createApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  // A courier's mobile data pays for each header every 3 s, so responses have only those that a JSON API needs.
  app.disable('x-powered-by').disable('etag');
  app.use(helmet.strictTransportSecurity({includeSubDomains: false}), helmet.xContentTypeOptions());
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  app.use(createAccessLog(context.logger));
  app.use(['/statement', '/admin'], compression());
  app.use(createRouter(context, routes));
  app.use(request => {
    throw new ApiError('not_found', `Route ${request.method} ${request.path} was not found`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
