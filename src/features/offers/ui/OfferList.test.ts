import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  getButton,
  getValueAfter,
  INITIAL_POSITION,
  INPUT_LOCK_MS,
  launchOnShift,
  launchWithOffer,
  listTexts,
  pressAfterLock,
  pressButton,
  simulateEvent,
  STORE_POSITION,
  waitForPoll,
} from '../../../../dev/testing';

describe('card', () => {
  it('appears with the next poll, with its fee, cash, distances and transport mode', async () => {
    const {account} = await launchOnShift();
    account.offerOrder();

    await waitForPoll();

    expect(getValueAfter('Your fee')).toBe('3,000 IQD');
    expect(listTexts()).toEqual(
      expect.arrayContaining(['Dijla Grill', 'Karrada', 'Pay 20,000', 'Motorbike', '1.1 km', '2.7 km', '3.8 km']),
    );
  });

  it('says when there is nothing to pay at the store', async () => {
    await launchWithOffer({payStoreAmount: 0});

    expect(listTexts()).toContain('Nothing to pay');
  });

  it('uses the fraction digits of a currency that was added during the shift', async () => {
    const {services, account, receiveOffer} = await launchOnShift();
    account.profile.currencyFractionDigits.JOD = 3;

    await receiveOffer({fee: 1_250, currency: 'JOD'});

    expect(getValueAfter('Your fee')).toBe('1.250 JOD');
    expect(services.notifications.getNotificationHistory()).toMatchObject([{title: 'New offer: 1.250 JOD'}]);
  });

  it('updates the distances as the courier moves', async () => {
    const {moveCourier} = await launchWithOffer();

    await moveCourier({...STORE_POSITION, lat: 33.308});

    expect(listTexts()).toEqual(expect.arrayContaining(['0.4 km', '3.1 km']));
  });

  it('shows only the store-to-customer distance until a position is known', async () => {
    await launchWithOffer({}, {position: null});

    expect(listTexts()).toContain('Locating…');
    expect(listTexts().filter(text => text.endsWith('km'))).toEqual(['2.7 km']);
  });

  it('is appended below the earlier offers, whatever its order in the poll', async () => {
    const {account} = await launchWithOffer({storeName: 'First store'});
    account.offerOrder({storeName: 'Second store'});
    account.offers.reverse();

    await waitForPoll();

    expect(listTexts().filter(text => text.endsWith(' store'))).toEqual(['First store', 'Second store']);
  });
});

describe('expiry', () => {
  it.each([10, -10])('counts down from 45 s with a phone clock that is %d minutes off', async errorMinutes => {
    await launchWithOffer({}, {phoneClockErrorMs: errorMinutes * 60_000});
    expect(screen.getByRole('timer')).toHaveAccessibleName('45 seconds left');

    await advanceTime(5_500);

    expect(screen.getByRole('timer')).toHaveAccessibleName('40 seconds left');
  });

  it('removes the card and its notification after 45 s, also offline', async () => {
    const {services, goOffline} = await launchWithOffer();
    await goOffline();
    await advanceTime(44_500);
    expect(screen.getByRole('timer')).toHaveAccessibleName('1 second left');

    await advanceTime(1_000);

    expect(listTexts()).not.toContain('Dijla Grill');
    expect(services.notifications.getVisibleNotifications()).toEqual([]);
  });
});

describe('accept', () => {
  it("sends the courier's position and opens the order", async () => {
    const {network} = await launchWithOffer();

    await pressAfterLock('Accept');

    expect(network.listRequests('POST /offers/:id/accept')).toMatchObject([{body: {position: INITIAL_POSITION}}]);
    expect(listTexts()).toContain('Go to store');
  });

  it('ignores a press for 500 ms after the card has moved', async () => {
    const {network, account, receiveOffer, triggerPoll} = await launchWithOffer();
    await receiveOffer();
    await advanceTime(INPUT_LOCK_MS);
    account.offers.shift();
    await triggerPoll();

    await advanceTime(450);
    await pressButton('Accept');
    expect(network.listRequests('POST /offers/:id/accept')).toEqual([]);

    await advanceTime(50);
    await pressButton('Accept');
    expect(network.listRequests('POST /offers/:id/accept')).toMatchObject([{id: 'offer-2'}]);
  });

  it('sends one request for a double tap', async () => {
    const {network} = await launchWithOffer();
    network.delayNextResponse('POST /offers/:id/accept', 1_000);

    await pressAfterLock('Accept');
    await pressButton('Accept');

    expect(network.listRequests('POST /offers/:id/accept')).toHaveLength(1);
  });

  it.each([
    [409, 'order_already_taken', 'Order already taken'],
    [410, 'offer_unavailable', 'This offer is no longer available.'],
  ])('explains a %d and removes the card', async (status, code, expectedMessage) => {
    const {network} = await launchWithOffer();
    network.failNextRequest('POST /offers/:id/accept', buildErrorResponse(status, code));

    await pressAfterLock('Accept');

    expect(listTexts()).toEqual(expect.arrayContaining([expectedMessage, 'Waiting for offers']));
  });

  it('keeps the card after a server error', async () => {
    const {network} = await launchWithOffer();
    network.failNextRequest('POST /offers/:id/accept', buildErrorResponse(500, 'internal_error'));

    await pressAfterLock('Accept');

    expect(getButton('Accept')).toBeEnabled();
  });

  it('opens the order with the next poll when the response is lost', async () => {
    const {network} = await launchWithOffer();
    network.loseNextResponse('POST /offers/:id/accept');

    await pressAfterLock('Accept');
    await waitForPoll();

    expect(listTexts()).toContain('Go to store');
  });

  it('does not undo a step that was taken before a slow response', async () => {
    const {network} = await launchWithOffer();
    network.delayNextResponse('POST /offers/:id/accept', 4_500);
    await pressAfterLock('Accept');
    await waitForPoll();
    await pressAfterLock('Go to store');

    await advanceTime(1_000);

    expect(listTexts()).toContain('Heading to store');
  });

  it('does not reopen an order that was cancelled before a slow response', async () => {
    const {services, network, account} = await launchWithOffer();
    network.delayNextResponse('POST /offers/:id/accept', 4_000);
    await pressAfterLock('Accept');
    await waitForPoll();
    account.cancelOrder();
    await simulateEvent(services.push.emitOrderCancelled);
    await pressButton('Back to shift');

    await advanceTime(1_000);

    expect(listTexts()).toContain('Waiting for offers');
  });

  it('is disabled offline', async () => {
    const {goOffline} = await launchWithOffer();

    await goOffline();
    await advanceTime(INPUT_LOCK_MS);

    expect(getButton('Accept')).toBeDisabled();
  });
});
