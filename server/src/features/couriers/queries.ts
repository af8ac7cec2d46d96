import {eq} from 'drizzle-orm';
import type {Queryable} from '../../db/client.js';
import {couriers, type CourierRow} from '../../db/schema/index.js';
import {requireFound} from '../../http/errors.js';

export async function getCourier(db: Queryable, courierId: string): Promise<CourierRow> {
  const [courier] = await db.select().from(couriers).where(eq(couriers.id, courierId));
  return requireFound(courier, `Courier ${courierId}`);
}

export async function findCourierByPhone(db: Queryable, phone: string): Promise<CourierRow | undefined> {
  const [courier] = await db.select().from(couriers).where(eq(couriers.phone, phone));
  return courier;
}

export async function updateCourierRow(
  db: Queryable,
  courierId: string,
  changes: Partial<CourierRow>,
): Promise<CourierRow> {
  const [courier] = await db.update(couriers).set(changes).where(eq(couriers.id, courierId)).returning();
  return requireFound(courier, `Courier ${courierId}`);
}
