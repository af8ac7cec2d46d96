import {
  advanceTime,
  buildDeliveredOrder,
  buildErrorResponse,
  buildShift,
  createEnvironment,
  getButton,
  getLocalTime,
  getValueAfter,
  holdControl,
  launchApp,
  launchOnHome,
  listTexts,
  pressButton,
  pullToRefresh,
  selectTab,
  skipToTime,
} from '../../../../dev/testing';

const EVENING_SHIFT = {plannedStart: getLocalTime('16:00'), plannedEnd: getLocalTime('23:00')};

describe('schedule', () => {
  it("shows the date, times and zones of today's shift", async () => {
    await launchOnHome({shift: buildShift()});

    expect(listTexts()).toEqual(expect.arrayContaining(["Today's shift · 12 Jan", 'Karrada', 'Jadriya']));
    expect(getValueAfter('Start')).toBe('1:00 PM');
    expect(getValueAfter('End')).toBe('9:00 PM');
  });

  it('disables the start without a shift today', async () => {
    await launchOnHome();

    expect(listTexts()).toContain('No shift scheduled today');
    expect(getButton('Start shift')).toBeDisabled();
  });

  it('shows the next shift', async () => {
    const plannedStart = getLocalTime('09:00', '2027-01-13');
    const plannedEnd = getLocalTime('17:00', '2027-01-13');

    await launchOnHome({nextShift: buildShift({plannedStart, plannedEnd})});

    expect(listTexts()).toContain('Next: Wed 13 Jan, 9:00 AM – 5:00 PM');
  });

  it("shows the week's earnings and the balance", async () => {
    await launchOnHome({orders: [buildDeliveredOrder()]});

    expect(getValueAfter('Earned this week')).toBe('3,000 IQD');
    expect(getValueAfter('You owe')).toBe('2,000 IQD');
  });

  it('claims nothing about the shift while it loads', async () => {
    const environment = createEnvironment();
    environment.network.setStalled(true);

    await launchApp(environment);

    expect(listTexts()).toContain('Available once your shift has loaded');
    expect(listTexts()).not.toContain('No shift scheduled today');
  });

  it('retries a failed load by itself', async () => {
    const environment = createEnvironment({shift: buildShift()});
    environment.network.failRoute('GET /shifts/today', buildErrorResponse(500, 'internal_error'));
    await launchApp(environment);
    environment.network.restoreRoute('GET /shifts/today');

    await advanceTime(11_000);

    expect(getButton('Start shift')).toBeEnabled();
  });

  it('loads the shift on retry after a failure', async () => {
    const environment = createEnvironment({shift: buildShift()});
    environment.network.failRoute('GET /shifts/today', buildErrorResponse(500, 'internal_error'));
    await launchApp(environment);
    environment.network.restoreRoute('GET /shifts/today');

    await pressButton('Try again');

    expect(getButton('Start shift')).toBeEnabled();
  });

  it.each([
    ['on return to the foreground', app => app.returnToApp()],
    ['on focus', () => selectTab('Settings').then(() => selectTab('Home'))],
    ['by pull', pullToRefresh],
  ])('refreshes %s', async (_trigger, triggerRefresh) => {
    const app = await launchOnHome();
    app.account.shift = buildShift();

    await triggerRefresh(app);

    expect(getButton('Start shift')).toBeEnabled();
  });
});

describe('start window', () => {
  it('is closed until 15 minutes before the planned start', async () => {
    await launchOnHome({shift: buildShift(EVENING_SHIFT)});

    await skipToTime(getLocalTime('15:44:55'));

    expect(listTexts()).toContain('Opens at 3:45 PM');
    expect(getButton('Start shift')).toBeDisabled();
  });

  it('opens without a refresh', async () => {
    await launchOnHome({shift: buildShift(EVENING_SHIFT)});

    await skipToTime(getLocalTime('15:45'));

    expect(getButton('Start shift')).toBeEnabled();
  });

  it('closes at the planned end', async () => {
    await launchOnHome({shift: buildShift(EVENING_SHIFT)});

    await skipToTime(getLocalTime('23:00'));

    expect(listTexts()).toContain('Missed');
    expect(getButton('Start shift')).toBeDisabled();
  });

  it("follows the server's clock when the phone's is two hours ahead", async () => {
    await launchOnHome({shift: buildShift(EVENING_SHIFT), phoneClockErrorMs: 2 * 3_600_000});

    expect(getButton('Start shift')).toBeDisabled();
  });
});

describe('start control', () => {
  it('does nothing when released before 1.5 s', async () => {
    const {account} = await launchOnHome({shift: buildShift()});

    await holdControl('start-shift', 1_400);

    expect(account.shift.state).toBe('scheduled');
  });

  it('starts the shift and opens Shift after 1.5 s', async () => {
    const {account} = await launchOnHome({shift: buildShift()});

    await holdControl('start-shift', 1_500);

    expect(account.shift.state).toBe('active');
    expect(listTexts()).toContain('On duty');
  });

  it('opens Shift when the response is lost', async () => {
    const {network} = await launchOnHome({shift: buildShift()});
    network.loseNextResponse('POST /shifts/:id/start');

    await holdControl('start-shift', 1_500);
    await advanceTime(1_000);

    expect(listTexts()).toContain('On duty');
  });

  it('says that it needs a connection while offline', async () => {
    const {goOffline} = await launchOnHome({shift: buildShift()});

    await goOffline();

    expect(listTexts()).toContain('Starting a shift needs a connection');
    expect(getButton('Start shift')).toBeDisabled();
  });

  it('is enabled again when the connection returns', async () => {
    const {goOffline, goOnline} = await launchOnHome({shift: buildShift()});
    await goOffline();

    await goOnline();

    expect(getButton('Start shift')).toBeEnabled();
  });
});
