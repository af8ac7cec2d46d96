import {and, eq, inArray, notExists} from 'drizzle-orm';
import type {Context} from '../src/context.js';
import {isOfferPending, isOrderUnassigned, offers, orders} from '../src/db/schema/index.js';
import {cancelOrder} from '../src/features/orders/admin-service.js';
import {startInterval, type Stoppable} from '../src/lib/interval.js';
import {createOrderForCourier} from './actions.js';
import {STORES} from './seed/orders.js';
import {TEST_LOGINS} from './seed/test-logins.js';

const SIMULATION_INTERVAL_MS = 3_000;

/** Keeps an offer open for every test login that is on duty and has no order. */
export function startSimulatedBackOffice(context: Context): Stoppable {
  async function runSimulationStep(): Promise<void> {
    await cancelUnassignedOrders(context);
    await createOrdersForIdleCouriers(context);
  }
  return startInterval(SIMULATION_INTERVAL_MS, runSimulationStep, error =>
    context.logger.error({error}, 'Back-office simulation failed'),
  );
}

async function createOrdersForIdleCouriers(context: Context): Promise<void> {
  for (const {courier} of TEST_LOGINS) {
    const poll = await context.pollLoader.load(courier.id);
    if (poll.shift?.state === 'active' && !poll.currentOrder && poll.offers.length === 0) {
      await createOrderForCourier(context, courier);
    }
  }
}

// Only the sample stores' orders are cancelled, so an order that a developer creates through the API stays.
async function cancelUnassignedOrders(context: Context): Promise<void> {
  const {db} = context;
  const storePhones = STORES.map(store => store.storePhone);
  const pendingOffers = db
    .select()
    .from(offers)
    .where(and(eq(offers.orderId, orders.id), isOfferPending));
  const unassignedOrders = await db
    .select({id: orders.id})
    .from(orders)
    .where(and(isOrderUnassigned, inArray(orders.storePhone, storePhones), notExists(pendingOffers)));

  for (const order of unassignedOrders) {
    await cancelOrder(context, order.id);
  }
}
