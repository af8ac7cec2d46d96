import {randomUUID} from 'node:crypto';
import {beforeAll, describe, expect, it} from 'vitest';
import {routes} from '../../src/routes.js';
import {buildAlert, buildPing} from '../bodies.js';
import {admin, anonymous, expectError} from '../client.js';
import {
  createAlert,
  createCourier,
  createCourierOnShift,
  createCourierWithOffer,
  createCourierWithOrder,
  offerOrder,
} from '../fixtures.js';
import {
  acceptOffer,
  declineOffer,
  endShift,
  getStatement,
  postLedgerEntry,
  sendStep,
  setBreak,
  startShift,
  suspendCourier,
  uploadProof,
} from '../requests.js';

const PUBLIC_PATHS = ['/health', '/auth/code', '/auth/verify'];
const protectedRoutes = routes
  .filter(route => !PUBLIC_PATHS.includes(route.path))
  .map(({method, path}) => [method, path]);
const adminRoutes = protectedRoutes.filter(([, path]) => path.startsWith('/admin/'));
const courierRoutes = protectedRoutes.filter(([, path]) => !path.startsWith('/admin/'));

function callRoute(client, method, path) {
  return client.sendRequest(method, path.replace(':id', randomUUID()));
}

describe('credentials', () => {
  let courier;
  let suspendedCourier;

  beforeAll(async () => {
    [courier, suspendedCourier] = await Promise.all([createCourier(), createCourier()]);
    await suspendCourier(suspendedCourier);
  });

  it.each(protectedRoutes)('%s %s refuses a request without a token', async (method, path) => {
    expectError(await callRoute(anonymous, method, path), 401, 'unauthenticated');
  });

  it.each(adminRoutes)("%s %s refuses a courier's token", async (method, path) => {
    expectError(await callRoute(courier, method, path), 401, 'unauthenticated');
  });

  it.each(courierRoutes)('%s %s refuses the admin API key', async (method, path) => {
    expectError(await callRoute(admin, method, path), 401, 'unauthenticated');
  });

  it.each(courierRoutes)('%s %s refuses a suspended courier', async (method, path) => {
    expectError(await callRoute(suspendedCourier, method, path), 403, 'account_suspended');
  });
});

describe("another courier's data", () => {
  let owner;
  let alert;
  let caller;

  beforeAll(async () => {
    const courier = await createCourierWithOrder('delivered');
    owner = {...courier, offerId: (await offerOrder(courier)).offerId};
    alert = await createAlert(owner);
    await postLedgerEntry(owner).expect(201);
    caller = await createCourierOnShift();
  });

  it.each([
    ['reading the shift', ({get, shiftId}) => get(`/shifts/${shiftId}`)],
    ['starting the shift', startShift],
    ['starting a break', courier => setBreak(courier, true)],
    ['ending the shift', endShift],
    ['accepting the offer', acceptOffer],
    ['declining the offer', declineOffer],
    ['reading the order', ({get, orderId}) => get(`/orders/${orderId}`)],
    ['repeating a step', courier => sendStep(courier, 'picked_up')],
    ['repeating the proof', uploadProof],
    ['reading the photo', ({get, orderId}) => get(`/orders/${orderId}/proof`)],
    ['reading the thumbnail', ({get, orderId}) => get(`/orders/${orderId}/proof?size=thumbnail`)],
    ['sending a ping for the shift', ({post, shiftId}) => post('/pings', {shiftId, pings: [buildPing()]})],
    ['raising an alert for the shift', courier => courier.post('/emergency', buildAlert(courier))],
    ['raising an alert for the order', ({post, orderId}) => post('/emergency', buildAlert(caller, {orderId}))],
    ['repeating the alert', ({post}) => post('/emergency', buildAlert(caller, {id: alert.id}))],
  ])('is not found when %s', async (_description, sendRequest) => {
    const {shiftId, offerId, orderId} = owner;

    expectError(await sendRequest({...caller, shiftId, offerId, orderId}), 404, 'not_found');
  });

  it('is absent from the poll', async () => {
    expect(await caller.getBody('/offers')).toMatchObject({
      offers: [],
      shift: {id: caller.shiftId},
      latestEmergencyAlert: null,
    });
  });

  it("is absent from today's shift", async () => {
    expect(await caller.getBody('/shifts/today')).toMatchObject({shift: {id: caller.shiftId, earnings: []}});
  });

  it('is absent from the balance that the back office sees', async () => {
    expect(await admin.getBody(`/admin/couriers/${caller.id}`)).toMatchObject({balances: []});
  });

  it('is absent from the statement', async () => {
    expect(await getStatement(caller)).toEqual({totals: [], orders: [], manualEntries: []});
  });
});

describe('an order that the courier has only been offered', () => {
  it('is not found', async () => {
    const courier = await createCourierWithOffer();

    expectError(await courier.get(`/orders/${courier.orderId}`), 404, 'not_found');
  });
});
