import {eq} from 'drizzle-orm';
import type {Context} from '../../context.js';
import {selectPage, type Page} from '../../db/pagination.js';
import {orders, type OrderRow} from '../../db/schema/index.js';
import {readSnapshot} from '../../db/transaction.js';
import {listOrderEntries} from '../ledger/order-entries.js';
import {listOrderOffers} from '../offers/queries.js';
import type {AdminOrder, AdminOrderDetail, OrderListQuery} from './admin-schemas.js';
import {getOrderRow, listLateSubmissions, listOrderEvents} from './queries.js';
import {getOrderReference} from './rules.js';

export async function listOrders({db}: Context, {state, ...pageQuery}: OrderListQuery): Promise<Page<AdminOrder>> {
  const page = await selectPage(db, orders, pageQuery, state && eq(orders.state, state));
  return {...page, items: page.items.map(toAdminOrder)};
}

export function getAdminOrderDetail({db, clock}: Context, orderId: string): Promise<AdminOrderDetail> {
  return readSnapshot(db, async tx => ({
    ...toAdminOrder(await getOrderRow(tx, orderId)),
    events: await listOrderEvents(tx, orderId),
    offers: await listOrderOffers(tx, orderId, clock.now()),
    ledgerEntries: await listOrderEntries(tx, orderId),
    lateSubmissions: await listLateSubmissions(tx, orderId),
  }));
}

export function toAdminOrder(order: OrderRow): AdminOrder {
  return {...order, reference: getOrderReference(order.id)};
}
