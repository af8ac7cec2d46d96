import {and, eq, gt, inArray, lt, ne, or} from 'drizzle-orm';
import type {Context} from '../../context.js';
import type {Queryable} from '../../db/client.js';
import {createOnce, deleteCreationRequest} from '../../db/idempotency.js';
import {selectPage, type Page} from '../../db/pagination.js';
import {isShiftRunning, isShiftScheduled, shifts} from '../../db/schema/index.js';
import {ApiError} from '../../http/errors.js';
import type {Creation} from '../../http/responses.js';
import {formatLocalDate} from '../../lib/time.js';
import {assertZonesExist} from '../zones/service.js';
import {applyAllShiftDeadlines, withShiftDeadlines} from './deadlines.js';
import {getCourierShift, getShiftCourierId, updateShiftRow} from './queries.js';
import {assertShiftState} from './rules.js';
import type {NewShift, Shift, ShiftListItem, ShiftListQuery, ShiftUpdate} from './schemas.js';
import {endShift, getShift, withShift} from './service.js';

export async function createShift(context: Context, request: NewShift): Promise<Creation<Shift>> {
  const date = formatLocalDate(request.plannedStart, context.config.TIME_ZONE);
  const isNew = await withShiftDeadlines(context, request.courierId, ({tx}) =>
    createOnce(tx, 'shift', request, async () => {
      await assertPlanIsValid(tx, request);
      await tx.insert(shifts).values({...request, date});
    }),
  );
  return {isNew, resource: await getShift(context, request.courierId, request.id)};
}

export async function listShifts(context: Context, {courierId, ...page}: ShiftListQuery): Promise<Page<ShiftListItem>> {
  const filter = courierId ? eq(shifts.courierId, courierId) : undefined;
  const {items} = await selectPage(context.db, shifts, page, filter);
  const shiftIds = items.map(shift => shift.id);
  // Only this page's deadlines are applied, so the cost does not grow with the fleet.
  await applyAllShiftDeadlines(context, inArray(shifts.id, shiftIds));
  return selectPage(context.db, shifts, page, filter);
}

export async function updateShift(context: Context, shiftId: string, update: ShiftUpdate): Promise<Shift> {
  const courierId = await getShiftCourierId(context.db, shiftId);
  return withShift(context, courierId, shiftId, async ({tx}, shift) => {
    assertShiftState(shift, ['scheduled']);
    const plan = {...shift, ...update};
    await assertPlanIsValid(tx, plan);
    return updateShiftRow(tx, shift, {...update, date: formatLocalDate(plan.plannedStart, context.config.TIME_ZONE)});
  });
}

export async function deleteShift(context: Context, shiftId: string): Promise<void> {
  const courierId = await getShiftCourierId(context.db, shiftId);
  await withShiftDeadlines(context, courierId, async ({tx}) => {
    assertShiftState(await getCourierShift(tx, courierId, shiftId), ['scheduled']);
    await tx.delete(shifts).where(eq(shifts.id, shiftId));
    await deleteCreationRequest(tx, 'shift', shiftId);
  });
}

export async function endCourierShift(context: Context, shiftId: string): Promise<Shift> {
  return endShift(context, await getShiftCourierId(context.db, shiftId), shiftId);
}

async function assertPlanIsValid(tx: Queryable, plan: NewShift): Promise<void> {
  if (plan.plannedEnd <= plan.plannedStart) {
    throw new ApiError('validation_failed', 'body.plannedEnd: must be after plannedStart');
  }
  await assertZonesExist(tx, plan.zoneIds);

  const [overlappingShift] = await tx
    .select({id: shifts.id})
    .from(shifts)
    .where(
      and(
        eq(shifts.courierId, plan.courierId),
        ne(shifts.id, plan.id),
        or(isShiftScheduled, isShiftRunning),
        lt(shifts.plannedStart, plan.plannedEnd),
        gt(shifts.plannedEnd, plan.plannedStart),
      ),
    );
  if (overlappingShift) {
    throw new ApiError('shift_overlap', `plannedStart to plannedEnd overlaps shift ${overlappingShift.id}`);
  }
}
