import {and, eq, sql} from 'drizzle-orm';
import type {Context} from '../../context.js';
import {selectPage, type Page} from '../../db/pagination.js';
import {emergencyAlerts} from '../../db/schema/index.js';
import {runTransaction, type TransactionScope} from '../../db/transaction.js';
import {requireFound} from '../../http/errors.js';
import type {PageQuery} from '../../http/schemas.js';
import {enqueueManagementEvent} from '../../jobs/queue.js';
import {toPosition} from '../../lib/geo.js';
import {clampDate} from '../../lib/time.js';
import {getCourier} from '../couriers/queries.js';
import {getOrderRow} from '../orders/queries.js';
import {getCourierShift} from '../shifts/queries.js';
import type {EmergencyAlert, EmergencyRequest} from './schemas.js';

/** Accepts an alert in any state of its shift, and takes no lock that could delay it. */
export function raiseAlert(context: Context, courierId: string, request: EmergencyRequest): Promise<EmergencyAlert> {
  return runTransaction(context, async scope => {
    const newAlert = await insertAlert(scope, courierId, request);
    if (newAlert) {
      await notifyManagement(scope, newAlert);
      return newAlert;
    }

    const [existingAlert] = await scope.tx
      .select()
      .from(emergencyAlerts)
      .where(and(eq(emergencyAlerts.id, request.id), eq(emergencyAlerts.courierId, courierId)));
    return requireFound(existingAlert, `Emergency alert ${request.id}`);
  });
}

export function listAlerts({db}: Context, query: PageQuery): Promise<Page<EmergencyAlert>> {
  return selectPage(db, emergencyAlerts, query);
}

export async function acknowledgeAlert({db, clock, push}: Context, alertId: string): Promise<EmergencyAlert> {
  const [row] = await db
    .update(emergencyAlerts)
    .set({acknowledgedAt: sql`coalesce(${emergencyAlerts.acknowledgedAt}, ${clock.now()})`})
    .where(eq(emergencyAlerts.id, alertId))
    .returning();
  const alert = requireFound(row, `Emergency alert ${alertId}`);
  push.sendToCouriers([alert.courierId], {type: 'emergency_acknowledged', alertId});
  return alert;
}

/** Returns undefined if an alert with the request's ID exists. */
async function insertAlert(
  {tx, now}: TransactionScope,
  courierId: string,
  request: EmergencyRequest,
): Promise<EmergencyAlert | undefined> {
  const shift = await getCourierShift(tx, courierId, request.shiftId);
  const order = request.orderId ? await getOrderRow(tx, request.orderId, courierId) : undefined;
  const [alert] = await tx
    .insert(emergencyAlerts)
    .values({
      id: request.id,
      courierId,
      shiftId: shift.id,
      orderId: order?.id,
      ...request.position,
      occurredAt: clampDate(request.occurredAt, shift.actualStart ?? now, now),
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning();
  return alert;
}

async function notifyManagement(scope: TransactionScope, alert: EmergencyAlert): Promise<void> {
  const courier = await getCourier(scope.tx, alert.courierId);
  await enqueueManagementEvent(scope, {
    type: 'emergency.raised',
    data: {
      id: alert.id,
      courierId: courier.id,
      courierName: courier.fullName,
      courierPhone: courier.phone,
      shiftId: alert.shiftId,
      orderId: alert.orderId,
      position: toPosition(alert),
      occurredAt: alert.occurredAt.toISOString(),
    },
  });
}
