import {randomInt, randomUUID} from 'node:crypto';
import {ledgerEntries, orderEvents, orders, shifts} from '../../src/db/schema/index.js';
import type {CourierScope} from '../../src/features/couriers/lock.js';
import {recordDeliveryEntries} from '../../src/features/ledger/order-entries.js';
import {listBalances} from '../../src/features/ledger/totals.js';
import {createPhotoKey} from '../../src/features/orders/photos.js';
import {addMilliseconds, DAY_MS, formatLocalDate, HOUR_MS, MINUTE_MS} from '../../src/lib/time.js';
import {createRandomOrder} from './orders.js';
import {getHourStart} from './time.js';
import {COURIER_ZONE_IDS} from './zones.js';

const HISTORY_DAYS = 42;
// 10:00 in Baghdad.
const SHIFT_START_HOUR_UTC = 7;
const DELIVERY_MINUTES = 27;

const DELIVERY_TIMELINE = [
  {fromState: 'offered', toState: 'accepted', minute: 0},
  {fromState: 'accepted', toState: 'heading_to_store', minute: 1},
  {fromState: 'heading_to_store', toState: 'at_store', minute: 7},
  {fromState: 'at_store', toState: 'picked_up', minute: 13},
  {fromState: 'picked_up', toState: 'heading_to_customer', minute: 14},
  {fromState: 'heading_to_customer', toState: 'delivered', minute: DELIVERY_MINUTES},
] as const;

/** Inserts six weeks of shifts, with one day off and one settlement a week, and a short shift that has just ended. */
export async function seedHistory(scope: CourierScope, timeZone: string): Promise<void> {
  const {now} = scope;
  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo--) {
    const start = addMilliseconds(now, -daysAgo * DAY_MS);
    start.setUTCHours(SHIFT_START_HOUR_UTC, 0, 0, 0);
    if (daysAgo % 7 === 4) {
      await insertSettlement(scope, start);
    }
    if (daysAgo % 7 !== 3) {
      await insertEndedShift(scope, start, addMilliseconds(start, randomInt(6, 10) * HOUR_MS), timeZone);
    }
  }

  const hourStart = getHourStart(now);
  await insertEndedShift(scope, addMilliseconds(hourStart, -3 * HOUR_MS), hourStart, timeZone);
}

async function insertEndedShift(scope: CourierScope, start: Date, end: Date, timeZone: string): Promise<void> {
  const shiftId = randomUUID();
  await scope.tx.insert(shifts).values({
    id: shiftId,
    courierId: scope.courier.id,
    date: formatLocalDate(start, timeZone),
    zoneIds: COURIER_ZONE_IDS,
    state: 'ended',
    plannedStart: start,
    plannedEnd: end,
    actualStart: start,
    actualEnd: end,
  });

  let acceptedAt = addMilliseconds(start, randomInt(2, 10) * MINUTE_MS);
  while (addMilliseconds(acceptedAt, DELIVERY_MINUTES * MINUTE_MS) < end) {
    await insertDelivery(scope, shiftId, acceptedAt);
    acceptedAt = addMilliseconds(acceptedAt, (DELIVERY_MINUTES + randomInt(3, 25)) * MINUTE_MS);
  }
}

async function insertDelivery({tx, courier}: CourierScope, shiftId: string, acceptedAt: Date): Promise<void> {
  const order = createRandomOrder(courier.vehicle);
  const deliveredAt = addMilliseconds(acceptedAt, DELIVERY_MINUTES * MINUTE_MS);
  const events = DELIVERY_TIMELINE.map(({minute, ...states}) => ({
    ...states,
    orderId: order.id,
    occurredAt: addMilliseconds(acceptedAt, minute * MINUTE_MS),
  }));

  await tx.insert(orders).values({
    ...order,
    courierId: courier.id,
    shiftId,
    state: 'delivered',
    proofPhotoKey: createPhotoKey(order.id, deliveredAt),
    deliveredAt,
    createdAt: acceptedAt,
    updatedAt: deliveredAt,
  });
  await tx.insert(orderEvents).values(events);
  await recordDeliveryEntries(tx, courier.id, order, deliveredAt);
}

async function insertSettlement({tx, courier}: CourierScope, occurredAt: Date): Promise<void> {
  const balances = await listBalances(tx, courier.id);
  for (const {currency, netOwed} of balances.filter(balance => balance.netOwed !== 0)) {
    await tx.insert(ledgerEntries).values({
      courierId: courier.id,
      kind: 'settlement',
      amount: netOwed,
      currency,
      isManual: true,
      note: 'Weekly settlement, Karrada office',
      occurredAt,
    });
  }
}
