import type {Context} from '../../context.js';
import type {CourierRow} from '../../db/schema/index.js';
import {ApiError} from '../../http/errors.js';
import {withCourierLock} from '../couriers/lock.js';
import {findCourierByPhone} from '../couriers/queries.js';
import {withShiftDeadlines} from '../shifts/deadlines.js';
import {assertNoRunningShift} from '../shifts/queries.js';
import {redeemCode, sendCode} from './codes.js';
import {assertLimitRemains, consumeLimits, refundLimits, resetLimits, type Requester} from './limits.js';
import type {CodeRequest, Session, VerifyRequest} from './schemas.js';
import {assertNotSuspended, createSession, revokeSession} from './sessions.js';

export async function requestCode(
  context: Context,
  {phone, language = 'en'}: CodeRequest,
  ipAddress: string,
): Promise<void> {
  const requester = {phone, ipAddress};
  const courier = await getRegisteredCourier(context, requester);
  assertNotSuspended(courier);

  await consumeLimits(context.signInLimits.codes, requester);
  if (!(await sendCode(context, courier, language))) {
    await refundLimits(context.signInLimits.codes, requester);
    throw new ApiError('sms_unavailable', 'The SMS gateway did not accept the message');
  }
}

export async function verifyCode(context: Context, {phone, code}: VerifyRequest, ipAddress: string): Promise<Session> {
  const {codes, attempts} = context.signInLimits;
  const requester = {phone, ipAddress};
  await consumeLimits(attempts, requester);

  const courier = await findCourierByPhone(context.db, phone);
  const token = courier && (await exchangeCode(context, courier.id, code));
  if (!token) {
    throw new ApiError('invalid_code', 'code is wrong, expired or already used');
  }

  await resetLimits([...codes, ...attempts], requester);
  return {token};
}

export async function signOut(context: Context, courierId: string): Promise<void> {
  await withShiftDeadlines(context, courierId, async scope => {
    await assertNoRunningShift(scope.tx, courierId);
    await revokeSession(scope);
  });
}

async function getRegisteredCourier({db, signInLimits}: Context, requester: Requester): Promise<CourierRow> {
  // This also refuses registered numbers, or the responses would still reveal which numbers are couriers.
  await assertLimitRemains(signInLimits.unregisteredPhones, requester);
  const courier = await findCourierByPhone(db, requester.phone);
  if (!courier) {
    await consumeLimits([signInLimits.unregisteredPhones], requester);
    throw new ApiError('courier_not_registered', `No courier has phone ${requester.phone}`);
  }
  return courier;
}

/** Returns a new session token, or null if `code` is not valid. */
function exchangeCode(context: Context, courierId: string, code: string): Promise<string | null> {
  return withCourierLock(context, courierId, async scope => {
    if (!(await redeemCode(scope, context.config.AUTH_CODE_SECRET, code))) {
      return null;
    }
    assertNotSuspended(scope.courier);
    return createSession(scope);
  });
}
