import {
  advanceTime,
  buildErrorResponse,
  CUSTOMER_POSITION,
  holdControl,
  launchOnOrder,
  launchOnShift,
  listTexts,
  OPERATIONS_PHONE,
  pressAfterLock,
  pressButton,
  raiseAlert,
  signIn,
  STORE_POSITION,
  waitForPoll,
} from '../../../../dev/testing';

const EMERGENCY_ROUTE = 'POST /emergency';

async function raiseAlertOffline() {
  const app = await launchOnShift();
  await app.goOffline();
  await raiseAlert();
  return app;
}

describe('button', () => {
  it('shows a hint when released before 1 s', async () => {
    await launchOnShift();

    await holdControl('emergency', 900);

    expect(listTexts()).toContain('Hold SOS for 1 second to send an emergency alert.');
    expect(listTexts()).not.toContain('Send alert');
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const {network} = await launchOnShift();

    await holdControl('emergency', 1_000);
    await pressButton('Cancel');

    expect(network.listRequests(EMERGENCY_ROUTE)).toEqual([]);
  });

  it('sends the shift, the order and the position from Order detail', async () => {
    const {account} = await launchOnOrder();

    await raiseAlert();

    expect(account.alerts).toMatchObject([{shiftId: 'shift-1', orderId: 'order-1', ...STORE_POSITION}]);
  });

  it('works during a break', async () => {
    const {account} = await launchOnShift();
    await pressButton('Break');

    await raiseAlert();

    expect(account.alerts).toHaveLength(1);
  });

  it('does not wait for a position', async () => {
    const {account} = await launchOnShift({position: null});

    await raiseAlert();

    expect(account.alerts).toMatchObject([{lat: null, lng: null}]);
  });

  it('does not wait for the outbox', async () => {
    const {network, account} = await launchOnOrder();
    network.failRoute('POST /orders/:id/step', buildErrorResponse(500, 'internal_error'));
    await pressAfterLock('Go to store');

    await raiseAlert();

    expect(account.alerts).toHaveLength(1);
  });

  it('sends the alert even when it cannot be saved', async () => {
    const {services, account} = await launchOnShift();
    services.keyValueStorage.setWriteFailure(true);

    await raiseAlert();

    expect(account.alerts).toHaveLength(1);
  });
});

describe('status', () => {
  it.each([
    ['Sending alert…', app => app.network.setStalled(true)],
    ['Alert not sent yet', app => app.goOffline()],
    ['Alert sent', () => {}],
  ])('offers a call to operations at "%s"', async (expectedTitle, prepareNetwork) => {
    const app = await launchOnShift();
    await prepareNetwork(app);
    await raiseAlert();

    await pressButton('Call operations');

    expect(listTexts()).toContain(expectedTitle);
    expect(app.services.externalLinks.getOpenedUrls()).toEqual([`tel:${OPERATIONS_PHONE}`]);
  });

  it('shows the acknowledgement without making a sound', async () => {
    const {services, account} = await launchOnShift();
    await raiseAlert();
    account.acknowledgeAlerts();

    await waitForPoll();

    expect(listTexts()).toEqual(expect.arrayContaining(['Seen by management', 'Call operations']));
    expect(services.notifications.getNotificationHistory()).toEqual([]);
  });

  it("does not apply an earlier alert's acknowledgement to a new one", async () => {
    const {network, account} = await launchOnShift();
    await raiseAlert();
    account.acknowledgeAlerts();
    network.failRoute(EMERGENCY_ROUTE, buildErrorResponse(500, 'internal_error'));

    await raiseAlert();
    await waitForPoll();

    expect(listTexts()).toContain('Alert not sent yet');
  });

  it('can be dismissed once the alert is sent', async () => {
    await launchOnShift();
    await raiseAlert();

    await pressButton('Dismiss');

    expect(listTexts()).not.toContain('Alert sent');
  });
});

describe('unsent alert', () => {
  it('is retried every 10 s although the phone reports no connection', async () => {
    const {network} = await raiseAlertOffline();

    await advanceTime(31_000);

    const times = network.listRequests(EMERGENCY_ROUTE).map(request => request.sentAt);
    expect(times.map(time => Math.round((time - times[0]) / 1_000))).toEqual([0, 10, 20, 30]);
  });

  it('arrives exactly once across a relaunch and a lost response', async () => {
    const {network, account, goOnline, relaunchApp} = await raiseAlertOffline();
    const [{body: firstAttempt}] = network.listRequests(EMERGENCY_ROUTE);
    await relaunchApp();
    network.clearRequests();
    network.loseNextResponse(EMERGENCY_ROUTE);

    await goOnline();
    await advanceTime(35_000);

    expect(network.listRequests(EMERGENCY_ROUTE).map(request => request.body)).toEqual([firstAttempt, firstAttempt]);
    expect(account.alerts).toHaveLength(1);
    expect(listTexts()).toContain('Alert sent');
  });

  it('stays one alert, with the newer position, when the courier raises it again', async () => {
    const {network, account, moveCourier, goOnline} = await raiseAlertOffline();
    const [{body: firstAttempt}] = network.listRequests(EMERGENCY_ROUTE);
    await moveCourier(CUSTOMER_POSITION);
    await raiseAlert();

    await goOnline();
    await advanceTime(10_500);

    expect(account.alerts).toMatchObject([{id: firstAttempt.id, ...CUSTOMER_POSITION}]);
  });

  it('is still retried after the shift has ended', async () => {
    const {network, account} = await launchOnShift();
    network.failNextRequest(EMERGENCY_ROUTE, buildErrorResponse(500, 'internal_error'));
    await raiseAlert();
    await holdControl('end-shift', 1_500);
    expect(listTexts()).toEqual(expect.arrayContaining(['Shift complete', 'Alert not sent yet']));

    await advanceTime(10_000);

    expect(account.alerts).toHaveLength(1);
  });

  it('survives a forced sign-out for the same courier', async () => {
    const {account, goOnline} = await raiseAlertOffline();
    account.revokeSession();
    await goOnline();

    await signIn(account);
    await advanceTime(10_500);

    expect(account.alerts).toHaveLength(1);
  });
});
