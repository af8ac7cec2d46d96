import {beforeAll, describe, expect, it} from 'vitest';
import {DAY_MS} from '../../src/lib/time.js';
import {expectError} from '../../test/client.js';
import {getTimestamp} from '../../test/clock.js';
import {signIn} from '../../test/fixtures.js';
import {declineOffer, getOrderDetail, getStatement, listOffers, requestCode, startShift} from '../../test/requests.js';
import {server} from '../../test/server.js';
import {captureStoredState} from '../../test/snapshot.js';
import {startSimulatedBackOffice} from '../back-office.js';
import {seedDatabase} from './index.js';
import {TEST_LOGINS} from './test-logins.js';

const [firstPhone, , phoneWithoutShift, suspendedPhone] = TEST_LOGINS.map(login => login.courier.phone);

beforeAll(() => seedDatabase(server.context));

describe('the seed data', () => {
  it('gives the first login six weeks of deliveries with photos', async () => {
    const courier = await signIn(firstPhone);

    const {orders} = await getStatement(courier, getTimestamp(-43 * DAY_MS), getTimestamp(-41 * DAY_MS));

    const response = await courier.get(`/orders/${orders[0].id}/proof?size=thumbnail`);
    expect(response.type).toBe('image/jpeg');
  });

  it('gives the third login no shift', async () => {
    const courier = await signIn(phoneWithoutShift);

    expect(await courier.getBody('/shifts/today')).toMatchObject({shift: null, nextShift: null});
  });

  it('suspends the fourth login', async () => {
    expectError(await requestCode(suspendedPhone), 403, 'account_suspended');
  });

  it('is not added again by a second start', async () => {
    const stateBefore = await captureStoredState();

    await seedDatabase(server.context);

    expect(await captureStoredState()).toEqual(stateBefore);
  });
});

describe('the simulated back office', () => {
  function simulateOnce() {
    return startSimulatedBackOffice(server.context).stop();
  }

  it("replaces the first login's declined order with a new one", async () => {
    const courier = await signIn(firstPhone);
    const {shift} = await courier.getBody('/shifts/today');
    await startShift(courier, shift.id).expect(200);
    await simulateOnce();
    const [offer] = await listOffers(courier);
    await declineOffer({...courier, offerId: offer.id});

    await simulateOnce();

    expect(await getOrderDetail(offer.orderId)).toMatchObject({state: 'cancelled'});
    expect(await listOffers(courier)).toHaveLength(1);
  });
});
