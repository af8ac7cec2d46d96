import {and, eq, isNull} from 'drizzle-orm';
import {breaks, type ShiftRow} from '../../db/schema/index.js';
import type {TransactionScope} from '../../db/transaction.js';
import {expireCourierOffers} from '../offers/expiry.js';
import {assertNoCurrentOrder} from '../orders/queries.js';
import {updateShiftRow} from './queries.js';

export async function startBreak(scope: TransactionScope, shift: ShiftRow): Promise<ShiftRow> {
  await assertNoCurrentOrder(scope.tx, shift.courierId);
  await scope.tx.insert(breaks).values({shiftId: shift.id, startedAt: scope.now});
  await expireCourierOffers(scope, shift.courierId);
  return updateShiftRow(scope.tx, shift, {state: 'on_break'});
}

export async function endBreak(scope: TransactionScope, shift: ShiftRow): Promise<ShiftRow> {
  await closeOpenBreak(scope, shift);
  return updateShiftRow(scope.tx, shift, {state: 'active'});
}

export async function endRunningShift(scope: TransactionScope, shift: ShiftRow): Promise<ShiftRow> {
  await assertNoCurrentOrder(scope.tx, shift.courierId);
  await closeOpenBreak(scope, shift);
  await expireCourierOffers(scope, shift.courierId);
  return updateShiftRow(scope.tx, shift, {state: 'ended', actualEnd: scope.now});
}

async function closeOpenBreak({tx, now}: TransactionScope, shift: ShiftRow): Promise<void> {
  await tx
    .update(breaks)
    .set({endedAt: now})
    .where(and(eq(breaks.shiftId, shift.id), isNull(breaks.endedAt)));
}
