import {sql} from 'drizzle-orm';
import {z} from 'zod';
import {ApiError} from '../../http/errors.js';
import {respondWithJson} from '../../http/responses.js';
import {defineRoute} from '../../http/route.js';
import {publicAccess} from '../auth/access.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can reach PostgreSQL',
    access: publicAccess,
    response: respondWithJson(z.object({status: z.string()}).meta({id: 'Health'})),
    errors: ['database_unavailable'],
    async handle({db, logger}) {
      await db.execute(sql`select 1`).catch((error: unknown) => {
        logger.error({error}, 'Health check failed');
        throw new ApiError('database_unavailable', 'PostgreSQL is unreachable');
      });
      return {status: 'ok'};
    },
  }),
];
