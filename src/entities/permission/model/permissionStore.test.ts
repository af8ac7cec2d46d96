import {
  buildActiveShift,
  buildShift,
  createEnvironment,
  holdControl,
  launchApp,
  launchOnHome,
  launchOnShift,
  listTexts,
  pressButton,
} from '../../../../dev/testing';

async function startShiftWithPermission(name, status, promptResult = status) {
  const app = await launchOnHome({shift: buildShift()});
  app.services.permissions.setStatus(name, status);
  app.services.permissions.setPromptResult(name, promptResult);
  await holdControl('start-shift', 1_500);
  return app;
}

async function changePermissionDuringShift(name, status) {
  const app = await launchOnShift();
  app.services.permissions.setStatus(name, status);
  await app.returnToApp();
  return app;
}

describe('before a shift', () => {
  it('starts once the courier allows location at the prompt', async () => {
    const {account} = await startShiftWithPermission('location', 'denied', 'granted');

    expect(account.shift.state).toBe('active');
  });

  it.each([
    ['denied', 'Allow location to work your shift'],
    ['blocked', 'Location access is off'],
    ['approximate', 'Precise location is off'],
    ['unavailable', 'Location is switched off'],
  ])('blocks the start and explains why when location is %s', async (status, expectedTitle) => {
    const {account} = await startShiftWithPermission('location', status);

    expect(listTexts()).toContain(expectedTitle);
    expect(account.shift.state).toBe('scheduled');
  });

  it('prompts again after a denial', async () => {
    const {services} = await startShiftWithPermission('location', 'denied');

    await pressButton('Allow');

    expect(services.permissions.getRequestedNames()).toEqual(['location', 'location']);
  });

  it.each([
    ['blocked', 'app'],
    ['approximate', 'app'],
    ['unavailable', 'location'],
  ])('leads from %s location to the %s settings', async (status, expectedPage) => {
    const {services} = await startShiftWithPermission('location', status);

    await pressButton('Open Settings');

    expect(services.permissions.getOpenedSettingsPages()).toEqual([expectedPage]);
  });

  it('starts without notifications, and warns that offers will not ring', async () => {
    await startShiftWithPermission('notifications', 'denied');

    expect(listTexts()).toEqual(expect.arrayContaining(['On duty', 'Notifications are off']));
  });
});

describe.each([
  ['location', 'blocked', 'Location access is off'],
  ['location', 'approximate', 'Precise location is off'],
  ['notifications', 'blocked', 'Notifications are off'],
])('the notice when %s becomes %s during a shift', (name, status, title) => {
  it("explains it and leads to the app's settings", async () => {
    const {services} = await changePermissionDuringShift(name, status);

    await pressButton('Open Settings');

    expect(listTexts()).toContain(title);
    expect(services.permissions.getOpenedSettingsPages()).toEqual(['app']);
  });

  it('closes on return from the settings with the permission', async () => {
    const {services, returnToApp} = await changePermissionDuringShift(name, status);
    services.permissions.setStatus(name, 'granted');

    await returnToApp();

    expect(listTexts()).not.toContain(title);
  });
});

describe('a launch during a shift without the location permission', () => {
  async function launchWithoutLocation() {
    const environment = createEnvironment({shift: buildActiveShift()});
    environment.services.permissions.setStatus('location', 'denied');
    return launchApp(environment);
  }

  it('starts neither the watch nor the background service', async () => {
    const {services} = await launchWithoutLocation();

    expect(services.location.isWatching()).toBe(false);
    expect(services.backgroundExecution.isServiceRunning()).toBe(false);
  });

  it('starts both once the courier allows location', async () => {
    const {services} = await launchWithoutLocation();
    services.permissions.setPromptResult('location', 'granted');

    await pressButton('Allow');

    expect(services.location.isWatching()).toBe(true);
    expect(services.backgroundExecution.isServiceRunning()).toBe(true);
  });
});

it('leads from a lost signal to the location settings', async () => {
  const {services, moveCourier} = await launchOnShift();
  await moveCourier(null);

  await pressButton('Open Settings');

  expect(listTexts()).toContain('No location signal');
  expect(services.permissions.getOpenedSettingsPages()).toEqual(['location']);
});

it('leads from battery optimization to the battery settings', async () => {
  const {services, returnToApp} = await launchOnShift();
  services.backgroundExecution.setBatteryOptimized(true);
  await returnToApp();

  await pressButton('Open Settings');

  expect(services.backgroundExecution.hasOpenedBatterySettings()).toBe(true);
});
