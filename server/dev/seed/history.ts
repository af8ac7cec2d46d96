import {randomInt, randomUUID} from 'node:crypto';
import {eq, max} from 'drizzle-orm';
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

/** Fills the time since the courier's latest ledger entry, at most six weeks, with shifts and weekly settlements. */
export async function seedHistory(scope: CourierScope, timeZone: string): Promise<void> {
  const {tx, now, courier} = scope;
  const [latestEntry] = await tx
    .select({time: max(ledgerEntries.occurredAt)})
    .from(ledgerEntries)
    .where(eq(ledgerEntries.courierId, courier.id));
  const missingShifts = planPastShifts(now).filter(({start}) => !latestEntry?.time || start > latestEntry.time);

  for (const {start, end, hasSettlement} of missingShifts) {
    if (hasSettlement) {
      await insertSettlement(scope, start);
    }
    await insertEndedShift(scope, start, end, timeZone);
  }
}

/** Returns six shifts a week, oldest first, and a short one that has just ended, so that today has deliveries. */
function planPastShifts(now: Date): {start: Date; end: Date; hasSettlement: boolean}[] {
  const dailyShifts = Array.from({length: HISTORY_DAYS}, (_value, index) => HISTORY_DAYS - index)
    .filter(daysAgo => daysAgo % 7 !== 3)
    .map(daysAgo => {
      const start = addMilliseconds(now, -daysAgo * DAY_MS);
      start.setUTCHours(SHIFT_START_HOUR_UTC, 0, 0, 0);
      return {start, end: addMilliseconds(start, randomInt(6, 10) * HOUR_MS), hasSettlement: daysAgo % 7 === 4};
    });
  const hourStart = getHourStart(now);
  return [...dailyShifts, {start: addMilliseconds(hourStart, -3 * HOUR_MS), end: hourStart, hasSettlement: false}];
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
