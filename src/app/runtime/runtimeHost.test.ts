import {
  advanceTime,
  buildErrorResponse,
  launchOnOrder,
  launchOnShift,
  launchSignedOut,
  MAX_RETRY_DELAY_MS,
  pressAfterLock,
  raiseAlert,
  signIn,
} from '../../../dev/testing';

describe('after Android destroys the activity', () => {
  it('keeps sending pings', async () => {
    const {network, destroyActivity} = await launchOnShift();
    await destroyActivity();
    network.clearRequests();

    await advanceTime(31_000);

    expect(network.listRequests('POST /pings')).toHaveLength(1);
  });

  it('keeps retrying an unsent alert', async () => {
    const {account, goOffline, goOnline, destroyActivity} = await launchOnShift();
    await goOffline();
    await raiseAlert();
    await destroyActivity();

    await goOnline();
    await advanceTime(11_000);

    expect(account.alerts).toHaveLength(1);
  });

  it('stops tracking when the session ends', async () => {
    const {services, account, triggerPoll, destroyActivity} = await launchOnShift();
    await destroyActivity();

    account.suspendCourier();
    await triggerPoll();

    expect(services.location.isWatching()).toBe(false);
  });
});

describe('a new activity in the same process', () => {
  it("keeps its step when the previous activity's request completes later", async () => {
    const app = await launchOnOrder({state: 'heading_to_store'});
    app.network.delayNextResponse('POST /orders/:id/step', 8_000);
    await pressAfterLock('Arrived at store');
    await app.goOffline();
    await app.destroyActivity();
    await app.createActivity();
    await pressAfterLock('Open order', 'Picked up');

    await advanceTime(8_000);
    await app.relaunchApp();
    await app.goOnline();
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(app.account.orders).toMatchObject([{state: 'picked_up'}]);
  });

  it('keeps its screen awake during a shift', async () => {
    const {services, destroyActivity, createActivity} = await launchOnShift();
    await destroyActivity();

    await createActivity();

    expect(services.display.isKeepAwakeEnabled()).toBe(true);
  });
});

it('stops a runtime whose session ends while it loads', async () => {
  const {services, network, account} = await launchSignedOut();
  const unsubscribeFromPush = jest.fn();
  jest.spyOn(services.push, 'onMessage').mockReturnValue(unsubscribeFromPush);
  network.failNextRequest('GET /shifts/today', buildErrorResponse(401, 'unauthenticated'));

  await signIn(account);

  expect(unsubscribeFromPush).toHaveBeenCalledTimes(1);
});
