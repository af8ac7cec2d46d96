import {screen} from '@testing-library/react-native';

import {
  getButton,
  getValueAfter,
  INITIAL_POSITION,
  launchOnOrder,
  listTexts,
  pressAfterLock,
  pressButton,
  STORE_POSITION,
} from '../../../../dev/testing';

const STEP_ROUTE = 'POST /orders/:id/step';
const METERS_PER_LATITUDE_DEGREE = 111_195;

async function arriveAtDistance(distanceM) {
  const app = await launchOnOrder({state: 'heading_to_store'});
  await app.moveCourier({...STORE_POSITION, lat: STORE_POSITION.lat + distanceM / METERS_PER_LATITUDE_DEGREE});
  await pressAfterLock('Arrived at store');
  return app;
}

describe('details', () => {
  it('shows the store, the customer and both amounts', async () => {
    await launchOnOrder();

    expect(getValueAfter('Dijla Grill')).toBe('0771 111 1111');
    expect(getValueAfter('Zainab Kareem')).toBe('0772 222 2222');
    expect(listTexts()).toContain('Street 52, House 7');
    expect(getValueAfter('Pay the store')).toBe('20,000 IQD');
    expect(getValueAfter('Collect from customer')).toBe('25,000 IQD');
  });

  it('says in words that an amount is zero', async () => {
    await launchOnOrder({payStoreAmount: 0, collectCustomerAmount: 0});

    expect(listTexts()).toEqual(expect.arrayContaining(['Nothing to pay', 'Nothing to collect']));
  });

  it('shows the map with the live distance on the way to the store', async () => {
    const {moveCourier} = await launchOnOrder({state: 'heading_to_store'});

    await moveCourier(INITIAL_POSITION);

    expect(screen.getByRole('img', {name: 'Map of the store and your position'})).toBeOnTheScreen();
    expect(listTexts()).toContain('1.1 km to store');
  });

  it.each([
    ['Call store', 'tel:+9647711111111'],
    ['Call customer', 'tel:+9647722222222'],
  ])('dials on "%s"', async (buttonName, expectedUrl) => {
    const {services} = await launchOnOrder();

    await pressButton(buttonName);

    expect(services.externalLinks.getOpenedUrls()).toEqual([expectedUrl]);
  });

  it('shows the number when the phone cannot dial', async () => {
    const {services} = await launchOnOrder();
    services.externalLinks.setInstalled('dialer', false);

    await pressButton('Call store');

    expect(listTexts()).toContain("Couldn't start the call. Dial 0771 111 1111.");
  });
});

describe('navigation', () => {
  it.each([
    ['heading_to_store', 'waze://?ll=33.312,44.421&navigate=yes'],
    ['picked_up', 'waze://?ll=33.33,44.44&navigate=yes'],
  ])('opens Waze with the destination of state %s', async (state, expectedUrl) => {
    const {services} = await launchOnOrder({state});

    await pressButton('Navigate');

    expect(services.externalLinks.getOpenedUrls()).toEqual([expectedUrl]);
  });

  it('opens Apple Maps when Waze is not installed', async () => {
    const {services} = await launchOnOrder({state: 'heading_to_store'});
    services.externalLinks.setInstalled('waze', false);

    await pressButton('Navigate');

    expect(services.externalLinks.getOpenedUrls()).toEqual(['https://maps.apple.com/?daddr=33.312,44.421&dirflg=d']);
  });

  it('says so when no maps app opens', async () => {
    const {services} = await launchOnOrder();
    services.externalLinks.openUrl = () => Promise.reject(new Error('No app handles the URL'));

    await pressButton('Navigate');

    expect(listTexts()).toContain('No maps app could be opened. Install one and try again.');
  });
});

describe('steps', () => {
  it.each([
    ['Go to store', 'accepted', 'heading_to_store', 'Arrived at store'],
    ['Arrived at store', 'heading_to_store', 'at_store', 'Picked up'],
    ['Picked up', 'at_store', 'picked_up', 'Go to customer'],
    ['Go to customer', 'picked_up', 'heading_to_customer', 'Deliver'],
  ])('sends "%s" with the position and shows the next step', async (buttonName, state, toState, nextButtonName) => {
    const {network} = await launchOnOrder({state});

    await pressAfterLock(buttonName);

    expect(network.listRequests(STEP_ROUTE)).toMatchObject([{body: {toState, position: STORE_POSITION}}]);
    expect(getButton(nextButtonName)).toBeOnTheScreen();
  });

  it('shows the next step without waiting for a request', async () => {
    const {network} = await launchOnOrder();
    network.setStalled(true);

    await pressAfterLock('Go to store');

    expect(listTexts()).toContain('Heading to store');
  });

  it('advances one step for a double tap', async () => {
    const {account} = await launchOnOrder({state: 'at_store'});

    await pressAfterLock('Picked up');
    await pressButton('Go to customer');

    expect(account.orders).toMatchObject([{state: 'picked_up'}]);
  });

  it('uses the last known position after the signal is lost', async () => {
    const {network, moveCourier} = await launchOnOrder();
    await moveCourier(null);

    await pressAfterLock('Go to store');

    expect(network.listRequests(STEP_ROUTE)).toMatchObject([{body: {position: STORE_POSITION}}]);
  });

  it('reports a step that could not be saved, and neither shows nor sends it', async () => {
    const {services, network} = await launchOnOrder();
    services.keyValueStorage.setWriteFailure(true);

    await pressAfterLock('Go to store');

    expect(listTexts()).toContain("Couldn't save on this phone. Free up some space and try again.");
    expect(getButton('Go to store')).toBeEnabled();
    expect(network.listRequests(STEP_ROUTE)).toEqual([]);
  });
});

describe('arrival at the store', () => {
  it('needs no override within 300 m', async () => {
    const {network} = await arriveAtDistance(295);

    expect(network.listRequests(STEP_ROUTE)).toMatchObject([{body: {toState: 'at_store', isDistanceOverride: false}}]);
  });

  it('warns beyond 300 m and sends nothing', async () => {
    const {network} = await arriveAtDistance(305);

    expect(listTexts()).toContain("You're 0.3 km from the store");
    expect(network.listRequests(STEP_ROUTE)).toEqual([]);
  });

  it('sends the override once the courier confirms', async () => {
    const {network} = await arriveAtDistance(1_000);

    await pressButton("I'm at the store");

    expect(network.listRequests(STEP_ROUTE)).toMatchObject([{body: {toState: 'at_store', isDistanceOverride: true}}]);
  });

  it('needs the override without a position', async () => {
    const {network} = await launchOnOrder({state: 'heading_to_store'}, {position: null});

    await pressAfterLock('Arrived at store', "I'm at the store");

    expect(network.listRequests(STEP_ROUTE)).toMatchObject([{body: {position: null, isDistanceOverride: true}}]);
  });
});
