import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

/** Logs every request except a successful poll. Headers, queries and bodies can hold secrets and are left out. */
export function createAccessLog(logger: Logger): RequestHandler {
  return ({method, path}, response, next) => {
    const startTimeMs = performance.now();
    response.on('finish', () => {
      const status = response.statusCode;
      if (path !== '/offers' || status !== 200) {
        logger.info({method, path, status, durationMs: Math.round(performance.now() - startTimeMs)}, 'Request served');
      }
    });
    next();
  };
}
