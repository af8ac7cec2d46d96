import express, {type Router} from 'express';
import type {Context} from '../src/context.js';
import type {CourierRow} from '../src/db/schema/index.js';
import {findCourierByPhone} from '../src/features/couriers/queries.js';
import {createErrorHandler} from '../src/http/error-handler.js';
import {requireFound} from '../src/http/errors.js';
import type {FakeSmsGateway} from '../test/fake-sms.js';
import {
  acknowledgeLatestAlert,
  cancelCurrentOrder,
  createOrderForCourier,
  ensureStartableShift,
  getCurrentOrder,
} from './actions.js';
import type {FakeManagementPush} from './fake-management.js';

const COURIER_ACTIONS = {
  'create-order': createOrderForCourier,
  'cancel-order': cancelCurrentOrder,
  'schedule-shift': ensureStartableShift,
  'acknowledge-alert': acknowledgeLatestAlert,
};

/** Unauthenticated routes for the preview's dev controls and for end-to-end tests. */
export function createDevRouter(context: Context, sms: FakeSmsGateway, management: FakeManagementPush): Router {
  const router = express.Router();

  router.get('/sms', ({query}, response) => {
    response.json({messages: sms.messages.filter(message => !query.phone || message.phone === query.phone)});
  });
  router.get('/management-messages', (_request, response) => {
    response.json({messages: management.messages});
  });
  router.get('/couriers/:phone/destinations', async ({params}, response) => {
    const order = await getCurrentOrder(context, await getCourierByPhone(context, params.phone));
    response.json({
      store: {lat: order.storeLat, lng: order.storeLng},
      customer: {lat: order.customerLat, lng: order.customerLng},
    });
  });
  for (const [name, runAction] of Object.entries(COURIER_ACTIONS)) {
    router.post(`/couriers/:phone/${name}`, async ({params}, response) => {
      await runAction(context, await getCourierByPhone(context, params.phone));
      response.status(204).end();
    });
  }

  return router.use(createErrorHandler(context.logger));
}

async function getCourierByPhone({db}: Context, phone: string): Promise<CourierRow> {
  return requireFound(await findCourierByPhone(db, phone), `A courier with phone ${phone}`);
}
