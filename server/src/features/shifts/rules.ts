import type {ShiftRow} from '../../db/schema/index.js';
import {ApiError} from '../../http/errors.js';
import {addMilliseconds, MINUTE_MS} from '../../lib/time.js';

const EARLY_START_MS = 15 * MINUTE_MS;

export const RUNNING_STATES: ShiftRow['state'][] = ['active', 'on_break'];

export function isRunning(shift: ShiftRow): boolean {
  return RUNNING_STATES.includes(shift.state);
}

export function canStart({state, plannedStart, plannedEnd}: ShiftRow, now: Date): boolean {
  return state === 'scheduled' && now >= addMilliseconds(plannedStart, -EARLY_START_MS) && now < plannedEnd;
}

/** Chooses the shift that the app shows. `shifts` is sorted earliest first. */
export function selectTodayShift(shifts: ShiftRow[], today: string, now: Date): ShiftRow | undefined {
  return (
    shifts.find(isRunning) ??
    shifts.find(shift => canStart(shift, now)) ??
    shifts.find(shift => shift.date === today && shift.state === 'scheduled') ??
    shifts.findLast(shift => shift.date === today)
  );
}

export function assertShiftState(shift: ShiftRow, expectedStates: ShiftRow['state'][]): void {
  if (!expectedStates.includes(shift.state)) {
    throw new ApiError(
      'invalid_transition',
      `Shift ${shift.id} is in state ${shift.state}; expected ${expectedStates.join(' or ')}`,
    );
  }
}
