import {expect, test} from '../support/fixtures';
import {STORE_POSITION} from '../support/sampleData';

test.beforeEach(({courier}) => courier.startShift());

test('a denied camera leaves the order undelivered', {tag: '@acceptance'}, async ({app, courier, backOffice}) => {
  const orderId = await courier.createCurrentOrder('heading_to_customer');
  await app.launchApp(courier);
  await app.updateDevice({cameraPermission: 'denied'});

  await app.pressButton('order.actions.delivered');

  await expect(app.getText('proof.deniedBody')).toBeVisible();
  expect(await backOffice.getOrder(orderId)).toMatchObject({state: 'heading_to_customer'});
});

test(
  'a confirmed photo puts the order in the statement and the ledger',
  {tag: '@acceptance'},
  async ({app, courier, backOffice}) => {
    const amounts = {fee: 3_000, collectCustomerAmount: 25_000, payStoreAmount: 20_000};
    const orderId = await courier.createCurrentOrder('heading_to_customer', {storeName: 'Dijla Grill', ...amounts});
    await app.launchApp(courier);

    await app.submitProof();
    await expect(app.getText('proof.deliveredTitle')).toBeVisible();
    await app.pressButton('common.backToShift');
    await app.pressButton('tabs.statement');

    const thumbnail = app.getStatementRow('Dijla Grill').locator('img');
    await expect.poll(() => thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
    const {state, ledgerEntries} = await backOffice.getOrder(orderId);
    expect(state).toBe('delivered');
    expect(ledgerEntries).toHaveLength(3);
    expect(ledgerEntries).toContainEqual(expect.objectContaining({kind: 'fee', amount: 3_000}));
    expect(ledgerEntries).toContainEqual(expect.objectContaining({kind: 'cash_collected', amount: 25_000}));
    expect(ledgerEntries).toContainEqual(expect.objectContaining({kind: 'store_paid', amount: -20_000}));
  },
);

test('Navigate opens Waze, or Apple Maps once Waze is uninstalled', {tag: '@acceptance'}, async ({app, courier}) => {
  const coordinates = `${STORE_POSITION.lat},${STORE_POSITION.lng}`;
  await courier.api.updateProfile({preferredNav: 'google'});
  await courier.createCurrentOrder('heading_to_store');
  await app.launchApp(courier);
  await app.pressButton('common.back');
  await app.pressButton('tabs.settings');
  const profileUpdate = app.page.waitForResponse(response => response.request().method() === 'PATCH');
  await app.getControl('radio', 'settings.navigationApps.waze').click();
  await profileUpdate;
  await app.pressButton('common.close');
  await app.pressButton('order.open');

  await app.pressButton('order.navigate');
  await app.updateDevice({isWazeInstalled: false});
  await app.pressButton('order.navigate');

  await expect
    .poll(() => app.listOpenedLinks())
    .toEqual([`waze://?ll=${coordinates}&navigate=yes`, `https://maps.apple.com/?daddr=${coordinates}&dirflg=d`]);
});

test('an arrival beyond 300 m is recorded as an override', async ({app, courier, backOffice}) => {
  const orderId = await courier.createCurrentOrder('heading_to_store');
  await app.launchApp(courier);

  await app.pressButton('order.actions.at_store');
  await app.pressButton('order.arrival.confirm');

  await expect
    .poll(async () => (await backOffice.getOrder(orderId)).events.at(-1))
    .toMatchObject({toState: 'at_store', isDistanceOverride: true});
});

test('a cancelled order shows "Cancelled" until the courier dismisses it', async ({app, courier, backOffice}) => {
  const orderId = await courier.createCurrentOrder('heading_to_store');
  await app.launchApp(courier);
  await app.pressButton('common.back');

  await backOffice.cancelOrder(orderId);

  await expect(app.getText('order.cancellation.title')).toBeVisible();
  await expect(app.getButton('order.open')).toBeHidden();

  await app.pressButton('common.dismiss');

  await expect(app.getText('order.cancellation.title')).toBeHidden();
});
