import {
  advanceTime,
  buildActiveShift,
  buildShift,
  createEnvironment,
  getLocalTime,
  holdControl,
  launchApp,
  launchOnHome,
  launchOnOrder,
  launchOnShift,
  skipToTime,
  waitForPoll,
} from '../../../dev/testing';

const ALL_RESOURCES = ['watch', 'backgroundService', 'socket', 'keepAwake'];

function listHeldResources({location, backgroundExecution, push, display}) {
  const isHeld = {
    watch: location.isWatching(),
    backgroundService: backgroundExecution.isServiceRunning(),
    socket: push.getRegisteredToken() !== null,
    keepAwake: display.isKeepAwakeEnabled(),
  };
  return ALL_RESOURCES.filter(resource => isHeld[resource]);
}

it('holds nothing before the shift starts', async () => {
  const {services} = await launchOnHome({shift: buildShift()});

  expect(listHeldResources(services)).toEqual([]);
});

it('holds the watch, the background service, the socket and the screen during a shift', async () => {
  const {services, account} = await launchOnHome({shift: buildShift()});

  await holdControl('start-shift', 1_500);

  expect(listHeldResources(services)).toEqual(ALL_RESOURCES);
  expect(services.push.getRegisteredToken()).toBe(account.sessionToken);
});

it('starts the background service only once the app is in the foreground', async () => {
  const environment = createEnvironment({shift: buildActiveShift()});
  environment.services.appLifecycle.moveToBackground();
  const {services, returnToApp} = await launchApp(environment);
  expect(services.backgroundExecution.isServiceRunning()).toBe(false);

  await returnToApp();

  expect(services.backgroundExecution.isServiceRunning()).toBe(true);
});

it('restarts a background service that the system has stopped', async () => {
  const {services, returnToApp} = await launchOnShift();
  await services.backgroundExecution.stopService();

  await returnToApp();

  expect(services.backgroundExecution.isServiceRunning()).toBe(true);
});

describe.each([
  ['the courier ends the shift', () => holdControl('end-shift', 1_500)],
  ['the server ends the shift', account => account.endShift()],
  ['the session is revoked', account => account.revokeSession()],
  ['the courier is suspended', account => account.suspendCourier()],
])('after %s', (_event, stopShift) => {
  async function launchAndStopShift() {
    const app = await launchOnShift();
    await app.returnToApp();
    await stopShift(app.account);
    await waitForPoll();
    return app;
  }

  it('holds nothing, also after a return to the foreground', async () => {
    const {services, returnToApp} = await launchAndStopShift();

    await returnToApp();

    expect(listHeldResources(services)).toEqual([]);
  });

  it('sends no poll and no ping', async () => {
    const {network} = await launchAndStopShift();
    network.clearRequests();

    await advanceTime(90_000);

    expect(network.listRequests()).toEqual([]);
  });
});

describe('a forgotten shift, offline', () => {
  it('is tracked until 2 hours after its planned end', async () => {
    const {services, goOffline} = await launchOnShift();
    await goOffline();

    await skipToTime(getLocalTime('22:59'));
    expect(listHeldResources(services)).toEqual(ALL_RESOURCES);

    await skipToTime(getLocalTime('23:00'));
    expect(listHeldResources(services)).toEqual([]);
  });

  it('is tracked beyond that while the courier holds an order', async () => {
    const {services, goOffline} = await launchOnOrder();
    await goOffline();

    await skipToTime(getLocalTime('23:30'));

    expect(listHeldResources(services)).toEqual(ALL_RESOURCES);
  });
});
