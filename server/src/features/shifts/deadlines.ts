import {and, eq, type SQL} from 'drizzle-orm';
import type {Context} from '../../context.js';
import type {Queryable} from '../../db/client.js';
import {couriers, shifts} from '../../db/schema/index.js';
import {withCourierLock, type CourierScope} from '../couriers/lock.js';
import {isShiftMissed, mustShiftEnd} from './conditions.js';
import {endRunningShift} from './transitions.js';

/** Locks the courier and applies passed deadlines first, so that no result depends on when the job last ran. */
export function withShiftDeadlines<Result>(
  context: Context,
  courierId: string,
  callback: (scope: CourierScope) => Promise<Result>,
): Promise<Result> {
  return withCourierLock(context, courierId, async scope => {
    await applyShiftDeadlines(scope);
    return callback(scope);
  });
}

/** Marks the courier's unstarted past shifts as missed, and ends a forgotten shift or that of a suspended courier. */
export async function applyShiftDeadlines(scope: CourierScope): Promise<void> {
  const {tx, now, courier} = scope;
  const isCourierShift = eq(shifts.courierId, courier.id);
  await tx
    .update(shifts)
    .set({state: 'missed'})
    .where(and(isCourierShift, isShiftMissed(now)));

  for (const {shift} of await selectShifts(tx, and(isCourierShift, mustShiftEnd(now)))) {
    await endRunningShift(scope, shift);
  }
}

/** Applies the passed deadlines of all couriers, or of those whose due shift matches `shiftFilter`. */
export async function applyAllShiftDeadlines(context: Context, shiftFilter?: SQL): Promise<void> {
  const {db, clock} = context;
  const now = clock.now();
  const missedShifts = selectShifts(db, and(shiftFilter, isShiftMissed(now)));
  const dueShifts = await missedShifts.unionAll(selectShifts(db, and(shiftFilter, mustShiftEnd(now))));
  for (const {shift} of dueShifts) {
    await withCourierLock(context, shift.courierId, applyShiftDeadlines);
  }
}

function selectShifts(db: Queryable, condition: SQL | undefined) {
  return db
    .select({shift: shifts})
    .from(shifts)
    .innerJoin(couriers, eq(couriers.id, shifts.courierId))
    .where(condition);
}
