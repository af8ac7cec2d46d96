import {randomUUID} from 'node:crypto';
import {desc, eq} from 'drizzle-orm';
import type {Context} from '../src/context.js';
import {emergencyAlerts, type CourierRow, type OrderRow} from '../src/db/schema/index.js';
import {acknowledgeAlert} from '../src/features/emergencies/service.js';
import {cancelOrder, createOrder} from '../src/features/orders/admin-service.js';
import {findCurrentOrder} from '../src/features/orders/queries.js';
import {createShift, deleteShift} from '../src/features/shifts/admin-service.js';
import {applyAllShiftDeadlines} from '../src/features/shifts/deadlines.js';
import {findRunningShift, listCurrentShifts} from '../src/features/shifts/queries.js';
import {canStart, isRunning} from '../src/features/shifts/rules.js';
import {requireFound} from '../src/http/errors.js';
import {addMilliseconds, DAY_MS, formatLocalDate, HOUR_MS} from '../src/lib/time.js';
import {createRandomOrder, pickRandom} from './seed/orders.js';
import {getHourStart} from './seed/time.js';
import {COURIER_ZONE_IDS, seedZones} from './seed/zones.js';

const SHIFT_DURATION_MS = 8 * HOUR_MS;

type Courier = Pick<CourierRow, 'id' | 'vehicle'>;

/** Creates an order that matches the courier's vehicle and running shift, and returns its ID. */
export async function createOrderForCourier(context: Context, courier: Courier): Promise<string> {
  const {zoneIds} = requireFound(await findRunningShift(context.db, courier.id), 'A running shift');
  const order = createRandomOrder(courier.vehicle);
  await createOrder(context, {...order, zoneId: zoneIds.includes(order.zoneId) ? order.zoneId : pickRandom(zoneIds)});
  return order.id;
}

export async function getCurrentOrder({db}: Context, courier: Courier): Promise<OrderRow> {
  return requireFound(await findCurrentOrder(db, courier.id), 'A current order');
}

export async function cancelCurrentOrder(context: Context, courier: Courier): Promise<void> {
  const order = await getCurrentOrder(context, courier);
  await cancelOrder(context, order.id);
}

/** Unless a shift is running or can start now, replaces the schedule with a shift from this hour and one a day later. */
export async function ensureStartableShift(context: Context, courier: Courier): Promise<void> {
  const {db, clock, config} = context;
  const now = clock.now();
  await applyAllShiftDeadlines(context);
  const shifts = await listCurrentShifts(db, courier.id, formatLocalDate(now, config.TIME_ZONE));
  if (shifts.some(shift => isRunning(shift) || canStart(shift, now))) {
    return;
  }

  for (const shift of shifts.filter(({state}) => state === 'scheduled')) {
    await deleteShift(context, shift.id);
  }
  // The end-to-end server has no seed data.
  await seedZones(db);
  const hourStart = getHourStart(now);
  for (const plannedStart of [hourStart, addMilliseconds(hourStart, DAY_MS)]) {
    const plannedEnd = addMilliseconds(plannedStart, SHIFT_DURATION_MS);
    await createShift(context, {
      id: randomUUID(),
      courierId: courier.id,
      plannedStart,
      plannedEnd,
      zoneIds: COURIER_ZONE_IDS,
    });
  }
}

export async function acknowledgeLatestAlert(context: Context, courier: Courier): Promise<void> {
  const [alert] = await context.db
    .select()
    .from(emergencyAlerts)
    .where(eq(emergencyAlerts.courierId, courier.id))
    .orderBy(desc(emergencyAlerts.sequence))
    .limit(1);
  await acknowledgeAlert(context, requireFound(alert, 'An emergency alert').id);
}
