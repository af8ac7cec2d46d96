import {MINUTE_MS} from '@/shared/time/units';

import {expect, test} from '../support/fixtures';

const OFFER_ARRIVAL_TIMEOUT_MS = 5_000;
const OFFER_DURATION_MS = 45_000;

test.beforeEach(async ({app, courier}) => {
  await courier.startShift();
  await app.launchApp(courier);
  await expect(app.getText('shift.waitingTitle')).toBeVisible();
});

test("only an order in the shift's zones is offered", {tag: '@acceptance'}, async ({page, courier, backOffice}) => {
  const otherZoneId = await backOffice.createZone('Mansour');

  const otherZoneOrderId = await backOffice.createOrder({zoneIds: [otherZoneId]}, {storeName: 'Mansour Market'});
  await backOffice.createOrder(courier, {storeName: 'Dijla Grill', fee: 3_500});

  await expect(page.getByText('Dijla Grill')).toBeVisible({timeout: OFFER_ARRIVAL_TIMEOUT_MS});
  await expect(page.getByText('3,500 IQD')).toBeVisible();
  await expect(page.getByText('3.9 km')).toBeVisible();
  await expect(page.getByText('Motorbike')).toBeVisible();
  await expect(page.getByText('Mansour Market')).toBeHidden();
  expect(await backOffice.getOrder(otherZoneOrderId)).toMatchObject({offers: []});
});

test('an unanswered offer expires after 45 s', {tag: '@acceptance'}, async ({app, courier, backOffice}) => {
  const createdAt = Date.now();
  const orderId = await backOffice.createOrder(courier);
  await expect(app.getButton('offers.accept')).toBeVisible();

  await expect(app.getButton('offers.accept')).toBeHidden({timeout: MINUTE_MS});

  expect(Date.now() - createdAt).toBeGreaterThanOrEqual(OFFER_DURATION_MS);
  await expect.poll(() => backOffice.getOrder(orderId)).toMatchObject({offers: [{response: 'expired'}]});
});

test('a declined offer is recorded with its reason', async ({app, courier, backOffice}) => {
  const orderId = await backOffice.createOrder(courier);

  await app.pressButton('offers.decline');
  await app.getControl('radio', 'offers.declineReasons.too_far').click();
  await app.pressButton('offers.confirmDecline');

  await expect(app.getText('shift.waitingTitle')).toBeVisible();
  expect(await backOffice.getOrder(orderId)).toMatchObject({
    offers: [{response: 'declined', declineReason: 'too_far'}],
  });
});

test.describe('when two couriers accept the same order', () => {
  test.use({expectedError: /status of 409 .*\/accept$/});

  test(
    'one gets it and the other is told',
    {tag: '@acceptance'},
    async ({app, secondApp, secondCourier, backOffice}) => {
      await secondCourier.startShift();
      await secondApp.launchApp(secondCourier);
      const orderId = await backOffice.createOrder(secondCourier);
      // Without the delay, the first accept would remove the other phone's card before it is pressed.
      const releaseFirstRequest = await app.delayRequests('**/accept');
      const releaseSecondRequest = await secondApp.delayRequests('**/accept');

      await secondApp.pressButton('offers.accept');
      await app.pressButton('offers.accept');
      releaseFirstRequest();
      releaseSecondRequest();

      await expect.poll(() => backOffice.getOrder(orderId)).toMatchObject({state: 'accepted'});
      const {courierId} = await backOffice.getOrder(orderId);
      const [winnerApp, loserApp] = courierId === secondCourier.id ? [secondApp, app] : [app, secondApp];
      await expect(winnerApp.getButton('order.actions.heading_to_store')).toBeVisible();
      await expect(loserApp.page.getByText('Order already taken')).toBeVisible();
    },
  );
});
