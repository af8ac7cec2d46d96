import {respondWithCreation, respondWithJpeg, respondWithJson} from '../../http/responses.js';
import {defineRoute} from '../../http/route.js';
import {createPageSchema, idParamsSchema} from '../../http/schemas.js';
import {adminAccess} from '../auth/access.js';
import {adminOrderDetailSchema, adminOrderSchema, newOrderSchema, orderListQuerySchema} from './admin-schemas.js';
import {cancelOrder, createOrder} from './admin-service.js';
import {getAdminOrderDetail, listOrders} from './admin-view.js';
import {getAdminProofPhoto} from './proof.js';
import {photoQuerySchema} from './schemas.js';

export const adminOrderRoutes = [
  defineRoute({
    method: 'post',
    path: '/admin/orders',
    operationId: 'createOrder',
    summary: 'Create an order and offer it to the eligible couriers',
    access: adminAccess,
    body: newOrderSchema,
    response: respondWithCreation(adminOrderSchema),
    errors: ['not_found', 'id_conflict'],
    handle: (context, {body}) => createOrder(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/orders',
    operationId: 'listOrders',
    summary: 'List orders, newest first',
    access: adminAccess,
    query: orderListQuerySchema,
    response: respondWithJson(createPageSchema(adminOrderSchema)),
    handle: (context, {query}) => listOrders(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/orders/:id',
    operationId: 'getAdminOrderDetail',
    summary: 'Get an order with its events, offers, ledger entries and late submissions',
    access: adminAccess,
    params: idParamsSchema,
    response: respondWithJson(adminOrderDetailSchema),
    handle: (context, {params}) => getAdminOrderDetail(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/orders/:id/cancel',
    operationId: 'cancelOrder',
    summary: 'Cancel an order that has not been delivered',
    access: adminAccess,
    params: idParamsSchema,
    response: respondWithJson(adminOrderSchema),
    errors: ['invalid_transition'],
    handle: (context, {params}) => cancelOrder(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/orders/:id/proof',
    operationId: 'getAdminProofPhoto',
    summary: 'Get the photo of a delivery or of a late submission',
    access: adminAccess,
    params: idParamsSchema,
    query: photoQuerySchema,
    response: respondWithJpeg(),
    handle: (context, {params, query}) => getAdminProofPhoto(context, params.id, query.size),
  }),
];
