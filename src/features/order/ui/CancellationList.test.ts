import {
  buildErrorResponse,
  deliverWithPhoto,
  getButton,
  getValueAfter,
  launchOnOrder,
  listTexts,
  pressAfterLock,
  pressButton,
  simulateEvent,
  waitForPoll,
} from '../../../../dev/testing';

const BEFORE_PICKUP_TEXT = "Don't pick up or pay for this order. If you already paid, call operations.";
const UNDER_REVIEW_TEXT =
  'It was cancelled before your last steps arrived. Operations has your record and will review your balance.';

async function launchAndCancelOrder(order) {
  const app = await launchOnOrder(order);
  app.account.cancelOrder();
  await simulateEvent(app.services.push.emitOrderCancelled);
  return app;
}

it('shows the cancellation at once after a push message', async () => {
  await launchAndCancelOrder();

  expect(getValueAfter('Cancelled')).toBe(BEFORE_PICKUP_TEXT);
});

it('shows the cancellation with the next poll when the push message is lost', async () => {
  const {account} = await launchOnOrder();
  account.cancelOrder();

  await waitForPoll();

  expect(listTexts()).toContain('Cancelled');
});

it('keeps the order when the server does not confirm a push message', async () => {
  const {services} = await launchOnOrder();

  await simulateEvent(services.push.emitOrderCancelled);

  expect(listTexts()).toContain('Go to store');
});

it('names the credited store payment after a pickup', async () => {
  await launchAndCancelOrder({state: 'picked_up'});

  expect(getValueAfter('Cancelled')).toMatch('The 20,000 IQD you paid the store is credited to you.');
});

describe('after "Deliver"', () => {
  async function cancelOrderAfterCamera(cameraStatus) {
    const app = await launchOnOrder({state: 'heading_to_customer'});
    app.services.camera.setResultStatus(cameraStatus);
    await pressAfterLock('Deliver');
    app.account.cancelOrder();
    await waitForPoll();
    return app;
  }

  it('replaces the amount to collect with a warning', async () => {
    await cancelOrderAfterCamera('captured');

    expect(listTexts()).toContain('This order was just cancelled');
    expect(listTexts()).not.toContain('Collect from customer');
  });

  it('sends a confirmed photo for review', async () => {
    const {account} = await cancelOrderAfterCamera('captured');

    await pressButton('Confirm delivery');

    expect(account.lateSubmissions).toEqual(['delivered']);
    expect(getValueAfter('Cancelled')).toBe(UNDER_REVIEW_TEXT);
  });

  it('sends nothing when the courier closes the photo', async () => {
    const {account} = await cancelOrderAfterCamera('captured');

    await pressButton('Close');

    expect(account.lateSubmissions).toEqual([]);
    expect(listTexts()).toEqual(expect.arrayContaining(['Cancelled', 'Back to shift']));
  });

  it('shows the cancellation at once when there is no photo', async () => {
    await cancelOrderAfterCamera('unavailable');

    expect(listTexts()).toEqual(expect.arrayContaining(['Cancelled', 'Back to shift']));
  });
});

describe('card on Shift', () => {
  it('stays across a relaunch', async () => {
    const {relaunchApp} = await launchAndCancelOrder();

    await relaunchApp();

    expect(getValueAfter('Cancelled')).toBe('Dijla Grill · A1B2C3');
  });

  it('is removed when dismissed', async () => {
    await launchAndCancelOrder();
    await pressButton('Back to shift');

    await pressButton('Dismiss');

    expect(listTexts()).not.toContain('Cancelled');
  });

  it('does not hold back the next order', async () => {
    const {receiveOffer} = await launchAndCancelOrder();
    await pressButton('Back to shift');
    await receiveOffer({storeName: 'Furat Bakery'});

    await pressAfterLock('Accept');

    expect(listTexts()).toEqual(expect.arrayContaining(['Furat Bakery', 'Go to store']));
  });
});

describe('with queued steps', () => {
  it('ends with a free courier and an empty outbox', async () => {
    const {account, goOffline, goOnline} = await launchOnOrder();
    await goOffline();
    await pressAfterLock('Go to store', 'Arrived at store');
    account.cancelOrder();

    await goOnline();
    await pressButton('Back to shift');

    expect(listTexts()).toEqual(expect.arrayContaining([BEFORE_PICKUP_TEXT, 'Waiting for offers']));
    expect(getButton('Hold to end shift')).toBeEnabled();
  });

  it('still sends the pickup and the photo, then says that operations has the record', async () => {
    const {services, account, goOffline, goOnline} = await launchOnOrder({state: 'at_store'});
    await goOffline();
    await pressAfterLock('Picked up', 'Go to customer');
    await deliverWithPhoto();
    account.cancelOrder();

    await goOnline();

    expect(account.lateSubmissions).toEqual(['picked_up', 'delivered']);
    expect(services.photoFiles.getFileNames()).toEqual([]);
    expect(listTexts()).toContain(UNDER_REVIEW_TEXT);
  });

  it('does not claim that operations has the record before it is sent', async () => {
    const {network, account} = await launchOnOrder({state: 'at_store'});
    network.failRoute('POST /orders/:id/step', buildErrorResponse(500, 'internal_error'));
    await pressAfterLock('Picked up');
    account.cancelOrder();

    await waitForPoll();

    expect(getValueAfter('Cancelled')).toBe('Your saved steps for this order are being sent to operations.');
  });
});

describe('an order that the server no longer has', () => {
  it('is shown as cancelled, with no promise of a credit', async () => {
    const {account} = await launchOnOrder({state: 'picked_up'});
    account.orders = [];

    await waitForPoll();

    expect(getValueAfter('Cancelled')).toBe(BEFORE_PICKUP_TEXT);
  });

  it('does not block the outbox or the end of the shift', async () => {
    const {account, goOffline, goOnline} = await launchOnOrder();
    await goOffline();
    await pressAfterLock('Go to store', 'Arrived at store');
    account.orders = [];

    await goOnline();
    await pressButton('Back to shift');

    expect(listTexts()).toContain(BEFORE_PICKUP_TEXT);
    expect(getButton('Hold to end shift')).toBeEnabled();
  });
});
