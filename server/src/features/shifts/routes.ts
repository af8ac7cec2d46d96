import {respondWithJson} from '../../http/responses.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {courierAccess} from '../auth/access.js';
import {breakRequestSchema, shiftSchema, todayShiftSchema} from './schemas.js';
import {endShift, getShift, getTodayShift, setShiftBreak, startShift} from './service.js';

export const shiftRoutes = [
  defineRoute({
    method: 'get',
    path: '/shifts/today',
    operationId: 'getTodayShift',
    summary: "Get the running shift or today's shift, and the next scheduled one",
    access: courierAccess,
    response: respondWithJson(todayShiftSchema),
    handle: (context, {courierId}) => getTodayShift(context, courierId),
  }),
  defineRoute({
    method: 'get',
    path: '/shifts/:id',
    operationId: 'getShift',
    summary: 'Get a shift with its breaks and earnings',
    access: courierAccess,
    params: idParamsSchema,
    response: respondWithJson(shiftSchema),
    handle: (context, {courierId, params}) => getShift(context, courierId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/shifts/:id/start',
    operationId: 'startShift',
    summary: 'Start a shift, from 15 minutes before its planned start until its planned end',
    access: courierAccess,
    params: idParamsSchema,
    response: respondWithJson(shiftSchema),
    errors: ['outside_start_window', 'shift_in_progress'],
    handle: (context, {courierId, params}) => startShift(context, courierId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/shifts/:id/break',
    operationId: 'setShiftBreak',
    summary: 'Start or end a break',
    access: courierAccess,
    params: idParamsSchema,
    body: breakRequestSchema,
    response: respondWithJson(shiftSchema),
    errors: ['order_in_progress', 'invalid_transition'],
    handle: (context, {courierId, params, body}) => setShiftBreak(context, courierId, params.id, body.isOnBreak),
  }),
  defineRoute({
    method: 'post',
    path: '/shifts/:id/end',
    operationId: 'endShift',
    summary: 'End a running shift',
    access: courierAccess,
    params: idParamsSchema,
    response: respondWithJson(shiftSchema),
    errors: ['order_in_progress', 'invalid_transition'],
    handle: (context, {courierId, params}) => endShift(context, courierId, params.id),
  }),
];
