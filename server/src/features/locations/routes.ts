import {respondWithNoContent} from '../../http/responses.js';
import {defineRoute} from '../../http/route.js';
import {courierAccess} from '../auth/access.js';
import {pingsRequestSchema} from './schemas.js';
import {recordPings} from './service.js';

export const locationRoutes = [
  defineRoute({
    method: 'post',
    path: '/pings',
    operationId: 'recordPings',
    summary: 'Record positions, ignoring duplicates and those outside the shift',
    access: courierAccess,
    body: pingsRequestSchema,
    response: respondWithNoContent(),
    errors: ['not_found'],
    handle: (context, {courierId, body}) => recordPings(context, courierId, body),
  }),
];
