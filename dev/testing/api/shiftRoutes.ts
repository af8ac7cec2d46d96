import type {
  BreakRequest,
  EmergencyAlert,
  EmergencyRequest,
  PingsRequest,
  Shift,
  TodayShift,
} from '@/shared/api/generated';

import {getById, type RouteRequest} from './route';
import {computeTotals} from './statement';

function getTodayShift({account}: RouteRequest): TodayShift {
  return {serverTime: account.getServerTime(), shift: account.shift, nextShift: account.nextShift};
}

function getShift({account, id}: RouteRequest): Shift {
  const shift = getById([account.shift], id);
  const earnings = computeTotals(account, {from: shift.plannedStart, to: shift.plannedEnd})
    .filter(totals => totals.deliveredCount > 0)
    .map(({currency, deliveredCount, feeTotal}) => ({currency, deliveredCount, feeTotal}));
  return Object.assign(shift, {earnings});
}

function startShift(request: RouteRequest): Shift {
  return Object.assign(getShift(request), {state: 'active', actualStart: request.account.getServerTime()});
}

function setBreak(request: RouteRequest<BreakRequest>): Shift {
  const shift = getShift(request);
  const now = request.account.getServerTime();
  shift.state = request.body.isOnBreak ? 'on_break' : 'active';
  shift.breaks = shift.breaks.map(shiftBreak => ({...shiftBreak, endedAt: shiftBreak.endedAt ?? now}));
  if (request.body.isOnBreak) {
    shift.breaks.push({id: `break-${shift.breaks.length + 1}`, startedAt: now, endedAt: null});
  }
  return shift;
}

function endShift(request: RouteRequest): Shift {
  request.account.endShift();
  return getShift(request);
}

function recordPings({account, body}: RouteRequest<PingsRequest>): void {
  account.pings.push(...body.pings);
}

function raiseAlert({account, body}: RouteRequest<EmergencyRequest>): EmergencyAlert {
  if (!account.alerts.some(alert => alert.id === body.id)) {
    account.alerts.push({
      id: body.id,
      courierId: account.profile.courier.id,
      shiftId: body.shiftId,
      orderId: body.orderId ?? null,
      lat: body.position?.lat ?? null,
      lng: body.position?.lng ?? null,
      occurredAt: body.occurredAt,
      createdAt: account.getServerTime(),
      acknowledgedAt: null,
    });
  }
  return getById(account.alerts, body.id);
}

export const shiftRoutes = {
  'GET /shifts/today': getTodayShift,
  'GET /shifts/:id': getShift,
  'POST /shifts/:id/start': startShift,
  'POST /shifts/:id/break': setBreak,
  'POST /shifts/:id/end': endShift,
  'POST /pings': recordPings,
  'POST /emergency': raiseAlert,
};
