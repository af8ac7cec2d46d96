import {SHIFT_HOLD_MS} from '../support/AppDriver';
import {expect, test} from '../support/fixtures';

const SHORT_PRESS_MS = 500;

test('the start control is disabled when there is no shift today', {tag: '@acceptance'}, async ({app, courier}) => {
  await app.launchApp(courier);

  await expect(app.page.getByText('No shift scheduled today')).toBeVisible();
  await expect(app.getButton('home.startShift')).toBeDisabled();
});

test('a shift starts after a hold of 1.5 s, not of 0.5 s', {tag: '@acceptance'}, async ({app, courier, backOffice}) => {
  await backOffice.scheduleShift(courier);
  await app.launchApp(courier);

  await app.holdButton('home.startShift', SHORT_PRESS_MS);
  // A hold that the release had failed to cancel would complete during this time.
  await app.page.waitForTimeout(SHIFT_HOLD_MS);

  await expect(app.getText('home.startHint.ready')).toBeVisible();
  expect(await backOffice.getShiftState(courier)).toBe('scheduled');

  await app.holdButton('home.startShift', SHIFT_HOLD_MS);

  await expect(app.getControl('heading', 'shift.onDuty')).toBeVisible();
  expect(await backOffice.getShiftState(courier)).toBe('active');
});

test('a relaunch during a shift lands on Shift, without the tabs', {tag: '@acceptance'}, async ({app, courier}) => {
  await courier.startShift();
  await app.launchApp(courier);
  await app.pressButton('tabs.settings');

  await app.relaunchApp();

  await expect(app.getControl('heading', 'shift.onDuty')).toBeVisible();
  await expect(app.getControl('tab', 'tabs.home')).toBeHidden();
});

test('a shift can end only after its order is delivered', {tag: '@acceptance'}, async ({app, courier, backOffice}) => {
  await courier.startShift();
  await courier.createCurrentOrder('heading_to_customer');
  await app.launchApp(courier);

  await app.pressButton('common.back');

  await expect(app.getButton('shift.holdToEnd')).toBeDisabled();

  await app.pressButton('order.open');
  await app.submitProof();
  await app.pressButton('common.backToShift');
  await app.holdButton('shift.holdToEnd', SHIFT_HOLD_MS);

  await expect(app.getText('summary.title')).toBeVisible();
  expect(await backOffice.getShiftState(courier)).toBe('ended');
});

test('a break stops offers until the courier resumes', {tag: '@acceptance'}, async ({app, courier, backOffice}) => {
  await courier.startShift();
  await app.launchApp(courier);

  await app.pressButton('shift.takeBreak');
  await expect(app.getControl('heading', 'shift.onBreak')).toBeVisible();
  const orderId = await backOffice.createOrder(courier);
  await app.page.waitForResponse('**/offers');

  expect(await backOffice.getShiftState(courier)).toBe('on_break');
  expect(await backOffice.getOrder(orderId)).toMatchObject({offers: []});
  await expect(app.getButton('offers.accept')).toBeHidden();

  await app.pressButton('shift.resume');

  await expect(app.getButton('offers.accept')).toBeVisible();
  expect(await backOffice.getShiftState(courier)).toBe('active');
});

test.describe('when the server answers 403', () => {
  test.use({expectedError: /status of 403/});

  test('a suspension during a shift signs the courier out', async ({app, courier, backOffice}) => {
    await courier.startShift();
    await app.launchApp(courier);
    await expect(app.getText('shift.waitingTitle')).toBeVisible();

    await backOffice.suspendCourier(courier);

    await expect(app.page.getByText('Account suspended')).toBeVisible();
    await expect(app.getButton('signIn.sendCode')).toBeVisible();
  });
});
