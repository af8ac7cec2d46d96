import {
  advanceTime,
  buildErrorResponse,
  deliverWithPhoto,
  getLocalTime,
  launchOnOrder,
  listTexts,
  pressAfterLock,
  pressButton,
  skipToTime,
  TEST_START_TIME,
  waitForPoll,
} from '../../../../dev/testing';

const STEP_ROUTE = 'POST /orders/:id/step';

function truncateToMinute(isoTime) {
  return new Date(new Date(isoTime).setSeconds(0, 0)).toISOString();
}

describe('offline', () => {
  it('sends a whole delivery once, with the original times, after a relaunch at every step', async () => {
    const {network, account, goOffline, goOnline, relaunchApp} = await launchOnOrder();
    const steps = [
      {toState: 'heading_to_store', time: '14:05', buttonNames: ['Go to store']},
      {toState: 'at_store', time: '14:10', buttonNames: ['Arrived at store']},
      {toState: 'picked_up', time: '14:15', buttonNames: ['Picked up']},
      {toState: 'heading_to_customer', time: '14:20', buttonNames: ['Go to customer']},
      {toState: 'delivered', time: '14:25', buttonNames: ['Deliver', 'Confirm delivery']},
    ];
    await goOffline();
    await relaunchApp();
    for (const {time, buttonNames} of steps) {
      await skipToTime(getLocalTime(time));
      await pressAfterLock('Open order', ...buttonNames);
      await relaunchApp();
    }
    await skipToTime(getLocalTime('15:00'));
    network.clearRequests();

    await goOnline();

    const sentEvents = account.orders[0].events.slice(1);
    expect(sentEvents.map(({toState, occurredAt}) => [toState, truncateToMinute(occurredAt)])).toEqual(
      steps.map(({toState, time}) => [toState, getLocalTime(time)]),
    );
    expect(network.listRequests().filter(({route}) => route.startsWith('POST /orders'))).toHaveLength(5);
    expect(await account.readPhotos()).toEqual(['file:///cache/photo-1.jpg']);
  });

  it('counts the saved steps in the banner', async () => {
    const {goOffline} = await launchOnOrder();
    await goOffline();

    await pressAfterLock('Go to store', 'Arrived at store');

    expect(listTexts()).toContain("You're offline. 2 steps are saved and will be sent.");
  });

  it("stamps a step with the server's time after an offline launch with a wrong phone clock", async () => {
    const {account, goOffline, goOnline, relaunchApp} = await launchOnOrder({}, {phoneClockErrorMs: 600_000});
    await goOffline();
    await relaunchApp();

    await pressAfterLock('Open order', 'Go to store');
    await goOnline();

    expect(truncateToMinute(account.orders[0].events[1].occurredAt)).toBe(TEST_START_TIME);
  });

  it('sends one entry at a time over a stalled connection, and all of them once it recovers', async () => {
    const {network, account} = await launchOnOrder();
    network.setStalled(true);
    await pressAfterLock('Go to store', 'Arrived at store', 'Picked up');
    expect(network.listRequests(STEP_ROUTE)).toHaveLength(1);

    network.setStalled(false);
    await advanceTime(10_000);

    expect(account.orders).toMatchObject([{state: 'picked_up'}]);
  });
});

describe('a poll never moves a step backward', () => {
  it('when it was answered before the step and arrives after it', async () => {
    const {network} = await launchOnOrder();
    network.delayNextResponse('GET /offers', 2_000);
    await waitForPoll();
    await pressButton('Go to store');

    await advanceTime(2_000);

    expect(listTexts()).toContain('Heading to store');
  });

  it('when the order that it fetches was read before the step', async () => {
    const {network, triggerPoll} = await launchOnOrder();
    network.loseNextResponse(STEP_ROUTE);
    await pressAfterLock('Go to store');
    network.delayNextResponse('GET /orders/:id', 1_000);
    await triggerPoll();
    await pressAfterLock('Arrived at store');

    await advanceTime(600);

    expect(listTexts()).toContain('At the store');
  });

  it('when the step is still queued', async () => {
    const {network} = await launchOnOrder();
    network.failRoute(STEP_ROUTE, buildErrorResponse(500, 'internal_error'));
    await pressAfterLock('Go to store');

    await waitForPoll();

    expect(listTexts()).toEqual(expect.arrayContaining(['Heading to store', '1 step is saved and will be sent.']));
  });
});

