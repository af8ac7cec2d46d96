import {createHmac, randomInt, randomUUID} from 'node:crypto';
import {and, eq, gt, lte} from 'drizzle-orm';
import type {Context} from '../../context.js';
import {signInCodes, type CourierRow} from '../../db/schema/index.js';
import {addMilliseconds, MINUTE_MS} from '../../lib/time.js';
import type {CourierScope} from '../couriers/lock.js';
import type {Language} from './schemas.js';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const CODE_LENGTH = 6;

// Each text fits one SMS segment, which is 70 characters in Arabic.
const SMS_TEMPLATES: Record<Language, (code: string) => string> = {
  en: code => `Your Wardiya code is ${code}. Don't share it with anyone.`,
  ar: code => `رمز الدخول إلى وردية: ${code}. لا تشاركه مع أحد.`,
};

/** Stores and sends a new code, and returns whether the SMS gateway accepted it. Earlier codes stay valid. */
export async function sendCode(
  {db, clock, config, sms, logger}: Context,
  courier: CourierRow,
  language: Language,
): Promise<boolean> {
  const id = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await db.insert(signInCodes).values({
    id,
    courierId: courier.id,
    codeHmac: computeCodeHmac(config.AUTH_CODE_SECRET, courier.phone, code),
    expiresAt: addMilliseconds(clock.now(), CODE_LIFETIME_MS),
  });

  try {
    await sms.send(courier.phone, SMS_TEMPLATES[language](code));
    return true;
  } catch (error) {
    logger.error({error, courierId: courier.id}, 'Sign-in SMS failed');
    await db.delete(signInCodes).where(eq(signInCodes.id, id));
    return false;
  }
}

/** Returns whether `code` is valid. A valid code invalidates all of the courier's codes. */
export async function redeemCode({tx, now, courier}: CourierScope, secret: string, code: string): Promise<boolean> {
  const isCourierCode = eq(signInCodes.courierId, courier.id);
  const codeHmac = computeCodeHmac(secret, courier.phone, code);
  const matchCount = await tx.$count(
    signInCodes,
    and(isCourierCode, eq(signInCodes.codeHmac, codeHmac), gt(signInCodes.expiresAt, now)),
  );
  if (matchCount === 0) {
    return false;
  }
  await tx.delete(signInCodes).where(isCourierCode);
  return true;
}

export async function deleteExpiredCodes({db, clock}: Context): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
}

// Including the phone number makes a code useless once the courier's number has changed.
function computeCodeHmac(secret: string, phone: string, code: string): string {
  return createHmac('sha256', secret).update(`${phone}:${code}`).digest('hex');
}
