import {describe, expect, it, vi} from 'vitest';
import {generatePhone} from '../../../test/bodies.js';
import {countStatuses, createClient, expectError, repeatConcurrently} from '../../../test/client.js';
import {clock} from '../../../test/clock.js';
import {registerCourier} from '../../../test/fixtures.js';
import {getLatestCode, requestCode, suspendCourier, updateCourier, verifyCode} from '../../../test/requests.js';
import {queryRows, server} from '../../../test/server.js';
import {captureStoredState} from '../../../test/snapshot.js';
import {MINUTE_MS} from '../../lib/time.js';
import {deleteExpiredCodes} from './codes.js';

async function createCourierWithCode() {
  const courier = await registerCourier();
  await requestCode(courier.phone).expect(204);
  return {...courier, code: getLatestCode(courier.phone)};
}

describe('POST /auth/code', () => {
  it.each([
    [undefined, /^Your Wardiya code is \d{6}\./],
    ['ar', /^رمز الدخول إلى وردية: \d{6}\./],
  ])('sends a 6-digit code when language is %s', async (language, expectedText) => {
    const {phone} = await registerCourier();

    await requestCode(phone, {language}).expect(204);

    expect(server.sms.messages[0]).toMatchObject({phone, text: expect.stringMatching(expectedText)});
  });

  it('returns 404 for an unregistered number', async () => {
    expectError(await requestCode(generatePhone()), 404, 'courier_not_registered');
  });

  it('returns 403 for a suspended courier', async () => {
    const courier = await registerCourier();
    await suspendCourier(courier);

    expectError(await requestCode(courier.phone), 403, 'account_suspended');
  });

  it('returns 502 when the SMS gateway fails', async () => {
    const {phone} = await registerCourier();
    vi.spyOn(server.sms, 'send').mockRejectedValueOnce(new Error('Gateway is down'));

    expectError(await requestCode(phone), 502, 'sms_unavailable');
  });

  it('does not store the code in plain text', async () => {
    const {id, code} = await createCourierWithCode();

    const [row] = await queryRows('select * from sign_in_codes where courier_id = $1', [id]);

    expect(Object.values(row)).not.toContain(code);
  });
});

describe('POST /auth/verify', () => {
  it("returns a token for the phone's courier", async () => {
    const {id, phone, code} = await createCourierWithCode();

    const {body} = await verifyCode(phone, code);

    expect(await createClient(body.token).getBody('/me')).toMatchObject({courier: {id}});
  });

  it('does not store the token in plain text', async () => {
    const {phone, code} = await createCourierWithCode();

    const {body} = await verifyCode(phone, code).expect(200);

    expect(JSON.stringify(await captureStoredState())).not.toContain(body.token);
  });

  it('refuses a wrong code', async () => {
    const {phone, code} = await createCourierWithCode();

    expectError(await verifyCode(phone, code === '000000' ? '000001' : '000000'), 401, 'invalid_code');
  });

  it('refuses an unregistered number like a wrong code', async () => {
    expectError(await verifyCode(generatePhone(), '123456'), 401, 'invalid_code');
  });

  it.each([
    [200, 5 * MINUTE_MS - 1],
    [401, 5 * MINUTE_MS],
  ])('returns %i for a code that is %i ms old', async (expectedStatus, ageMs) => {
    const {phone, code} = await createCourierWithCode();
    clock.advance(ageMs);

    const response = await verifyCode(phone, code);

    expect(response.status).toBe(expectedStatus);
  });

  it('accepts a code only once, even in concurrent requests', async () => {
    const {phone, code} = await createCourierWithCode();

    const responses = await repeatConcurrently(4, () => verifyCode(phone, code));

    expect(countStatuses(responses)).toEqual({200: 1, 401: 3});
  });

  it('accepts an earlier code after a resend', async () => {
    const {phone, code} = await createCourierWithCode();
    await requestCode(phone).set('X-Forwarded-For', '192.0.2.1').expect(204);

    const response = await verifyCode(phone, code);

    expect(response.status).toBe(200);
  });

  it("refuses a code that was sent to the courier's previous number", async () => {
    const courier = await createCourierWithCode();
    const phone = generatePhone();
    await updateCourier(courier, {phone}).expect(200);

    expectError(await verifyCode(phone, courier.code), 401, 'invalid_code');
  });

  it('refuses a courier who was suspended after the code was sent', async () => {
    const courier = await createCourierWithCode();
    await suspendCourier(courier);

    expectError(await verifyCode(courier.phone, courier.code), 403, 'account_suspended');
  });
});

describe('deleteExpiredCodes', () => {
  it('keeps only the codes that are still valid', async () => {
    const earlierCourier = await createCourierWithCode();
    clock.advance(5 * MINUTE_MS);
    const laterCourier = await createCourierWithCode();

    await deleteExpiredCodes(server.context);

    const rows = await queryRows('select courier_id from sign_in_codes where courier_id in ($1, $2)', [
      earlierCourier.id,
      laterCourier.id,
    ]);
    expect(rows).toEqual([{courier_id: laterCourier.id}]);
  });
});
