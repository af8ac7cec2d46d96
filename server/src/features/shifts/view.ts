import {and, count, eq, sum} from 'drizzle-orm';
import type {Queryable} from '../../db/client.js';
import {breaks, orders, type ShiftRow} from '../../db/schema/index.js';
import {getZoneNames} from '../zones/service.js';
import type {Shift} from './schemas.js';

export async function loadShiftDetails(tx: Queryable, shift: ShiftRow): Promise<Shift> {
  return {
    ...shift,
    zoneNames: await getZoneNames(tx, shift.zoneIds),
    breaks: await tx.select().from(breaks).where(eq(breaks.shiftId, shift.id)).orderBy(breaks.startedAt),
    earnings: await listEarnings(tx, shift.id),
  };
}

function listEarnings(tx: Queryable, shiftId: string): Promise<Shift['earnings']> {
  return tx
    .select({currency: orders.currency, deliveredCount: count(), feeTotal: sum(orders.fee).mapWith(Number)})
    .from(orders)
    .where(and(eq(orders.shiftId, shiftId), eq(orders.state, 'delivered')))
    .groupBy(orders.currency)
    .orderBy(orders.currency);
}
