import {
  advanceTime,
  buildActiveShift,
  buildDeliveredOrder,
  buildErrorResponse,
  deliverWithPhoto,
  getButton,
  getLocalTime,
  getValueAfter,
  holdControl,
  launchOnOrder,
  launchOnShift,
  listTexts,
  pressAfterLock,
  pressButton,
  skipToTime,
  waitForPoll,
} from '../../../../dev/testing';

describe('header', () => {
  it('shows the status, the elapsed time, the planned end and the zones', async () => {
    await launchOnShift();

    expect(listTexts()).toEqual(expect.arrayContaining(['On duty', '1:00:00', 'Ends 9:00 PM', 'Karrada · Jadriya']));
  });

  it("measures the elapsed time on the server's clock", async () => {
    await launchOnShift({phoneClockErrorMs: 600_000});

    expect(listTexts()).toContain('1:00:00');
  });

  it('adds a delivery to the earnings so far', async () => {
    await launchOnOrder({state: 'heading_to_customer'});

    await deliverWithPhoto();
    await pressAfterLock('Back to shift');

    expect(listTexts()).toEqual(expect.arrayContaining(['3,000 IQD', '1 order this shift']));
  });

  it('says when the planned time is over', async () => {
    await launchOnShift();

    await skipToTime(getLocalTime('21:00'));

    expect(listTexts()).toEqual(expect.arrayContaining(['Was due to end 9:00 PM', 'Your planned time is over']));
  });
});

describe('break', () => {
  it('starts a break and removes the open offers', async () => {
    const {account, receiveOffer} = await launchOnShift();
    await receiveOffer();

    await pressButton('Break');

    expect(account.shift.state).toBe('on_break');
    expect(listTexts()).toContain('On break');
    expect(listTexts()).not.toContain('Dijla Grill');
  });

  it('resumes the shift', async () => {
    const {account} = await launchOnShift();
    await pressButton('Break');

    await pressButton('Resume');

    expect(account.shift.state).toBe('active');
    expect(listTexts()).toContain('Waiting for offers');
  });

  it('shows the break after the next poll when the response is lost', async () => {
    const {network} = await launchOnShift();
    network.loseNextResponse('POST /shifts/:id/break');

    await pressButton('Break');
    await waitForPoll();

    expect(listTexts()).toContain('On break');
  });
});

describe('break and end are disabled, with the reason', () => {
  function expectDisabledControls(reason) {
    expect(getButton('Break')).toBeDisabled();
    expect(getButton('Hold to end shift')).toBeDisabled();
    expect(listTexts()).toContain(reason);
  }

  it('while an order is held', async () => {
    await launchOnOrder();

    await pressButton('Back');

    expectDisabledControls('Finish your order to take a break or end your shift');
  });

  it('while a photo awaits its upload', async () => {
    const {network} = await launchOnOrder({state: 'heading_to_customer'});
    network.failRoute('POST /orders/:id/proof', buildErrorResponse(500, 'internal_error'));

    await deliverWithPhoto();
    await pressAfterLock('Back to shift');

    expectDisabledControls('You can take a break or end your shift once the photo is sent');
  });

  it('while offline', async () => {
    const {goOffline} = await launchOnShift();

    await goOffline();

    expectDisabledControls('Taking a break or ending your shift needs a connection');
  });
});

describe('offline banner', () => {
  const BANNER_TEXT = "You're offline. Offers need a connection.";

  it('appears when the phone reports no connection', async () => {
    const {goOffline} = await launchOnShift();

    await goOffline();

    expect(listTexts()).toContain(BANNER_TEXT);
  });

  it('appears when the connection transfers nothing', async () => {
    const {network} = await launchOnShift();
    network.setStalled(true);

    await advanceTime(14_000);

    expect(listTexts()).toContain(BANNER_TEXT);
  });

  it('stays when the phone reconnects and no response arrives', async () => {
    const {network, goOffline, goOnline} = await launchOnShift();
    await goOffline();
    network.setStalled(true);

    await goOnline();

    expect(listTexts()).toContain(BANNER_TEXT);
  });

  it('disappears with the first response', async () => {
    const {goOffline, goOnline} = await launchOnShift();
    await goOffline();

    await goOnline();

    expect(listTexts()).not.toContain(BANNER_TEXT);
  });
});

describe('end', () => {
  it('shows a hint instead of ending when released early', async () => {
    const {account} = await launchOnShift();

    await holdControl('end-shift', 1_400);

    expect(account.shift.state).toBe('active');
    expect(listTexts()).toContain('Keep holding the button to end your shift.');
  });

  it('summarizes the orders and the time on duty and on break', async () => {
    const breaks = [{id: 'break-1', startedAt: getLocalTime('13:10'), endedAt: getLocalTime('13:25')}];
    await launchOnShift({shift: buildActiveShift({breaks}), orders: [buildDeliveredOrder()]});

    await holdControl('end-shift', 1_500);

    expect(['Orders', 'On duty', 'On break'].map(getValueAfter)).toEqual(['1', '45 min', '15 min']);
  });

  it('never shows a balance in the summary that was saved before the last delivery', async () => {
    const {account, network} = await launchOnShift({orders: [buildDeliveredOrder()]});
    await pressButton('Statement');
    await pressButton('Close');
    account.orders.push(buildDeliveredOrder({id: 'order-2'}));
    network.delayNextResponse('GET /statement', 5_000);

    await holdControl('end-shift', 1_500);
    const balanceWhileLoading = getValueAfter('You owe the platform');
    await advanceTime(5_000);

    expect(balanceWhileLoading).toBeUndefined();
    expect(getValueAfter('You owe the platform')).toBe('4,000 IQD');
  });

  it('shows the summary when the server ends the shift', async () => {
    const {account} = await launchOnShift();
    account.endShift();

    await waitForPoll();

    expect(listTexts()).toContain('Shift complete');
  });

  it('shows the shift as ended on Home after the summary', async () => {
    await launchOnShift();
    await holdControl('end-shift', 1_500);

    await pressButton('Done');

    expect(listTexts()).toContain('You have finished this shift');
    expect(getButton('Start shift')).toBeDisabled();
  });

  it('returns to Home when the server no longer has the shift', async () => {
    const {account} = await launchOnShift();
    account.shift = null;

    await waitForPoll();

    expect(listTexts()).toContain('No shift scheduled today');
  });
});
