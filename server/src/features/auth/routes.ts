import {respondWithJson, respondWithNoContent} from '../../http/responses.js';
import {defineRoute} from '../../http/route.js';
import {courierAccess, publicAccess} from './access.js';
import {codeRequestSchema, sessionSchema, verifyRequestSchema} from './schemas.js';
import {requestCode, signOut, verifyCode} from './service.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'requestCode',
    summary: 'Send a sign-in code by SMS',
    access: publicAccess,
    body: codeRequestSchema,
    response: respondWithNoContent(),
    errors: ['courier_not_registered', 'account_suspended', 'rate_limited', 'sms_unavailable'],
    handle: (context, {body, ipAddress}) => requestCode(context, body, ipAddress),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifyCode',
    summary: 'Exchange a sign-in code for a session token',
    access: publicAccess,
    body: verifyRequestSchema,
    response: respondWithJson(sessionSchema),
    errors: ['invalid_code', 'account_suspended', 'rate_limited'],
    handle: (context, {body, ipAddress}) => verifyCode(context, body, ipAddress),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revoke the session',
    access: courierAccess,
    response: respondWithNoContent(),
    errors: ['shift_in_progress'],
    handle: (context, {courierId}) => signOut(context, courierId),
  }),
];
