import {respondWithCreation, respondWithJson} from '../../http/responses.js';
import {defineRoute} from '../../http/route.js';
import {createPageSchema, idParamsSchema, pageQuerySchema} from '../../http/schemas.js';
import {adminAccess, courierAccess} from '../auth/access.js';
import {createCourier, getCourierDetail, listCouriers, updateCourier} from './admin-service.js';
import {
  courierDetailSchema,
  courierSchema,
  courierUpdateSchema,
  newCourierSchema,
  profileSchema,
  profileUpdateSchema,
} from './schemas.js';
import {getProfile, updateProfile} from './service.js';

export const courierRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getProfile',
    summary: "Get the courier and the platform's settings",
    access: courierAccess,
    response: respondWithJson(profileSchema),
    handle: (context, {courierId}) => getProfile(context, courierId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateProfile',
    summary: 'Set the preferred navigation app',
    access: courierAccess,
    body: profileUpdateSchema,
    response: respondWithJson(profileSchema),
    handle: (context, {courierId, body}) => updateProfile(context, courierId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/couriers',
    operationId: 'createCourier',
    summary: 'Register a courier',
    access: adminAccess,
    body: newCourierSchema,
    response: respondWithCreation(courierSchema),
    errors: ['id_conflict', 'phone_in_use'],
    handle: (context, {body}) => createCourier(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/couriers',
    operationId: 'listCouriers',
    summary: 'List couriers, newest first',
    access: adminAccess,
    query: pageQuerySchema,
    response: respondWithJson(createPageSchema(courierSchema)),
    handle: (context, {query}) => listCouriers(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/couriers/:id',
    operationId: 'getCourierDetail',
    summary: 'Get a courier with balances and the last position',
    access: adminAccess,
    params: idParamsSchema,
    response: respondWithJson(courierDetailSchema),
    handle: (context, {params}) => getCourierDetail(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/couriers/:id',
    operationId: 'updateCourier',
    summary: 'Change, suspend or reactivate a courier',
    access: adminAccess,
    params: idParamsSchema,
    body: courierUpdateSchema,
    response: respondWithJson(courierSchema),
    errors: ['phone_in_use'],
    handle: (context, {params, body}) => updateCourier(context, params.id, body),
  }),
];