describe('retries', () => {
  it.each([
    ['a 408', {status: 408}],
    ['a 429', buildErrorResponse(429, 'rate_limited')],
    ['a 500', buildErrorResponse(500, 'internal_error')],
    ["a proxy's 502", {status: 502, body: 'Bad Gateway'}],
    ["a proxy's 403", {status: 403, body: 'Forbidden'}],
    ["a proxy's 404", {status: 404, body: 'Not Found'}],
  ])('sends the step again after %s', async (_description, response) => {
    const {network, account} = await launchOnOrder();
    network.failNextRequest(STEP_ROUTE, response);
    await pressAfterLock('Go to store');

    await advanceTime(2_500);

    expect(network.listRequests(STEP_ROUTE)).toHaveLength(2);
    expect(account.orders).toMatchObject([{state: 'heading_to_store'}]);
  });

  it('keeps the photo when a proxy answers 200 with its own page', async () => {
    const {network, account} = await launchOnOrder({state: 'heading_to_customer'});
    network.failNextRequest('POST /orders/:id/proof', {status: 200, body: '<html>Down for maintenance</html>'});
    await deliverWithPhoto();

    await advanceTime(2_500);

    expect(await account.readPhotos()).toEqual(['file:///cache/photo-1.jpg']);
  });

  it('doubles the delay up to 15 s', async () => {
    const {network} = await launchOnOrder();
    network.failRoute(STEP_ROUTE, buildErrorResponse(500, 'internal_error'));
    await pressAfterLock('Go to store');

    await advanceTime(60_000);

    const times = network.listRequests(STEP_ROUTE).map(request => request.sentAt);
    const delaySeconds = times.slice(1).map((time, index) => Math.round((time - times[index]) / 1_000));
    expect(delaySeconds).toEqual([2, 4, 8, 15, 15, 15]);
  });
});

describe('a refused step', () => {
  it.each([
    [409, 'invalid_transition', "A step wasn't recorded"],
    [400, 'validation_failed', "A step wasn't recorded"],
    [422, 'too_far_from_store', "Your arrival wasn't recorded"],
  ])(
    "is removed and explained after %d %s, and the order shows the server's state",
    async (status, code, expectedTitle) => {
      const {network} = await launchOnOrder({state: 'heading_to_store'});
      network.failNextRequest(STEP_ROUTE, buildErrorResponse(status, code));

      await pressAfterLock('Arrived at store');
      await waitForPoll();

      expect(listTexts()).toEqual(expect.arrayContaining([expectedTitle, 'Heading to store']));
      expect(network.listRequests(STEP_ROUTE)).toHaveLength(1);
    },
  );

  it('keeps its own reason when the steps behind it are refused too', async () => {
    const {network, goOffline, goOnline} = await launchOnOrder({state: 'heading_to_store'});
    await goOffline();
    await pressAfterLock('Arrived at store', 'Picked up');
    network.failNextRequest(STEP_ROUTE, buildErrorResponse(422, 'too_far_from_store'));

    await goOnline();

    expect(listTexts()).toContain("Your arrival wasn't recorded");
  });

  it('can be repeated, which removes the explanation', async () => {
    const {network, account} = await launchOnOrder();
    network.failNextRequest(STEP_ROUTE, buildErrorResponse(409, 'invalid_transition'));
    await pressAfterLock('Go to store');

    await pressAfterLock('Go to store');

    expect(account.orders).toMatchObject([{state: 'heading_to_store'}]);
    expect(listTexts()).not.toContain("A step wasn't recorded");
  });
});
