import {
  advanceTime,
  buildErrorResponse,
  CUSTOMER_POSITION,
  getLocalTime,
  INITIAL_POSITION,
  launchOnOrder,
  launchOnShift,
  listTexts,
  MAX_RETRY_DELAY_MS,
  pressAfterLock,
  pressButton,
  skipToTime,
  STORE_POSITION,
  waitForPoll,
} from '../../../dev/testing';

describe.each([
  ['on duty', () => {}],
  ['on a break', () => pressButton('Break')],
  ['behind another app', services => services.appLifecycle.moveToBackground()],
])('%s', (_situation, enterSituation) => {
  it('polls every 3 s and pings every 30 s, and sends nothing else', async () => {
    const {services, network} = await launchOnShift();
    await enterSituation(services);
    network.clearRequests();

    await advanceTime(31_000);

    expect(network.listRequests('GET /offers')).toHaveLength(10);
    expect(network.listRequests('POST /pings')).toMatchObject([
      {body: {shiftId: 'shift-1', pings: [INITIAL_POSITION]}},
    ]);
    expect(network.listRequests()).toHaveLength(11);
  });
});

describe('poll', () => {
  it('is in flight at most once', async () => {
    const {network, receiveOffer} = await launchOnShift();
    network.setStalled(true);
    network.clearRequests();

    await receiveOffer();
    await receiveOffer();
    await advanceTime(9_000);

    expect(network.listRequests('GET /offers')).toHaveLength(1);
  });

  it('is repeated at once when a push message arrived while it was in flight', async () => {
    const {network, receiveOffer} = await launchOnShift();
    network.delayNextResponse('GET /offers', 500);
    await receiveOffer();
    await receiveOffer({storeName: 'Furat Bakery'});

    await advanceTime(1_000);

    expect(listTexts()).toContain('Furat Bakery');
  });

  it('runs on return to the foreground', async () => {
    const {account, returnToApp} = await launchOnShift();
    account.offerOrder();

    await returnToApp();

    expect(listTexts()).toContain('Dijla Grill');
  });

  it('runs from a location update when the system holds timers back', async () => {
    const {account, moveCourier} = await launchOnShift();
    jest.setSystemTime(Date.now() + 5_000);
    account.offerOrder();

    await moveCourier(STORE_POSITION);

    expect(listTexts()).toContain('Dijla Grill');
  });

  it('continues after the clock is set back', async () => {
    const {network} = await launchOnShift();
    network.clearRequests();

    await skipToTime(getLocalTime('13:30'));

    expect(network.listRequests('GET /offers')).toHaveLength(1);
  });
});

describe('unsent work', () => {
  it('sends the pings from before an offline relaunch in one request', async () => {
    const {network, moveCourier, goOffline, goOnline, relaunchApp} = await launchOnShift();
    await goOffline();
    await moveCourier(STORE_POSITION);
    await advanceTime(31_000);
    await moveCourier(CUSTOMER_POSITION);
    await relaunchApp();
    network.clearRequests();

    await goOnline();
    await skipToTime(getLocalTime('14:02'));

    expect(network.listRequests('POST /pings')).toMatchObject([{body: {pings: [STORE_POSITION, CUSTOMER_POSITION]}}]);
  });

  it('retries a queued step after the shift has ended', async () => {
    const {network, account} = await launchOnOrder({state: 'at_store'});
    network.failRoute('POST /orders/:id/step', buildErrorResponse(500, 'internal_error'));
    await pressAfterLock('Picked up');
    account.cancelOrder();
    account.endShift();
    await waitForPoll();
    expect(listTexts()).toContain('Shift complete');

    network.restoreRoute('POST /orders/:id/step');
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(account.lateSubmissions).toEqual(['picked_up']);
  });
});
