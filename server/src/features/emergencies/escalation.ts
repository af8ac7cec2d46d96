import {and, eq, inArray, isNull, lte} from 'drizzle-orm';
import type {Context} from '../../context.js';
import {couriers, emergencyAlerts, isAlertUnhandled} from '../../db/schema/index.js';
import {runTransaction} from '../../db/transaction.js';
import {EMERGENCY_PRIORITY, enqueueJob} from '../../jobs/queue.js';
import {toPosition} from '../../lib/geo.js';
import {addMilliseconds, SECOND_MS} from '../../lib/time.js';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 60 * SECOND_MS;

/** Enqueues one SMS to operations for each alert that nobody has acknowledged in time. */
export async function escalateAlerts(context: Context): Promise<void> {
  await runTransaction(context, async ({tx, now}) => {
    const dueAlertIds = tx
      .select({id: emergencyAlerts.id})
      .from(emergencyAlerts)
      .where(and(isAlertUnhandled, lte(emergencyAlerts.createdAt, addMilliseconds(now, -ACKNOWLEDGEMENT_TIMEOUT_MS))))
      .for('no key update', {skipLocked: true});
    const dueAlerts = await tx
      .update(emergencyAlerts)
      .set({escalatedAt: now})
      .where(inArray(emergencyAlerts.id, dueAlertIds))
      .returning();

    for (const alert of dueAlerts) {
      await enqueueJob(tx, 'send_escalation_sms', {alertId: alert.id}, EMERGENCY_PRIORITY);
    }
  });
}

/** Sends nothing if the alert has been acknowledged since the job was enqueued. */
export async function sendEscalationSms({db, sms, config}: Context, alertId: string): Promise<void> {
  const [alert] = await db
    .select({fullName: couriers.fullName, phone: couriers.phone, lat: emergencyAlerts.lat, lng: emergencyAlerts.lng})
    .from(emergencyAlerts)
    .innerJoin(couriers, eq(couriers.id, emergencyAlerts.courierId))
    .where(and(eq(emergencyAlerts.id, alertId), isNull(emergencyAlerts.acknowledgedAt)));
  if (!alert) {
    return;
  }

  const position = toPosition(alert);
  const location = position ? `${position.lat.toFixed(5)},${position.lng.toFixed(5)}` : 'unknown';
  // The name is last because a gateway that does not concatenate cuts an Arabic text after 70 characters.
  await sms.send(
    config.OPERATIONS_PHONE,
    `Wardiya EMERGENCY: call ${alert.phone}. Location ${location}. Courier ${alert.fullName}`,
  );
}
