import {fireEvent} from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildShift,
  getButton,
  launchOnHome,
  launchOnOrder,
  launchOnShift,
  launchSignedOut,
  launchWithOffer,
  listAnnouncements,
  listTexts,
  pressAfterLock,
  pressButton,
  raiseAlert,
  requestCode,
  waitForPoll,
} from '../../dev/testing';

describe.each([
  ['VoiceOver', 'accessibilityTap'],
  ['TalkBack', 'accessibilityAction'],
])('a double tap in %s', (_screenReader, eventName) => {
  function activateControl(name) {
    return fireEvent(getButton(name), eventName, {nativeEvent: {actionName: 'activate'}});
  }

  it('starts the shift after a confirmation', async () => {
    const {account} = await launchOnHome({shift: buildShift()});

    await activateControl('Start shift');
    expect(account.shift.state).toBe('scheduled');

    await pressButton('Start shift');
    expect(account.shift.state).toBe('active');
  });

  it('ends the shift after a confirmation', async () => {
    const {account} = await launchOnShift();

    await activateControl('Hold to end shift');
    await pressButton('End shift');

    expect(account.shift.state).toBe('ended');
  });

  it('raises an alert after a confirmation', async () => {
    const {account} = await launchOnShift();

    await activateControl('SOS, emergency alert');
    await pressButton('Send alert');

    expect(account.alerts).toHaveLength(1);
  });

  it('does nothing on a disabled hold control', async () => {
    await launchOnHome();

    await activateControl('Start shift');

    expect(listTexts()).not.toContain('Start your shift?');
  });
});

describe('the screen reader announces', () => {
  it('a new offer, once', async () => {
    await launchWithOffer();

    await waitForPoll();

    expect(listAnnouncements()).toEqual(['New offer: 3,000 IQD. Dijla Grill · Karrada']);
  });

  it('a cancellation', async () => {
    const {account} = await launchOnOrder();
    account.cancelOrder();

    await waitForPoll();

    expect(listAnnouncements()).toContain('Order cancelled. Dijla Grill · Order A1B2C3');
  });

  it("a field's error", async () => {
    await launchSignedOut();

    await requestCode('0770');

    expect(listAnnouncements()).toEqual(['Enter a valid phone number.']);
  });

  it('a failed action', async () => {
    const {network} = await launchWithOffer();
    network.failNextRequest('POST /offers/:id/accept', buildErrorResponse(409, 'order_already_taken'));

    await pressAfterLock('Accept');

    expect(listAnnouncements()).toContain('Order already taken');
  });

  it('a lost connection', async () => {
    const {goOffline} = await launchOnShift();

    await goOffline();

    expect(listAnnouncements()).toEqual(["You're offline. Offers need a connection."]);
  });

  it('a sent alert', async () => {
    await launchOnShift();

    await raiseAlert();

    expect(listAnnouncements()).toContain('Alert sent');
  });
});
