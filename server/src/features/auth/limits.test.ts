import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';
import {generatePhone} from '../../../test/bodies.js';
import {
  countStatuses,
  createClient,
  expectError,
  repeatConcurrently,
  repeatSequentially,
} from '../../../test/client.js';
import {START_TIME} from '../../../test/clock.js';
import {registerCourier, signIn} from '../../../test/fixtures.js';
import {getLatestCode, requestCode, verifyCode} from '../../../test/requests.js';
import {server, startSecondServer} from '../../../test/server.js';
import {MINUTE_MS, SECOND_MS} from '../../lib/time.js';

// No code is outstanding in the tests that send this one.
const UNISSUED_CODE = '000000';

// rate-limiter-flexible reads the system time and not the server's clock.
beforeEach(() => void vi.setSystemTime(START_TIME));
afterEach(() => void vi.useRealTimers());

function advanceSystemTime(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
}

function sendFromAddress(addressIndex, request) {
  return request.set('X-Forwarded-For', `192.0.2.${addressIndex}`);
}

describe('code limits', () => {
  it('says how long to wait for a second code within 30 s', async () => {
    const {phone} = await registerCourier();
    await requestCode(phone);
    advanceSystemTime(10 * SECOND_MS);

    const response = await requestCode(phone);

    expectError(response, 429, 'rate_limited');
    expect(response.headers['retry-after']).toBe('20');
  });

  it('allows 5 codes an hour for one phone and address', async () => {
    const {phone} = await registerCourier();

    const responses = await repeatSequentially(6, () => {
      advanceSystemTime(30 * SECOND_MS);
      return requestCode(phone);
    });

    expect(countStatuses(responses)).toEqual({204: 5, 429: 1});
  });

  it('allows 15 codes an hour for one phone over all addresses', async () => {
    const {phone} = await registerCourier();

    const responses = await repeatConcurrently(20, index => sendFromAddress(index, requestCode(phone)));

    expect(countStatuses(responses)).toEqual({204: 15, 429: 5});
  });

  it('does not count a code that the SMS gateway refused', async () => {
    const {phone} = await registerCourier();
    vi.spyOn(server.sms, 'send').mockRejectedValueOnce(new Error('Gateway is down'));
    await requestCode(phone).expect(502);

    const response = await requestCode(phone);

    expect(response.status).toBe(204);
  });

  it('resets after a successful sign-in', async () => {
    const {phone} = await registerCourier();
    await signIn(phone);

    const response = await requestCode(phone);

    expect(response.status).toBe(204);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const {phone} = await registerCourier();
    const {url} = await startSecondServer({config: {...server.context.config, TRUSTED_PROXY_COUNT: 0}});
    const client = createClient(undefined, url);

    const responses = await repeatSequentially(2, index => sendFromAddress(index, client.post('/auth/code', {phone})));

    expect(countStatuses(responses)).toEqual({204: 1, 429: 1});
  });
});

describe('the limit on unregistered numbers', () => {
  it('allows 100 an hour for one address', async () => {
    const responses = await repeatConcurrently(101, () => sendFromAddress(200, requestCode(generatePhone())));

    expect(countStatuses(responses)).toEqual({404: 100, 429: 1});
  });

  it('then refuses a registered number from that address too', async () => {
    const {phone} = await registerCourier();
    await repeatConcurrently(100, () => sendFromAddress(201, requestCode(generatePhone())));

    expectError(await sendFromAddress(201, requestCode(phone)), 429, 'rate_limited');
  });
});

describe('verification limits', () => {
  it('allows 5 attempts for one phone and address, even in concurrent requests', async () => {
    const {phone} = await registerCourier();

    const responses = await repeatConcurrently(12, () => verifyCode(phone, UNISSUED_CODE));

    expect(countStatuses(responses)).toEqual({401: 5, 429: 7});
  });

  it.each([
    [429, 14],
    [200, 15],
  ])('returns %i for the right code %i minutes after 5 wrong ones', async (expectedStatus, minutes) => {
    const {phone} = await registerCourier();
    await repeatConcurrently(5, () => verifyCode(phone, UNISSUED_CODE));
    advanceSystemTime(minutes * MINUTE_MS);
    await requestCode(phone);

    const response = await verifyCode(phone, getLatestCode(phone));

    expect(response.status).toBe(expectedStatus);
  });

  it('allows 30 attempts an hour for one phone over all addresses', async () => {
    const {phone} = await registerCourier();

    const responses = await repeatConcurrently(35, index => sendFromAddress(index, verifyCode(phone, UNISSUED_CODE)));

    expect(countStatuses(responses)).toEqual({401: 30, 429: 5});
  });

  it('does not let one other address lock the courier out', async () => {
    const {phone} = await registerCourier();
    await repeatConcurrently(40, () => sendFromAddress(1, verifyCode(phone, UNISSUED_CODE)));
    await repeatConcurrently(20, () => sendFromAddress(1, requestCode(phone)));

    await expect(signIn(phone)).resolves.toHaveProperty('token');
  });
});
