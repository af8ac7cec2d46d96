import {respondWithJson} from '../../http/responses.js';
import {defineRoute} from '../../http/route.js';
import {createPageSchema, idParamsSchema, pageQuerySchema} from '../../http/schemas.js';
import {adminAccess, courierAccess} from '../auth/access.js';
import {emergencyAlertSchema, emergencyRequestSchema} from './schemas.js';
import {acknowledgeAlert, listAlerts, raiseAlert} from './service.js';

export const emergencyRoutes = [
  defineRoute({
    method: 'post',
    path: '/emergency',
    operationId: 'raiseAlert',
    summary: 'Alert management',
    access: courierAccess,
    body: emergencyRequestSchema,
    response: respondWithJson(emergencyAlertSchema),
    errors: ['not_found'],
    handle: (context, {courierId, body}) => raiseAlert(context, courierId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/emergencies',
    operationId: 'listAlerts',
    summary: 'List emergency alerts, newest first',
    access: adminAccess,
    query: pageQuerySchema,
    response: respondWithJson(createPageSchema(emergencyAlertSchema)),
    handle: (context, {query}) => listAlerts(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/emergencies/:id/acknowledge',
    operationId: 'acknowledgeAlert',
    summary: 'Tell the courier that management has seen the alert',
    access: adminAccess,
    params: idParamsSchema,
    response: respondWithJson(emergencyAlertSchema),
    handle: (context, {params}) => acknowledgeAlert(context, params.id),
  }),
];
