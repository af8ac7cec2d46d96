import {respondWithJpeg, respondWithJson} from '../../http/responses.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {courierAccess} from '../auth/access.js';
import {getOrder} from './courier-view.js';
import {getProofPhoto, uploadProof} from './proof.js';
import {orderSchema, photoQuerySchema, proofRequestSchema, stepRequestSchema} from './schemas.js';
import {recordOrderStep} from './steps.js';

export const orderRoutes = [
  defineRoute({
    method: 'get',
    path: '/orders/:id',
    operationId: 'getOrder',
    summary: 'Get an order that the courier has accepted',
    access: courierAccess,
    params: idParamsSchema,
    response: respondWithJson(orderSchema),
    handle: (context, {courierId, params}) => getOrder(context, courierId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/step',
    operationId: 'recordOrderStep',
    summary: 'Advance an order by one step',
    access: courierAccess,
    params: idParamsSchema,
    body: stepRequestSchema,
    response: respondWithJson(orderSchema),
    errors: ['invalid_transition', 'order_cancelled', 'too_far_from_store'],
    handle: (context, {courierId, params, body}) => recordOrderStep(context, courierId, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/proof',
    operationId: 'uploadProof',
    summary: 'Store the delivery photo and mark the order as delivered',
    access: courierAccess,
    params: idParamsSchema,
    body: proofRequestSchema,
    fileField: 'photo',
    response: respondWithJson(orderSchema),
    errors: ['invalid_transition', 'order_cancelled', 'invalid_photo'],
    handle: (context, {courierId, params, body}) => uploadProof(context, courierId, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id/proof',
    operationId: 'getProofPhoto',
    summary: 'Get the delivery photo or its thumbnail',
    access: courierAccess,
    params: idParamsSchema,
    query: photoQuerySchema,
    response: respondWithJpeg(),
    handle: (context, {courierId, params, query}) => getProofPhoto(context, courierId, params.id, query.size),
  }),
];
