import {respondWithCreation, respondWithJson, respondWithNoContent} from '../../http/responses.js';
import {defineRoute} from '../../http/route.js';
import {createPageSchema, idParamsSchema} from '../../http/schemas.js';
import {adminAccess} from '../auth/access.js';
import {createShift, deleteShift, endCourierShift, listShifts, updateShift} from './admin-service.js';
import {newShiftSchema, shiftListQuerySchema, shiftSchema, shiftListItemSchema, shiftUpdateSchema} from './schemas.js';

export const adminShiftRoutes = [
  defineRoute({
    method: 'post',
    path: '/admin/shifts',
    operationId: 'createShift',
    summary: 'Schedule a shift',
    access: adminAccess,
    body: newShiftSchema,
    response: respondWithCreation(shiftSchema),
    errors: ['not_found', 'id_conflict', 'shift_overlap'],
    handle: (context, {body}) => createShift(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/shifts',
    operationId: 'listShifts',
    summary: 'List shifts, newest first',
    access: adminAccess,
    query: shiftListQuerySchema,
    response: respondWithJson(createPageSchema(shiftListItemSchema)),
    handle: (context, {query}) => listShifts(context, query),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/shifts/:id',
    operationId: 'updateShift',
    summary: 'Change a scheduled shift',
    access: adminAccess,
    params: idParamsSchema,
    body: shiftUpdateSchema,
    response: respondWithJson(shiftSchema),
    errors: ['invalid_transition', 'shift_overlap'],
    handle: (context, {params, body}) => updateShift(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/shifts/:id',
    operationId: 'deleteShift',
    summary: 'Delete a scheduled shift',
    access: adminAccess,
    params: idParamsSchema,
    response: respondWithNoContent(),
    errors: ['invalid_transition'],
    handle: (context, {params}) => deleteShift(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/shifts/:id/end',
    operationId: 'endCourierShift',
    summary: "End a running shift on the courier's behalf",
    access: adminAccess,
    params: idParamsSchema,
    response: respondWithJson(shiftSchema),
    errors: ['order_in_progress', 'invalid_transition'],
    handle: (context, {params}) => endCourierShift(context, params.id),
  }),
];
