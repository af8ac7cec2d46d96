import {respondWithCreation, respondWithJson} from '../../http/responses.js';
import {defineRoute} from '../../http/route.js';
import {createPageSchema, idParamsSchema, pageQuerySchema} from '../../http/schemas.js';
import {adminAccess} from '../auth/access.js';
import {zoneSchema, zoneUpdateSchema} from './schemas.js';
import {createZone, listZones, updateZone} from './service.js';

export const zoneRoutes = [
  defineRoute({
    method: 'post',
    path: '/admin/zones',
    operationId: 'createZone',
    summary: 'Create a zone',
    access: adminAccess,
    body: zoneSchema,
    response: respondWithCreation(zoneSchema),
    errors: ['id_conflict'],
    handle: (context, {body}) => createZone(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/zones',
    operationId: 'listZones',
    summary: 'List zones, newest first',
    access: adminAccess,
    query: pageQuerySchema,
    response: respondWithJson(createPageSchema(zoneSchema)),
    handle: (context, {query}) => listZones(context, query),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/zones/:id',
    operationId: 'updateZone',
    summary: 'Change a zone',
    access: adminAccess,
    params: idParamsSchema,
    body: zoneUpdateSchema,
    response: respondWithJson(zoneSchema),
    handle: (context, {params, body}) => updateZone(context, params.id, body),
  }),
];
