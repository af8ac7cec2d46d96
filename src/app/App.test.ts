import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  buildActiveShift,
  buildShift,
  createEnvironment,
  deliverWithPhoto,
  getButton,
  getValueAfter,
  holdControl,
  launchApp,
  launchOnOrder,
  launchOnShift,
  launchSignedOut,
  listTexts,
  OPERATIONS_PHONE,
  pressAfterLock,
  pressButton,
  signIn,
  STORE_POSITION,
} from '../../dev/testing';

it('takes a courier from sign-in through a delivery to the shift summary', async () => {
  const {account, receiveOffer, moveCourier} = await launchSignedOut({shift: buildShift()});

  await signIn(account);
  await holdControl('start-shift', 1_500);
  await receiveOffer();
  await pressAfterLock('Accept', 'Go to store');
  await moveCourier(STORE_POSITION);
  await pressAfterLock('Arrived at store', 'Picked up', 'Go to customer');
  await deliverWithPhoto();
  await pressAfterLock('Back to shift');
  await holdControl('end-shift', 1_500);

  expect(listTexts()).toContain('Shift complete');
  expect(getValueAfter('You earned')).toBe('3,000 IQD');
  expect(getValueAfter('You owe the platform')).toBe('2,000 IQD');
});

describe('launch', () => {
  it('hides the splash screen once the first screen is ready', async () => {
    const {services} = await launchSignedOut();

    expect(services.display.isSplashScreenVisible()).toBe(false);
  });

  it('restores Shift and the current order without waiting for a request', async () => {
    const {network, relaunchApp} = await launchOnOrder({state: 'picked_up'});
    network.setStalled(true);

    await relaunchApp();

    expect(listTexts()).toEqual(expect.arrayContaining(['On duty', 'Order picked up']));
    expect(getValueAfter('Collect from customer')).toBe('25,000 IQD');
  });

  it('restores the operations number offline', async () => {
    const {services, goOffline, relaunchApp} = await launchOnOrder();
    await goOffline();
    await relaunchApp();

    await pressButton('Open order');
    await pressButton('Problem with this order?');

    expect(services.externalLinks.getOpenedUrls()).toEqual([`tel:${OPERATIONS_PHONE}`]);
  });

  it('ignores a keychain token that has survived a reinstall', async () => {
    const environment = createEnvironment();
    environment.storedValues.clear();

    await launchApp(environment);

    expect(getButton('Send code')).toBeEnabled();
  });

  it('leaves no timer running once its runtimes are stopped', async () => {
    await launchOnShift();

    await screen.unmount();
    await advanceTime(1_000);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe.each(['keyValueStorage', 'tokenStorage'])('a failed read of %s', storageName => {
  async function relaunchWithReadFailure() {
    const app = await launchOnShift();
    jest.mocked(console.error).mockImplementation();
    app.services[storageName].setReadFailure(true);
    await app.relaunchApp();
    return app;
  }

  it('shows the failure screen instead of signing the courier out', async () => {
    await relaunchWithReadFailure();

    expect(listTexts()).toContain('Something went wrong');
  });

  it('returns to Shift once a retry succeeds', async () => {
    const {services} = await relaunchWithReadFailure();
    services[storageName].setReadFailure(false);

    await pressButton('Try again');

    expect(listTexts()).toContain('On duty');
  });
});

describe('a render error', () => {
  async function launchWithFailingMap() {
    const environment = createEnvironment({shift: buildActiveShift()});
    environment.services.MapView = () => {
      throw new Error('Simulated render error');
    };
    jest.mocked(console.error).mockImplementation();
    await launchApp(environment);
    await environment.receiveOffer();
    await pressAfterLock('Accept');
    return environment;
  }

  it('shows the failure screen', async () => {
    await launchWithFailingMap();

    expect(listTexts()).toContain('Something went wrong');
  });

  it('does not stop the tracking of the shift', async () => {
    const {services} = await launchWithFailingMap();

    expect(services.location.isWatching()).toBe(true);
  });

  it('returns to Shift with the order on retry', async () => {
    await launchWithFailingMap();

    await pressButton('Try again');

    expect(getButton('Open order')).toBeEnabled();
  });
});
