import {and, eq, or} from 'drizzle-orm';
import type {Queryable} from '../../db/client.js';
import {isShiftRunning, isShiftScheduled, shifts, type ShiftRow} from '../../db/schema/index.js';
import {ApiError, requireFound} from '../../http/errors.js';

export async function getCourierShift(db: Queryable, courierId: string, shiftId: string): Promise<ShiftRow> {
  const [shift] = await db
    .select()
    .from(shifts)
    .where(and(eq(shifts.id, shiftId), eq(shifts.courierId, courierId)));
  return requireFound(shift, `Shift ${shiftId}`);
}

export async function getShiftCourierId(db: Queryable, shiftId: string): Promise<string> {
  const [shift] = await db.select({courierId: shifts.courierId}).from(shifts).where(eq(shifts.id, shiftId));
  return requireFound(shift, `Shift ${shiftId}`).courierId;
}

/** Returns the shifts that are running, scheduled or dated `today`, earliest first. */
export function listCurrentShifts(db: Queryable, courierId: string, today: string): Promise<ShiftRow[]> {
  return db
    .select()
    .from(shifts)
    .where(and(eq(shifts.courierId, courierId), or(isShiftRunning, isShiftScheduled, eq(shifts.date, today))))
    .orderBy(shifts.plannedStart, shifts.sequence);
}

export async function updateShiftRow(tx: Queryable, shift: ShiftRow, changes: Partial<ShiftRow>): Promise<ShiftRow> {
  await tx.update(shifts).set(changes).where(eq(shifts.id, shift.id));
  return {...shift, ...changes};
}

export async function findRunningShift(db: Queryable, courierId: string): Promise<ShiftRow | undefined> {
  const [shift] = await db
    .select()
    .from(shifts)
    .where(and(eq(shifts.courierId, courierId), isShiftRunning));
  return shift;
}

export async function assertNoRunningShift(tx: Queryable, courierId: string): Promise<void> {
  const shift = await findRunningShift(tx, courierId);
  if (shift) {
    throw new ApiError('shift_in_progress', `Shift ${shift.id} is in state ${shift.state}`);
  }
}
