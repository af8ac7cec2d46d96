import {getTableName} from 'drizzle-orm';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {Database} from '../../db/client.js';
import {rateLimits} from '../../db/schema/index.js';
import {ApiError} from '../../http/errors.js';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../lib/time.js';

export interface Requester {
  phone: string;
  ipAddress: string;
}

interface Limit {
  limiter: RateLimiterPostgres;
  getKey: (requester: Requester) => string;
}

const byPhone = ({phone}: Requester) => phone;
const byAddress = ({ipAddress}: Requester) => ipAddress;
const byPhoneAndAddress = ({phone, ipAddress}: Requester) => `${phone}:${ipAddress}`;

/**
 * A list is consumed in order and stops at the first exceeded limit. The limit per phone is last and larger, so one
 * address cannot use it up and lock the courier out.
 */
export function createSignInLimits(db: Database) {
  function createLimit(keyPrefix: string, getKey: Limit['getKey'], points: number, durationMs: number): Limit {
    const store = {storeClient: db.$client, tableName: getTableName(rateLimits), tableCreated: true};
    return {getKey, limiter: new RateLimiterPostgres({...store, keyPrefix, points, duration: durationMs / SECOND_MS})};
  }

  return {
    codes: [
      createLimit('code_interval', byPhoneAndAddress, 1, 30 * SECOND_MS),
      createLimit('codes_per_address', byPhoneAndAddress, 5, HOUR_MS),
      createLimit('codes_per_phone', byPhone, 15, HOUR_MS),
    ],
    attempts: [
      createLimit('attempts_per_address', byPhoneAndAddress, 5, 15 * MINUTE_MS),
      createLimit('attempts_per_phone', byPhone, 30, HOUR_MS),
    ],
    unregisteredPhones: createLimit('unregistered_phones', byAddress, 100, HOUR_MS),
  };
}

export async function consumeLimits(limits: Limit[], requester: Requester): Promise<void> {
  for (const {limiter, getKey} of limits) {
    await limiter.consume(getKey(requester)).catch((rejection: unknown) => {
      throw rejection instanceof RateLimiterRes ? createRateLimitError(limiter, rejection) : rejection;
    });
  }
}

export async function assertLimitRemains({limiter, getKey}: Limit, requester: Requester): Promise<void> {
  const usage = await limiter.get(getKey(requester));
  if (usage?.remainingPoints === 0) {
    throw createRateLimitError(limiter, usage);
  }
}

export async function refundLimits(limits: Limit[], requester: Requester): Promise<void> {
  await Promise.all(limits.map(({limiter, getKey}) => limiter.reward(getKey(requester))));
}

export async function resetLimits(limits: Limit[], requester: Requester): Promise<void> {
  await Promise.all(limits.map(({limiter, getKey}) => limiter.delete(getKey(requester))));
}

function createRateLimitError({keyPrefix}: RateLimiterPostgres, {msBeforeNext}: RateLimiterRes): ApiError {
  const delaySeconds = Math.max(1, Math.ceil(msBeforeNext / SECOND_MS));
  return new ApiError('rate_limited', `Limit ${keyPrefix} is exceeded; retry in ${delaySeconds} s`, {
    'Retry-After': String(delaySeconds),
  });
}
