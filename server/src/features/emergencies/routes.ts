import {respondWithJson} from '../../http/responses.js';
import {defineRoute} from '../../http/route.js';
import {createPageSchema, idParamsSchema, pageQuerySchema} from '../../http/schemas.js';
import {adminAccess, courierAccess} from '../auth/access.js';
import {emergencyAlertSchema, emergencyRequestSchema} from './schemas.js';
import {acknowledgeEmergency, listEmergencies, raiseEmergency} from './service.js';

export const emergencyRoutes = [
  defineRoute({
    method: 'post',
    path: '/emergency',
    operationId: 'raiseEmergency',
    summary: 'Alert management',
    access: courierAccess,
    body: emergencyRequestSchema,
    response: respondWithJson(emergencyAlertSchema),
    errors: ['not_found'],
    handle: (context, {courierId, body}) => raiseEmergency(context, courierId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/emergencies',
    operationId: 'listEmergencies',
    summary: 'List emergency alerts, newest first',
    access: adminAccess,
    query: pageQuerySchema,
    response: respondWithJson(createPageSchema(emergencyAlertSchema)),
    handle: (context, {query}) => listEmergencies(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/emergencies/:id/acknowledge',
    operationId: 'acknowledgeEmergency',
    summary: 'Tell the courier that management has seen the alert',
    access: adminAccess,
    params: idParamsSchema,
    response: respondWithJson(emergencyAlertSchema),
    handle: (context, {params}) => acknowledgeEmergency(context, params.id),
  }),
];
