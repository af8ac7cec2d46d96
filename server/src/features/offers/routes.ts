import {respondWithJson, respondWithNoContent} from '../../http/responses.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {courierAccess} from '../auth/access.js';
import {orderSchema} from '../orders/schemas.js';
import {acceptRequestSchema, declineRequestSchema, offerPollSchema} from './schemas.js';
import {acceptOffer, declineOffer} from './service.js';

export const offerRoutes = [
  defineRoute({
    method: 'get',
    path: '/offers',
    operationId: 'pollOffers',
    summary: 'Get the open offers and the state of the running shift, the current order and the latest alert',
    access: courierAccess,
    response: respondWithJson(offerPollSchema),
    handle: ({pollLoader}, {courierId}) => pollLoader.load(courierId),
  }),
  defineRoute({
    method: 'post',
    path: '/offers/:id/accept',
    operationId: 'acceptOffer',
    summary: 'Take the offered order',
    access: courierAccess,
    params: idParamsSchema,
    body: acceptRequestSchema,
    response: respondWithJson(orderSchema),
    errors: ['order_already_taken', 'offer_unavailable'],
    handle: (context, {courierId, params, body}) => acceptOffer(context, courierId, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/offers/:id/decline',
    operationId: 'declineOffer',
    summary: 'Decline an offer, so that its order is not offered to the courier again',
    access: courierAccess,
    params: idParamsSchema,
    body: declineRequestSchema,
    response: respondWithNoContent(),
    handle: (context, {courierId, params, body}) => declineOffer(context, courierId, params.id, body),
  }),
];
